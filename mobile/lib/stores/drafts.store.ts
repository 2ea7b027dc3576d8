import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { personalPersistence } from '@/lib/session/personal-storage';

export interface Draft {
  values: unknown;
  /** Stays with the draft, so that sending it again, even after a restart, creates nothing twice. */
  clientId: string;
}

/** Unsent forms, by a key that each form chooses. */
export const useDrafts = create<Record<string, Draft>>()(persist(() => ({}), personalPersistence('drafts')));

export function saveDraft(key: string, draft: Draft): void {
  useDrafts.setState({ [key]: draft });
}

export function dropDraft(key: string): void {
  useDrafts.setState(({ [key]: _dropped, ...others }) => others, true);
}
