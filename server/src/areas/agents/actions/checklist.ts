import { randomUUID } from "node:crypto"
import {
  entryFaults,
  kindKey,
  LIMITS,
  NewRequirement,
  Problem,
  type Requirement,
  type RequirementChange,
} from "@field-agency/core"
import { sql } from "kysely"

import { anyId, db } from "#database"
import type { RequestContext } from "#platform"
import { deleteRecord, lockRecord, takeAdvisoryLock, updateRecord } from "#records"
import { CATALOGUE } from "#words"
import { LISTED_LABEL } from "../../../shared/document-labels"
import { requireGroups } from "../../../shared/group-references"
import { readChecklist, readRequirement } from "../../../shared/submissions"
import { maskInStoredResponses } from "./erasure"
import { HAS_RENEWAL } from "./status"

type Entry = Omit<Requirement, "id" | "version">

const { stock } = CATALOGUE.en

/** It names no country's papers or ways of being paid. */
const STARTER_SET = [
  {
    kind: "national_id",
    label: stock.nationalId,
    hint: stock.nationalIdHint,
  },
  { kind: "photo", label: stock.face, hint: stock.faceHint },
  {
    kind: "bank_details",
    label: stock.accountProof,
    hint: stock.accountProofHint,
  },
  {
    kind: "account_number",
    label: stock.accountNumber,
    hint: stock.accountNumberHint,
    type: "text",
    private: true,
    required: false,
  },
  { kind: "proof_of_address", label: stock.addressProof, required: false },
  { kind: "licence", label: stock.licence, required: false, expires: true },
].map((entry) => NewRequirement.parse(entry))

const keysOf = (...names: (string | null)[]): string[] =>
  names.flatMap((name) => (name ? kindKey(name) : []))

const shareAName = (keys: string[], { kind, label }: Entry): boolean =>
  keysOf(kind, label).some((key) => keys.includes(key))

const VERSIONS = db.updateTable("agent_documents")

function refuseFaults(entry: Entry): void {
  const faults = entryFaults(entry)
  const [detail] = Object.values(faults)
  if (detail) throw new Problem("invalid", detail, faults)
}

function refuseTakenLabel(others: Entry[], { label }: Entry): void {
  if (others.some((other) => kindKey(other.label) === kindKey(label)))
    throw Problem.onField("label", "The checklist already has this document.", "duplicate")
}

/** Gives the entry's kind to what agents sent under another spelling of it, or for a removed entry. */
async function mergeUnlistedKinds(ctx: RequestContext, entry: Entry): Promise<void> {
  const { kind, type } = entry
  const unlisted = await ctx.rows(
    db
      .selectFrom("agent_documents as d")
      .select(["kind", "formerLabel"])
      .distinct()
      .where("type", "=", type)
      .where(({ not, exists }) => not(exists(LISTED_LABEL))),
  )
  const unlistedKinds = unlisted
    .filter((one) => shareAName(keysOf(one.kind, one.formerLabel), entry))
    .map((one) => one.kind)
  if (unlistedKinds.length === 0) return

  const anyKind = sql<string>`any(${[kind, ...unlistedKinds]}::text[])`
  const merged = VERSIONS.where("type", "=", type).where("kind", "=", anyKind)
  // An agent who has it under two spellings now has two versions of it.
  const replaced = await ctx.rows(
    merged
      .set({ replacedAt: ctx.now })
      .where("replacedAt", "is", null)
      .where(({ exists, selectFrom }) =>
        exists(
          selectFrom("agent_documents as later")
            .whereRef("later.agentId", "=", "agent_documents.agentId")
            .whereRef("later.position", ">", "agent_documents.position")
            .where("later.type", "=", type)
            .where("later.kind", "=", anyKind)
            .where("later.replacedAt", "is", null),
        ),
      )
      .returning("agentId"),
  )
  await ctx.run(merged.set({ kind }).where("kind", "<>", kind))
  await ctx.run(
    db
      .updateTable("agents")
      .set({ queuedAt: null })
      .where("id", "=", anyId(replaced.map(({ agentId }) => agentId)))
      .where("status", "=", "active")
      .where(({ not }) => not(HAS_RENEWAL)),
  )
}

/** Makes private all that was answered before. Nothing undoes this. */
async function makeAnswersPrivate(ctx: RequestContext, { kind, type }: Entry): Promise<void> {
  const open = VERSIONS.where((eb) => eb.and({ kind, type, private: false }))
  const ids = await ctx.ids(open.set({ private: true }).returning("id"))
  if (ids.length) await maskInStoredResponses(ctx, new Set(ids))
}

async function applyToAnswers(ctx: RequestContext, entry: Entry): Promise<void> {
  await mergeUnlistedKinds(ctx, entry)
  if (entry.private) await makeAnswersPrivate(ctx, entry)
  ctx.publish({ type: "checklist.changed" })
}

/** Returns the new entry's id. */
export async function addRequirement(
  ctx: RequestContext,
  { id = randomUUID(), ...entry }: NewRequirement,
): Promise<string> {
  refuseFaults(entry)
  await requireGroups(ctx, entry.groupIds)
  await takeAdvisoryLock(ctx, "document_requirements")
  const others = await readChecklist(ctx)
  if (others.length >= LIMITS.documentKinds)
    throw new Problem("over_limit", `A checklist has at most ${LIMITS.documentKinds} entries.`)
  await ctx.run(db.insertInto("document_requirements").values({ id, ...entry }))
  refuseTakenLabel(others, entry)
  await applyToAnswers(ctx, entry)
  return id
}

export async function addStarterSet(ctx: RequestContext): Promise<void> {
  await takeAdvisoryLock(ctx, "document_requirements")
  const present = (await readChecklist(ctx)).flatMap(({ kind, label }) => keysOf(kind, label))
  for (const entry of STARTER_SET) if (!shareAName(present, entry)) await addRequirement(ctx, entry)
}

export async function editRequirement(
  ctx: RequestContext,
  id: string,
  { version, ...change }: RequirementChange,
): Promise<void> {
  await takeAdvisoryLock(ctx, "document_requirements")
  await lockRecord(ctx, "document_requirements", id, version)
  await requireGroups(ctx, change.groupIds)
  const before = await readRequirement(ctx, id)
  const after = { ...before, ...change }
  refuseFaults(after)
  if (kindKey(after.label) !== kindKey(before.label))
    refuseTakenLabel(await readChecklist(ctx), after)

  const fixed = (["kind", "type"] as const).find((field) => after[field] !== before[field])
  const sent = db.selectFrom("agent_documents").where("kind", "=", before.kind)
  if (fixed && (await ctx.run(sent.where("type", "=", before.type).limit(1)))) {
    const instead = fixed === "kind" ? "Change its label instead." : "Add another entry instead."
    throw Problem.onField(fixed, `Agents have sent documents of this kind. ${instead}`, "in_use")
  }
  await updateRecord(ctx, "document_requirements", id, change)
  await applyToAnswers(ctx, after)
}

/** What agents sent keeps the entry's label, by which it counts again if the entry is added again. */
export async function removeRequirement(
  ctx: RequestContext,
  id: string,
  version?: number,
): Promise<void> {
  await takeAdvisoryLock(ctx, "document_requirements")
  const { kind, type, label } = await readRequirement(ctx, id)
  await deleteRecord(ctx, "document_requirements", id, version)
  await ctx.run(VERSIONS.set({ formerLabel: label }).where((eb) => eb.and({ kind, type })))
  ctx.publish({ type: "checklist.changed" })
}
