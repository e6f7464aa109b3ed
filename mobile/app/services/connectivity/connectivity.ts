import { api } from "@field-agency/core"
import NetInfo from "@react-native-community/netinfo"

export interface Connectivity {
  /** Reports whether the server at `address` can be reached, until the returned function is called. */
  watch(address: string, onChange: (online: boolean) => void): () => void
}

export const connectivity: Connectivity = {
  watch(address, onChange) {
    NetInfo.configure({
      // Our own server is the only host asked, and a network without internet may still reach it.
      reachabilityUrl: `${address}${api.server.health.path}`,
      reachabilityMethod: "GET",
      reachabilityTest: async (response) =>
        response.ok && api.server.health.answer.safeParse(await response.json()).success,
      reachabilityShortTimeout: 3000,
      reachabilityShouldRun: () => true,
      useNativeReachability: false,
    })
    const stop = NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
      onChange(isConnected !== false && isInternetReachable !== false),
    )
    return () => {
      stop()
      NetInfo.configure({ reachabilityShouldRun: () => false })
    }
  },
}
