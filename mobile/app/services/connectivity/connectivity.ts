import { api } from "@field-agency/core"
import NetInfo from "@react-native-community/netinfo"

export interface Connectivity {
  /** Reports whether the server at `address` can be reached, until the returned function is called. */
  watch(address: string, onChange: (online: boolean) => void): () => void
  /** Checks now, because a request went unanswered. */
  recheck(): void
}

const health = api.server.health
const ANSWER_WITHIN_MS = 15_000
const AGAIN_AFTER_MS = { online: 60_000, offline: 3000 }
let checkUnlessAsking: (() => void) | undefined

async function answers(address: string, signal: AbortSignal): Promise<boolean> {
  try {
    const response = await fetch(`${address}${health.path}`, { cache: "no-cache", signal })
    return response.ok && health.answer.safeParse(await response.json()).success
  } catch {
    return false
  }
}

export const connectivity: Connectivity = {
  watch(address, onChange) {
    let asking: AbortController | undefined
    let timer: ReturnType<typeof setTimeout> | undefined
    let link: string | undefined

    function cancel(): void {
      clearTimeout(timer)
      asking?.abort()
      asking = undefined
    }

    async function check(): Promise<void> {
      cancel()
      const mine = (asking = new AbortController())
      timer = setTimeout(() => mine.abort(), ANSWER_WITHIN_MS)
      const online = await answers(address, mine.signal)
      if (asking !== mine) return
      clearTimeout(timer)
      asking = undefined
      timer = setTimeout(check, AGAIN_AFTER_MS[online ? "online" : "offline"])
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
    // A new check cancels the one under way, so a silent server would never be given up on.
    checkUnlessAsking = () => asking ?? check()

    return () => {
      checkUnlessAsking = undefined
      stop()
      cancel()
    }
  },
  recheck: () => void checkUnlessAsking?.(),
}
