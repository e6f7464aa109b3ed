import { randomUUID } from "node:crypto"
import {
  LIMITS,
  Problem,
  type FaqChange,
  type FaqEntry,
  type NewFaqEntry,
} from "@field-agency/core"

import { db, insertMany } from "#database"
import type { RequestContext } from "#platform"
import { lockRecord, requireIds, takeAdvisoryLock, touch, updateRecord } from "#records"
import { readContents, readEntry } from "./queries"

async function setLinks(ctx: RequestContext, entryId: string, itemIds: string[]): Promise<void> {
  await requireIds(ctx, "toolkit_items", itemIds, "toolkitItemIds")
  const unlink = db.deleteFrom("faq_links").where("entryId", "=", entryId)
  const before = await ctx.rows(unlink.returning("itemId"))
  const added = itemIds.filter((one) => !before.some(({ itemId }) => itemId === one))
  await touch(ctx, "toolkit_items", added)
  const links = [...new Set(itemIds)].map((itemId, at) => ({ entryId, itemId, position: at + 1 }))
  await ctx.run(insertMany("faq_links", links))
}

async function finishEntry(ctx: RequestContext, id: string, itemIds?: string[]): Promise<FaqEntry> {
  if (itemIds) await setLinks(ctx, id, itemIds)
  await takeAdvisoryLock(ctx, "faq_entries")
  if (Buffer.byteLength(JSON.stringify(await readContents(ctx))) > LIMITS.faqBytes) {
    throw new Problem(
      "over_limit",
      `The FAQ holds at most ${LIMITS.faqBytes / 1024} KB, so that a phone can keep all of it. Shorten or delete an entry.`,
    )
  }
  ctx.publish({ type: "faq.changed" })
  return readEntry(ctx, id)
}

export async function createEntry(ctx: RequestContext, entry: NewFaqEntry): Promise<FaqEntry> {
  const { id = randomUUID(), question, answer, keywords = [], forAgents } = entry
  await ctx.run(db.insertInto("faq_entries").values({ id, question, answer, keywords, forAgents }))
  return finishEntry(ctx, id, entry.toolkitItemIds)
}

export async function editEntry(
  ctx: RequestContext,
  id: string,
  { version, toolkitItemIds, ...columns }: FaqChange,
): Promise<FaqEntry> {
  await lockRecord(ctx, "faq_entries", id, version)
  await updateRecord(ctx, "faq_entries", id, columns)
  return finishEntry(ctx, id, toolkitItemIds)
}
