import { Problem, type FilePurpose } from "@field-agency/core"
import { sql, type RawBuilder } from "kysely"

import type { RequestContext, AgencyContext } from "../../platform/context"
import { requireRow } from "../../platform/database/records"

export interface StoredFile {
  name: string
  mimeType: string
  sizeBytes: number
  purpose: FilePurpose
  uploadedBy: string
  attached: boolean
}

/** The statement that finds a file, unless it has been discarded. */
export const selectFile = (key: string, now: Date): RawBuilder<unknown> => sql`
  select name, mime_type as "mimeType", size_bytes as "sizeBytes", purpose, uploaded_by as "uploadedBy",
    discard_at is null as attached
  from files where id = ${key} and (discard_at is null or discard_at > ${now})`

/** A file is attached once, by its uploader, for the purpose it was uploaded for. */
export async function attachFile(
  ctx: RequestContext,
  key: string,
  purpose: FilePurpose,
  field = "fileKey",
): Promise<StoredFile> {
  const file = await requireRow<StoredFile>(
    ctx,
    "files",
    key,
    sql`${selectFile(key, ctx.now)} for update`,
    field,
  )
  if (file.uploadedBy !== ctx.actor.id)
    throw new Problem("forbidden", "Only the person who uploaded a file can attach it.")
  if (file.attached)
    throw Problem.onField(field, "That file is already attached. Upload it again.", "in_use")
  if (file.purpose !== purpose)
    throw Problem.onField(field, `Upload the file with ?purpose=${purpose}.`)
  await ctx.run(sql`update files set discard_at = null where id = ${key}`)
  return file
}

/** The files are gone for readers when this commits, and their bytes just after. */
export async function discardFiles(ctx: AgencyContext, where: RawBuilder<unknown>): Promise<void> {
  await ctx.run(sql`update files set discard_at = '-infinity' where ${where}`)
  ctx.afterCommit(({ wake }) => wake("sweep"))
}
