import {
  bestAnswer,
  type HelpEntry,
  type HelpQuery,
  type Knowledge,
  type Page,
} from "@field-agency/core"

import { db, expressionsOn, jsonArray, jsonRow, selectPage } from "#database"
import type { AgencyContext, RequestContext } from "#platform"
import { listerOf, readerOf, requireRow } from "#records"
import { actorIsActive } from "../../shared/agent-filters"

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
const ENTRIES = CONTENTS.select(["id", "agencyId", "forAgents", "version", ITEM_IDS])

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

const selectHelp = (ctx: RequestContext) =>
  CONTENTS.select("id").where("forAgents", "=", true).where(actorIsActive(ctx))

export async function listHelp(ctx: RequestContext, query: HelpQuery): Promise<Page<HelpEntry>> {
  const entries = selectHelp(ctx)
  if (!query.q) return selectPage(ctx, entries, query, { order: ["f.question", "f.id"] })
  const best = bestAnswer(query.q, await ctx.rows(entries.orderBy("question").orderBy("id")))
  return { items: best ? [best] : [], total: best ? 1 : 0, nextCursor: null }
}

export const readHelp = (ctx: RequestContext, id: string): Promise<HelpEntry> =>
  requireRow(ctx, "faq_entries", id, selectHelp(ctx).where("id", "=", id))
