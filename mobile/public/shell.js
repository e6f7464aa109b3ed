// The service worker: opens the app from the copy that services/shell keeps, when the server cannot
// be reached. It never touches the API or anyone's files.
const PATIENCE_MS = 4000
const { scope } = self.registration

async function openApp(request) {
  const fresh = fetch(request)
  const kept = await caches.match(scope)
  if (!kept) return fresh
  const late = new Promise((resolve) => setTimeout(resolve, PATIENCE_MS))
  const answer = await Promise.race([fresh.catch(() => undefined), late])
  return answer?.ok ? answer : kept
}

self.addEventListener("install", () => self.skipWaiting())

self.addEventListener("fetch", (event) => {
  const { request } = event
  if (!request.url.startsWith(scope)) return
  event.respondWith(
    request.mode === "navigate"
      ? openApp(request)
      : caches.match(request).then((kept) => kept ?? fetch(request)),
  )
})
