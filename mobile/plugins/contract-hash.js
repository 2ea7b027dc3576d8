const { createHash } = require('node:crypto');
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const CONTRACT = path.join(__dirname, '..', '..', 'contract', 'src');

/** Changes whenever a reply may have changed shape, so that no one has to remember a version. */
function contractHash() {
  const files = readdirSync(CONTRACT, { recursive: true }).filter((name) => /^(?!wording).*\.ts$/.test(name));
  const sources = files.sort().map((name) => readFileSync(path.join(CONTRACT, name)));
  return createHash('sha256').update(Buffer.concat(sources)).digest('hex').slice(0, 16);
}

module.exports = { contractHash };
