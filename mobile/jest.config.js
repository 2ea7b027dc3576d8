// Without this, Expo's own fetch is used, whose native half is a mock that answers nothing.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const inPackage = (name, file) => require.resolve(`../node_modules/${name}/${file}`);

const SOURCE = '\\.[jt]sx?$';

function on(platform) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [babel, options] = preset.transform[SOURCE];
  // Jest cannot run `import()`, by which a language is loaded.
  const plugins = [require.resolve('@babel/plugin-transform-dynamic-import')];
  return {
    ...preset,
    transform: { ...preset.transform, [SOURCE]: [babel, { ...options, plugins }] },
    testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/native-modules.tsx'],
    // The tests talk to a real server, so they need Node's builds of the network libraries, and real time.
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/$1',
      '^axios$': inPackage('axios', 'dist/node/axios.cjs'),
      // The package does not export its native half, which the tests replace.
      '^expo-linking/build/(.*)$': '<rootDir>/../node_modules/expo-linking/build/$1.js',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    // The router's test helper turns fake timers on. `hrtime` is left to fake, since with nothing left, all would be.
    fakeTimers: {
      doNotFake: ['Date', 'nextTick', 'performance', 'queueMicrotask'].concat(
        ['Immediate', 'Interval', 'Timeout'].flatMap((timer) => [`set${timer}`, `clear${timer}`]),
        ['requestAnimationFrame', 'cancelAnimationFrame'],
      ),
    },
  };
}

module.exports = {
  projects: [on('ios'), on('android')],
  globalSetup: '<rootDir>/__tests__/support/start-server.js',
  globalTeardown: '<rootDir>/__tests__/support/stop-server.js',
  testTimeout: 120_000,
};
