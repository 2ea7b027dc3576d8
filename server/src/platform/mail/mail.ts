import escapeHtml from 'escape-html';

/** One mail, in plain words. Residents' text may stand in any of them. */
export interface Mail {
  to: string;
  subject: string;
  paragraphs: string[];
  /** Opening it must change nothing, since mail scanners open links. */
  link?: MailLink;
  /** A POST to its address unsubscribes, as RFC 8058 has it. */
  unsubscribe?: MailLink;
}

export interface MailLink {
  label: string;
  url: string;
}

export function asText({ paragraphs, link, unsubscribe }: Mail): string {
  const links = [link, unsubscribe].flatMap((each) => (each ? `${each.label}:\n${each.url}` : []));
  return `${[...paragraphs, ...links].join('\n\n')}\n`;
}

const BUTTON =
  'display:inline-block;padding:12px 20px;border-radius:12px;background:#5f09fe;color:#fff;font-weight:600;text-decoration:none';
const FOOTNOTE = 'font-size:13px;color:#6c6c7b';

function anchor(link: MailLink | undefined, style: string): string {
  return link
    ? `<p><a href="${escapeHtml(link.url)}" style="${style}">${escapeHtml(link.label)}</a></p>`
    : '';
}

/** It loads nothing, so no one learns whether it was read. */
export function asHtml({ paragraphs, link, unsubscribe }: Mail): string {
  const body = paragraphs
    .map((text) => `<p dir="auto">${escapeHtml(text).replaceAll('\n', '<br>')}</p>`)
    .join('');
  return `<div style="max-width:560px;font:16px/1.45 system-ui,sans-serif">${body}${anchor(link, BUTTON)}${anchor(unsubscribe, FOOTNOTE)}</div>`;
}
