import type { NotificationKind } from '@estate/contract';
import type { Tables } from '../../platform/database/tables';

type Row = Tables['notifications'];

/** Which of a post's unread notices speaks for them all. A plain comment comes last. */
const RANKED: NotificationKind[] = [
  'announcement',
  'mention',
  'event_changed',
  'board_mention',
  'building_mention',
  'reply',
];

export interface Summary {
  lead: Row;
  others: number;
}

/** `rows` are one thread's, newest first. While any is unread, those that have been read are left out. */
export function summarise(rows: [Row, ...Row[]]): Summary {
  const unread = rows.filter(({ read }) => read === 0);
  const [ranked] = RANKED.flatMap((kind) => unread.find((row) => row.kind === kind) ?? []);
  const lead = ranked ?? unread[0] ?? rows[0];
  if (RANKED.includes(lead.kind)) return { lead, others: 0 };

  const comments = (unread.length > 0 ? unread : rows).filter(({ kind }) => kind === lead.kind);
  return {
    // It opens where the reader stopped.
    lead: { ...lead, link: (unread.at(-1) ?? lead).link },
    others: new Set(comments.map(({ actorId }) => actorId)).size - 1,
  };
}
