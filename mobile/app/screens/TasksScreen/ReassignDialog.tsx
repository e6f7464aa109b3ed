import { api, handOver, type TaskShare } from "@field-agency/core"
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
  Text,
} from "@/components"
import { usePages, useWrite } from "@/hooks"
import { t } from "@/i18n"
import { AgentRow, noAgents } from "@/screens/AgentsScreen/AgentRow"
import { whyUnassignable } from "@/screens/AgentsScreen/AudienceSheet"
import { describeFailure } from "@/services/api"
import { joinParts } from "@/utils/format"

interface ReassignDialogProps {
  share: TaskShare
  /** The task's. */
  version: number
  onClose(): void
}

interface Heir {
  id: string
  name: string
}

function describeHandover(share: TaskShare, { name }: Heir): string {
  const { done, left } = handOver(share)
  const doer = share.agentName ?? t("tasks.handover.deletedAgent")
  return joinParts(
    [
      left.qty
        ? t("tasks.handover.gets", { name, qty: left.qty })
        : t("tasks.handover.whole", { name }),
      done && t("tasks.handover.credit", { name: doer, done: done.doneQty }),
    ],
    " ",
  )
}

function HeirPicker({
  share,
  onPick,
}: {
  share: TaskShare
  onPick(heir: Heir): void
}): ReactElement {
  const [q, setQ] = useState("")
  const agents = usePages(api.agents.list, { query: { q, limit: FEW } }, { keepPrevious: true })
  return (
    <>
      <SearchField label={t("agents.search")} onSearch={setQ} />
      <Column gap="none">
        <PagedRows
          pages={agents}
          empty={<EmptyState {...noAgents(!!q)} />}
          more={t("tasks.more")}
          renderItem={(agent) => {
            const refusal =
              agent.id === share.agentId ? t("tasks.handover.holder") : whyUnassignable(agent)
            return (
              <AgentRow
                flush
                agent={agent}
                value={refusal}
                disabled={!!refusal}
                onPress={() => onPick(agent)}
              />
            )
          }}
        />
      </Column>
    </>
  )
}

export function ReassignDialog({ share, version, onClose }: ReassignDialogProps): ReactElement {
  const [heir, setHeir] = useState<Heir>()
  const reassign = useWrite(api.tasks.reassign, { quiet: true, onDone: onClose })
  return (
    <Dialog
      title={heir ? t("tasks.handover.title", { name: heir.name }) : t("tasks.reassignTitle")}
      onClose={onClose}
    >
      {heir ? (
        <>
          <Text tone="secondary">{describeHandover(share, heir)}</Text>
          {reassign.failure && (
            <Banner preset="error" message={describeFailure(reassign.failure)} />
          )}
          <Button
            preset="primary"
            label={t("tasks.reassign")}
            {...reassign.button({ params: { id: share.id }, body: { agentId: heir.id, version } })}
          />
        </>
      ) : (
        <HeirPicker share={share} onPick={setHeir} />
      )}
      <Button preset="quiet" label={t("common.cancel")} onPress={onClose} />
    </Dialog>
  )
}
