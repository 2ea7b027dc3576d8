import { create } from 'zustand';

interface ConnectionState {
  hasNetwork: boolean;
  /** Whether the latest try to reach the server got an answer. */
  serverAnswers: boolean;
}

export const useConnection = create<ConnectionState>(() => ({ hasNetwork: true, serverAnswers: true }));

export const isOffline = ({ hasNetwork, serverAnswers }: ConnectionState): boolean =>
  !hasNetwork || !serverAnswers;

export function noteServerAnswer(serverAnswers: boolean): void {
  if (useConnection.getState().serverAnswers !== serverAnswers) useConnection.setState({ serverAnswers });
}
