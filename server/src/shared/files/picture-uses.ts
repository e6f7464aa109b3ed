// A picture stays while a saved program shows it, or an unsaved draft has asked for it.
import { PERIODS } from "@field-agency/core"
import { sql } from "kysely"

import { anyId, db, expressionsOn } from "#database"
import { afterDays, type AgencyContext } from "#platform"
import { availableFiles } from "./attachments"

const { ref } = expressionsOn<{ files: "files" }>()

/** Updates these pictures and their light copies. */
const updatePictures = (keys: string[]) =>
  db
    .updateTable("files")
    .where("purpose", "=", "picture")
    .where((eb) => eb("id", "=", anyId(keys)).or("sourceKey", "=", anyId(keys)))

/** Gives those of `keys` that a lesson can show, which nobody else can now remove. */
export async function lockPictures(ctx: AgencyContext, keys: string[]): Promise<string[]> {
  if (keys.length === 0) return []
  const pictures = availableFiles(ctx.now)
    .select("id")
    .where("id", "=", anyId(keys))
    .where("purpose", "=", "picture")
    .where("sourceKey", "is", null)
  return ctx.ids(pictures.orderBy("id").forUpdate())
}

/** Keeps these locked pictures for good, now that a saved program or file shows them. */
export async function claimPictures(ctx: AgencyContext, keys: string[]): Promise<void> {
  if (keys.length > 0) await ctx.run(updatePictures(keys).set({ discardAt: null, keptUntil: null }))
}

/** No program shows these locked pictures any more. They go in `days`, or when no draft needs them. */
export async function releasePictures(ctx: AgencyContext, keys: string[], days = 0): Promise<void> {
  if (keys.length === 0) return
  const soonest = days ? afterDays(ctx.now, days) : "-infinity"
  const discardAt = sql<string>`greatest(${ref("keptUntil")}, ${soonest}::timestamptz)`
  await ctx.run(updatePictures(keys).set({ discardAt }))
  ctx.afterCommit(({ wake }) => wake("sweep"))
}

/** For a draft, such as a copy, that is on a device and nowhere else. */
export async function keepPictures(ctx: AgencyContext, keys: string[]): Promise<void> {
  const keptUntil = afterDays(ctx.now, PERIODS.draftPictureDays)
  const discardAt = sql<string>`case when ${ref("discardAt")} is not null then ${keptUntil}::timestamptz end`
  await ctx.run(updatePictures(await lockPictures(ctx, keys)).set({ keptUntil, discardAt }))
}
