const WAIT_MS = 3000

/** A browser does not say whether an app took the address. If one did, the page loses the focus. */
export function openApp(url: string): Promise<void> {
  const listening = new AbortController()
  const { signal } = listening
  return new Promise<void>((resolve, reject) => {
    window.addEventListener("blur", () => resolve(), { signal })
    document.addEventListener("visibilitychange", () => resolve(), { signal })
    setTimeout(() => reject(new Error("No app took the address.")), WAIT_MS)
    window.open(url, "_self")
  }).finally(() => listening.abort())
}
