import * as z from "zod"

import { LIMITS } from "../limits"
import { Audience } from "./agents"
import { Count, Id, IdList, itemChangesOf, line, OwnId, recordSchema, Versioned } from "./common"

export const GroupSummary = recordSchema({
  name: z.string(),
  agentCount: Count,
})
export type GroupSummary = z.infer<typeof GroupSummary>

export const Group = GroupSummary.extend({ agentIds: z.array(Id) })
export type Group = z.infer<typeof Group>

const GroupFields = z.object({
  name: line(200, "Name the group."),
  agentIds: IdList.optional(),
  add: Audience.optional().describe("More members, picked by group or by filter."),
})
export const NewGroup = GroupFields.extend(OwnId.shape)
export type NewGroup = z.infer<typeof NewGroup>
export const GroupChange = GroupFields.partial().extend({
  ...Versioned.shape,
  addAgentIds: IdList.optional(),
  removeAgentIds: IdList.optional(),
  itemChanges: itemChangesOf({}, LIMITS.agentsPerAgency),
})
export type GroupChange = z.infer<typeof GroupChange>
