import { randomUUID } from "node:crypto"
import {
  api,
  LIMITS,
  Problem,
  type Page,
  type PageQuery,
  type Requirement,
} from "@field-agency/core"
import sql from "sql-template-tag"

import type { Act, Scope } from "../act"
import { edited } from "../database/fragments"
import { pageOfRows } from "../database/paging"
import { hold, need, remove, takeTurn } from "../database/records"
import type { Router } from "../http/router"

type Entry = Omit<Requirement, "id" | "version">

const STARTER_SET: Entry[] = [
  { kind: "national_id", label: "National ID", required: true, expires: false },
  { kind: "photo", label: "Photo of your face", required: true, expires: false },
  { kind: "bank_details", label: "Bank or mobile money details", required: true, expires: false },
  { kind: "proof_of_address", label: "Proof of address", required: false, expires: false },
  { kind: "licence", label: "Licence or permit", required: false, expires: true },
]

const COLUMNS = sql`id, kind, label, required, expires, version`

export const readChecklist = (scope: Scope): Promise<Requirement[]> =>
  scope.rows(sql`select ${COLUMNS} from document_requirements order by position`)

const listChecklist = (scope: Scope, query: PageQuery): Promise<Page<Requirement>> =>
  pageOfRows(
    scope,
    { columns: COLUMNS, from: sql`document_requirements`, order: ["position"] },
    query,
  )

async function addEntry(
  act: Act,
  { id = randomUUID(), kind, label, required, expires }: Entry & { id?: string },
): Promise<Requirement> {
  if ((await act.run(sql`select from document_requirements`)) >= LIMITS.documentKinds) {
    throw new Problem("over_limit", `A checklist has at most ${LIMITS.documentKinds} documents.`)
  }
  act.announce({ type: "checklist.changed" })
  return act.one(sql`
    insert into document_requirements (id, kind, label, required, expires)
    values (${id}, ${kind}, ${label}, ${required}, ${expires}) returning ${COLUMNS}`)
}

export function serveChecklist(router: Router): void {
  router.serve(api.checklist.list, (act, { query }) => listChecklist(act, query))

  router.serve(api.checklist.get, (act, { params: { id } }) =>
    need<Requirement>(
      act,
      "document_requirements",
      id,
      sql`select ${COLUMNS} from document_requirements where id = ${id}`,
    ),
  )

  router.serve(api.checklist.create, async (act, { body }) => {
    await takeTurn(act, "document_requirements")
    return addEntry(act, body)
  })

  router.serve(api.checklist.addStarter, async (act) => {
    await takeTurn(act, "document_requirements")
    const present = await readChecklist(act)
    for (const entry of STARTER_SET) {
      if (!present.some(({ kind, label }) => kind === entry.kind || label === entry.label))
        await addEntry(act, entry)
    }
    return listChecklist(act, { limit: LIMITS.documentKinds })
  })

  router.serve(
    api.checklist.update,
    async (act, { params: { id }, body: { version, kind, label, required, expires } }) => {
      await hold(act, "document_requirements", id, version)
      const orphans =
        kind &&
        (await act.run(sql`
      select from document_requirements r join agent_documents d using (kind) where r.id = ${id} and kind <> ${kind} limit 1`))
      if (orphans)
        throw Problem.onField(
          "kind",
          "Agents have sent documents of this kind. Change its label instead.",
          "in_use",
        )
      act.announce({ type: "checklist.changed" })
      return act.one<Requirement>(
        sql`update document_requirements set ${edited({ kind, label, required, expires })} where id = ${id} returning ${COLUMNS}`,
      )
    },
  )

  router.serve(api.checklist.remove, async (act, { params: { id }, query }) => {
    await remove(act, "document_requirements", id, query.version)
    act.announce({ type: "checklist.changed" })
  })
}
