import { randomUUID } from "node:crypto"
import {
  api,
  LIMITS,
  Problem,
  type Page,
  type PageQuery,
  type Requirement,
} from "@field-agency/core"
import { sql } from "kysely"

import type { RequestContext, AgencyContext } from "../../../platform/context"
import { edited } from "../../../platform/database/fragments"
import { pageOfRows } from "../../../platform/database/paging"
import {
  lockRecord,
  requireRow,
  deleteRecord,
  takeAdvisoryLock,
} from "../../../platform/database/records"
import type { Router } from "../../../platform/http/router"

type Entry = Omit<Requirement, "id" | "version">

const STARTER_SET: Entry[] = [
  { kind: "national_id", label: "National ID", required: true, expires: false },
  { kind: "photo", label: "Photo of your face", required: true, expires: false },
  { kind: "bank_details", label: "Bank or mobile money details", required: true, expires: false },
  { kind: "proof_of_address", label: "Proof of address", required: false, expires: false },
  { kind: "licence", label: "Licence or permit", required: false, expires: true },
]

const COLUMNS = sql`id, kind, label, required, expires, version`

export const readChecklist = (ctx: AgencyContext): Promise<Requirement[]> =>
  ctx.rows(sql`select ${COLUMNS} from document_requirements order by position`)

const listChecklist = (ctx: AgencyContext, query: PageQuery): Promise<Page<Requirement>> =>
  pageOfRows(
    ctx,
    { columns: COLUMNS, from: sql`document_requirements`, order: ["position"] },
    query,
  )

async function addEntry(
  ctx: RequestContext,
  { id = randomUUID(), kind, label, required, expires }: Entry & { id?: string },
): Promise<Requirement> {
  if ((await ctx.run(sql`select from document_requirements`)) >= LIMITS.documentKinds) {
    throw new Problem("over_limit", `A checklist has at most ${LIMITS.documentKinds} documents.`)
  }
  ctx.publish({ type: "checklist.changed" })
  return ctx.one(sql`
    insert into document_requirements (id, kind, label, required, expires)
    values (${id}, ${kind}, ${label}, ${required}, ${expires}) returning ${COLUMNS}`)
}

export function serveChecklist(router: Router): void {
  router.serve(api.checklist.list, (ctx, { query }) => listChecklist(ctx, query))

  router.serve(api.checklist.get, (ctx, { params: { id } }) =>
    requireRow<Requirement>(
      ctx,
      "document_requirements",
      id,
      sql`select ${COLUMNS} from document_requirements where id = ${id}`,
    ),
  )

  router.serve(api.checklist.create, async (ctx, { body }) => {
    await takeAdvisoryLock(ctx, "document_requirements")
    return addEntry(ctx, body)
  })

  router.serve(api.checklist.addStarter, async (ctx) => {
    await takeAdvisoryLock(ctx, "document_requirements")
    const present = await readChecklist(ctx)
    for (const entry of STARTER_SET) {
      if (!present.some(({ kind, label }) => kind === entry.kind || label === entry.label))
        await addEntry(ctx, entry)
    }
    return listChecklist(ctx, { limit: LIMITS.documentKinds })
  })

  router.serve(
    api.checklist.update,
    async (ctx, { params: { id }, body: { version, kind, label, required, expires } }) => {
      await lockRecord(ctx, "document_requirements", id, version)
      const orphans =
        kind &&
        (await ctx.run(sql`
      select from document_requirements r join agent_documents d using (kind) where r.id = ${id} and kind <> ${kind} limit 1`))
      if (orphans)
        throw Problem.onField(
          "kind",
          "Agents have sent documents of this kind. Change its label instead.",
          "in_use",
        )
      ctx.publish({ type: "checklist.changed" })
      return ctx.one<Requirement>(
        sql`update document_requirements set ${edited({ kind, label, required, expires })} where id = ${id} returning ${COLUMNS}`,
      )
    },
  )

  router.serve(api.checklist.remove, async (ctx, { params: { id }, query }) => {
    await deleteRecord(ctx, "document_requirements", id, query.version)
    ctx.publish({ type: "checklist.changed" })
  })
}
