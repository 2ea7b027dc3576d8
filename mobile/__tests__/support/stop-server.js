const { rmSync } = require('node:fs');

module.exports = async function stopServer() {
  await globalThis.estateServer.command.stop();
  globalThis.estateServer.provider.close();
  rmSync(globalThis.estateServer.dataDir, { recursive: true });
};
