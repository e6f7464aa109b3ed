import { Platform } from "react-native"
import * as z from "zod"

import { t } from "@/i18n"

/** The server's address where it is not the user's to choose: in a browser, or set at bundling. */
export function fixedAddress(): string | null {
  if (Platform.OS === "web") return window.location.origin
  return process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/+$/, "") || null
}

/** An address as people type or paste it: with no scheme it is https, and the app's path is dropped. */
export const ServerAddress = z
  .string()
  .trim()
  .overwrite((typed) => (typed.includes("://") ? typed : `https://${typed}`))
  .overwrite((url) => url.replace(/^\w+/, (scheme) => scheme.toLowerCase()))
  .overwrite((url) => url.replace(/^(\w+:\/\/[^/]+.*?)(\/app(\/.*)?|\/*)$/, "$1"))
  .regex(/^https?:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/, t("account.server.invalid"))
