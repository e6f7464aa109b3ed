import { Problem, type FilePurpose } from "@field-agency/core"
import { sql, type Expression, type InferResult, type SqlBool } from "kysely"

import { anyId, anyOf, db } from "#database"
import type { AgencyContext, RequestContext, Services } from "#platform"
import { requireRow } from "#records"

const DISCARD = db.updateTable("files").set({ discardAt: "-infinity" })

export const availableFiles = (now: Date) =>
  db
    .selectFrom("files")
    .where((eb) => eb("discardAt", "is", null).or("discardAt", ">", now.toISOString()))

export const selectFile = (key: string, now: Date) =>
  availableFiles(now)
    .select(["name", "mimeType", "sizeBytes", "purpose", "uploadedBy", "discardAt"])
    .select(["width", "height", "sourceKey"])
    .where("id", "=", key)

/** `discardAt` is null once the file is attached to a record. */
export type StoredFile = InferResult<ReturnType<typeof selectFile>>[0]

/** A file is attached once, by its uploader, for the purpose it was uploaded for. */
export async function attachFile(
  ctx: RequestContext,
  key: string,
  purpose: FilePurpose,
  field = "fileKey",
): Promise<StoredFile> {
  const file = await requireRow(ctx, "files", key, selectFile(key, ctx.now).forUpdate(), field)
  if (file.uploadedBy !== ctx.actor.id)
    throw new Problem("forbidden", "Only the person who uploaded a file can attach it.")
  if (!file.discardAt)
    throw Problem.onField(field, "That file is already attached. Upload it again.", "in_use")
  if (file.purpose !== purpose)
    throw Problem.onField(field, `Upload the file with ?purpose=${purpose}.`)
  await ctx.run(db.updateTable("files").set({ discardAt: null }).where("id", "=", key))
  return file
}

/** The files are gone for readers when this commits, and their bytes just after. */
export async function discardFiles(ctx: AgencyContext, where: Expression<SqlBool>): Promise<void> {
  await ctx.run(DISCARD.where(where))
  ctx.afterCommit(({ wake }) => wake("sweep"))
}

/** A backup keeps this lock from before its snapshot until it disconnects, so the bytes that it names stay. */
export const PAUSE_SWEEPS = "select pg_advisory_lock(hashtext('field-agency sweeps'))"
const UNLESS_PAUSED = sql<boolean>`(select pg_try_advisory_xact_lock_shared(hashtext('field-agency sweeps')))`

/** Removes discarded and never-attached files: the bytes first, so that none is left without a row. */
export async function sweepFiles({ database, files, clock }: Services): Promise<void> {
  for (;;) {
    const expired = db
      .selectFrom("files")
      .select("id")
      .where("discardAt", "<=", clock().toISOString())
      .limit(200)
    // The update locks each row, so a file is either attached first or can no longer be attached.
    const discard = DISCARD.where("discardAt", "<=", clock().toISOString()).where(
      "id",
      "=",
      anyOf(expired),
    )
    const ids = await database.asOwner((tx) => tx.ids(discard.where(UNLESS_PAUSED).returning("id")))
    if (ids.length === 0) return
    for (const id of ids) await files.remove(id)
    await database.asOwner(async (tx) => {
      // What was made from these files goes in the next round.
      await tx.run(DISCARD.where("sourceKey", "=", anyId(ids)))
      await tx.run(db.deleteFrom("files").where("id", "=", anyId(ids)))
    })
  }
}
