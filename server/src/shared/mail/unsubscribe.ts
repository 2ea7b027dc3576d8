/** One-click unsubscription, by RFC 8058. Scanners open links, so only a POST changes anything. */
import { timingSafeEqual } from 'node:crypto';
import { id, links, mailTopics, mailWording } from '@estate/contract';
import escapeHtml from 'escape-html';
import { z } from 'zod';
import { transact, type Context } from '../../platform/context';
import { linkTo, paragraph, type PageContent, type ServerPage } from '../../platform/http/pages';
import { setSwitches } from '../notifications/preferences';
import { unsubscribeKey } from './mail-state';
import { UNSUBSCRIBE_PATH, unsubscribeLink, type Unsubscription } from './member-mail';

const words = mailWording.unsubscribing;

const querySchema = z.object({
  user: id,
  key: z.string().regex(/^[\w-]{43}$/),
  topics: z
    .string()
    .transform((list) => [...new Set(list.split('.'))])
    .pipe(z.array(z.enum(mailTopics))),
});

async function readLink({ db }: Context, query: unknown): Promise<Unsubscription | undefined> {
  const { data: link } = querySchema.safeParse(query);
  if (!link) return undefined;
  const { email, secret } =
    (await db
      .selectFrom('users')
      .innerJoin('mailStates', 'mailStates.userId', 'users.id')
      .select(['email', 'secret'])
      .where('id', '=', link.user)
      .executeTakeFirst()) ?? {};
  const isTheirs =
    email && secret && timingSafeEqual(Buffer.from(link.key), Buffer.from(unsubscribeKey(secret, email)));
  return isTheirs ? link : undefined;
}

const settingsLink = linkTo(links.notificationSettings, words.settings);
const stale: PageContent = {
  status: 404,
  title: words.stale,
  body: paragraph(words.staleBody) + settingsLink,
};

const button = (link: Unsubscription, label: string): string =>
  `<form method="post" action="${escapeHtml(unsubscribeLink(link))}"><button>${escapeHtml(label)}</button></form>`;

const stopAll = (link: Unsubscription): string => button({ ...link, topics: ['all'] }, words.stopAll);
const ending = paragraph(words.stillComes) + settingsLink;

const listTopics = ({ topics }: Unsubscription): string =>
  `<ul>${topics.map((topic) => `<li>${escapeHtml(mailWording.topics[topic].label)}</li>`).join('')}</ul>`;

async function offerChoices(ctx: Context, query: unknown): Promise<PageContent> {
  const link = await readLink(ctx, query);
  if (!link) return stale;
  const stopThese = link.topics.includes('all')
    ? ''
    : paragraph(words.which) + listTopics(link) + button(link, words.stopThese);
  return { title: words.title, body: stopThese + stopAll(link) + ending };
}

function unsubscribe(ctx: Context, query: unknown): Promise<PageContent> {
  return transact(ctx, async (tx) => {
    const link = await readLink(tx, query);
    if (!link) return stale;
    await setSwitches(tx, link.user, {
      mail: Object.fromEntries(link.topics.map((topic) => [topic, false])),
    });
    return link.topics.includes('all')
      ? { title: words.stoppedAll, body: ending }
      : { title: words.stoppedThese, body: listTopics(link) + stopAll(link) + ending };
  });
}

export const unsubscribePages: ServerPage[] = [
  { method: 'GET', path: UNSUBSCRIBE_PATH, render: offerChoices },
  { method: 'POST', path: UNSUBSCRIBE_PATH, render: unsubscribe },
];
