const { mkdtempSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');
const { require: requireTypeScript } = require('tsx/cjs/api');

/** The real server, on an in-memory database, for the whole run. */
module.exports = async function startServer() {
  const { runEstate } = requireTypeScript('../../../server/test/support/command.ts', __filename);
  const dataDir = mkdtempSync(path.join(tmpdir(), 'estate-jest-'));
  const command = runEstate(
    ['serve', '--demo', '--in-memory'],
    { DATA_DIR: dataDir },
    path.join(__dirname, '../../..'),
  );
  globalThis.estateServer = { command, dataDir };
  process.env.EXPO_PUBLIC_SERVER_URL = await command.ready();
};
