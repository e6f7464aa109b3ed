import { api } from "@field-agency/core"
import type { ReactElement } from "react"

import { FEW, ShortList } from "@/components"
import { type PagesOf, usePages } from "@/hooks"
import { t } from "@/i18n"

import { TargetRow } from "./TargetRow"

export const useAgentTargets = (agentId: string): PagesOf<typeof api.targetAssignments.list> =>
  usePages(api.targetAssignments.list, { query: { agentId, limit: FEW } })

export function AgentTargets({ agentId }: { agentId: string }): ReactElement {
  return (
    <ShortList
      title={t("targets.title")}
      pages={useAgentTargets(agentId)}
      none={t("targets.none")}
      more={t("targets.more")}
      renderItem={(target) => <TargetRow ofAgent target={target} />}
    />
  )
}
