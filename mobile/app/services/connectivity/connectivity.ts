import { api } from "@field-agency/core"
import NetInfo from "@react-native-community/netinfo"

export interface Connectivity {
  /** Reports whether the server at `address` can be reached, until the returned function is called. */
  watch(address: string, onChange: (online: boolean) => void): () => void
  /** Checks now, because a request went unanswered. */
  recheck(): void
}

const health = api.server.health
let watching = false

export const connectivity: Connectivity = {
  watch(address, onChange) {
    watching = true
    NetInfo.configure({
      // Our own server is the only host asked, and a network without internet may still reach it.
      reachabilityUrl: `${address}${health.path}`,
      reachabilityMethod: "GET",
      reachabilityTest: async (response) =>
        response.ok && health.answer.safeParse(await response.json()).success,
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
    if (watching) void NetInfo.refresh()
  },
}
