import fc from "fast-check"
import { expect, test } from "vitest"

import { useServer } from "./support/server"
import { invitedAgent, newAgency, publishedProgram, sendDocument } from "./support/story"

const world = useServer()

const WORDING = "I will hand over all cash on the day."
const CHECKLIST = {
  id: { label: "ID", expires: true },
  extra: { label: "Extra", required: false },
  account: { label: "Account", type: "text", private: true },
  born: { label: "Date of birth", type: "date", required: false },
  terms: { label: "Terms", type: "agreement", wording: WORDING, required: false },
}
const REQUIRED = ["id", "account"]
const FILES = ["id", "extra"]

const kind = fc.constantFrom("id", "account", ...Object.keys(CHECKLIST))
const weighted = (weight, fields) => ({ weight, arbitrary: fc.record(fields) })
const step = fc.oneof(
  weighted(5, {
    action: fc.constant("add"),
    kind,
    expired: fc.constantFrom(false, false, false, true),
    append: fc.boolean(),
  }),
  weighted(5, { action: fc.constantFrom("accepted", "sent_back", "withdraw"), kind }),
  weighted(8, {
    action: fc.constantFrom(
      ...["submit", "submit", "submit", "approve", "approve", "approve"],
      ...["reject", "request", "deactivate", "reactivate", "reactivate"],
    ),
  }),
)
/** Few random runs would reach approval, so most start some way along the road to it. */
const ROAD = [
  { action: "add", kind: "id" },
  { action: "add", kind: "account" },
  { action: "submit" },
  { action: "approve" },
]
const story = fc
  .tuple(fc.nat(ROAD.length), fc.array(step, { minLength: 12, maxLength: 20 }))
  .map(([along, steps]) => [...ROAD.slice(0, along), ...steps])

const isAccepted = ({ review, retired }) => review === "accepted" && !retired
const inForce = ({ versions }, kind) =>
  versions.findLast((one) => one.kind === kind && isAccepted(one) && !one.expired)
const hasPending = ({ current }) =>
  Object.values(current).some(({ review }) => review === "pending")
const hasFile = ({ current }) => FILES.some((kind) => current[kind])
const isLacking = ({ current }) =>
  REQUIRED.some(
    (kind) => !current[kind] || current[kind].expired || current[kind].review === "sent_back",
  )

/** The rules as the manual states them, written apart from the code under test. False is a refusal. */
function apply(model, { action, kind, expired, append }, id) {
  const { status, current, versions } = model
  const become = (next) => Boolean((model.status = next))
  const leaveQueue = () => become(status === "documents_submitted" ? "invited" : status)
  if (action === "reactivate") return status === "inactive" && become(model.before)
  if (status === "inactive") return false
  switch (action) {
    case "deactivate":
      model.before = status
      return become("inactive")
    case "add": {
      const file = FILES.includes(kind) && {
        expired,
        pages: 1 + ((append && current[kind]?.pages) || 0),
      }
      return Boolean(versions.push((current[kind] = { id, kind, review: "pending", ...file })))
    }
    case "accepted":
      return Boolean((current[kind].review = action))
    case "sent_back":
      if (current[kind].review === action) return false
      if (isAccepted(current[kind]) && !FILES.includes(kind))
        for (const one of versions)
          if (one.kind === kind && one !== current[kind]) one.retired = true
      current[kind].review = action
      return leaveQueue()
    case "withdraw": {
      const earlier = versions.findLast((one) => one.kind === kind && isAccepted(one))
      if (isAccepted(current[kind]) || (REQUIRED.includes(kind) && !earlier)) return false
      if (earlier) current[kind] = earlier
      else delete current[kind]
      return hasFile(model) || leaveQueue()
    }
    case "request":
      return isLacking(model) && leaveQueue()
    case "submit":
      if (status === "active") return hasPending(model)
      return (
        status !== "documents_submitted" &&
        hasFile(model) &&
        REQUIRED.every((kind) => current[kind]?.review !== "sent_back") &&
        become("documents_submitted")
      )
    case "reject":
      return ["invited", "documents_submitted"].includes(status) && become("rejected")
    case "approve":
      if (status !== "documents_submitted" || isLacking(model)) return false
      for (const one of Object.values(current))
        if (one.review === "pending") one.review = "accepted"
      return (model.approved = become("active"))
  }
}

function send(manager, agent, { action, kind, expired, append }, documentId) {
  const { id } = agent
  if (action === "add" && FILES.includes(kind))
    return sendDocument(agent, kind, { append, expiresOn: expired ? "2001-01-01" : "2190-01-01" })
  if (action === "add") {
    const value = { account: "5512 3400 9876", born: "1990-05-17", terms: WORDING }[kind]
    return agent.companion.answer({ kind, value })
  }
  if (action === "withdraw") return agent.companion.withdraw({ id: documentId })
  if (action === "request") return manager.documents.request({ id })
  if (kind) return manager.documents.review({ id, documentId, decision: action, reason: "Blurred" })
  return manager.agents[action]({ id, reason: "No" })
}

test("no sequence of actions takes an agent to a state that the rules forbid", async () => {
  const manager = await newAgency(world.url)
  for (const [kind, entry] of Object.entries(CHECKLIST))
    await manager.checklist.create({ kind, ...entry })
  await publishedProgram(manager, ["Welcome"], { type: "induction", assignOnApproval: true })
  const reached = new Set()
  const done = new Set()

  await fc.assert(
    fc.asyncProperty(story, async (steps) => {
      const agent = await invitedAgent(manager)
      const { id } = agent
      const model = { status: "invited", versions: [], current: {}, approved: false }
      let before = await manager.agents.get({ id })

      for (const next of steps) {
        const { action, kind } = next
        if (kind && action !== "add" && !model.current[kind]) continue
        const answer = await send(manager, agent, next, model.current[kind]?.id).catch((error) =>
          [401, 409].includes(error.status) ? undefined : Promise.reject(error),
        )
        const allowed = answer !== undefined
        if (action === "approve") expect(allowed).toBe(before.approvalGaps.length === 0)
        expect(allowed).toBe(apply(model, next, answer?.id))

        const after = await manager.agents.get({ id })
        if (!allowed) expect(after.version).toBe(before.version)
        expect({
          status: after.status,
          approved: after.approvedAt !== null,
          inductions: after.training.assigned,
          queued: after.queuedAt !== null,
          ready: after.readinessGaps.every(({ cause }) => cause === "induction"),
        }).toEqual({
          status: model.status,
          approved: model.approved,
          inductions: Number(model.approved),
          queued:
            model.status === "documents_submitted" ||
            (model.status === "active" && hasPending(model)),
          ready: model.status === "active" && REQUIRED.every((kind) => inForce(model, kind)),
        })
        const stored = [...after.documents, ...after.answers]
        expect(stored).toHaveLength(model.versions.length)
        for (const one of model.versions) {
          const {
            review,
            pageCount,
            replacedAt,
            inForce: counts,
            reviewedAt,
          } = stored.find(({ id }) => id === one.id)
          expect([review, pageCount, !replacedAt, counts, !reviewedAt]).toEqual([
            one.review,
            one.pages,
            one === model.current[one.kind],
            one === inForce(model, one.kind),
            one.review === "pending",
          ])
        }
        expect(JSON.stringify([answer, after])).not.toContain("5512 3400")
        if (before.approvedAt) expect(after.approvedAt).toBe(before.approvedAt)
        reached.add(after.status)
        if (allowed) done.add(action)
        before = after
      }
    }),
    { seed: 20270106, numRuns: 30 },
  )
  expect([reached.size, done.size]).toEqual([5, 10])
})
