import { Problem, type PhotoSize } from "@field-agency/core"
import { sql } from "kysely"

import { anyId, db } from "#database"
import type { RequestContext } from "#platform"
import { requireRow } from "#records"
import { availableFiles, selectFile, type StoredFile } from "../../shared/files/attachments"
import { visibleToActor } from "../toolkit/queries"

const isInOwnLesson = (ctx: RequestContext, key: string): Promise<number> =>
  ctx.run(
    db
      .selectFrom("assignments as s")
      .innerJoin("programs as p", "p.id", "s.programId")
      .where("s.agentId", "=", ctx.actor.id)
      .where(({ ref }) => sql<boolean>`${key} = any(${ref("p.pictureKeys")})`),
  )

const isInToolkit = (ctx: RequestContext, key: string): Promise<number> =>
  ctx.run(db.selectFrom("toolkit_items as t").where("fileKey", "=", key).where(visibleToActor(ctx)))

/**
 * Links get forwarded, so an agent's token opens toolkit files and the pictures of their programs,
 * and never a document, even their own.
 */
export async function findVisibleFile(ctx: RequestContext, key: string): Promise<StoredFile> {
  const file = await requireRow(ctx, "files", key, selectFile(key, ctx.now))
  if (ctx.actor.kind === "manager") return file
  const ofLesson = file.purpose === "picture" && !file.sourceKey
  if (await (ofLesson ? isInOwnLesson(ctx, key) : isInToolkit(ctx, file.sourceKey ?? key)))
    return file
  throw new Problem("forbidden", "You may not open this file.")
}

/** The copy of a picture that a lesson loads, where the picture itself is not light enough. */
export async function findLightCopy(
  ctx: RequestContext,
  key: string,
  { purpose }: StoredFile,
): Promise<{ key: string; sizeBytes: number } | undefined> {
  if (purpose !== "picture") return undefined
  const copies = availableFiles(ctx.now).select(["id as key", "sizeBytes"])
  return ctx.find(copies.where("sourceKey", "=", key))
}

export async function readPictureSizes(
  ctx: RequestContext,
  keys: string[],
): Promise<Map<string, PhotoSize>> {
  if (keys.length === 0) return new Map()
  const pictures = availableFiles(ctx.now)
    .select(["id", "width", "height"])
    .where("id", "=", anyId(keys))
    .where("width", "is not", null)
    .$narrowType<PhotoSize>()
  return new Map((await ctx.rows(pictures)).map(({ id, ...size }) => [id, size]))
}
