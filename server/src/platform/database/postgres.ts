import { createAdapter } from '@socket.io/postgres-adapter';
import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import type { Engine } from './engine';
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

export function openPostgres(connectionString: string, onFault: (error: Error) => void): Engine {
  const config = { connectionString, connectionTimeoutMillis: 5000 };
  const pool = new pg.Pool(config);
  // Without these listeners a dropped connection ends the process.
  pool.on('error', onFault);
  pool.on('connect', (client) => client.on('error', onFault));
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });

  // The adapter never gives back a listening connection that drops or is still opening, so it gets its own.
  let listener: pg.Client | undefined;
  async function connectListener(): Promise<pg.Client> {
    if (pool.ending) return new Promise(() => {});
    const client = (listener = new pg.Client(config).on('error', onFault));
    await client.connect();
    return Object.assign(client, { release: () => {} });
  }
  const adapterPool = { query: pool.query.bind(pool), connect: connectListener } as unknown as pg.Pool;

  return {
    name: 'postgres',
    db,
    prepareMigration,
    isDeadlock: (error) => error instanceof pg.DatabaseError && error.code === DEADLOCK_DETECTED,
    shareEvents: (io) => io.adapter(createAdapter(adapterPool, { errorHandler: onFault })),
    async close() {
      await Promise.all([pool.end(), listener?.end()]);
    },
  };
}
