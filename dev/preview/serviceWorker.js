// Lets the preview reload with no network, as an installed app does.
const CACHE_NAME = 'preview';
const PATHS = [
  '/',
  '/app.js',
  ...['Regular', 'Medium', 'SemiBold', 'Bold'].map(
    weight => `/assets/fonts/Outfit-${weight}.ttf`,
  ),
];

self.addEventListener('install', event => {
  event.waitUntil(caches.open(CACHE_NAME).then(cache => cache.addAll(PATHS)));
});

// An unchanged file is served from the cache, which also holds a script's compiled code.
const fetchAndCache = async path => {
  const cache = await caches.open(CACHE_NAME);
  const [cached, head] = await Promise.all([
    cache.match(path),
    fetch(path, { method: 'HEAD', cache: 'no-store' }).catch(() => null),
  ]);
  if (!head || head.headers.get('ETag') === cached?.headers.get('ETag')) {
    return cached;
  }
  const response = await fetch(path);
  cache.put(path, response.clone());
  return response;
};

self.addEventListener('fetch', event => {
  const url = new URL(event.request.url);
  if (url.origin === self.location.origin && PATHS.includes(url.pathname)) {
    event.respondWith(fetchAndCache(url.pathname));
  }
});
