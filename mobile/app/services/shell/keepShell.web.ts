import { isNamedByHash } from "@field-agency/core"

import { config } from "@/config"

const base = `${location.origin}${config.webBase}/`

async function keep(): Promise<void> {
  const script = document.querySelector<HTMLScriptElement>("script[src]")!
  const release = `shell ${script.src}`
  const cache = await caches.open(release)
  const add = async (url: string): Promise<void> => {
    if (!(await cache.match(url))) await cache.add(url)
  }

  await navigator.serviceWorker.register(`${base}shell.js`)
  new PerformanceObserver((loaded) => {
    for (const { name } of loaded.getEntries())
      if (name.startsWith(base) && isNamedByHash(name)) add(name).catch(() => {})
  }).observe({ type: "resource", buffered: true })

  // The page is kept last, and only if it is this release's, so that its script is always there.
  await add(script.src)
  // The worker would answer for `base` itself with the page of the release that is kept.
  const page = await fetch(`${base}index.html`)
  if (!(await page.clone().text()).includes(script.getAttribute("src")!)) return
  await cache.put(base, page)
  for (const name of await caches.keys()) if (name !== release) await caches.delete(name)
}

/**
 * Keeps the app's own page, scripts and fonts, so that it opens with no network. Browsers allow that
 * only over HTTPS or on this computer. Failing costs nothing but opening offline.
 */
export function keepShell(): void {
  if (!__DEV__ && "serviceWorker" in navigator) keep().catch(() => {})
}
