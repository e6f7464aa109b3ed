import { type AgentTask, api } from "@field-agency/core"
import { type ReactElement, useState } from "react"

import { FEW, PagedRows, Section, Text } from "@/components"
import { type PagesOf, usePages } from "@/hooks"
import { t } from "@/i18n"
import { TargetRow } from "@/screens/TargetsScreen/TargetRow"
import { AgentTaskRow } from "@/screens/TasksScreen/AgentTaskRow"
import { ReassignDialog } from "@/screens/TasksScreen/ReassignDialog"

interface OpenWork {
  shares: PagesOf<typeof api.tasks.ofAgent>
  targets: PagesOf<typeof api.targetAssignments.list>
  /** Submitted, and waiting for a manager. */
  results: PagesOf<typeof api.targetAssignments.list>
}

export function useOpenWork(agentId: string): OpenWork {
  const { list } = api.targetAssignments
  const params = { id: agentId }
  return {
    shares: usePages(api.tasks.ofAgent, { params, query: { unfinished: true, limit: FEW } }),
    targets: usePages(list, { query: { agentId, stage: "active", limit: FEW } }),
    results: usePages(list, { query: { agentId, stage: "review", limit: FEW } }),
  }
}

/** What an agent who leaves would leave undone. A share can be given to a colleague from here. */
export function Handover({ agentId }: { agentId: string }): ReactElement {
  const { shares, targets, results } = useOpenWork(agentId)
  const [handing, setHanding] = useState<AgentTask>()
  const nothing = [shares, targets, results].every(({ total }) => total === 0)

  return (
    <Section title={t("agent.handover.title")} gap="none">
      <Text tone="dim">{t(nothing ? "agent.handover.none" : "agent.handover.hint")}</Text>
      <PagedRows
        pages={shares}
        more={t("tasks.more")}
        renderItem={(share) => (
          <AgentTaskRow
            share={share}
            action={{
              icon: "swap-horizontal-outline",
              label: t("agent.handover.share", { title: share.title }),
              needsConnection: true,
              onPress: () => setHanding(share),
            }}
          />
        )}
      />
      {[targets, results].map((pages, at) => (
        <PagedRows
          key={at}
          pages={pages}
          more={t("targets.more")}
          renderItem={(target) => <TargetRow ofAgent target={target} />}
        />
      ))}
      {handing && (
        <ReassignDialog
          share={handing}
          version={handing.taskVersion}
          onClose={() => setHanding(undefined)}
        />
      )}
    </Section>
  )
}
