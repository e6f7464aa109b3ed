import type { Channel } from "@field-agency/core"
import { Platform } from "react-native"

export type ChatApp = Exclude<Channel, "copy">

const isApple = (): boolean =>
  Platform.OS === "ios" || (Platform.OS === "web" && /iP(hone|ad)|Mac/.test(navigator.userAgent))

/** The app's own scheme. A web address of theirs would hand the agent's link to another host. */
export function chatAddress(app: ChatApp, phone: string, text: string): string {
  const [digits, body] = [phone.replace(/\D/g, ""), encodeURIComponent(text)]
  return app === "whatsapp"
    ? `whatsapp://send?phone=${digits}&text=${body}`
    : `sms:+${digits}${isApple() ? "&" : "?"}body=${body}`
}
