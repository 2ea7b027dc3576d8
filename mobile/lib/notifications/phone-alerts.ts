/**
 * What a phone tells someone who is not looking at the app. The rules:
 * - News is an unread row of the inbox, or the latest message of a chat with unread ones.
 * - Ids sort by time, so the newest id that has been dealt with marks what is old.
 * - What came while the app was in front was shown there, so leaving the app moves the mark and raises nothing.
 * - A loan's reminder that the phone has scheduled is not raised again from the inbox.
 * - Changes are made one at a time, and none is made for a session that has ended.
 */
import {
  chatApi,
  limits,
  links,
  newsRules,
  notificationApi,
  peopleApi,
  type Conversation,
  type Device,
  type Loan,
  type Push,
} from '@estate/contract';
import { request } from '@/lib/api/http';
import { startBackgroundTask, stopBackgroundTask } from '@/lib/device/background-task';
import { forgetCalendarFile } from '@/lib/device/calendar';
import { cancelScheduledExcept, notifier, scheduleNotification } from '@/lib/device/notifier';
import { formatHeadline, formatPreview } from '@/lib/i18n/alerts';
import { personalStorage } from '@/lib/session/personal-storage';
import { useSession, type Session } from '@/lib/stores/session.store';
import { listReminders, reminderIdOf } from './reminders';

type Preferences = Device['prefs'];
type News = Push & { id: string; urgent?: boolean };

interface Dealt {
  /** Missing until the first look, which raises nothing. */
  newestId?: string;
  reminderIds: string[];
}

const STORED_AS = 'phoneAlerts';
const MOST_RAISED_AT_ONCE = 5;
const MOST_REMINDERS_REMEMBERED = 200;
/** iOS refuses an instant that has passed by the time it is scheduled. */
const SCHEDULING_MARGIN = 2000;

let queue: Promise<unknown> = Promise.resolve();

function inTurn(work: () => Promise<void>): Promise<void> {
  const done = queue.then(work);
  queue = done.catch(() => {});
  return done;
}

const isCurrent = ({ token }: Session): boolean => useSession.getState().session?.token === token;

function change(session: Session, work: (dealt: Dealt) => Promise<Dealt>): Promise<void> {
  return inTurn(async () => {
    if (!isCurrent(session)) return;
    const stored = await personalStorage.getItem(STORED_AS);
    const dealt = await work(stored ? (JSON.parse(stored) as Dealt) : { reminderIds: [] });
    if (isCurrent(session)) await personalStorage.setItem(STORED_AS, JSON.stringify(dealt));
  });
}

/** Makes the phone's schedule match these loans. */
export function scheduleReminders(session: Session, loans: Loan[], { parking }: Preferences): Promise<void> {
  return change(session, async (dealt) => {
    const reminders = parking ? listReminders(loans, session.userId) : [];
    // One that is due is left alone, since Android may deliver it late.
    await cancelScheduledExcept(reminders.map(({ id }) => id));
    const coming = reminders.filter(({ at }) => at > Date.now() + SCHEDULING_MARGIN);
    for (const reminder of coming) await scheduleNotification(reminder, reminder.at);
    const reminderIds = [...new Set([...coming.map(({ id }) => id), ...dealt.reminderIds])];
    return { ...dealt, reminderIds: reminderIds.slice(0, MOST_REMINDERS_REMEMBERED) };
  });
}

function newsIn({ id, unreadCount, lastMessage: last }: Conversation): News[] {
  if (unreadCount === 0 || !last || last.system) return [];
  return [
    {
      id: last.id,
      kind: 'message',
      actor: last.author,
      preview: last.body,
      window: null,
      link: links.chat(id),
    },
  ];
}

/** Oldest first. */
async function fetchNews(): Promise<News[]> {
  const [inbox, chats, blocked] = await Promise.all([
    request(notificationApi.list, {}),
    request(chatApi.list, {}),
    request(peopleApi.blocked, { limit: limits.largestPage }),
  ]);
  // A blocked neighbour can still write in a group.
  const messages = chats.items
    .flatMap(newsIn)
    .filter(({ actor }) => !blocked.items.some(({ id }) => id === actor?.id));
  const news: News[] = [...inbox.items.filter(({ read }) => !read), ...messages];
  return news.sort((a, b) => (a.id < b.id ? -1 : 1));
}

/** Raises the news that is wanted and has not been dealt with. Without preferences it only moves the mark. */
export async function lookForNews(session: Session, preferences?: Preferences): Promise<void> {
  const news = await fetchNews();
  await change(session, async ({ newestId, reminderIds }) => {
    const fresh = news.filter(({ id }) => id > (newestId ?? ''));
    const isWanted = (item: News): boolean => {
      const name = item.urgent ? null : newsRules[item.kind]?.preference;
      return (!name || Boolean(preferences?.[name])) && !reminderIds.includes(reminderIdOf(item) ?? '');
    };
    const wanted = preferences && newestId !== undefined ? fresh.filter(isWanted) : [];
    // An important announcement is never crowded out.
    const raised = wanted.filter(({ urgent }, at) => at >= wanted.length - MOST_RAISED_AT_ONCE || urgent);
    for (const item of raised) {
      // A chat has one notification, which its latest message replaces.
      const id = item.kind === 'message' ? item.link : item.id;
      await notifier.show({ id, title: formatHeadline(item), body: formatPreview(item), link: item.link });
    }
    return { newestId: fresh.at(-1)?.id ?? newestId ?? '', reminderIds };
  });
}

export function showUnreadCount(session: Session, count: number): Promise<void> {
  return inTurn(async () => {
    if (isCurrent(session)) await notifier.setUnreadCount(count);
  });
}

export function checkInBackground(): Promise<void> {
  return inTurn(startBackgroundTask);
}

/** For someone who has signed out, or is no longer a member. */
export function clearAlerts(): Promise<void> {
  return inTurn(async () => {
    await Promise.allSettled([notifier.clear(), stopBackgroundTask(), forgetCalendarFile()]);
  });
}
