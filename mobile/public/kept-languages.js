// Part of the service worker. A new version brings its own translations of the languages that the last one kept,
// since it may first be opened offline. The build lists their files in `self.CATALOGUES`.
const languageIn = (path) => /catalogue-(\w+)/.exec(path)[1];

async function keptLanguages() {
  const cache = await caches.open('languages');
  return { cache, paths: (await cache.keys()).map(({ url }) => new URL(url).pathname) };
}

async function fetchTranslations() {
  const { cache, paths } = await keptLanguages();
  await cache.addAll(self.CATALOGUES.filter((path) => paths.map(languageIn).includes(languageIn(path))));
}

async function dropOldTranslations() {
  const { cache, paths } = await keptLanguages();
  for (const path of paths)
    if (!self.CATALOGUES.includes(path)) await cache.delete(path, { ignoreVary: true });
}

self.addEventListener('install', (event) => event.waitUntil(fetchTranslations()));
self.addEventListener('activate', (event) => event.waitUntil(dropOldTranslations()));
