// A checklist entry or an induction may name the groups that it applies to. None means everyone.
import { Problem } from "@field-agency/core"
import { sql } from "kysely"

import { anyId, db, expressionsOn, type Queries } from "#database"
import { refuseForeign } from "#records"

/**
 * Call it before saving the groups that something applies to. Their ids have no foreign key, so this
 * lock keeps them from being deleted meanwhile. The refusal names no `missingIds`: the app would
 * offer to save without them, and no groups means everyone.
 */
export async function requireGroups(tx: Queries, groupIds: string[] = []): Promise<void> {
  if (groupIds.length === 0) return
  const groups = db.selectFrom("groups").select("id").where("id", "=", anyId(groupIds))
  if ((await tx.run(groups.orderBy("id").forKeyShare())) === new Set(groupIds).size) return
  await refuseForeign(tx, "groups", groupIds)
  throw Problem.onField("groupIds", "One of these groups has been deleted. Choose again.")
}

/** The names of the checklist entries and inductions that apply to a group in particular. */
export async function namesLimitedTo(tx: Queries, groupId: string): Promise<string[]> {
  const { ref } = expressionsOn<{ r: "programs" | "document_requirements" }>()
  const namesGroup = sql<boolean>`${groupId}::uuid = any(${ref("groupIds")})`
  const inductions = db.selectFrom("programs").select("title as name").where(namesGroup)
  const entries = db.selectFrom("document_requirements").select("label as name").where(namesGroup)
  return (await tx.rows(entries.unionAll(inductions).orderBy("name"))).map(({ name }) => name)
}
