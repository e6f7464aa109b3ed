// What a manager might do to a record. Each edit lists the facts that its author means to change.
import { randomUUID } from "node:crypto"
import { api } from "@field-agency/core"

import { AREAS } from "./areas"
import { factsOfItem, itemsOf, typedFactsOf } from "./facts"

const typeAll = (fields, random) =>
  Object.fromEntries(Object.entries(fields).map(([name, type]) => [name, type(random)]))

function typeOne(fields, random) {
  const name = random.pick(Object.keys(fields))
  return [name, fields[name](random)]
}

export async function newRecord(agency, area, random) {
  const { fields, rest, findId } = AREAS[area]
  const body = { ...typeAll(fields, random), ...(await rest?.(agency)) }
  if (!findId) body.id = randomUUID()
  const changes = typedFactsOf(area, { ...body, inviteeAgentIds: body.agentIds })
  return { action: "create", body, changes }
}

function itemEdit({ agents }, area, record, random) {
  const { itemFields } = AREAS[area]
  const items = itemsOf(area, record)
  const itemOf = (agent) => items.find(({ id, agentId = id }) => agentId === agent.id)
  const edit = (item, changes) => ({ action: "update", body: { itemChanges: [item] }, changes })

  const agent = random.pick(agents)
  const { id } = itemOf(agent) ?? {}
  if (!id) {
    const added = itemFields
      ? { id: randomUUID(), agentId: agent.id, ...typeAll(itemFields, random) }
      : { id: agent.id }
    return edit(added, factsOfItem(added))
  }
  if (items.length > 1 && (!itemFields || random.chance(0.3)))
    return edit({ id, remove: true }, { [id]: null })
  if (!itemFields) return undefined

  const free = area === "tasks" && random.chance(0.3) && agents.find((one) => !itemOf(one))
  const [name, value] = free ? ["agentId", free.id] : typeOne(itemFields, random)
  return edit({ id, [name]: value }, { [`${id} ${name}`]: value })
}

function report({ shares }, random) {
  const [share, doneQty] = [random.pick(shares), random.number()]
  const changes = { [`${share.id} doneQty`]: doneQty }
  return { action: "report", params: { id: share.id }, body: { doneQty }, share, changes }
}

function tick({ modules, completedModuleIds }, random) {
  const moduleId = random.pick(modules).id
  const done = completedModuleIds.includes(moduleId)
  const changes = { [moduleId]: done ? null : true }
  return { action: done ? "unmark" : "mark", params: { moduleId }, changes }
}

export function anyEdit(agency, area, record, random) {
  if (area === "tasks" && random.chance(0.3)) return report(record, random)
  if (area === "assignments" && random.chance(0.5)) return tick(record, random)
  const byItem =
    api[area].update.list && random.chance(0.65) && itemEdit(agency, area, record, random)
  if (byItem) return byItem
  const [name, value] = typeOne(AREAS[area].fields, random)
  return { action: "update", body: { [name]: value }, changes: { [name]: value } }
}

export const deletion = () => ({ action: "remove", changes: { exists: null } })
