import type { Audience } from "@field-agency/core"

import { toggled } from "@/utils/lists"

/** Whether a row is ticked. With `matching` set, the list on screen must be the one that it names. */
export const hasAgent = ({ matching, agentIds, exceptIds }: Audience, id: string): boolean =>
  matching ? !exceptIds?.includes(id) : !!agentIds?.includes(id)

export function toggleAgent(audience: Audience, id: string): Audience {
  if (!audience.matching) return { ...audience, agentIds: toggled(audience.agentIds, id) }
  return { ...audience, exceptIds: toggled(audience.exceptIds, id) }
}

/** How many rows are ticked, given how many the list holds. Groups are not counted. */
export const countAgents = ({ matching, agentIds, exceptIds }: Audience, listed: number): number =>
  matching ? listed - (exceptIds?.length ?? 0) : (agentIds?.length ?? 0)

export const isNobody = ({ matching, agentIds, groupIds }: Audience): boolean =>
  !matching && !agentIds?.length && !groupIds?.length
