import type { CompiledQuery, SelectQueryBuilder } from 'kysely';
import type { Server } from 'socket.io';
import { OperatorError } from '../errors';
import type { Settings } from '../settings';
import type { Db } from './tables';

export interface TableShape {
  name: string;
  columns: string[];
  /** The tables that its foreign keys point to. */
  parents: string[];
}

export type AnyTables = Record<string, Record<string, unknown>>;

/** Clears what deleted rows leave behind in the database's files. */
export interface Scrubber {
  /**
   * Drops removed words from the search index in short steps, and returns how many it took. After an abort, the
   * next call starts again.
   */
  purgeIndex(signal: AbortSignal): Promise<number>;
  /** Empties the write-ahead log, which holds pages as they were. It does nothing while a backup reads them. */
  emptyLog(): Promise<void>;
  /** Writes the file anew from its live rows. No other query runs meanwhile. */
  rewrite(): Promise<void>;
}

/** All that differs between SQLite and PostgreSQL. */
export interface Engine {
  name: 'sqlite' | 'postgres';
  db: Db;
  /** Settles once `work` is on disk, or has been undone. */
  transaction<Result>(work: (tx: Db) => Promise<Result>): Promise<Result>;
  /** In as few round trips as it can. A row comes after those that it refers to. */
  runInserts(tx: Db, inserts: CompiledQuery[]): Promise<void>;
  /** Runs first in the migrating transaction, and makes other processes wait. */
  prepareMigration(tx: Db): Promise<void>;
  /** Keeps a copy of the database as it is at this version, where the engine can. */
  keepCopy?(version: number): void;
  /** For a database whose files are ours to clear. */
  scrubber?: Scrubber;
  describeTables(tx: Db): Promise<TableShape[]>;
  sizeInBytes(): Promise<number>;
  /** Reads a result that may not fit in memory. */
  stream<Row>(tx: Db, query: SelectQueryBuilder<AnyTables, string, Row>): AsyncIterable<Row>;
  isDeadlock(error: unknown): boolean;
  /** Lets sockets held by other processes hear this one's events. */
  shareEvents?(io: Server): void;
  close(): Promise<void>;
}

/** DATABASE_URL is named and not shown, since it may hold a password. */
export function placeOf({ databaseUrl, dataDir }: Settings): string {
  return databaseUrl ? 'DATABASE_URL' : dataDir;
}

export function explainOpening(error: unknown, settings: Settings): OperatorError {
  if (error instanceof OperatorError) return error;
  const { message, code } = error as NodeJS.ErrnoException;
  return new OperatorError(`Cannot open the database at ${placeOf(settings)} (${message || code}).`);
}

/** Loads only the driver in use, which keeps the start quick. */
export async function openEngine(
  { databaseUrl, dataDir }: Settings,
  onFault: (error: Error) => void,
): Promise<Engine> {
  if (databaseUrl) return (await import('./postgres')).openPostgres(databaseUrl, onFault);
  return (await import('./sqlite')).openSqliteIn(dataDir);
}
