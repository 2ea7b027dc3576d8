// The parts of the checks: which files each can be narrowed to, what it needs built, and how it runs.
import { buildServer, buildWebApp } from './builds.js';
import { findChromium, findHeadlessShell } from './chromium.js';
import { startScratchCluster } from './postgres.js';
import { EXPO_ENV, inRoot, run, stop } from './shell.js';

/**
 * @typedef {object} Asked
 * @property {string[]} files With none, the whole part runs.
 * @property {string[]} options These go to the part's test runner as they are.
 * @property {number} workers
 *
 * @typedef {object} Part
 * @property {RegExp} [takes] The files that a filter can choose from.
 * @property {(() => Promise<void>)[]} [needs]
 * @property {boolean} [onlyIfNamed]
 * @property {boolean} [usesOneCore]
 * @property {(asked: Asked) => unknown} run
 */

/** Each TypeScript project, and the files that can change what tsc says of it. */
const PROJECTS = {
  contract: /^(contract\/|tsconfig)/,
  '.': /^(contract\/|tsconfig|server\/|scripts\/|bench\/|mobile\/lib\/)/,
  mobile: /^(contract\/|tsconfig|mobile\/)/,
};

/** @param {string[]} files */
const orAll = (files) => (files.length > 0 ? files : ['.']);

/**
 * They start in this order: the longest first, then those that fail soonest.
 * @type {Record<string, Part>}
 */
export const parts = {
  server: {
    takes: /^(contract|server)\/test\/.*\.test\.ts$/,
    needs: [buildServer],
    async run({ files, options, workers }) {
      const cluster = process.env.SQLITE_ONLY ? undefined : await startScratchCluster();
      const why = process.env.SQLITE_ONLY ? 'SQLITE_ONLY is set' : 'PostgreSQL is not installed';
      if (!cluster && process.env.REQUIRE_POSTGRES) stop(`${why}, and REQUIRE_POSTGRES is set.`);
      console.log(
        cluster
          ? 'The API tests run on SQLite and on PostgreSQL.'
          : `${why}, so the API tests run on SQLite only.`,
      );
      const mode = options.includes('--watch') ? 'watch' : 'run';
      run('vitest', [mode, ...files, `--maxWorkers=${workers}`, ...options], {
        env: { TEST_POSTGRES_URL: cluster?.url ?? '' },
      });
    },
  },

  browser: {
    takes: /^e2e\/.*\.spec\.ts$/,
    needs: [buildServer, buildWebApp],
    async run({ files, options, workers }) {
      const env = { CHROMIUM: await findChromium(), HEADLESS_SHELL: findHeadlessShell() };
      run('playwright', ['test', ...files, `--workers=${workers}`, ...options], { env });
    },
  },

  lint: {
    usesOneCore: true,
    takes: /./,
    run({ files }) {
      run('prettier', ['--check', '--log-level', 'warn', '--cache', '--ignore-unknown', ...orAll(files)]);
      run('eslint', ['--max-warnings', '0', '--no-warn-ignored', ...orAll(files)]);
      run('knip', []);
    },
  },

  types: {
    usesOneCore: true,
    takes: new RegExp(
      Object.values(PROJECTS)
        .map(({ source }) => source)
        .join('|'),
    ),
    run({ files }) {
      for (const [project, inputs] of Object.entries(PROJECTS))
        if (files.length === 0 || files.some((file) => inputs.test(file))) run('tsc', ['-p', project]);
    },
  },

  installs: {
    usesOneCore: true,
    onlyIfNamed: true,
    // Packing would otherwise build them, while other parts use them.
    needs: [buildServer, buildWebApp],
    run: () => run('node', ['scripts/check-install.js']),
  },

  app: {
    takes: /^mobile\/__tests__\/.*\.test\.tsx?$/,
    needs: [buildServer],
    run({ files, options, workers }) {
      // The router finds screens without imports, so Jest cannot tell which tests a change concerns.
      const given = options.map((option) => (option === '--watch' ? '--watchAll' : option));
      run('jest', [...files, `--maxWorkers=${workers}`, ...given], { cwd: inRoot('mobile') });
    },
  },

  // The phone bundles catch imports that only the web accepts.
  phones: {
    onlyIfNamed: true,
    run({ workers }) {
      // Hermes's compiler has no build for Linux on Arm.
      const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
      run('expo', ['export', '-p', 'ios', '-p', 'android', `--max-workers=${workers}`, ...bytecode], {
        cwd: inRoot('mobile'),
        env: EXPO_ENV,
      });
    },
  },
};
