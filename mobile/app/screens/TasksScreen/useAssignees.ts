import { api, type Assignees, type Audience, codeOrPhone } from "@field-agency/core"
import { useRef, useState } from "react"

import { useToast } from "@/hooks"
import { t } from "@/i18n"
import { hasAgent } from "@/screens/AgentsScreen/audience"
import type { AudienceSheetProps } from "@/screens/AgentsScreen/AudienceSheet"
import { useServices } from "@/services"
import { describeFailure } from "@/services/api"

interface AssigneePicking {
  open(agentIds: string[]): void
  /** Present while the picker is open. */
  sheet: AudienceSheetProps | undefined
  pending: boolean
  leftOut: number
}

/** Picks agents and groups, and turns them into named agents, since each needs a share. */
export function useAssignees(
  onPicked: (agents: Assignees["agents"], tickedIds: string[]) => void,
): AssigneePicking {
  const { api: client } = useServices()
  const toast = useToast()
  const known = useRef(new Map<string, Assignees["agents"][number]>()).current
  const [audience, setAudience] = useState<Audience>()
  const [initialIds, setInitialIds] = useState<string[]>([])
  const [pending, setPending] = useState(false)
  const [leftOut, setLeftOut] = useState(0)

  const named = (ids: string[]): Assignees["agents"] =>
    ids.map((id) => ({ id, name: "", codeOrPhone: "", ...known.get(id) }))

  async function resolve(body: Audience): Promise<void> {
    setAudience(undefined)
    const ticked = body.agentIds ?? []
    // Agents picked one by one are already known, so that needs no connection.
    if (!body.matching && !body.groupIds?.length) {
      setLeftOut(0)
      return onPicked(named(ticked), ticked)
    }

    setPending(true)
    const result = await client.call(api.tasks.assignees, { body })
    setPending(false)
    if (!result.ok) {
      const action = { label: t("common.retry"), onPress: () => resolve(body) }
      return void toast(describeFailure(result.failure), { failed: true, action })
    }
    const { agents } = result.data
    for (const agent of agents) known.set(agent.id, agent)
    // The server leaves out the inactive, but one who is ticked by name, or holds a share, stays.
    const found = new Set(agents.map(({ id }) => id))
    const holders = body.matching?.q ? [] : initialIds.filter((id) => hasAgent(body, id))
    const kept = [...new Set([...holders, ...ticked])].filter((id) => !found.has(id))
    setLeftOut(result.data.leftOut - kept.length)
    onPicked([...named(kept), ...agents], ticked)
  }

  return {
    open(agentIds) {
      setInitialIds(agentIds)
      setAudience({ agentIds })
    },
    sheet: audience && {
      title: t("tasks.pick"),
      value: audience,
      onChange: setAudience,
      onToggle: ({ id, name, ...agent }) =>
        known.set(id, { id, name, codeOrPhone: codeOrPhone(agent) }),
      onClose: () => resolve(audience),
      groupsNeedConnection: true,
    },
    pending,
    leftOut,
  }
}
