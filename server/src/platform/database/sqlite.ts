import { mkdirSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';
import { compileFunction } from 'node:vm';
import Database from 'better-sqlite3';
import {
  CompiledQuery,
  Kysely,
  sql,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type SqliteDialectConfig,
  type SqliteStatement,
  type TransactionSettings,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import { OperatorError } from '../errors';
import type { Engine, TableShape } from './engine';
import { groupCommits } from './group-commit';
import { sqliteScrubber } from './sqlite-scrubber';
import type { Db, Tables } from './tables';

class ImmediateDriver extends SqliteDriver {
  constructor(
    config: SqliteDialectConfig,
    private readonly database: Database.Database,
  ) {
    super(config);
  }

  /** A writer takes its lock at the start, so that a command run beside the server waits and does not fail midway. */
  override async beginTransaction(
    connection: DatabaseConnection,
    settings?: TransactionSettings,
  ): Promise<void> {
    await connection.executeQuery(
      CompiledQuery.raw(settings?.accessMode === 'read only' ? 'begin' : 'begin immediate'),
    );
  }

  /** On a full disk SQLite rolls back by itself, and the failure of a second rollback would hide the cause. */
  override async rollbackTransaction(connection: DatabaseConnection): Promise<void> {
    if (this.database.inTransaction) await super.rollbackTransaction(connection);
  }
}

/** Through a second connection, since the first is in the migrating transaction and holds off other writers. */
function keepCopy(file: string, version: number): void {
  const copy = file.replace(/(\.sqlite)?$/, `.version-${version}.sqlite`);
  const unfinished = `${copy}.partial`;
  const reader = new Database(file, { readonly: true });
  try {
    rmSync(unfinished, { force: true });
    reader.prepare('vacuum into ?').run(unfinished);
    renameSync(unfinished, copy);
  } finally {
    reader.close();
    rmSync(unfinished, { force: true });
  }
}

/** Tables named `index_…` are SQLite's own form of an index. Triggers fill them, so no archive holds them. */
async function describeTables(tx: Db): Promise<TableShape[]> {
  const { rows } = await sql<Record<keyof TableShape, string>>`
    select name,
      (select json_group_array(name order by cid) from pragma_table_info(own.name)) as columns,
      (select json_group_array("table") from pragma_foreign_key_list(own.name)) as parents
    from sqlite_schema own
    where type = 'table' and name not glob 'sqlite_*' and name not glob 'index_*'
    order by name`.execute(tx);
  return rows.map(({ name, columns, parents }) => ({
    name,
    columns: JSON.parse(columns),
    parents: JSON.parse(parents),
  }));
}

/**
 * better-sqlite3 is slow to build row objects, and so is one loop that serves every shape of row. So each
 * statement gets an object literal of its own. The names come from our own SQL, and are quoted.
 */
function rowBuilder(columns: Database.ColumnDefinition[]): (values: unknown[]) => object {
  const fields = columns.map(({ name }, at) => `${JSON.stringify(name)}: values[${at}]`);
  return compileFunction(`return { ${fields.join(', ')} }`, ['values']) as (values: unknown[]) => object;
}

function prepare(database: Database.Database, text: string): SqliteStatement {
  // SQLite plans a statement anew each time a bare parameter is bound as its limit.
  const statement = database.prepare<unknown[], unknown[]>(text.replaceAll(' limit ?', ' limit +?'));
  if (!statement.reader) return statement;
  const toRow = rowBuilder(statement.raw().columns());
  return {
    reader: true,
    run: (parameters) => statement.run(parameters),
    all: (parameters) => statement.all(parameters).map(toRow),
    *iterate(parameters) {
      for (const values of statement.iterate(parameters)) yield toRow(values);
    },
  };
}

export function openSqlite(file: string): Engine {
  const database = new Database(file);
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  // Deleted rows and freed pages are overwritten with zeros.
  database.pragma('secure_delete = ON');
  // Busy pages are then copied from the log once in 12 MB of writes, not once in 4. More would make a long pause.
  database.pragma('wal_autocheckpoint = 3000');
  // The system caches the file too, and the driver's own 16 MB are no faster than 4.
  database.pragma('cache_size = -4000');
  // What a savepoint would undo otherwise goes to a temporary file.
  database.pragma('temp_store = memory');

  const statements = new LRUCache<string, SqliteStatement>({
    // A statement with a long list of parameters is large, and seldom comes twice.
    maxSize: 100_000,
    sizeCalculation: (_statement, text) => text.length,
    memoMethod: (text) => prepare(database, text),
  });
  const config: SqliteDialectConfig = {
    database: { prepare: (text) => statements.memo(text), close: () => database.close() },
  };
  const dialect = new SqliteDialect(config);
  dialect.createDriver = () => new ImmediateDriver(config, database);
  const db = new Kysely<Tables>({ dialect });

  return {
    name: 'sqlite',
    db,
    transaction: groupCommits(db),
    async runInserts(tx, inserts) {
      for (const insert of inserts) await tx.executeQuery(insert);
    },
    prepareMigration: async () => {},
    keepCopy: database.memory ? undefined : (version) => keepCopy(file, version),
    scrubber: database.memory ? undefined : sqliteScrubber(database, db),
    describeTables,
    sizeInBytes: async () =>
      Number(database.pragma('page_count', { simple: true })) *
      Number(database.pragma('page_size', { simple: true })),
    stream: (_tx, query) => query.stream(),
    isDeadlock: () => false,
    close: async () => void database.close(),
  };
}

export const sqliteFileIn = (dataDir: string): string => path.join(dataDir, 'estate.sqlite');

export function openSqliteIn(dataDir: string): Engine {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return openSqlite(sqliteFileIn(dataDir));
}

/**
 * Live events do not pass between two servers on one SQLite file, so a server holds this lock until it calls
 * the function returned. It is the system's lock on a file, which ends with the process however that ends.
 */
export function lockDataFolder(dataDir: string): () => void {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const lock = new Database(path.join(dataDir, 'server.lock'), { timeout: 1000 });
  try {
    lock.exec('pragma journal_mode = memory; begin exclusive');
  } catch (error) {
    lock.close();
    if ((error as NodeJS.ErrnoException).code !== 'SQLITE_BUSY') throw error;
    throw new OperatorError(
      `Another server is using ${dataDir}; stop it first, or use PostgreSQL to run several.`,
    );
  }
  return () => void lock.close();
}
