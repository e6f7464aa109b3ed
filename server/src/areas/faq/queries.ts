import type { FaqEntry, Knowledge, Page, PageQuery } from "@field-agency/core"
import { jsonBuildObject } from "kysely/helpers/postgres"

import type { AgencyContext } from "../../platform/context"
import { jsonArray } from "../../platform/database/fragments"
import { selectPage } from "../../platform/database/paging"
import { db, expressionsOn } from "../../platform/database/query-builder"
import { requireRow } from "../../platform/database/records"

const FOLDERS_OFFERED = 50

const LINKS = expressionsOn<{ f: "faq_entries" }>()
  .selectFrom("faq_links as l")
  .whereRef("l.entryId", "=", "f.id")
  .orderBy("l.position")

const LINKED_ITEMS = LINKS.innerJoin("toolkit_items as t", "t.id", "l.itemId").select(({ ref }) =>
  jsonBuildObject({ id: ref("t.id"), title: ref("t.title"), kind: ref("t.kind") }).as("item"),
)

const CONTENTS = db
  .selectFrom("faq_entries as f")
  .select(["question", "answer", "keywords", jsonArray(LINKED_ITEMS).as("toolkitItems")])

const ITEM_IDS = jsonArray(LINKS.select("l.itemId")).as("toolkitItemIds")
const ENTRIES = CONTENTS.select(["id", "agencyId", "version", ITEM_IDS])

export const listEntries = (ctx: AgencyContext, page: PageQuery): Promise<Page<FaqEntry>> =>
  selectPage(ctx, ENTRIES, page, { order: ["f.question", "f.id"] })

export const readEntry = (ctx: AgencyContext, id: string): Promise<FaqEntry> =>
  requireRow(ctx, "faq_entries", id, ENTRIES.where("id", "=", id))

export const readContents = (ctx: AgencyContext): Promise<Knowledge["entries"]> =>
  ctx.rows(CONTENTS.orderBy("question").orderBy("id"))

export async function readKnowledge(ctx: AgencyContext): Promise<Knowledge> {
  const top = db.selectFrom("toolkit_folders").select(["id", "name"]).where("parentId", "is", null)
  return {
    entries: await readContents(ctx),
    folders: await ctx.rows(top.orderBy("name").orderBy("id").limit(FOLDERS_OFFERED)),
  }
}
