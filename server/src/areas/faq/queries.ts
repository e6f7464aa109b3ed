import type { Knowledge } from "@field-agency/core"

import { db, expressionsOn, jsonArray, jsonRow } from "#database"
import type { AgencyContext } from "#platform"
import { listerOf, readerOf } from "#records"

const FOLDERS_OFFERED = 50

const LINKS = expressionsOn<{ f: "faq_entries" }>()
  .selectFrom("faq_links as l")
  .whereRef("l.entryId", "=", "f.id")
  .orderBy("l.position")

const LINKED_ITEMS = LINKS.innerJoin("toolkit_items as t", "t.id", "l.itemId").select(
  jsonRow("toolkit_items as t", ["id", "title", "kind"]).as("item"),
)

const CONTENTS = db
  .selectFrom("faq_entries as f")
  .select(["question", "answer", "keywords", jsonArray(LINKED_ITEMS).as("toolkitItems")])

const ITEM_IDS = jsonArray(LINKS.select("l.itemId")).as("toolkitItemIds")
const ENTRIES = CONTENTS.select(["id", "agencyId", "version", ITEM_IDS])

export const listEntries = listerOf(ENTRIES, ["f.question", "f.id"])
export const readEntry = readerOf("faq_entries", ENTRIES)

export const readContents = (ctx: AgencyContext): Promise<Knowledge["entries"]> =>
  ctx.rows(CONTENTS.orderBy("question").orderBy("id"))

export async function readKnowledge(ctx: AgencyContext): Promise<Knowledge> {
  const top = db.selectFrom("toolkit_folders").select(["id", "name"]).where("parentId", "is", null)
  return {
    entries: await readContents(ctx),
    folders: await ctx.rows(top.orderBy("name").orderBy("id").limit(FOLDERS_OFFERED)),
  }
}
