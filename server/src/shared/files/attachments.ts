import { Problem, type FilePurpose } from "@field-agency/core"
import { type Expression, type SqlBool, type InferResult } from "kysely"

import type { RequestContext, AgencyContext } from "../../platform/context"
import { db } from "../../platform/database/query-builder"
import { requireRow } from "../../platform/database/records"

export const DISCARD = db.updateTable("files").set({ discardAt: "-infinity" })

/** The files that have not been discarded. */
export const availableFiles = (now: Date) =>
  db
    .selectFrom("files")
    .where((eb) => eb("discardAt", "is", null).or("discardAt", ">", now.toISOString()))

export const selectFile = (key: string, now: Date) =>
  availableFiles(now)
    .select(["name", "mimeType", "sizeBytes", "purpose", "uploadedBy", "discardAt"])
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
