import { api } from "@field-agency/core"
import NetInfo from "@react-native-community/netinfo"

export interface Connectivity {
  /** Reports whether the server at `address` can be reached, until the returned function is called. */
  watch(address: string, onChange: (online: boolean) => void): () => void
  /** Checks now, because a request went unanswered. */
  recheck(): void
}

const health = api.server.health
const RESPONSE_TIMEOUT_MS = 15_000
const POLL_INTERVAL_MS = { online: 60_000, offline: 3000 }
let checkIfIdle: (() => void) | undefined

async function isHealthy(address: string, signal: AbortSignal): Promise<boolean> {
  try {
    const response = await fetch(`${address}${health.path}`, { cache: "no-cache", signal })
    return response.ok && health.answer.safeParse(await response.json()).success
  } catch {
    return false
  }
}

export const connectivity: Connectivity = {
  watch(address, onChange) {
    let inFlight: AbortController | undefined
    let timer: ReturnType<typeof setTimeout> | undefined
    let link: string | undefined

    function cancel(): void {
      clearTimeout(timer)
      inFlight?.abort()
      inFlight = undefined
    }

    async function check(): Promise<void> {
      cancel()
      const mine = (inFlight = new AbortController())
      timer = setTimeout(() => mine.abort(), RESPONSE_TIMEOUT_MS)
      const online = await isHealthy(address, mine.signal)
      if (inFlight !== mine) return
      clearTimeout(timer)
      inFlight = undefined
      timer = setTimeout(check, POLL_INTERVAL_MS[online ? "online" : "offline"])
      onChange(online)
    }

    // NetInfo only says when the link changes. On Android its `isInternetReachable` is the system's
    // view whatever is configured, which is wrong for a dead server and for a network with no internet.
    NetInfo.configure({ reachabilityShouldRun: () => false })
    const stop = NetInfo.addEventListener(({ type, isConnected }) => {
      const present = `${type} ${isConnected}`
      if (present !== link) void check()
      link = present
    })
    // Restarting a check that is in flight would keep it from ever timing out.
    checkIfIdle = () => inFlight ?? check()

    return () => {
      checkIfIdle = undefined
      stop()
      cancel()
    }
  },
  recheck: () => void checkIfIdle?.(),
}
