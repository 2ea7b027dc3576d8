import { chmod, stat } from 'node:fs/promises';
import path from 'node:path';
import { namesIn } from './disk';

const OURS = /^(estate\..*sqlite.*|photos)$/;
const GROUP_AND_OTHERS = 0o077;

/** Those of our files and folders that another user may open. DATA_DIR itself may hold other things too. */
export async function exposedFiles(dataDir: string): Promise<{ file: string; mode: number }[]> {
  const files = (await namesIn(dataDir)).filter((name) => OURS.test(name));
  const withModes = files.map(async (name) => {
    const file = path.join(dataDir, name);
    // SQLite's log files come and go as commands open the database.
    return { file, mode: (await stat(file).catch(() => undefined))?.mode ?? 0 };
  });
  return (await Promise.all(withModes)).filter(({ mode }) => mode & GROUP_AND_OTHERS);
}

/** New files are private through the umask. This is for those that an earlier release or a copy left open. */
export async function makeDataPrivate(dataDir: string): Promise<void> {
  for (const { file, mode } of await exposedFiles(dataDir)) {
    // A file that belongs to another user must not stop the start. `estate check` reports it.
    await chmod(file, mode & ~GROUP_AND_OTHERS).catch(() => {});
  }
}
