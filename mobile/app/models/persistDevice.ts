import { reaction } from "mobx"
import { applySnapshot, onSnapshot } from "mobx-state-tree"

import type { Services } from "@/services"

import type { Device } from "./Device"

export const DEVICE_KEY = "device"

/** Fills the store from the device, and saves it at every change from then on. */
export async function persistDevice(
  device: Device,
  { storage, tokens }: Pick<Services, "storage" | "tokens">,
): Promise<void> {
  try {
    const [saved, token] = await Promise.all([storage.getItem(DEVICE_KEY), tokens.read()])
    if (saved) applySnapshot(device, JSON.parse(saved))
    device.resume(token)
  } catch (error) {
    console.warn("The device's saved state could not be read, so the app starts afresh.", error)
  }

  const warn = (error: unknown): void => console.warn("The device's state was not saved.", error)
  onSnapshot(device, (snapshot) =>
    storage.setItem(DEVICE_KEY, JSON.stringify(snapshot)).catch(warn),
  )
  reaction(
    () => device.token,
    (token) => tokens.write(token).catch(warn),
  )
}
