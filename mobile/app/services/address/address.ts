import { Platform } from "react-native"
import * as z from "zod"

import { t } from "@/i18n"

/** iOS lets plain HTTP reach an IP address, a `.local` name, or a name with no dot. */
const LOCAL_ON_IOS = /^http:\/\/([\d.]+|\[.+\]|[^./:]+|[^/:]+\.local)([:/]|$)/i

/** Whether the system refuses this address to a release build, for want of HTTPS. */
export function isPlainHttpRefused(address: string): boolean {
  if (__DEV__ || !address.startsWith("http://")) return false
  return Platform.OS === "android" || (Platform.OS === "ios" && !LOCAL_ON_IOS.test(address))
}

export const bundledAddress = (): string =>
  process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/+$/, "") ?? ""

/** The server's address where it is not the user's to choose: in a browser, or set at bundling. */
export function fixedAddress(): string | null {
  if (Platform.OS === "web") return window.location.origin
  const address = bundledAddress()
  // One that cannot work goes to the Server screen, which says why.
  return address && !isPlainHttpRefused(address) ? address : null
}

/** An address as people type or paste it: with no scheme it is https, and the app's path is dropped. */
export const ServerAddress = z
  .string()
  .trim()
  .overwrite((typed) => (typed.includes("://") ? typed : `https://${typed}`))
  .overwrite((url) => url.replace(/^\w+/, (scheme) => scheme.toLowerCase()))
  .overwrite((url) => url.replace(/^(\w+:\/\/[^/]+.*?)(\/app(\/.*)?|\/*)$/, "$1"))
  .regex(/^https?:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/, t("account.server.invalid"))
