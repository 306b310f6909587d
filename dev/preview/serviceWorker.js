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

const fetchAndCache = async request => {
  const cache = await caches.open(CACHE_NAME);
  try {
    const response = await fetch(request);
    cache.put(request, response.clone());
    return response;
  } catch {
    return cache.match(request, { ignoreSearch: true });
  }
};

self.addEventListener('fetch', event => {
  const url = new URL(event.request.url);
  if (url.origin === self.location.origin && PATHS.includes(url.pathname)) {
    event.respondWith(fetchAndCache(event.request));
  }
});
