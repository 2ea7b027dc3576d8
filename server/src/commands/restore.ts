import { migrations } from '../migrations';
import { contentsOf } from '../platform/archive/format';
import { inspectArchive, loadArchive } from '../platform/archive/reading';
import { placeOf } from '../platform/database/engine';
import { requireKnownVersion } from '../platform/database/migrate';
import { PhotoStore } from '../platform/photo-store';
import { readSettings } from '../platform/settings';
import { withEngine } from './stored-data';

export async function restore(archive: string): Promise<void> {
  const manifest = await inspectArchive(archive);
  requireKnownVersion('archive', manifest.version, migrations);

  const settings = readSettings(manifest.mode, process.env);
  const photos = new PhotoStore(settings.dataDir);
  await withEngine(settings, (engine) => loadArchive(archive, manifest, { engine, photos, migrations }));
  console.log(`Restored ${contentsOf(manifest)}, from ${manifest.createdAt}, to ${placeOf(settings)}`);
  console.log(`Start it with "estate serve${manifest.mode === 'demo' ? ' --demo' : ''}".`);
}
