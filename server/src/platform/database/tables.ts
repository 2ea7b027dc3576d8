import type { Clock, Language, MembershipEnding, MembershipStatus, Role } from '@estate/contract';
import type { Generated, Kysely } from 'kysely';

export type Flag = 0 | 1;

/** For the rows that a form edits. See `nextVersion`. */
export interface Versioned {
  version: number;
}

export const toFlag = (value: boolean): Flag => (value ? 1 : 0);

/** The tables that access rests on. Each feature adds its own to this interface, in its `tables.ts`. */
export interface Tables {
  meta: { name: string; value: string };
  jobs: {
    id: string;
    estateId: string | null;
    kind: string;
    payload: string;
    runAt: number;
    failures: number;
  };
  clientWrites: { userId: string; kind: string; clientId: string; resultId: string; cancelled: Flag };
  users: {
    id: string;
    /** Null once the account is deleted. The row stays so that what they wrote keeps an author. */
    authSubject: string | null;
    /** Confirmed by a code, and in lowercase. No other person ever sees it. */
    email?: string | null;
    /** The language of their mail, and how it counts hours. */
    language: Generated<Language>;
    clock: Generated<Clock>;
    displayName: string;
    photoUrl: string | null;
    version: Generated<number>;
    createdAt: number;
  };
  sessions: {
    id: string;
    tokenHash: string;
    userId: string;
    expiresAt: number;
    system?: string | null;
    browser?: string | null;
  };
  setupCodes: { codeHash: string; createdAt: number };
  estates: Versioned & {
    id: string;
    name: string;
    address: string;
    joinCode: string;
    timeZone: string;
    currency: string;
    /** Fixed at creation, so that stored prices keep their meaning if a currency's rules change. */
    currencyDigits: number;
    lat: number;
    lng: number;
    contacts: string;
    /** Replaced whenever something that the directory holds changes. */
    directoryStamp: string;
    /** How often `lockEstate` has been called. What that lock guards stays the same while this does. */
    lockCount: number;
    createdAt: number;
  };
  phases: Versioned & { id: string; estateId: string; name: string; description: string };
  buildings: Versioned & { id: string; estateId: string; phaseId: string | null; name: string };
  memberships: {
    id: string;
    userId: string;
    estateId: string;
    buildingId: string | null;
    unit: string;
    role: Role;
    status: MembershipStatus;
    requestedAt: number;
    joinedAt: number | null;
    /** What the estate goes on calling someone who left, so that they cannot write to it by renaming themselves. */
    nameOnLeaving?: string | null;
    /** Set where it ended against the person's will, until they ask again. */
    endedBy: MembershipEnding['cause'] | null;
    /** When an admin last removed them. Admins see it on a new request, until that is approved. */
    removedAt: number | null;
    /** An admin has paused their posts and comments. It outlasts leaving and joining again. */
    pausedUntil?: number | null;
    pauseReason?: string | null;
    /** Rises when the building or unit is corrected, and with each new request. */
    version: Generated<number>;
  };
}

export type Db = Kysely<Tables>;
