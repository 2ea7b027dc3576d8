import { sql } from 'kysely';
import { OperatorError } from '../errors';
import type { Mode } from '../settings';
import type { Engine } from './engine';
import type { Db } from './tables';

/** SQL that both engines accept, each statement ending its line with a semicolon, or a function for a backfill. */
export type Migration = string | ((tx: Db) => Promise<void>);

export async function readMeta(db: Db, name: string): Promise<string | undefined> {
  return (await db.selectFrom('meta').select('value').where('name', '=', name).executeTakeFirst())?.value;
}

export async function writeMeta(db: Db, name: string, value: string): Promise<void> {
  await db
    .insertInto('meta')
    .values({ name, value })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
    .execute();
}

export function requireKnownVersion(
  what: 'database' | 'archive',
  version: number,
  migrations: readonly Migration[],
): void {
  if (version > migrations.length)
    throw new OperatorError(
      `This ${what} was written by a newer version; install that version or a later one.`,
    );
}

export async function requireMode(db: Db, mode: Mode): Promise<void> {
  const madeIn = (await readMeta(db, 'mode')) ?? mode;
  if (madeIn !== mode) {
    throw new OperatorError(
      `This database was made in ${madeIn} mode and will not open in ${mode} mode; choose another DATA_DIR or DATABASE_URL.`,
    );
  }
}

export async function createMeta(tx: Db): Promise<void> {
  await sql`create table if not exists meta (name bytetext primary key, value bytetext not null)`.execute(tx);
}

export async function runStatements(tx: Db, script: string): Promise<void> {
  for (const statement of script.split(/;\s*$/m)) if (statement.trim()) await sql.raw(statement).execute(tx);
}

export async function applyMigrations(tx: Db, migrations: readonly Migration[]): Promise<void> {
  for (const migration of migrations)
    await (typeof migration === 'string' ? runStatements(tx, migration) : migration(tx));
}

/** Brings the schema up to date in one transaction. A refusal leaves the database untouched. */
export async function migrate(engine: Engine, migrations: readonly Migration[], mode: Mode): Promise<void> {
  await engine.db.transaction().execute(async (tx) => {
    await engine.prepareMigration(tx);
    await createMeta(tx);

    await requireMode(tx, mode);
    const version = Number((await readMeta(tx, 'version')) ?? 0);
    requireKnownVersion('database', version, migrations);
    if (version === migrations.length) return;

    if (version > 0) engine.keepCopy?.(version);
    await applyMigrations(tx, migrations.slice(version));
    await writeMeta(tx, 'mode', mode);
    await writeMeta(tx, 'version', String(migrations.length));
  });
}
