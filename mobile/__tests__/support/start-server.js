const { mkdtempSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');
const { require: requireTypeScript } = require('tsx/cjs/api');

/** The real server, on an in-memory database, and a sign-in provider, for the whole run. */
module.exports = async function startServer() {
  const { runEstate } = requireTypeScript('../../../server/test/support/command.ts', __filename);
  const dataDir = mkdtempSync(path.join(tmpdir(), 'estate-jest-'));
  const command = runEstate(
    ['serve', '--demo', '--in-memory'],
    { DATA_DIR: dataDir },
    path.join(__dirname, '../../..'),
  );
  const { startQuirkyProvider } = requireTypeScript(
    '../../../server/test/support/quirky-provider.ts',
    __filename,
  );
  const provider = await startQuirkyProvider();
  process.env.PROVIDER_URL = provider.env.OIDC_ISSUER;
  globalThis.estateServer = { command, dataDir, provider };
  process.env.EXPO_PUBLIC_SERVER_URL = await command.ready();
};
