import {
  CompiledQuery,
  Kysely,
  PostgresDialect,
  sql,
  type PostgresPool,
  type PostgresPoolClient,
  type SelectQueryBuilder,
} from 'kysely';
import pg from 'pg';
import { batches } from '../collections';
import type { AnyTables, Engine, TableShape } from './engine';
import { shareEventsThrough } from './postgres-events';
import { nameStatement, statementNames } from './precompiled';
import type { Db, Tables } from './tables';

const MIGRATION_LOCK = 4_000_001;
const DEADLOCK_DETECTED = '40P01';

// Every number that we store or sum fits a double.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

async function prepareMigration(tx: Db): Promise<void> {
  await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(tx);
  // `bytetext` sorts by bytes whatever the locale. SQLite reads the same type name as text.
  await sql`do $$ begin
    create domain bytetext as text collate "C";
  exception when duplicate_object then null;
  end $$`.execute(tx);
  await sql`create table if not exists socket_io_attachments (
    id bigserial unique, created_at timestamptz default now(), payload bytea
  )`.execute(tx);
}

async function describeTables(tx: Db): Promise<TableShape[]> {
  const { rows } = await sql<TableShape>`
    select relname as name,
      array(
        select attname::text from pg_attribute
        where attrelid = own.oid and attnum > 0 and not attisdropped order by attnum
      ) as columns,
      array(
        select parent.relname::text from pg_constraint join pg_class parent on parent.oid = confrelid
        where conrelid = own.oid
      ) as parents
    from pg_class own
    where relkind = 'r' and relname <> 'socket_io_attachments'
      and relnamespace = (select oid from pg_namespace where nspname = current_schema())
    order by relname`.execute(tx);
  return rows;
}

async function* stream<Row>(tx: Db, query: SelectQueryBuilder<AnyTables, string, Row>): AsyncIterable<Row> {
  await sql`declare reading no scroll cursor for ${query}`.execute(tx);
  for (let more = true; more;) {
    const { rows } = await sql<Row>`fetch 1000 from reading`.execute(tx);
    yield* rows;
    more = rows.length > 0;
  }
  await sql`close reading`.execute(tx);
}

/** Each mix of tables stays prepared, and this keeps the mixes few. */
const INSERTS_PER_STATEMENT = 6;

async function runInserts(tx: Db, inserts: CompiledQuery[]): Promise<void> {
  for (const batch of batches(inserts, INSERTS_PER_STATEMENT)) {
    let count = 0;
    const parts = batch.map(
      (insert, at) => `row${at} as (${insert.sql.replace(/\$\d+/g, () => `$${++count}`)})`,
    );
    const statement = CompiledQuery.raw(
      `with ${parts.join(', ')} select`,
      batch.flatMap(({ parameters }) => parameters),
    );
    nameStatement(statement);
    await tx.executeQuery(statement);
  }
}

/**
 * A named statement is parsed once for each connection, and soon keeps one plan. Only the few precompiled ones
 * have a name. A search has none: with a common word's plan, a rare word would be looked for in every post.
 */
const nameOf = (text: string): string | undefined =>
  text.includes(' @@ ') ? undefined : statementNames.get(text);

function preparing(pool: pg.Pool): PostgresPool {
  return {
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]): unknown =>
        client.query({ name: nameOf(text), text, values });
      return { query, release: client.release } as PostgresPoolClient;
    },
    end: () => pool.end(),
  };
}

export function openPostgres(connectionString: string, onFault: (error: Error) => void): Engine {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: 5000,
    // Finds out that the database's machine has gone without a word.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  });
  // Without these listeners a dropped connection ends the process.
  pool.on('error', onFault);
  pool.on('connect', (client) => client.on('error', onFault));
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool: preparing(pool) }) });
  let stopSharing: (() => Promise<void>) | undefined;

  return {
    name: 'postgres',
    db,
    transaction: (work) => db.transaction().execute(work),
    runInserts,
    prepareMigration,
    describeTables,
    sizeInBytes: async () =>
      (
        await db
          .selectNoFrom(sql<number>`pg_database_size(current_database())`.as('bytes'))
          .executeTakeFirstOrThrow()
      ).bytes,
    stream,
    isDeadlock: (error) => error instanceof pg.DatabaseError && error.code === DEADLOCK_DETECTED,
    shareEvents: (io) => void (stopSharing = shareEventsThrough(pool, io, onFault)),
    async close() {
      await Promise.all([pool.end(), stopSharing?.()]);
    },
  };
}
