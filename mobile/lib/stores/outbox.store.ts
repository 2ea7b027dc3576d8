import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { shelvedStore, type ShelvedStore } from './shelved-store';

export interface UnsentMessage {
  clientId: string;
  conversationId: string;
  body: string;
  /** Rises in the order of writing. */
  place: number;
}

/** By client id, with which the server stores a message once, whichever tabs send it. */
export const outbox: ShelvedStore<UnsentMessage> = shelvedStore('unsent');

/** The client ids on their way from this tab. After a restart there are none, so all offer a retry. */
export const useSending = create<string[]>(() => []);

export function useUnsent(): UnsentMessage[] {
  return outbox.useAll(useShallow((all) => Object.values(all).sort((a, b) => a.place - b.place)));
}

export function nextPlace(): number {
  return Math.max(0, ...Object.values(outbox.useAll.getState()).map(({ place }) => place)) + 1;
}
