// A caller may say what they saw when they chose to act. If that no longer holds, nothing changes.
import { hash } from 'node:crypto';
import type { Consequence } from '@estate/contract';
import type { Tx } from './context';
import type { Versioned } from './database/tables';
import { Refusal } from './errors';

/** The version to store with an edit of this row, which must be locked. */
export function nextVersion(row: Versioned, seen: number | undefined): number {
  if (seen !== undefined && seen !== row.version) throw new Refusal('edit_conflict');
  return row.version + 1;
}

/**
 * Call last, with all that the transaction has done to others. Unless the caller agreed to just that, it is
 * undone and they are told what it would be. So the question and the act cannot drift apart.
 */
export function requireAgreement(_tx: Tx, agreed: string | undefined, consequences: Consequence[]): void {
  if (agreed === undefined) return;
  const agreement = hash(
    'sha256',
    consequences
      .map(({ effect, id }) => effect + id)
      .sort()
      .join(),
    'base64url',
  );
  if (agreed !== agreement) throw new Refusal('not_agreed', { consequences, agreement });
}
