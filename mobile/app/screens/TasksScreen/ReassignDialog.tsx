import { api } from "@field-agency/core"
import { type ReactElement, useState } from "react"

import {
  Banner,
  Button,
  Column,
  Dialog,
  EmptyState,
  FEW,
  PagedRows,
  SearchField,
} from "@/components"
import { usePages, useWrite } from "@/hooks"
import { t } from "@/i18n"
import { AgentRow, noAgents } from "@/screens/AgentsScreen/AgentRow"
import { whyUnassignable } from "@/screens/AgentsScreen/AudienceSheet"
import { describeFailure } from "@/services/api"

interface ReassignDialogProps {
  shareId: string
  /** The task's. */
  version: number
  onClose(): void
}

export function ReassignDialog({ shareId, version, onClose }: ReassignDialogProps): ReactElement {
  const [q, setQ] = useState("")
  const agents = usePages(api.agents.list, { query: { q, limit: FEW } }, { keepPrevious: true })
  const { run, pending, failure } = useWrite(api.tasks.reassign, { quiet: true, onDone: onClose })
  return (
    <Dialog title={t("tasks.reassignTitle")} onClose={onClose}>
      <SearchField label={t("agents.search")} onSearch={setQ} />
      {failure && <Banner preset="error" message={describeFailure(failure)} />}
      <Column gap="none">
        <PagedRows
          pages={agents}
          empty={<EmptyState {...noAgents(!!q)} />}
          more={t("tasks.more")}
          renderItem={(agent) => (
            <AgentRow
              flush
              agent={agent}
              value={whyUnassignable(agent)}
              disabled={pending || !!whyUnassignable(agent)}
              onPress={() => run({ params: { id: shareId }, body: { agentId: agent.id, version } })}
            />
          )}
        />
      </Column>
      <Button preset="quiet" label={t("common.cancel")} onPress={onClose} />
    </Dialog>
  )
}
