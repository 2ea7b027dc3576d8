import { postApi } from '@estate/contract';
import { queryClient } from '@/lib/api/query-client';
import { onServerEvent } from '@/lib/api/socket';
import { lateScreens } from '@/lib/scripts/late-screens';
import { useWebApp } from '@/lib/stores/web-app.store';
import { afterPaint } from '@/lib/utils/after-paint';
import { firstReplies } from './first-replies';

function watchInstallation(): void {
  // Only Apple's browsers have `standalone`, and they have no prompt. A Mac has no touch screen.
  if ('standalone' in navigator && !navigator.standalone && navigator.maxTouchPoints > 0)
    useWebApp.setState({ installer: 'by-hand' });

  const withdraw = (): void => useWebApp.setState({ installer: null });
  addEventListener('appinstalled', withdraw);
  addEventListener('beforeinstallprompt', (event) => {
    // The browser's own bar would come up before the person has even signed in.
    event.preventDefault();
    // Each event can prompt once.
    const installer = (): Promise<unknown> =>
      (event as Event & { prompt(): Promise<unknown> }).prompt().finally(withdraw);
    useWebApp.setState({ installer });
  });
}

/** Resolves once the Feed has been drawn with its posts, or with their failure. */
function feedDrawn(): Promise<void> {
  return new Promise((resolve) => {
    const stop = queryClient.getQueryCache().subscribe(({ query }) => {
      if (query.queryKey[1] !== postApi.list.path || !query.isActive() || query.state.status === 'pending')
        return;
      stop();
      afterPaint(resolve);
    });
  });
}

function keepAppOffline(workers: ServiceWorkerContainer): void {
  let hadWorker = Boolean(workers.controller);
  workers.addEventListener('controllerchange', () => {
    if (hadWorker) useWebApp.setState({ isOutdated: true });
    hadWorker = true;
  });
  // Without a worker the app still works, online. This is tried again on each connection.
  const update = async (): Promise<unknown> =>
    (await workers.getRegistration())?.update() ?? workers.register('/sw.js');
  // The worker downloads the whole app, which would hold up the screen that is being waited for.
  const tryUpdate = (): void => void lateScreens.tried.then(update).catch(() => {});
  tryUpdate();
  // An installed app may stay open for weeks. A server that is upgraded restarts, and so reconnects it.
  onServerEvent('connect', tryUpdate);
}

watchInstallation();
// Each connection checks what is on screen. A reply that was taken after that could be out of date unnoticed.
onServerEvent('connect', firstReplies.forget);
void feedDrawn().then(lateScreens.load);
onServerEvent('connect', lateScreens.retry);
addEventListener('online', lateScreens.retry);
// A page on plain HTTP may have no worker, and the development server builds none.
if ('serviceWorker' in navigator && !__DEV__) keepAppOffline(navigator.serviceWorker);
