import { chatApi, loanApi, notificationApi, type Loan } from '@estate/contract';
import { hasCode, request } from '@/lib/api/http';
import { keyOf, queryClient, storedReplies, type Pages } from '@/lib/api/query-client';
import { registerDevice } from '@/lib/device/push-gateway';
import { lacksComingLoans } from '@/lib/parking/coming-loans';
import { restoreSession } from '@/lib/session/lifecycle';
import { useConnection } from '@/lib/stores/connection.store';
import { useSession, type Session } from '@/lib/stores/session.store';
import { clearAlerts, lookForNews, scheduleReminders, showUnreadCount } from './phone-alerts';

async function fetchComingLoans(): Promise<Pages<Loan>> {
  const loans: Pages<Loan> = { pages: [], pageParams: [] };
  do {
    const cursor = loans.pages.at(-1)?.nextCursor ?? undefined;
    loans.pages.push(await request(loanApi.list, { cursor }));
    loans.pageParams.push(cursor);
  } while (lacksComingLoans(loans.pages));
  return loans;
}

async function catchUp(session: Session): Promise<void> {
  const [{ prefs }, loans, notices, messages] = await Promise.all([
    registerDevice(),
    fetchComingLoans(),
    request(notificationApi.unread, {}),
    request(chatApi.unread, {}),
  ]);
  if (useSession.getState().session?.token !== session.token) return;
  // The directions of a loan that was agreed while the app was closed must open in the garage too.
  queryClient.setQueryData<Pages<Loan>>(keyOf(loanApi.list, {}, 'pages'), loans);
  await scheduleReminders(
    session,
    loans.pages.flatMap(({ items }) => items),
    prefs,
  );
  // Android takes down every notification at a count of 0, so the count goes before the news.
  await showUnreadCount(session, notices.count + messages.count);
  await Promise.all([lookForNews(session, prefs), storedReplies.writeNow()]);
}

/** What the system runs now and then, whether the app is in the background or closed. */
export async function checkForNews(): Promise<void> {
  if (useSession.getState().session === undefined) await restoreSession();
  const { session } = useSession.getState();
  if (!session) return;
  // The system runs this only with a network, and iOS tells a sleeping app nothing of its return.
  useConnection.setState({ hasNetwork: true });
  try {
    await catchUp(session);
  } catch (error) {
    if (!hasCode(error, 'not_member')) throw error;
    await clearAlerts();
  }
}
