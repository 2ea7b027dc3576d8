import { mkdirSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import {
  CompiledQuery,
  Kysely,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type SqliteDialectConfig,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Engine } from './engine';
import type { Tables } from './tables';

/** Takes the write lock at the start, so that a command run beside the server waits and does not fail midway. */
class ImmediateDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

export function openSqlite(file: string): Engine {
  const database = new Database(file);
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');

  const statements = new LRUCache<string, Database.Statement>({
    max: 500,
    memoMethod: (sql) => database.prepare(sql),
  });
  const config: SqliteDialectConfig = {
    database: { prepare: (sql) => statements.memo(sql), close: () => database.close() },
  };
  const dialect = new SqliteDialect(config);
  dialect.createDriver = () => new ImmediateDriver(config);

  return {
    name: 'sqlite',
    db: new Kysely<Tables>({ dialect }),
    prepareMigration: async () => {},
    isDeadlock: () => false,
    close: async () => void database.close(),
  };
}

export function openSqliteIn(dataDir: string): Engine {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return openSqlite(path.join(dataDir, 'estate.sqlite'));
}
