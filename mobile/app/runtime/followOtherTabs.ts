import { Platform } from "react-native"

import { config } from "@/config"
import type { Device } from "@/models"
import { DEVICE_KEY } from "@/models/persistDevice"

/**
 * Starts this browser tab afresh when its member leaves in another. Tabs share their storage, so
 * it would otherwise go on saving that member's records where the next one reads them.
 */
export function followOtherTabs(device: Device): () => void {
  function onChange({ key, newValue }: StorageEvent): void {
    const { uid } = device.personal
    if (key === DEVICE_KEY && uid && !newValue?.includes(uid))
      window.location.replace(`${config.webBase}/`)
  }
  const tabs = Platform.OS === "web" ? window : undefined
  tabs?.addEventListener("storage", onChange)
  return () => tabs?.removeEventListener("storage", onChange)
}
