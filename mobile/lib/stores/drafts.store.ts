import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { Draft } from '@/lib/forms/form-state';
import { upgradeDrafts } from '@/lib/forms/upgrade-drafts';
import { personalPersistence } from '@/lib/session/personal-storage';

/** New things that have not been sent, by a key that each form chooses. An edit keeps no draft. */
export const useDrafts = create<Record<string, Draft>>()(
  persist(() => ({}), { ...personalPersistence('drafts'), version: 1, migrate: upgradeDrafts }),
);

export function saveDraft(key: string, draft: Draft): void {
  useDrafts.setState({ [key]: draft });
}

export function dropDraft(key: string): void {
  if (key in useDrafts.getState()) useDrafts.setState(({ [key]: _dropped, ...others }) => others, true);
}
