import { sql } from 'kysely';
import { OperatorError } from '../errors';
import type { Mode } from '../settings';
import type { Engine } from './engine';
import type { Db } from './tables';

/** SQL that both engines accept. Each statement ends its line with a semicolon. */
export type Migration = string;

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

/** Brings the schema up to date in one transaction. A refusal leaves the database untouched. */
export async function migrate(engine: Engine, migrations: readonly Migration[], mode: Mode): Promise<void> {
  await engine.db.transaction().execute(async (tx) => {
    await engine.prepareMigration(tx);
    await sql`create table if not exists meta (name bytetext primary key, value bytetext not null)`.execute(
      tx,
    );

    const madeIn = (await readMeta(tx, 'mode')) ?? mode;
    if (madeIn !== mode) {
      throw new OperatorError(
        `This database was made in ${madeIn} mode and will not open in ${mode} mode; choose another DATA_DIR or DATABASE_URL.`,
      );
    }
    const version = Number((await readMeta(tx, 'version')) ?? 0);
    if (version > migrations.length) {
      throw new OperatorError(
        'This database was written by a newer version; install that version or a later one.',
      );
    }
    if (version === migrations.length) return;

    const statements = migrations.slice(version).flatMap((migration) => migration.split(/;\s*$/m));
    for (const statement of statements) if (statement.trim()) await sql.raw(statement).execute(tx);
    await writeMeta(tx, 'mode', mode);
    await writeMeta(tx, 'version', String(migrations.length));
  });
}
