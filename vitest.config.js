import { defineConfig } from 'vitest/config';

const server = (name, env) => ({
  test: {
    name,
    env,
    isolate: false,
    setupFiles: 'vitest.setup.js',
    include: ['server/test/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});

// `npm test` sets TEST_POSTGRES_URL to a scratch cluster where PostgreSQL is installed.
export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'contract',
          include: ['contract/test/*.test.ts'],
          setupFiles: 'contract/test/setup.ts',
        },
      },
      server('sqlite', { TEST_ENGINE: 'sqlite' }),
      ...(process.env.TEST_POSTGRES_URL ? [server('postgres', { TEST_ENGINE: 'postgres' })] : []),
    ],
  },
});
