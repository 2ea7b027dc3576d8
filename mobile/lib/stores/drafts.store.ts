import type { Draft } from '@/lib/forms/form-state';
import { shelvedStore, type ShelvedStore } from './shelved-store';

/** New things that have not been sent, by a key that each form chooses. An edit keeps no draft. */
export const drafts: ShelvedStore<Draft> = shelvedStore('draft');
