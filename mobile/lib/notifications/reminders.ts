import { links, LOAN_REMINDERS, type Loan, type Push } from '@estate/contract';
import { formatHeadline, formatPreview } from '@/lib/i18n/alerts';
import type { LocalNotification } from '@/lib/device/notifier-shape';
import { isAhead, wall } from '@/lib/time/wall-clock';

/** iOS keeps 64 scheduled notifications for an app. Later reminders get their turn as earlier ones pass. */
const MOST_SCHEDULED = 60;

const EDGES = ['from', 'to'] as const;

export interface Reminder extends LocalNotification {
  at: number;
}

/** The same for the phone's reminder and the server's, and new when the loan's time moves. Other news has none. */
export function reminderIdOf({ kind, link, window }: Push): string | undefined {
  const edge = EDGES.find((each) => LOAN_REMINDERS[each].kind === kind);
  return edge && window ? `${kind} ${link} ${Date.parse(window[edge])}` : undefined;
}

function reminderOf(loan: Loan, edge: (typeof EDGES)[number]): Reminder {
  const { kind, ahead } = LOAN_REMINDERS[edge];
  const push = { kind, actor: null, preview: loan.spotLabel, window: loan, link: links.loan(loan.id) };
  return {
    id: reminderIdOf(push) as string,
    title: formatHeadline(push),
    // "Today" must be true when it is shown.
    body: formatPreview(push, wall(loan[edge]).subtract(ahead, 'millisecond')),
    link: push.link,
    at: Date.parse(loan[edge]) - ahead,
  };
}

/** The reminders of every start and end that is still ahead of a borrower, soonest first. */
export function listReminders(loans: Loan[], userId: string): Reminder[] {
  return loans
    .filter(({ status, borrower }) => status === 'confirmed' && borrower.id === userId)
    .flatMap((loan) => EDGES.filter((edge) => isAhead(loan[edge])).map((edge) => reminderOf(loan, edge)))
    .sort((a, b) => a.at - b.at)
    .slice(0, MOST_SCHEDULED);
}
