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

interface Assignee {
  id: string
  name: string
}

function describeHandover(share: TaskShare, { name }: Assignee): string {
  const { done, left } = handOver(share)
  const previous = share.agentName ?? t("tasks.handover.deletedAgent")
  return joinParts(
    [
      left.qty
        ? t("tasks.handover.gets", { name, qty: left.qty })
        : t("tasks.handover.whole", { name }),
      done && t("tasks.handover.credit", { name: previous, done: done.doneQty }),
    ],
    " ",
  )
}

function AssigneePicker({
  share,
  onPick,
}: {
  share: TaskShare
  onPick(assignee: Assignee): void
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
  const [assignee, setAssignee] = useState<Assignee>()
  const reassign = useWrite(api.tasks.reassign, { quiet: true, onDone: onClose })
  return (
    <Dialog
      title={
        assignee ? t("tasks.handover.title", { name: assignee.name }) : t("tasks.reassignTitle")
      }
      onClose={onClose}
    >
      {assignee ? (
        <>
          <Text tone="secondary">{describeHandover(share, assignee)}</Text>
          {reassign.failure && (
            <Banner preset="error" message={describeFailure(reassign.failure)} />
          )}
          <Button
            preset="primary"
            label={t("tasks.reassign")}
            {...reassign.button({
              params: { id: share.id },
              body: { agentId: assignee.id, version },
            })}
          />
        </>
      ) : (
        <AssigneePicker share={share} onPick={setAssignee} />
      )}
      <Button preset="quiet" label={t("common.cancel")} onPress={onClose} />
    </Dialog>
  )
}
