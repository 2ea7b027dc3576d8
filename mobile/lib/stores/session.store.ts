import { create } from 'zustand';

export interface Session {
  token: string;
  userId: string;
}

interface SessionState {
  /** Undefined until the stored one has been read. */
  session: Session | null | undefined;
  /** Another tab has signed in, and it is that tab which opens the link that was waiting. */
  isFromOtherTab: boolean;
  /** A join code from a link, kept through signing in. */
  invitation: string | null;
}

export const useSession = create<SessionState>(() => ({
  session: undefined,
  isFromOtherTab: false,
  invitation: null,
}));
