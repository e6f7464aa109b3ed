import fc from "fast-check"
import { expect, test } from "vitest"

import { useServer } from "./support/server"
import { invitedAgent, newAgency, publishedProgram, sendDocument } from "./support/story"

const world = useServer()

const kind = fc.constantFrom("id", "id", "extra")
const step = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({
      action: fc.constant("upload"),
      kind,
      expired: fc.constantFrom(false, false, false, true),
    }),
  },
  { weight: 2, arbitrary: fc.record({ action: fc.constantFrom("accepted", "sent_back"), kind }) },
  {
    weight: 8,
    arbitrary: fc.record({
      action: fc.constantFrom(
        "submit",
        "submit",
        "submit",
        "approve",
        "approve",
        "approve",
        "reject",
        "deactivate",
        "reactivate",
        "reactivate",
      ),
    }),
  },
)

/** The rules as the manual states them, written apart from the code under test. False is a refusal. */
function apply(model, { action, kind, expired }) {
  const { status, documents } = model
  const become = (next) => Boolean((model.status = next))
  if (action === "reactivate") return status === "inactive" && become(model.before)
  if (status === "inactive") return false
  switch (action) {
    case "deactivate":
      model.before = status
      return become("inactive")
    case "upload":
      return Boolean((documents[kind] = { review: "pending", expired }))
    case "accepted":
      return Boolean((documents[kind].review = action))
    case "sent_back":
      if (documents[kind].review === action) return false
      documents[kind].review = action
      return become(status === "documents_submitted" ? "invited" : status)
    case "submit":
      if (status === "active")
        return Object.values(documents).some(({ review }) => review === "pending")
      return (
        status !== "documents_submitted" &&
        Object.keys(documents).length > 0 &&
        documents.id?.review !== "sent_back" &&
        become("documents_submitted")
      )
    case "reject":
      return ["invited", "documents_submitted"].includes(status) && become("rejected")
    case "approve":
      if (
        status !== "documents_submitted" ||
        !documents.id ||
        documents.id.expired ||
        documents.id.review === "sent_back"
      )
        return false
      for (const document of Object.values(documents))
        if (document.review === "pending") document.review = "accepted"
      return (model.approved = become("active"))
  }
}

test("no sequence of actions takes an agent to a state that the rules forbid", async () => {
  const manager = await newAgency(world.url)
  await manager.checklist.create({ kind: "id", label: "ID", expires: true })
  await manager.checklist.create({ kind: "extra", label: "Extra", required: false })
  await publishedProgram(manager, ["Welcome"], { type: "induction", assignOnApproval: true })
  const reached = new Set()

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 12, maxLength: 24 }), async (steps) => {
      const agent = await invitedAgent(manager)
      const { id } = agent
      const model = { status: "invited", documents: {}, approved: false }
      let before = await manager.agents.get({ id })

      for (const next of steps) {
        const { action, kind, expired } = next
        const reviewing = action === "accepted" || action === "sent_back"
        const documentId = before.documents.find((one) => one.kind === kind && !one.replacedAt)?.id
        if (reviewing && !documentId) continue
        const call = reviewing
          ? manager.documents.review({ id, documentId, decision: action, reason: "Blurred" })
          : action === "upload"
            ? sendDocument(agent, kind, { expiresOn: expired ? "2001-01-01" : "2190-01-01" })
            : manager.agents[action]({ id, reason: "No" })
        const allowed = await call.then(
          () => true,
          (error) => ([401, 409].includes(error.status) ? false : Promise.reject(error)),
        )
        if (action === "approve") expect(allowed).toBe(before.approvalGaps.length === 0)
        expect(allowed).toBe(apply(model, next))

        const after = await manager.agents.get({ id })
        if (!allowed) expect(after.version).toBe(before.version)
        const pending = Object.values(model.documents).some(({ review }) => review === "pending")
        expect({
          status: after.status,
          approved: after.approvedAt !== null,
          inductions: after.training.assigned,
          queued: after.queuedAt !== null,
        }).toEqual({
          status: model.status,
          approved: model.approved,
          inductions: Number(model.approved),
          queued: model.status === "documents_submitted" || (model.status === "active" && pending),
        })
        if (before.approvedAt) expect(after.approvedAt).toBe(before.approvedAt)
        reached.add(after.status)
        before = after
      }
    }),
    { seed: 20270106, numRuns: 30 },
  )
  expect(reached.size).toBe(5)
})
