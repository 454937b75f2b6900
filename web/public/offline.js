// A phone holds its own copy of the app. This gives a browser one, so that it starts offline too.
// Only the page is kept here: its scripts, fonts and posters are immutable in the HTTP cache.
const PAGE = '/';
const openCache = () => caches.open('city-events');

async function freshOrKept() {
  const cache = await openCache();
  try {
    await cache.add(PAGE);
  } catch {
    // Offline, or the server is down: the kept page serves.
  }
  return (await cache.match(PAGE)) ?? Response.error();
}

self.addEventListener('install', (event) => event.waitUntil(freshOrKept()));

self.addEventListener('fetch', (event) => {
  const { mode, url } = event.request;
  const isScreen = mode === 'navigate' && !/^\/api\/|\./.test(new URL(url).pathname);
  if (isScreen) event.respondWith(freshOrKept());
});
