import { PostgresAdapter, sql, type Compilable, type CompiledQuery, type RawBuilder } from 'kysely';
import type { Context, Tx } from '../context';
import type { Db, Tables } from './tables';

class Slot {
  constructor(readonly name: string) {}
}

/** The values on which a build is likely to branch. Kysely's own `eb.and({ … })` branches on a boolean. */
const PROBES = [0, 1, false, true, ''];

/** A name for the SQL of each precompiled query. */
export const statementNames = new Map<string, string>();

export function nameStatement({ sql }: CompiledQuery): void {
  if (!statementNames.has(sql)) statementNames.set(sql, `s${statementNames.size}`);
}

type Build<Args, Row> = (db: Db, args: Args) => Compilable<Row>;

function compiledOnce<Args extends object, Row>(
  build: Build<Args, Row>,
): (ctx: Context, args: Args) => CompiledQuery<Row> {
  const variants = new Map<string, CompiledQuery<Row>>();

  function compile(db: Db, names: string[]): CompiledQuery<Row> {
    const slots = Object.fromEntries(names.map((name) => [name, new Slot(name)]));
    const query = build(db, slots as Args).compile();
    for (const [name, slot] of Object.entries(slots)) {
      for (const probe of PROBES) {
        const { sql, parameters } = build(db, { ...slots, [name]: probe } as Args).compile();
        const expected = query.parameters.map((value) => (value === slot ? probe : value));
        if (sql !== query.sql || parameters.some((value, at) => value !== expected[at]))
          throw new Error(`A precompiled query may compare ${name} with undefined only: ${query.sql}`);
      }
    }
    nameStatement(query);
    return query;
  }

  return ({ db, services }, args) => {
    const values = args as Record<string, unknown>;
    let key: string = services.engine.name;
    for (const name in values) if (values[name] !== undefined) key += ` ${name}`;
    let query = variants.get(key);
    if (!query) variants.set(key, (query = compile(db, key.split(' ').slice(1))));
    const parameters = query.parameters.map((value) => (value instanceof Slot ? values[value.name] : value));
    return { ...query, parameters };
  };
}

/**
 * For the hottest queries, where building the SQL costs as much as running it. `build` runs once for each
 * combination of arguments that are defined, and gets a placeholder for each. It may test an argument for
 * undefined, and otherwise only pass it on. A query that would differ for a real value, such as 0, is refused.
 */
export function precompiled<Args extends object, Row>(
  build: Build<Args, Row>,
): (ctx: Context, args: Args) => Promise<Row[]> {
  const queryFor = compiledOnce(build);
  return async (ctx, args) => {
    if (!ctx.db.isTransaction) ctx.guard.check();
    return (await ctx.db.executeQuery(queryFor(ctx, args))).rows;
  };
}

export const isPostgres = (db: Db): boolean => db.getExecutor().adapter instanceof PostgresAdapter;

/** `in` for a precompiled query, whose SQL cannot depend on a list's length. The list of strings comes as JSON. */
export function isAmong(db: Db, column: string, list: string): RawBuilder<boolean> {
  return isPostgres(db)
    ? sql`${sql.ref(column)} = any(array(select json_array_elements_text(${list}::json)))`
    : sql`${sql.ref(column)} in (select value from json_each(${list}))`;
}

/** A JSON object of strings as rows of `key` and `value`, so that a precompiled insert can add any number of rows. */
export function entriesOf(db: Db, object: string): RawBuilder<unknown> {
  return isPostgres(db) ? sql`json_each_text(${object}::json)` : sql`json_each(${object})`;
}

/** A precompiled insert of one row, for `runInserts`. */
export function insertion<Table extends keyof Tables>(
  table: Table,
): (ctx: Context, row: Tables[Table]) => CompiledQuery {
  return compiledOnce((db, row: Tables[Table]) => db.insertInto(table).values(row as never));
}

export function runInserts({ db, services }: Tx, inserts: CompiledQuery[]): Promise<void> {
  return services.engine.runInserts(db, inserts);
}
