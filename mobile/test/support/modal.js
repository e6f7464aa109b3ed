import { createElement, useEffect, useEffectEvent } from "react"
import { Platform } from "react-native"

/** How many are on show, or still leaving. */
export const modals = { shown: 0, leaving: 0 }

/** React Native's Modal with the rule of iOS: it takes a moment to leave, and none can come meanwhile. */
export default function Modal({ visible = true, onDismiss, ...props }) {
  const dismissed = useEffectEvent(() => onDismiss?.())
  useEffect(() => {
    if (!visible || Platform.OS !== "ios") return
    if (modals.leaving > 0) throw new Error("iOS would not present this while another is leaving.")
    modals.shown++
    return () => {
      modals.leaving++
      void Promise.resolve().then(() => {
        modals.shown--
        modals.leaving--
        dismissed()
      })
    }
  }, [visible])
  return visible ? createElement("Modal", { ...props, visible }) : null
}
