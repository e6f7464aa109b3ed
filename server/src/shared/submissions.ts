import {
  checklistFor,
  expiryOf,
  maskAnswer,
  versionInForce,
  type AgentAnswer,
  type AgentDocument,
  type Page,
  type PageQuery,
  type Requirement,
  type Submission,
} from "@field-agency/core"
import { sql, type Expression, type InferResult } from "kysely"
import { jsonBuildObject } from "kysely/helpers/postgres"

import { db, expressionsOn, isoText, jsonArray, jsonRow, selectPage } from "#database"
import type { AgencyContext } from "#platform"
import { listerOf, readerOf } from "#records"
import { kindLabel, LABEL } from "./document-labels"

const COLUMNS = [
  "id",
  "kind",
  "label",
  "type",
  "hint",
  "required",
  "expires",
  "private",
  "wording",
  "groupIds",
  "version",
] as const
const REQUIREMENTS = db.selectFrom("document_requirements").select(COLUMNS)

export const CHECKLIST = jsonArray(
  db
    .selectFrom("document_requirements as r")
    .select(jsonRow("document_requirements as r", [...COLUMNS]).as("requirement"))
    .orderBy("position"),
).as("checklist")

/** Every entry, whichever groups it is for. */
export const readChecklist = async (ctx: AgencyContext): Promise<Requirement[]> =>
  (await ctx.one(db.selectNoFrom(CHECKLIST))).checklist

export const listChecklist = listerOf(REQUIREMENTS, ["position"])
export const readRequirement = readerOf("document_requirements", REQUIREMENTS)

const { ref } = expressionsOn<{ d: "agent_documents"; f: "files" }>()

/** On `agent_documents d`: the key of each page, in order. */
export const PAGE_KEYS = sql<string[]>`array_prepend(${ref("d.fileKey")}, ${ref("d.moreFileKeys")})`

const PAGE = jsonBuildObject({
  fileKey: ref("f.id"),
  fileName: ref("f.name"),
  mimeType: ref("f.mimeType"),
})
const PAGES = sql<AgentDocument["pages"]>`case when ${ref("d.type")} = 'file' then to_json(array(
    select (select ${PAGE} from files f where f.id = page) from unnest(${PAGE_KEYS}) as page))
  else '[]' end`

const VERSIONS = db.selectFrom("agent_documents as d").select(({ ref }) =>
  jsonBuildObject({
    id: ref("d.id"),
    agentId: ref("d.agentId"),
    kind: ref("d.kind"),
    type: ref("d.type"),
    label: LABEL,
    pages: PAGES,
    expiresOn: ref("d.expiresOn"),
    value: ref("d.value"),
    private: ref("d.private"),
    retired: ref("d.retired"),
    uploadedAt: isoText(ref("d.uploadedAt")),
    addedBy: ref("d.addedBy"),
    review: ref("d.review"),
    reason: ref("d.reason"),
    reviewedBy: ref("d.reviewedBy"),
    reviewedAt: isoText(ref("d.reviewedAt")),
    replacedAt: isoText(ref("d.replacedAt")),
    withdrawnAt: isoText(ref("d.withdrawnAt")),
  }).as("version"),
)
type Row = InferResult<typeof VERSIONS>[0]["version"]

/** Every version of an agent's documents and answers, oldest first, for `toSubmissions`. */
export const submissionsOf = (agentId: string | Expression<string>) =>
  jsonArray(VERSIONS.where("d.agentId", "=", agentId).orderBy("d.position")).as("submissions")

/** Without `reveal`, each private value is masked. */
export interface Privacy {
  reveal?: boolean
}

function toSubmission(ctx: AgencyContext, row: Row, { reveal }: Privacy): Submission {
  const { type, review, pages, expiresOn, value, private: isPrivate, retired, ...rest } = row
  const common = { ...rest, label: row.label ?? kindLabel(row.kind), inForce: false }
  if (type !== "file") {
    const shown = isPrivate && !reveal ? maskAnswer(value!) : value!
    return { ...common, type, review, value: shown, private: isPrivate, retired }
  }
  if (review === "imported") throw new Error("Only answers are imported.")
  const expiry = expiryOf(expiresOn, ctx.today)
  return {
    ...common,
    ...pages[0]!,
    type,
    review,
    pages,
    pageCount: pages.length,
    expiresOn,
    expiry,
  }
}

export interface Submissions {
  /** Both lists together. */
  versions: Submission[]
  documents: AgentDocument[]
  answers: AgentAnswer[]
}

export function toSubmissions(ctx: AgencyContext, rows: Row[], privacy: Privacy = {}): Submissions {
  const versions = rows.map((row) => toSubmission(ctx, row, privacy))
  for (const current of versions.filter(({ replacedAt }) => !replacedAt)) {
    const inForce = versionInForce(versions, current, ctx.today)
    if (inForce) inForce.inForce = true
  }
  return {
    versions,
    documents: versions.filter((one) => one.type === "file"),
    answers: versions.filter((one) => one.type !== "file"),
  }
}

export const groupIdsOf = (agentId: string | Expression<string>) =>
  jsonArray(db.selectFrom("group_members").select("groupId").where("agentId", "=", agentId)).as(
    "groupIds",
  )

/** What an agent has sent, and the entries that apply to them. */
export async function readSubmissions(
  ctx: AgencyContext,
  agentId: string,
  privacy?: Privacy,
): Promise<Submissions & { checklist: Requirement[]; wholeChecklist: Requirement[] }> {
  const { submissions, checklist, groupIds } = await ctx.one(
    db.selectNoFrom([submissionsOf(agentId), CHECKLIST, groupIdsOf(agentId)]),
  )
  return {
    ...toSubmissions(ctx, submissions, privacy),
    checklist: checklistFor(checklist, groupIds),
    wholeChecklist: checklist,
  }
}

export async function listCurrentDocuments(
  ctx: AgencyContext,
  agentId: string,
  query: PageQuery,
): Promise<Page<AgentDocument>> {
  const current = db
    .selectFrom("agent_documents as d")
    .select("d.id")
    .where((eb) => eb.and({ agentId, type: "file", replacedAt: null }))
  const page = await selectPage(ctx, current, query, { order: ["d.position"] })
  const listed = new Set(page.items.map(({ id }) => id))
  const { documents } = await readSubmissions(ctx, agentId)
  return { ...page, items: documents.filter(({ id }) => listed.has(id)) }
}
