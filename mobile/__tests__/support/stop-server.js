const { rmSync } = require('node:fs');

module.exports = async function stopServer() {
  await globalThis.estateServer.command.stop();
  rmSync(globalThis.estateServer.dataDir, { recursive: true });
};
