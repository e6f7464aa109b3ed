import { isNamedByHash } from "@field-agency/core"

import { config } from "@/config"

const base = `${location.origin}${config.webBase}/`

async function save(): Promise<void> {
  // Scripts that load later are in the head while they do.
  const scripts = [...document.querySelectorAll("body > script[src]")].map((script) =>
    script.getAttribute("src")!,
  )
  const release = `shell ${scripts.join(" ")}`
  const cache = await caches.open(release)
  const add = async (url: string): Promise<void> => {
    if (!(await cache.match(url))) await cache.add(url)
  }

  await navigator.serviceWorker.register(`${base}shell.js`)
  new PerformanceObserver((loaded) => {
    for (const { name } of loaded.getEntries())
      if (name.startsWith(base) && isNamedByHash(name)) add(name).catch(() => {})
  }).observe({ type: "resource", buffered: true })

  // The page is cached last, and only if it is this release's, so that its scripts are always there.
  await Promise.all(scripts.map(add))
  // It is fetched as index.html, since the service worker answers `base` from the old cache.
  const page = await fetch(`${base}index.html`)
  const markup = await page.clone().text()
  if (!scripts.every((script) => markup.includes(script))) return
  await cache.put(base, page)
  for (const name of await caches.keys()) if (name !== release) await caches.delete(name)
}

let saving: Promise<void> | undefined

/**
 * Caches the app's own page, scripts and fonts, so that a browser opens it with no network. Browsers
 * allow that only over HTTPS or on localhost. If it fails, the app still works online.
 */
export function saveOfflineCopy(): void {
  if (!__DEV__ && "serviceWorker" in navigator) saving ??= save().catch(() => {})
}
