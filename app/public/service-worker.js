// Keeps the page and its scripts, so the app starts offline. The app caches its own data; API calls pass by.
const CACHE = 'live-chat-crm';
const PAGE = self.registration.scope;
/** How long a start waits for the server's current build before it uses the stored one. */
const PATIENCE_MS = 500;

function filesOf(html) {
  return [...html.matchAll(/(?:src|href)="([^"]+)"/g)].map(([, path]) => new URL(path, PAGE).href);
}

/** The page is stored last, so the stored page always has its files. Those of the build before stay for open tabs. */
async function storeCurrentBuild() {
  const cache = await caches.open(CACHE);
  const page = await fetch(PAGE, { cache: 'no-cache' });
  if (!page.ok) throw new Error(`The server answered ${page.status}`);
  const html = await page.clone().text();
  const storedHtml = (await (await cache.match(PAGE))?.text()) ?? '';
  if (html === storedHtml) return;

  await cache.addAll(filesOf(html));
  await cache.put(PAGE, page);
  const needed = new Set([PAGE, ...filesOf(html), ...filesOf(storedHtml)]);
  for (const request of await cache.keys()) {
    if (!needed.has(request.url)) await cache.delete(request);
  }
}

async function storedOrFetched(key, request) {
  return (await caches.match(key, { ignoreVary: true })) ?? fetch(request);
}

self.addEventListener('install', (event) => event.waitUntil(storeCurrentBuild().then(() => self.skipWaiting())));
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (request.method !== 'GET' || !request.url.startsWith(PAGE)) return;
  if (request.mode !== 'navigate') return event.respondWith(storedOrFetched(request, request));

  const updated = storeCurrentBuild().catch(() => undefined);
  const patience = new Promise((resolve) => setTimeout(resolve, PATIENCE_MS));
  event.waitUntil(updated);
  event.respondWith(Promise.race([updated, patience]).then(() => storedOrFetched(PAGE, request)));
});

async function openConversation(conversationId) {
  const [tab] = await self.clients.matchAll({ type: 'window' });
  if (!tab) return self.clients.openWindow(conversationId ? `${PAGE}conversations/${conversationId}` : PAGE);
  if (conversationId) tab.postMessage({ type: 'alert.opened', conversationId });
  return tab.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openConversation(event.notification.data?.conversationId));
});
