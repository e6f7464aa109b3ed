import { Problem } from "@field-agency/core"

import { expressionsOn } from "#database"
import type { RequestContext } from "#platform"
import { requireRow } from "#records"
import { discardFiles, selectFile } from "../../shared/files/attachments"

export async function deleteFile(ctx: RequestContext, key: string): Promise<void> {
  const file = await requireRow(ctx, "files", key, selectFile(key, ctx.now).forUpdate())
  if (!file.discardAt && file.purpose === "document")
    throw new Problem(
      "in_use",
      "This file is an agent's document or evidence, and goes only with its record.",
    )
  if (!file.discardAt && file.purpose === "picture")
    throw new Problem("in_use", "This picture is in a lesson, and goes when no lesson shows it.")
  await discardFiles(ctx, expressionsOn<{ files: "files" }>()("id", "=", key))
}
