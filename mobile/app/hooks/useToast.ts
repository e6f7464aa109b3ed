import { createContext } from "react"

import type { IconName } from "@/theme"
import { useRequiredContext } from "@/utils/useRequiredContext"

export interface ToastOptions {
  /** A failure stays until it is dismissed or replaced. */
  failed?: boolean
  /** In place of the tick, for a message that is not a success. */
  icon?: IconName
  action?: { label: string; onPress(): void }
  /** Offers Try again, for as long as `Retries` allows. */
  retry?(): void
}
/** Returns a function that takes this toast down early. */
export type ShowToast = (message: string, options?: ToastOptions) => () => void

export const ToastContext = createContext<ShowToast | null>(null)
export const useToast = (): ShowToast => useRequiredContext(ToastContext)

/** Try again resends the earlier input, so it is withdrawn once that input may be outdated. */
export interface Retries {
  /** Takes the offer off the toast: any offer, or only this one. */
  withdraw(retry?: () => void): void
  /** Offers none until the returned function is called. */
  suspend(): () => void
}
export const RetriesContext = createContext<Retries | null>(null)
export const useRetries = (): Retries => useRequiredContext(RetriesContext)
