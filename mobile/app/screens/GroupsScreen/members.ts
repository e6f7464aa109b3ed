import type { Audience, GroupChange } from "@field-agency/core"

// Members change by item, so that an agent who is deleted meanwhile does not stop the edit.

export const adding = ({ agentIds, ...others }: Audience): GroupChange => ({
  ...(!!agentIds?.length && { itemChanges: agentIds.map((id) => ({ id })) }),
  ...((others.matching || !!others.groupIds?.length) && { add: others }),
})

export const removing = (agentIds: string[]): GroupChange => ({
  itemChanges: agentIds.map((id) => ({ id, remove: true })),
})
