import { readHtml } from "@field-agency/core/paste/html"
import { getStringAsync, StringFormat } from "expo-clipboard"

import type { ReadPaste } from "./types"

/**
 * A phone's field does not report a paste, and the system tells the user of each look at the
 * clipboard. So it is read only when several lines, tabs or a `*` arrive at once,
 * which typing never does.
 */
export const readPaste: ReadPaste = async (inserted) => {
  if (!/\S[^\S\n\t]*[\n\t*]\s*\S/.test(inserted)) return undefined
  const [text, html] = await Promise.all(
    [StringFormat.PLAIN_TEXT, StringFormat.HTML].map((preferredFormat) =>
      getStringAsync({ preferredFormat }).catch(() => ""),
    ),
  )
  // iOS gives the plain text where there is no HTML, and a keyboard has a clipboard of its own.
  const isOnClipboard = !!text?.replace(/\r\n?/g, "\n").includes(inserted.replace(/\r\n?/g, "\n"))
  return isOnClipboard
    ? { text: text!, html: html === text ? undefined : readHtml(html!) }
    : { text: inserted }
}
