import type { VoteKind, VoteStatus } from '@estate/contract';
import type { Versioned } from '../../platform/database/tables';

export interface VoteRow extends Versioned {
  id: string;
  estateId: string;
  title: string;
  kind: VoteKind;
  maxChoices: number;
  opensAt: number;
  closesAt: number;
  /** The last status that members were told of. The status itself follows from the times. */
  announced: VoteStatus;
  ballotCount: number;
  /** The members who had not voted at the close. Stored then, so that later moves leave the turnout alone. */
  abstained: number | null;
}

export interface OptionRow {
  id: string;
  voteId: string;
  position: number;
  label: string;
  count: number;
}

declare module '../../platform/database/tables' {
  interface Tables {
    votes: VoteRow;
    voteOptions: OptionRow;
    /** Who has voted, with no time and no choice. A row outlasts the membership, so rejoining gives no second vote. */
    ballots: { voteId: string; userId: string };
    /** Stands in for the `ballots` row of a deleted account, until the close. */
    erasedVoters: { voteId: string; mark: string };
    /** Never written for an election. */
    pollChoices: { voteId: string; userId: string; optionId: string };
  }
}
