import { randomUUID } from "node:crypto"
import { LIMITS, Problem, type Requirement } from "@field-agency/core"

import { db } from "#database"
import type { RequestContext } from "#platform"
import { lockRecord, takeAdvisoryLock, updateRecord } from "#records"
import { readChecklist } from "../queries/documents"

type Entry = Omit<Requirement, "id" | "version">

const STARTER_SET: Entry[] = [
  { kind: "national_id", label: "National ID", required: true, expires: false },
  { kind: "photo", label: "Photo of your face", required: true, expires: false },
  { kind: "bank_details", label: "Bank or mobile money details", required: true, expires: false },
  { kind: "proof_of_address", label: "Proof of address", required: false, expires: false },
  { kind: "licence", label: "Licence or permit", required: false, expires: true },
]

/** Returns the new entry's id. */
export async function addRequirement(
  ctx: RequestContext,
  { id = randomUUID(), kind, label, required, expires }: Entry & { id?: string },
): Promise<string> {
  await takeAdvisoryLock(ctx, "document_requirements")
  if ((await readChecklist(ctx)).length >= LIMITS.documentKinds)
    throw new Problem("over_limit", `A checklist has at most ${LIMITS.documentKinds} documents.`)
  const entry = { id, kind, label, required, expires }
  await ctx.run(db.insertInto("document_requirements").values(entry))
  ctx.publish({ type: "checklist.changed" })
  return id
}

export async function addStarterSet(ctx: RequestContext): Promise<void> {
  await takeAdvisoryLock(ctx, "document_requirements")
  const present = await readChecklist(ctx)
  for (const entry of STARTER_SET)
    if (!present.some(({ kind, label }) => kind === entry.kind || label === entry.label))
      await addRequirement(ctx, entry)
}

export async function editRequirement(
  ctx: RequestContext,
  id: string,
  { version, kind, label, required, expires }: Partial<Requirement>,
): Promise<void> {
  await lockRecord(ctx, "document_requirements", id, version)
  const documents = db
    .selectFrom("document_requirements as r")
    .innerJoin("agent_documents as d", "d.kind", "r.kind")
    .where("r.id", "=", id)
  if (kind && (await ctx.run(documents.where("r.kind", "<>", kind).limit(1)))) {
    const detail = "Agents have sent documents of this kind. Change its label instead."
    throw Problem.onField("kind", detail, "in_use")
  }
  await updateRecord(ctx, "document_requirements", id, { kind, label, required, expires })
  ctx.publish({ type: "checklist.changed" })
}
