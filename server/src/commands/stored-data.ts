import { existsSync } from 'node:fs';
import { migrations } from '../migrations';
import { explainOpening, openEngine, placeOf, type Engine } from '../platform/database/engine';
import { readMeta, requireKnownVersion } from '../platform/database/migrate';
import { OperatorError } from '../platform/errors';
import { readSettings, type Settings } from '../platform/settings';

export interface DataOptions {
  demo?: boolean;
}

export class NoData extends OperatorError {}

/** Opens the database as it is, for the length of `work`. */
export async function withEngine<Result>(
  settings: Settings,
  work: (engine: Engine) => Promise<Result>,
): Promise<Result> {
  const cannotOpen = (error: unknown): Promise<never> => Promise.reject(explainOpening(error, settings));
  // A lost connection also fails the query under way, which reports it.
  const engine = await openEngine(settings, () => {}).catch(cannotOpen);
  try {
    await engine.describeTables(engine.db).catch(cannotOpen);
    return await work(engine);
  } finally {
    await engine.close();
  }
}

/** Neither creates nor migrates, so it is safe beside a running server of an older version. */
export async function withDataOf<Result>(
  settings: Settings,
  work: (engine: Engine) => Promise<Result>,
): Promise<Result> {
  const nothingThere = new NoData(
    `There is no data at ${placeOf(settings)}; give this command the server's DATA_DIR and DATABASE_URL.`,
  );
  if (!settings.databaseUrl) {
    const { sqliteFileIn } = await import('../platform/database/sqlite');
    if (!existsSync(sqliteFileIn(settings.dataDir))) throw nothingThere;
  }

  return withEngine(settings, async (engine) => {
    if (!(await engine.describeTables(engine.db)).some(({ name }) => name === 'meta')) throw nothingThere;
    requireKnownVersion('database', Number(await readMeta(engine.db, 'version')), migrations);
    return work(engine);
  });
}

/** The same, for the data that the environment names. */
export async function withStoredData<Result>(
  { demo }: DataOptions,
  work: (engine: Engine, settings: Settings) => Promise<Result>,
): Promise<Result> {
  const settings = readSettings(demo ? 'demo' : 'real', process.env);
  return withDataOf(settings, (engine) => work(engine, settings));
}
