import { Id } from "@field-agency/core"

import { parse } from "#platform"
import { findLightCopy, findVisibleFile } from "../areas/files/queries"
import { addView } from "../areas/toolkit/actions"
import { sendFile } from "../shared/files/send"
import type { PageRouter } from "./common/page-router"

/** Unlike a signed address, it neither expires while a lesson is open nor works when forwarded. */
export const filePath = (key: string): string => `/agent/files/${key}`

/** A player asks for a video in many parts. Safari's first is two bytes, and others' is all of it. */
const isFirstPart = (range = "bytes=0-"): boolean => /^bytes=0-1?$/.test(range)

/** `?light=1` prefers a picture's light copy, and `?item=` counts a view of that toolkit item. */
export function serveFiles(pages: PageRouter): void {
  pages.forAgent("GET", filePath(":key"), async ({ params, query, request, reply, ...call }) => {
    const { key, ...file } = await call.read(async (ctx) => {
      const whole = { key: params.key!, ...(await findVisibleFile(ctx, params.key!)) }
      return { ...whole, ...(query.has("light") && (await findLightCopy(ctx, whole.key, whole))) }
    })
    if (query.has("item") && request.method === "GET" && isFirstPart(request.headers.range))
      await call.write((ctx) => addView(ctx, parse(Id, query.get("item"))))
    await sendFile(request, reply, pages.services.files, key, file)
    return null
  })
}
