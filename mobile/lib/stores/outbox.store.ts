import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { personalPersistence } from '@/lib/session/personal-storage';

export interface UnsentMessage {
  clientId: string;
  conversationId: string;
  body: string;
}

interface OutboxState {
  unsent: UnsentMessage[];
  /** The client ids on their way now. After a restart there are none, so all offer a retry. */
  sending: string[];
}

export const useOutbox = create<OutboxState>()(
  persist((): OutboxState => ({ unsent: [], sending: [] }), {
    ...personalPersistence('outbox'),
    partialize: ({ unsent }) => ({ unsent, sending: [] }),
  }),
);

export function dropUnsent(clientId: string): void {
  useOutbox.setState(({ unsent }) => ({ unsent: unsent.filter((message) => message.clientId !== clientId) }));
}
