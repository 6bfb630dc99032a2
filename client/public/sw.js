// Keeps the app's own files, so that it also starts without a connection. Answers of the API never pass through here.
const CACHE = 'app';
const BUILT = /^\/(_expo|assets)\/|\.woff2$/;
const FRAME = ['/', '/page.css', '/generated/fonts.css', '/mark.svg'];

// The page lists the files that it is made of. Those of older builds go.
async function keep(paths) {
  const cache = await caches.open(CACHE);
  const kept = (await cache.keys()).map(({ url }) => new URL(url).pathname);
  const built = paths.filter((path) => BUILT.test(path));
  await cache.addAll([...new Set([...FRAME, ...built.filter((path) => !kept.includes(path))])]);
  const outdated = kept.filter((path) => BUILT.test(path) && !built.includes(path));
  await Promise.all(outdated.map((path) => cache.delete(path)));
}

const kept = (path) => caches.match(path, { ignoreVary: true });

self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));
self.addEventListener('message', (event) => event.waitUntil(keep(event.data).catch(() => {})));

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== self.location.origin || /^\/(api|p)\//.test(pathname)) return;
  // A built file's name changes with its content, so a kept one is always right.
  if (BUILT.test(pathname)) event.respondWith(kept(pathname).then((copy) => copy ?? fetch(request)));
  else
    event.respondWith(
      fetch(request).catch(async () => (await kept(request.mode === 'navigate' ? '/' : pathname)) ?? Response.error()),
    );
});
