/**
 * What every mail to a member has in common. It is written just before it is sent, and goes only if they are still
 * a member, still have an address and still want it.
 */
import { API_ROOT, type MailTopic, type Person } from '@estate/contract';
import { inEstate } from '../../platform/access/directory';
import type { Context, Tx } from '../../platform/context';
import {
  queueMail,
  type ComposedMail,
  type MailKind,
  type NewDelivery,
} from '../../platform/mail/deliveries';
import type { ReaderContext } from '../../platform/mail/news';
import { publicUrlOf } from '../../platform/settings';
import { translators } from '../../platform/translation';
import { readSwitches } from '../notifications/preferences';
import { makeSecret, unsubscribeKey } from './mail-state';

export const UNSUBSCRIBE_PATH = `${API_ROOT}/mail/unsubscribe`;

/** The query of an unsubscribe link. */
export interface Unsubscription {
  user: string;
  key: string;
  topics: MailTopic[];
}

export const unsubscribeLink = ({ user, key, topics }: Unsubscription): string =>
  `${UNSUBSCRIBE_PATH}?${new URLSearchParams({ user, key, topics: topics.join('.') })}`;

export interface Reader extends ReaderContext {
  address: string;
  secret: string | null;
  joinedAt: number;
  visitedAt: number;
  adminMailAt: number;
  dailyMailAt: number;
  wants: Record<MailTopic, boolean>;
}

export interface Draft extends Omit<ComposedMail, 'to' | 'language' | 'link' | 'reason' | 'unsubscribe'> {
  /** The path in the app that its one link opens. */
  path: string;
  /** What its unsubscribe link switches off. */
  topics: MailTopic[];
}

interface ToMember {
  userId: string;
}

async function findReader(ctx: Context, userId: string): Promise<Reader | undefined> {
  const row = await ctx.db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .leftJoin('mailStates', 'mailStates.userId', 'users.id')
    .select([
      'estateId',
      'role',
      'joinedAt',
      'email',
      'language',
      'clock',
      'secret',
      'visitedAt',
      'adminMailAt',
      'dailyMailAt',
    ])
    .where('memberships.userId', '=', userId)
    .where('status', '=', 'active')
    .executeTakeFirst();
  if (!row?.email) return undefined;
  const { estate, ...rest } = await inEstate(ctx, row.estateId);
  const t = translators[row.language];
  function person(id: string): Person {
    const found = estate.person(id);
    return found.deleted ? { ...found, displayName: t('common.formerResident') } : found;
  }
  return {
    ...rest,
    estate: { ...estate, person },
    language: row.language,
    clock: row.clock,
    t,
    userId,
    role: row.role,
    address: row.email,
    secret: row.secret,
    joinedAt: row.joinedAt ?? 0,
    visitedAt: row.visitedAt ?? 0,
    adminMailAt: row.adminMailAt ?? 0,
    dailyMailAt: row.dailyMailAt ?? 0,
    wants: (await readSwitches(ctx, userId)).mail,
  };
}

/** Mails of one kind and payload that are waiting become one. */
export function queueForMembers<Payload extends ToMember>(
  tx: Tx,
  kind: MailKind<Payload>,
  mails: Pick<NewDelivery<Payload>, 'payload' | 'turn' | 'priority'>[],
  dueAt: number,
): Promise<void> {
  return queueMail(
    tx,
    kind,
    mails.map((mail) => ({
      ...mail,
      dueAt,
      userId: mail.payload.userId,
      mergeKey: JSON.stringify(mail.payload),
    })),
  );
}

async function finish(reader: Reader, { path, topics, ...content }: Draft): Promise<ComposedMail> {
  const { userId, address, estate, services, language, t } = reader;
  const origin = publicUrlOf(services.settings);
  const key = unsubscribeKey(reader.secret ?? (await makeSecret(reader, userId)), address);
  return {
    ...content,
    to: address,
    language,
    link: { label: t('mail.open'), url: origin + path },
    reason: t('mail.reason', { estate: estate.name }),
    unsubscribe: {
      label: t('mail.unsubscribe'),
      url: origin + unsubscribeLink({ user: userId, key, topics }),
    },
  };
}

export function memberMail<Payload extends ToMember>(
  kind: string,
  priority: MailKind<Payload>['priority'],
  write: (reader: Reader, payload: Payload) => Promise<Draft | null>,
): MailKind<Payload> {
  return {
    kind,
    priority,
    async compose(ctx, payload) {
      const reader = await findReader(ctx, payload.userId);
      const draft = reader?.wants.all && (await write(reader, payload));
      return draft ? finish(reader, draft) : null;
    },
  };
}
