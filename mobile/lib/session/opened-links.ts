import { create } from 'zustand';
import { useSession } from '@/lib/stores/session.store';
import { keptValue } from './kept-value';

/** The members' screen that someone opened before they could see it. */
export const wantedScreen = keptValue<string>('wanted-screen');

/** Where someone was when their session ended. Whoever else signs in starts at their own Feed. */
export const interruptedScreen = keptValue<{ userId: string; path: string }>('interrupted-screen');

/** The route to which a sign-in provider sends people back. */
export const PROVIDER_RETURN = 'signed-in';

/** The link that a provider answered with, until Sign in is on screen to take it. */
export const useProviderAnswer = create<string | null>(() => null);

const invitation = keptValue<string>('invitation');

/** The code waits for the Join screen, through signing in and reloading. */
export async function keepInvitation(code: string): Promise<void> {
  useSession.setState({ invitation: code });
  await invitation.write(code);
}

export async function restoreInvitation(): Promise<void> {
  useSession.setState({ invitation: await invitation.read() });
}

export async function forgetInvitation(): Promise<void> {
  useSession.setState({ invitation: null });
  await invitation.erase();
}

/** The path in a link: `https://host/post/1`, `estate://post/1`, or Expo Go's `exp://host/--/post/1`. */
export function pathOfLink(link: string): string {
  return link.replace(/^(https?|exps?):\/\/[^/?]*(\/--)?\/?|^[^:/]+:\/*/, '/');
}
