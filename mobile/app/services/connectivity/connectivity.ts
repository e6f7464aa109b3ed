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
let watching = false
/** When the check that is still unanswered was asked for. */
let askedAt = 0

export const connectivity: Connectivity = {
  watch(address, onChange) {
    watching = true
    NetInfo.configure({
      // Our own server is the only host asked, and a network without internet may still reach it.
      reachabilityUrl: `${address}${health.path}`,
      reachabilityMethod: "GET",
      async reachabilityTest(response) {
        askedAt = 0
        return response.ok && health.answer.safeParse(await response.json()).success
      },
      reachabilityRequestTimeout: ANSWER_WITHIN_MS,
      reachabilityShortTimeout: 3000,
      reachabilityShouldRun: () => watching,
      useNativeReachability: false,
    })
    const stop = NetInfo.addEventListener(({ isInternetReachable }) => {
      if (typeof isInternetReachable === "boolean") onChange(isInternetReachable)
    })
    return () => {
      watching = false
      stop()
    }
  },
  recheck() {
    // A new check cancels the one under way, so a silent server would never be given up on.
    if (!watching || Date.now() - askedAt <= ANSWER_WITHIN_MS) return
    askedAt = Date.now()
    void NetInfo.refresh()
  },
}
