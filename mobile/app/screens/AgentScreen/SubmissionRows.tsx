import { isSameKind, type Requirement, type Submission } from "@field-agency/core"
import { Fragment, type ReactElement, useState } from "react"

import { Button, Column, ListRow } from "@/components"
import { t } from "@/i18n"

import { current } from "./submissions"
import type { AgentChecklist } from "./useAgentChecklist"
import type { Decisions } from "./useDecisions"
import type { SeenAgent } from "./useSeenAgent"
import type { Shown } from "./useShown"

/** What the sections of an agent's documents and of their answers both work with. */
export interface ChecklistSectionProps {
  seen: SeenAgent
  checklist: AgentChecklist
  decisions: Decisions
  shown: Shown
}

interface SubmissionRowsProps<One> extends ChecklistSectionProps {
  versions: One[]
  entries: Requirement[]
  renderRow(version: One): ReactElement
  onAdd(entry: Requirement): void
}

export const absentFrom = (versions: Submission[], entries: Requirement[]): Requirement[] =>
  entries.filter((entry) => !current(versions).some((one) => isSameKind(one, entry)))

/** The current versions, then the entries that have none, then earlier versions on request. */
export function SubmissionRows<One extends Submission>(
  props: SubmissionRowsProps<One>,
): ReactElement {
  const { seen, checklist, decisions, versions, entries, renderRow, onAdd } = props
  const [showEarlier, setShowEarlier] = useState(false)
  const earlier = versions.filter(({ replacedAt }) => replacedAt).reverse()
  // Otherwise a row would jump to the end when it is changed.
  const placeOf = (one: One): number => entries.findIndex((entry) => isSameKind(entry, one))
  const inChecklistOrder = current(versions).sort((one, other) => placeOf(one) - placeOf(other))
  const editable = seen.agent.status !== "inactive"
  const rowOf = (one: One): ReactElement => <Fragment key={one.id}>{renderRow(one)}</Fragment>

  const absentRowOf = (entry: Requirement): ReactElement => (
    <ListRow
      key={entry.id}
      flush
      icon="add-circle-outline"
      title={entry.label}
      subtitle={t(entry.required ? "documents.missing" : "documents.optional")}
      {...(editable && {
        onPress: () => onAdd(entry),
        action: {
          icon: "paper-plane-outline",
          label: t("documents.askFor", { label: entry.label }),
          needsConnection: true,
          onPress: () => decisions.request(checklist.lacking(entry.kind), entry.kind),
        },
      })}
    />
  )

  return (
    <>
      <Column gap="none">
        {inChecklistOrder.map(rowOf)}
        {absentFrom(versions, entries).map(absentRowOf)}
        {showEarlier && earlier.map(rowOf)}
      </Column>
      {earlier.length > 0 && (
        <Button
          preset="quiet"
          label={
            showEarlier
              ? t("documents.hideEarlier")
              : t("documents.earlier", { count: earlier.length })
          }
          onPress={() => setShowEarlier(!showEarlier)}
        />
      )}
    </>
  )
}
