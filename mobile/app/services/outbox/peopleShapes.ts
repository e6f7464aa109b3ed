import {
  type Agent,
  type AgentDetail,
  type AgentFilter,
  agentSearchText,
  type Audience,
  foldText,
  type Group,
  type GroupChange,
  searchTerms,
} from "@field-agency/core"

import { bodyOf, recordOf } from "./edits"
import type { Known } from "./known"
import { hasAll, nameIn, shapeOf } from "./shapes"

/** An unsent agent has only the fields that were typed. */
type Person = Pick<Agent, "id" | "name"> & Partial<Agent>

export const hasWords = (text: string, q = ""): boolean =>
  searchTerms(q).every((term) => foldText(text).includes(term))

const matches = (agent: Person, { q, status, stage, groupId, expiring }: AgentFilter): boolean =>
  !expiring &&
  hasAll(agent, { status, stage }) &&
  (!groupId || !!agent.groupIds?.includes(groupId)) &&
  hasWords(agentSearchText(agent), q)

function isAmong(agent: Person, { agentIds, groupIds, matching, exceptIds }: Audience): boolean {
  if (exceptIds?.includes(agent.id)) return false
  return (
    !!agentIds?.includes(agent.id) ||
    !!groupIds?.some((id) => agent.groupIds?.includes(id)) ||
    (!!matching && matches(agent, matching))
  )
}

const people = (known: Known): Person[] => [...known.latest("agents").values()] as Person[]

/** Those of an audience whom the device knows. The server may find more. */
export const agentsAmong = (audience: Audience, known: Known): Person[] =>
  people(known).filter((agent) => isAmong(agent, audience))

function isMember(agent: Person, was: boolean, change: GroupChange): boolean {
  if (change.removeAgentIds?.includes(agent.id)) return false
  const added = change.addAgentIds?.includes(agent.id) || isAmong(agent, change.add ?? {})
  return added || (change.agentIds?.includes(agent.id) ?? was)
}

export const agents = shapeOf<AgentDetail, object, AgentFilter>({
  blank: {
    status: "invited",
    stage: "invited",
    previousStatus: null,
    rejectReason: null,
    approvedAt: null,
    approvedBy: null,
    queuedAt: null,
    invitation: { state: "none", at: null, expiresAt: null },
    groupIds: [],
    groups: [],
    documents: [],
    approvalGaps: [{ cause: "not_submitted", label: null }],
    readinessGaps: [{ cause: "not_active", label: null }],
    training: { assigned: 0, completed: 0, overdue: 0 },
    targetCount: 0,
    payoutLines: { draft: 0, finalised: 0 },
  },
  follow(agent, edit, known) {
    const id = recordOf(edit)
    if (edit.area !== "groups" || !id) return undefined
    const was = agent.groupIds.includes(id)
    const is = edit.action !== "remove" && isMember(agent, was, bodyOf(edit))
    if (!was && !is) return undefined
    const groupIds = [...agent.groupIds.filter((other) => other !== id), ...(is ? [id] : [])]
    const nameOf = (id: string): string =>
      nameIn(known, "groups", id) || (agent.groups?.find((one) => one.id === id)?.name ?? "")
    return { groupIds, groups: groupIds.map((id) => ({ id, name: nameOf(id) })) }
  },
  fits: matches,
})

export const groups = shapeOf<Group, GroupChange>({
  blank: { agentCount: 0, agentIds: [] },
  derive(group, change, known) {
    // A list's row has a count and no members, so there the agents' own records stand in.
    const listed = group.agentIds ?? agentsAmong({ groupIds: [group.id] }, known).map((a) => a.id)
    const members = new Set(listed)
    for (const agent of people(known)) {
      if (isMember(agent, members.has(agent.id), change)) members.add(agent.id)
      else members.delete(agent.id)
    }
    const unlisted = change.agentIds ? 0 : group.agentCount - listed.length
    return { agentIds: [...members], agentCount: members.size + unlisted }
  },
})
