import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, statfsSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

const DEBIAN_FOLDER = '/usr/lib/postgresql';
const IN_MEMORY = '/dev/shm';

function findPrograms() {
  const debian = existsSync(DEBIAN_FOLDER) ? readdirSync(DEBIAN_FOLDER).sort().reverse() : [];
  const folders = [
    ...(process.env.PATH ?? '').split(path.delimiter),
    ...debian.map((version) => path.join(DEBIAN_FOLDER, version, 'bin')),
  ];
  return folders.find(
    (folder) => existsSync(path.join(folder, 'initdb')) && existsSync(path.join(folder, 'postgres')),
  );
}

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = /** @type {import('node:net').AddressInfo} */ (probe.address());
  await once(probe.close(), 'close');
  return port;
}

/** The tests make some 200 databases, whose files take minutes to write to a busy disk and to remove. */
function hasRoomInMemory() {
  if (!existsSync(IN_MEMORY)) return false;
  const { bavail, bsize } = statfsSync(IN_MEMORY);
  return bavail * bsize > 6 * 2 ** 30;
}

/** PostgreSQL will not run as root. */
function unprivilegedUser() {
  if (process.getuid?.() !== 0) return undefined;
  /** @param {string} flag */
  const idOf = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

/**
 * A cluster on loopback that lasts until it is removed or this process exits. Undefined where PostgreSQL is not installed.
 * @param {{ durable?: boolean }} [options] Tests need no fsync; a benchmark does.
 */
export async function startScratchCluster({ durable = false } = {}) {
  const programs = findPrograms();
  if (!programs) return undefined;

  const folder = mkdtempSync(
    path.join(!durable && hasRoomInMemory() ? IN_MEMORY : tmpdir(), 'estate-postgres-'),
  );
  const user = unprivilegedUser();
  if (user) chownSync(folder, user.uid, user.gid);
  /** @type {(program: string, ...args: string[]) => unknown} */
  const call = (program, ...args) =>
    execFileSync(path.join(programs, program), ['-D', 'data', ...args], {
      ...user,
      cwd: folder,
      stdio: 'pipe',
    });

  const port = await freePort();
  const options = `-p ${port} -h 127.0.0.1 -k ${folder} -c max_connections=200 -c fsync=${durable ? 'on' : 'off'}`;
  const start = () => call('pg_ctl', '-l', 'log', '-o', options, '-w', 'start');
  const stop = () =>
    existsSync(path.join(folder, 'data', 'postmaster.pid')) && call('pg_ctl', '-m', 'immediate', 'stop');
  const remove = () => {
    stop();
    rmSync(folder, { recursive: true, force: true });
  };
  process.once('exit', remove);

  call('initdb', '--username=estate', '--auth=trust', '--encoding=UTF8', '--locale=C', '--no-sync');
  start();
  return { url: `postgres://estate@127.0.0.1:${port}/postgres`, start, stop, remove };
}
