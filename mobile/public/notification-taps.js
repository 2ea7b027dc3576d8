// Part of the service worker. A tapped notification opens its item in a tab of the app, or in a new one.
async function openLink(link) {
  const [tab] = await self.clients.matchAll({ type: 'window' });
  if (!tab) return self.clients.openWindow(link);
  tab.postMessage({ link });
  return tab.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openLink(event.notification.data.link));
});
