import { randomUUID } from "node:crypto"
import { api, LIMITS, Problem, type FaqEntry, type Knowledge } from "@field-agency/core"
import sql from "sql-template-tag"

import type { Act } from "../act"
import { edited } from "../database/fragments"
import { pageOfRows } from "../database/paging"
import { hold, need, needAll, remove, takeTurn } from "../database/records"
import { touch } from "../database/versions"
import type { Router } from "../http/router"

const FOLDERS_OFFERED = 50

const CONTENT = sql`
  f.question, f.answer, f.keywords,
  to_json(array(
    select json_build_object('id', t.id, 'title', t.title, 'kind', t.kind)
    from faq_links l join toolkit_items t on t.id = l.item_id where l.entry_id = f.id order by l.position)) as "toolkitItems"`

const COLUMNS = sql`
  f.id, f.agency_id as "agencyId", f.version, ${CONTENT},
  to_json(array(select item_id from faq_links where entry_id = f.id order by position)) as "toolkitItemIds"`

const readEntry = (act: Act, id: string): Promise<FaqEntry> =>
  need(act, "faq_entries", id, sql`select ${COLUMNS} from faq_entries f where f.id = ${id}`)

const readEntries = (act: Act): Promise<Knowledge["entries"]> =>
  act.rows(sql`select ${CONTENT} from faq_entries f order by f.question, f.id`)

async function finishEntry(act: Act, id: string, itemIds?: string[]): Promise<FaqEntry> {
  if (itemIds) {
    await needAll(act, "toolkit_items", itemIds, "toolkitItemIds")
    const linked = await act.rows<{ itemId: string }>(
      sql`delete from faq_links where entry_id = ${id} returning item_id as "itemId"`,
    )
    const added = itemIds.filter((one) => !linked.some(({ itemId }) => itemId === one))
    await touch(act, "toolkit_items", added)
    await act.run(sql`
      insert into faq_links (entry_id, item_id, position)
      select ${id}, * from unnest(${[...new Set(itemIds)]}::uuid[]) with ordinality`)
  }
  await takeTurn(act, "faq_entries")
  if (Buffer.byteLength(JSON.stringify(await readEntries(act))) > LIMITS.faqBytes) {
    throw new Problem(
      "over_limit",
      `The FAQ holds at most ${LIMITS.faqBytes / 1024} KB, so that a phone can keep all of it. Shorten or delete an entry.`,
    )
  }
  act.announce({ type: "faq.changed" })
  return readEntry(act, id)
}

export function serveFaq(router: Router): void {
  router.serve(api.faq.list, (act, { query }) =>
    pageOfRows<FaqEntry>(
      act,
      { columns: COLUMNS, from: sql`faq_entries f`, order: ["f.question", "f.id"] },
      query,
    ),
  )

  router.serve(api.faq.get, (act, { params }) => readEntry(act, params.id))

  router.serve(api.faq.create, async (act, { body }) => {
    const { id = randomUUID(), question, answer, keywords = [] } = body
    await act.run(sql`
      insert into faq_entries (id, question, answer, keywords) values (${id}, ${question}, ${answer}, ${keywords})`)
    return finishEntry(act, id, body.toolkitItemIds)
  })

  router.serve(api.faq.update, async (act, { params: { id }, body }) => {
    const { question, answer, keywords } = body
    await hold(act, "faq_entries", id, body.version)
    await act.run(
      sql`update faq_entries set ${edited({ question, answer, keywords })} where id = ${id}`,
    )
    return finishEntry(act, id, body.toolkitItemIds)
  })

  router.serve(api.faq.remove, async (act, { params: { id }, query }) => {
    await remove(act, "faq_entries", id, query.version)
    act.announce({ type: "faq.changed" })
  })

  router.serve(api.chatbot.knowledge, async (act) => ({
    entries: await readEntries(act),
    folders: await act.rows<Knowledge["folders"][number]>(sql`
      select id, name from toolkit_folders where parent_id is null order by name, id limit ${FOLDERS_OFFERED}`),
  }))
}
