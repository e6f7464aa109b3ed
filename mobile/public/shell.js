// The service worker: opens the app from the copy that services/shell keeps, when the server cannot
// be reached. It never touches the API or anyone's files.
const NETWORK_TIMEOUT_MS = 4000
const { scope } = self.registration

async function openApp(request) {
  const fresh = fetch(request)
  const cached = await caches.match(scope)
  if (!cached) return fresh
  const timeout = new Promise((resolve) => setTimeout(resolve, NETWORK_TIMEOUT_MS))
  const answer = await Promise.race([fresh.catch(() => undefined), timeout])
  return answer?.ok ? answer : cached
}

self.addEventListener("install", () => self.skipWaiting())

self.addEventListener("fetch", (event) => {
  const { request } = event
  if (!request.url.startsWith(scope)) return
  event.respondWith(
    request.mode === "navigate"
      ? openApp(request)
      : caches.match(request).then((cached) => cached ?? fetch(request)),
  )
})
