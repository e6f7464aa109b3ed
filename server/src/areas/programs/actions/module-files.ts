// The files that modules name. Modules are JSON and have no foreign keys, so these keep them true.
import { pictureKeysIn, Problem, type Module } from "@field-agency/core"

import { anyId, anyOf, arrayOf, db } from "#database"
import type { RequestContext } from "#platform"
import { refuseForeign, touch } from "#records"
import { queuePages } from "../../../shared/files/pages"
import { claimPictures, lockPictures, releasePictures } from "../../../shared/files/picture-uses"

const attachedIds = (modules: Module[]): string[] =>
  modules.flatMap((one) => one.toolkitItemId ?? [])

export const pictureKeysOf = (modules: Module[]): string[] => [
  ...new Set(modules.flatMap(({ body }) => pictureKeysIn(body))),
]

function without(keys: string[], others: string[]): string[] {
  const known = new Set(others)
  return keys.filter((key) => !known.has(key))
}

const nameOf = ({ title }: Module, at: number): string => `Module ${at + 1}, “${title}”,`

/** Refuses modules whose attachment is gone, and keeps the others' from going meanwhile. */
async function requireAttachments(ctx: RequestContext, modules: Module[]): Promise<void> {
  const ids = attachedIds(modules)
  if (ids.length === 0) return
  const items = db.selectFrom("toolkit_items").select("id").where("id", "=", anyId(ids))
  const found = await ctx.ids(items.forKeyShare())
  const missingIds = without([...new Set(ids)], found)
  if (missingIds.length === 0) return
  await refuseForeign(ctx, "toolkit_items", missingIds)
  const at = modules.findIndex(({ toolkitItemId }) => toolkitItemId === missingIds[0])
  const message = `${nameOf(modules[at]!, at)} has an attachment that is no longer in the toolkit. Remove it, or attach another.`
  throw Problem.onField("modules", message).with({ missingIds })
}

/** The same for pictures. Those that the program drops are locked too, in the one order. */
async function requirePictures(
  ctx: RequestContext,
  modules: Module[],
  before: Module[],
): Promise<void> {
  const [shown, shownBefore] = [pictureKeysOf(modules), pictureKeysOf(before)]
  const added = without(shown, shownBefore)
  const [missing] = without(
    added,
    await lockPictures(ctx, [...added, ...without(shownBefore, shown)]),
  )
  if (!missing) return
  await refuseForeign(ctx, "files", [missing])
  const at = modules.findIndex(({ body }) => pictureKeysIn(body).includes(missing))
  const message = `${nameOf(modules[at]!, at)} has a picture that is no longer stored. Remove it from the text, or add it again.`
  throw Problem.onField(`modules.${at}.body`, message)
}

export async function requireModuleFiles(
  ctx: RequestContext,
  modules: Module[],
  before: Module[],
): Promise<void> {
  await requireAttachments(ctx, modules)
  await requirePictures(ctx, modules, before)
}

/** Of these pictures, the ones that no program shows. */
async function unusedPictures(ctx: RequestContext, keys: string[]): Promise<string[]> {
  if (keys.length === 0) return []
  const shown = db
    .selectFrom("programs")
    .select(({ fn }) => fn<string>("unnest", ["pictureKeys"]).as("key"))
    .where("pictureKeys", "&&", arrayOf("uuid", keys))
  return without(
    keys,
    (await ctx.rows(shown)).map(({ key }) => key),
  )
}

/** Call it after `requireModuleFiles`, once the program is written or deleted. */
export async function updateModuleFiles(
  ctx: RequestContext,
  modules: Module[],
  before: Module[],
  keepDroppedDays = 0,
): Promise<void> {
  const attached = without(attachedIds(modules), attachedIds(before))
  if (attached.length > 0) {
    // Deleting a toolkit item takes it off its modules, so a new attachment raises its version.
    await touch(ctx, "toolkit_items", attached)
    const items = db.selectFrom("toolkit_items").select("fileKey").where("id", "=", anyId(attached))
    await queuePages(ctx, anyOf(items))
  }
  const [shown, shownBefore] = [pictureKeysOf(modules), pictureKeysOf(before)]
  await claimPictures(ctx, without(shown, shownBefore))
  await releasePictures(
    ctx,
    await unusedPictures(ctx, without(shownBefore, shown)),
    keepDroppedDays,
  )
}
