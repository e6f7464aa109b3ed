import { onlineManager } from "@tanstack/react-query"
import { useSyncExternalStore } from "react"

export interface ConnectionProps {
  /** Its write cannot be queued. Offline, the control is disabled and says why. */
  needsConnection?: boolean
}

const subscribe = (onChange: () => void): (() => void) => onlineManager.subscribe(onChange)

/** Whether the server can be reached. */
export function useOnline(): boolean {
  return useSyncExternalStore(subscribe, () => onlineManager.isOnline())
}
