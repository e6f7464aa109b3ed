import AsyncStorage from "@react-native-async-storage/async-storage"
import { createContext } from "react"

import { useRequiredContext } from "@/utils/useRequiredContext"

import { type ApiClient, createApiClient, type Session } from "./api"
import { connectivity, type Connectivity } from "./connectivity/connectivity"
import { type Files, files } from "./files"
import { createNotifier, type Notifier } from "./notifier"
import { type Sharing, sharing } from "./sharing"
import { createLiveSocket, type LiveSocket } from "./socket/liveSocket"
import type { DeviceStorage } from "./storage/types"
import { signOutStore, tokenStore } from "./tokens/tokenStore"
import type { TokenStore } from "./tokens/types"

/** Everything that reaches outside the app. Tests hand `<App>` their own. */
export interface Services {
  api: ApiClient
  connectivity: Connectivity
  files: Files
  notifier: Notifier
  sharing: Sharing
  signOuts: TokenStore
  socket: LiveSocket
  storage: DeviceStorage
  tokens: TokenStore
}

export function createServices(session: Session): Services {
  const api = createApiClient(session)
  return {
    api,
    connectivity,
    files,
    notifier: createNotifier(),
    sharing,
    signOuts: signOutStore,
    socket: createLiveSocket(session),
    storage: AsyncStorage,
    tokens: tokenStore,
  }
}

export const ServicesContext = createContext<Services | null>(null)
export const useServices = (): Services => useRequiredContext(ServicesContext)
