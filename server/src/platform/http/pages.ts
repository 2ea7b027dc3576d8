import { directionOf, matchLanguage, type Language } from '@estate/contract';
import escapeHtml from 'escape-html';
import type { FastifyInstance } from 'fastify';
import { newContext, type Context, type Services } from '../context';
import { networkOf } from './client-address';
import { API_HEADERS } from './headers';

export interface PageContent {
  status?: number;
  language: Language;
  title: string;
  /** HTML. Every value in it must have been escaped. */
  body: string;
}

/** A page that the server renders, for someone who comes from a mail with no session. It runs no script. */
export interface ServerPage {
  method: 'GET' | 'POST';
  path: string;
  /** `language` is the browser's. */
  render(ctx: Context, query: unknown, language: Language): Promise<PageContent>;
}

const PAGE_HEADERS = {
  ...API_HEADERS,
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy':
    "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'",
  // The address may hold a key.
  'referrer-policy': 'no-referrer',
};

const STYLE = `
body { max-width: 600px; margin: 0 auto; padding: 16px; font: 16px/1.45 system-ui, sans-serif; overflow-wrap: anywhere; background: #fafafb; color: #0f0f14 }
h1 { font-size: 24px }
h2 { margin: 0; font-size: 18px }
a { color: #5f09fe }
article { margin: 16px 0; padding: 16px; border: 1px solid #e7e7ec; border-radius: 16px; background: #fff; color: #0f0f14 }
button { width: 100%; min-height: 48px; margin: 6px 0; border: 1px solid #5f09fe; border-radius: 12px; background: #5f09fe; color: #fff; font: inherit; font-weight: 600; cursor: pointer }
button:active { opacity: 0.7 }
form + form button { border-color: #8c8ca4; background: none; color: inherit }
@media (prefers-color-scheme: dark) {
  body { background: #0f1115; color: #f1f3f7 }
  a { color: #9f6cfe }
  button { border-color: #813dfe; background: #813dfe }
}`;

export const paragraph = (text: string): string => `<p dir="auto">${escapeHtml(text)}</p>`;

export const linkTo = (url: string, label: string): string =>
  `<p><a href="${escapeHtml(url)}">${escapeHtml(label)}</a></p>`;

function asDocument({ language, title, body }: PageContent): string {
  const heading = escapeHtml(title);
  return `<!doctype html><html lang="${language}" dir="${directionOf(language)}"><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1"><title>${heading}</title><style>${STYLE}</style><main><h1>${heading}</h1>${body}</main></html>`;
}

export async function servePages(app: FastifyInstance, services: Services): Promise<void> {
  // All that a page needs is in its address. Mail providers post a form, in either of its two encodings.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, _body, done) => done(null));

  for (const { method, path, render } of services.features.flatMap(({ pages }) => pages ?? [])) {
    app.route({
      method,
      url: path,
      async handler(request, reply) {
        if (method === 'POST') await services.limiter.spend('write', networkOf(request.ip));
        // Browsers list their languages with the most wanted first.
        const language = matchLanguage(request.headers['accept-language']?.split(/[,;]\s*/) ?? []);
        const content = await services.background.waitFor(
          render(newContext(services), request.query, language),
        );
        return reply
          .headers(PAGE_HEADERS)
          .code(content.status ?? 200)
          .send(asDocument(content));
      },
    });
  }
}
