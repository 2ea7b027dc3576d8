/** One-click unsubscription, by RFC 8058. Scanners open links, so only a POST changes anything. */
import type { TFunction } from 'i18next';
import { timingSafeEqual } from 'node:crypto';
import { id, links, mailTopics, type Language } from '@estate/contract';
import escapeHtml from 'escape-html';
import { z } from 'zod';
import { transact, type Context } from '../../platform/context';
import { linkTo, paragraph, type PageContent, type ServerPage } from '../../platform/http/pages';
import { translators } from '../../platform/translation';
import { setSwitches } from '../notifications/preferences';
import { unsubscribeKey } from './mail-state';
import { UNSUBSCRIBE_PATH, unsubscribeLink, type Unsubscription } from './member-mail';

const querySchema = z.object({
  user: id,
  key: z.string().regex(/^[\w-]{43}$/),
  topics: z
    .string()
    .transform((list) => [...new Set(list.split('.'))])
    .pipe(z.array(z.enum(mailTopics))),
});

async function readLink(
  { db }: Context,
  query: unknown,
): Promise<(Unsubscription & { language: Language }) | undefined> {
  const { data: link } = querySchema.safeParse(query);
  if (!link) return undefined;
  const {
    email,
    secret,
    language = 'en',
  } = (await db
    .selectFrom('users')
    .innerJoin('mailStates', 'mailStates.userId', 'users.id')
    .select(['email', 'secret', 'language'])
    .where('id', '=', link.user)
    .executeTakeFirst()) ?? {};
  const isTheirs =
    email && secret && timingSafeEqual(Buffer.from(link.key), Buffer.from(unsubscribeKey(secret, email)));
  return isTheirs ? { ...link, language } : undefined;
}

const settingsLink = (t: TFunction): string => linkTo(links.mailSettings, t('mail.unsubscribing.settings'));

function stale(language: Language): PageContent {
  const t = translators[language];
  const body = paragraph(t('mail.unsubscribing.staleBody')) + settingsLink(t);
  return { status: 404, language, title: t('mail.unsubscribing.stale'), body };
}

const button = (link: Unsubscription, label: string): string =>
  `<form method="post" action="${escapeHtml(unsubscribeLink(link))}"><button>${escapeHtml(label)}</button></form>`;

const stopAll = (t: TFunction, link: Unsubscription): string =>
  button({ ...link, topics: ['all'] }, t('mail.unsubscribing.stopAll'));

const ending = (t: TFunction): string => paragraph(t('mail.unsubscribing.stillComes')) + settingsLink(t);

const listTopics = (t: TFunction, { topics }: Unsubscription): string =>
  `<ul>${topics.map((topic) => `<li>${escapeHtml(t(`switches.mail.${topic}.label`))}</li>`).join('')}</ul>`;

async function offerChoices(ctx: Context, query: unknown, ofBrowser: Language): Promise<PageContent> {
  const link = await readLink(ctx, query);
  if (!link) return stale(ofBrowser);
  const { language } = link;
  const t = translators[language];
  const stopThese = link.topics.includes('all')
    ? ''
    : paragraph(t('mail.unsubscribing.which')) +
      listTopics(t, link) +
      button(link, t('mail.unsubscribing.stopThese'));
  return { language, title: t('mail.unsubscribing.title'), body: stopThese + stopAll(t, link) + ending(t) };
}

function unsubscribe(ctx: Context, query: unknown, ofBrowser: Language): Promise<PageContent> {
  return transact(ctx, async (tx) => {
    const link = await readLink(tx, query);
    if (!link) return stale(ofBrowser);
    await setSwitches(tx, link.user, {
      mail: Object.fromEntries(link.topics.map((topic) => [topic, false])),
    });
    const { language } = link;
    const t = translators[language];
    return link.topics.includes('all')
      ? { language, title: t('mail.unsubscribing.stoppedAll'), body: ending(t) }
      : {
          language,
          title: t('mail.unsubscribing.stoppedThese'),
          body: listTopics(t, link) + stopAll(t, link) + ending(t),
        };
  });
}

export const unsubscribePages: ServerPage[] = [
  { method: 'GET', path: UNSUBSCRIBE_PATH, render: offerChoices },
  { method: 'POST', path: UNSUBSCRIBE_PATH, render: unsubscribe },
];
