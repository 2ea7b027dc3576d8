import type { Server } from 'socket.io';
import type { Settings } from '../settings';
import type { Db } from './tables';

/** All that differs between SQLite and PostgreSQL. */
export interface Engine {
  name: 'sqlite' | 'postgres';
  db: Db;
  /** Runs first in the migrating transaction, and makes other processes wait. */
  prepareMigration(tx: Db): Promise<void>;
  isDeadlock(error: unknown): boolean;
  /** Lets sockets held by other processes hear this one's events. */
  shareEvents?(io: Server): void;
  close(): Promise<void>;
}

/** Loads only the driver in use, which keeps the start quick. */
export async function openEngine(
  { databaseUrl, dataDir }: Settings,
  onFault: (error: Error) => void,
): Promise<Engine> {
  if (databaseUrl) return (await import('./postgres')).openPostgres(databaseUrl, onFault);
  return (await import('./sqlite')).openSqliteIn(dataDir);
}
