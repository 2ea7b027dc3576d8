import { t } from 'i18next';
import { areScriptsReplaced } from '@/lib/device/own-scripts';
import { OutdatedApp } from '@/lib/i18n/failures';
import { useWebApp } from '@/lib/stores/web-app.store';

/**
 * Runs an `import()`. An upgrade takes the old version's files off the server and out of the service worker, and
 * then no further try can work. That fails with `OutdatedApp`, for which `showFailure` and `Loaded` offer Reload.
 */
export async function downloadScript<Module>(download: () => Promise<Module>): Promise<Module> {
  try {
    return await download();
  } catch (failure) {
    if (!useWebApp.getState().isOutdated && !(await areScriptsReplaced())) throw failure;
    useWebApp.setState({ isOutdated: true });
    throw new OutdatedApp(t('install.reloadFirst'));
  }
}
