import { randomUUID } from "node:crypto"
import { addDays } from "@field-agency/core"

import { signInAgent } from "./agency"

const text = (random) => random.text()
const number = (random) => random.number()
const large = (random) => 100_000 + random.number()
const day = (random) => addDays("2090-01-01", random.number())
const link = (random) => `https://example.com/${random.text()}`
export const email = (random) => `${random.text()}@example.com`
const twoOf = ({ agents }) => agents.slice(0, 2).map(({ id }) => id)

/**
 * What can be done in each area whose edits may wait.
 * - `fields`, `itemFields`: how to type a new value for the record, and for an item of its list.
 * - `rest`: what else a new record needs.
 * - `work`: what its agent does, and `progress`: the facts that this leaves in the record.
 * - `elsewhere`: facts that a delete would destroy, and that no unsent edit can put on screen.
 */
export const AREAS = {
  agents: {
    fields: { name: text, email },
    rest: () => ({ phone: "+254712000123", invite: false }),
    progress: ({ status, documents }) => ({
      status: status !== "invited" && status,
      ...Object.fromEntries(documents.map(({ id, review }) => [`document ${id}`, review])),
    }),
    async work({ server, colleague }, { id, status }) {
      if (status === "documents_submitted")
        return colleague.request(`POST /agents/${id}/approve`, {})
      const { request } = await signInAgent(server, colleague, id)
      const form = new FormData()
      form.append("file", new Blob(["%PDF-1.4\n%%EOF"]), "id.pdf")
      const { fileKey } = await request("POST /files?purpose=document", form)
      await request("POST /companion/documents", { kind: "national_id", fileKey })
      await request("POST /companion/submit")
    },
  },
  groups: { fields: { name: text }, rest: (agency) => ({ agentIds: twoOf(agency) }) },
  checklist: { fields: { label: text, kind: text }, rest: () => ({ required: false }) },
  programs: { fields: { title: text, dueInDays: number }, rest: () => ({ type: "induction" }) },
  assignments: {
    fields: { dueDate: day },
    async rest({ colleague, agents }) {
      const modules = [{ title: "Greeting" }, { title: "Closing" }]
      const program = { type: "training", title: "Selling well", modules }
      const { id } = await colleague.request("POST /programs", program)
      await colleague.request(`POST /programs/${id}/publish`, {})
      return { programId: id, agentIds: [agents[0].id] }
    },
    // The server gives an assignment its id.
    findId: async ({ colleague }, { programId }) =>
      (await colleague.request(`GET /assignments?programId=${programId}`)).items[0]?.id,
    progress: ({ completedModuleIds }) =>
      Object.fromEntries(completedModuleIds.map((id) => [id, true])),
    async elsewhere({ colleague }, id) {
      const { modules } = await colleague.request(`GET /assignments/${id}`)
      const studied = modules.filter(({ markedBy }) => !markedBy)
      return Object.fromEntries(studied.map((one) => [`${one.id} studied`, one.completedAt]))
    },
    work: ({ agents }, { id, modules }, { pick }) =>
      agents[0].request(`PUT /companion/assignments/${id}/modules/${pick(modules).id}`, {}),
  },
  folders: { fields: { name: text } },
  toolkit: { fields: { title: text, url: link }, rest: () => ({ kind: "link" }) },
  targets: {
    fields: { product: text, goalValue: number },
    rest: (agency) => ({
      unit: "sales",
      periodStart: "2020-01-01",
      periodEnd: "2090-01-31",
      agentIds: twoOf(agency),
    }),
    async elsewhere({ colleague }, id) {
      const { items } = await colleague.request(`GET /target-assignments?targetId=${id}`)
      return Object.fromEntries(items.map((one) => [`result ${one.id}`, one.achievedValue]))
    },
    async work({ colleague, agents }, { id }, random) {
      const { items } = await colleague.request(`GET /target-assignments?targetId=${id}`)
      const own = items.find(({ agentId }) => agentId === agents[0].id)
      const result = { achievedValue: random.number() }
      await agents[0].request(`POST /companion/targets/${own.id}/submit`, result)
    },
  },
  payouts: {
    fields: { companyRef: text, amountReceived: large },
    itemFields: { amount: number, note: text },
    rest: (agency) => ({
      period: "2090-01",
      lines: twoOf(agency).map((agentId) => ({ id: randomUUID(), agentId, amount: 1000 })),
    }),
  },
  meetings: {
    fields: { title: text, joinUrl: link },
    rest: (agency) => ({
      purpose: "briefing",
      startAt: "2090-01-01T09:00:00Z",
      durationMin: 30,
      agentIds: twoOf(agency),
    }),
  },
  tasks: {
    fields: { title: text, dueDate: day },
    itemFields: { qty: large },
    rest: (agency) => ({
      shares: twoOf(agency).map((agentId) => ({ id: randomUUID(), agentId, qty: 1000 })),
    }),
    work({ agents }, { shares }, random) {
      const { id, agentId } = random.pick(shares)
      const holder = agents.find((one) => one.id === agentId)
      return holder.request(`PATCH /companion/tasks/${id}`, { doneQty: random.number() })
    },
  },
  faq: { fields: { question: text, answer: text } },
}
