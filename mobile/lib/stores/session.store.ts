import { create } from 'zustand';

export interface Session {
  token: string;
  userId: string;
}

interface SessionState {
  /** Undefined until the stored one has been read. */
  session: Session | null | undefined;
  /** A join code from a link, kept through signing in. */
  invitation: string | null;
}

export const useSession = create<SessionState>(() => ({ session: undefined, invitation: null }));
