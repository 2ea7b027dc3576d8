// Runs one part of the checks in a process of its own, for lib/side-by-side.js.
import { parts } from './lib/parts.js';
import { stop } from './lib/shell.js';

// A signal would otherwise skip what is due on exit, such as removing the scratch cluster.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(1));

const [name = '', asked = ''] = process.argv.slice(2);
const part = parts[name] ?? stop(`There is no part "${name}".`);
await part.run(JSON.parse(asked));
