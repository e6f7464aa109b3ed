import type { PayoutBatch, StatementLine } from "@field-agency/core"
import { randomUUID } from "expo-crypto"
import { type ReactElement, useState } from "react"

import {
  Banner,
  Button,
  Column,
  deleteAction,
  fieldsOf,
  Figure,
  Row,
  Screen,
  TextField,
} from "@/components"
import { t } from "@/i18n"

import { FinalisedBatch } from "./FinalisedBatch"
import { LinesEditor } from "./LinesEditor"
import { MonthField } from "./MonthField"
import { useMoney } from "./PayoutParts"
import { StatementImport } from "./StatementImport"
import { typedLineOf } from "./typedLines"
import { useDraft } from "./useDraft"
import { useDraftActions } from "./useDraftActions"

interface DraftEditorProps {
  /** Absent for a new batch. */
  batch?: PayoutBatch
  /** Someone else has deleted the draft that this was typed in. */
  deleted: boolean
  /** Shown in place of a deleted draft in which nothing was typed. */
  whenGone?: ReactElement
}

const ignore = (): void => {}

export function DraftEditor({ batch, deleted, whenGone }: DraftEditorProps): ReactElement {
  const { currency, amountText } = useMoney()
  const draft = useDraft(batch)
  const { form, typed, setTyped, remainder, openingCurrency } = draft
  const { save, finalise, remove, saving, finalising } = useDraftActions(draft, deleted)
  const field = fieldsOf(form, t("payouts.field", { currency }))
  const { seen } = form
  // Anything typed during a save would be lost.
  const readOnly = saving || finalising
  const locked = batch?.status === "finalised"
  const [importing, setImporting] = useState(false)

  function addImported(lines: StatementLine[], replace: boolean): void {
    const replaced = new Set(replace ? lines.map(({ agentId }) => agentId) : [])
    const added = lines.map((line) => typedLineOf({ ...line, id: randomUUID() }, currency))
    setTyped([...added, ...typed.filter(({ agentId }) => !replaced.has(agentId))])
    setImporting(false)
  }

  if (deleted && !draft.dirty && whenGone) return whenGone
  if (locked && !draft.dirty) return <FinalisedBatch batch={batch} />
  if (importing) {
    const paid = new Set(typed.map(({ agentId }) => agentId))
    return <StatementImport paid={paid} onAdd={addImported} onClose={() => setImporting(false)} />
  }

  return (
    <Screen
      title={t(batch ? "payouts.batch" : "payouts.create")}
      actions={[
        seen &&
          !deleted &&
          !locked &&
          deleteAction(remove.label, () => remove.run({ params: { id: seen.id }, seen })),
      ]}
      pinned={
        <Figure
          value={amountText(remainder)}
          label={t("payouts.unallocated", { currency })}
          tone={remainder < 0 ? "danger" : "text"}
          live
        />
      }
      footer={
        <>
          {deleted ? (
            <Banner icon="trash-outline" message={t("payouts.deletedElsewhere")} />
          ) : locked && !finalising ? (
            <Banner
              icon="lock-closed-outline"
              message={t("payouts.finalisedElsewhere")}
              action={{ label: t("payouts.showFinalised"), onPress: draft.revert }}
            />
          ) : form.problem ? (
            <Banner preset="error" message={form.problem} action={draft.recoveryAction()} />
          ) : (
            openingCurrency !== currency && (
              <Banner
                message={t("payouts.currencyChanged", { from: openingCurrency, to: currency })}
              />
            )
          )}
          <Row>
            <Button
              fill
              submits
              label={t("payouts.save")}
              loading={saving}
              disabled={finalising || locked}
              onPress={save}
            />
            <Button
              fill
              preset="primary"
              label={t("payouts.finalise")}
              loading={finalising}
              disabled={saving || locked}
              needsConnection
              onPress={finalise}
            />
          </Row>
        </>
      }
    >
      <Column>
        <TextField {...field("companyRef")} preset="exact" readOnly={readOnly} />
        <TextField {...field("amountReceived")} inputMode="decimal" readOnly={readOnly} />
        <MonthField {...field("period")} readOnly={readOnly} />
      </Column>
      <LinesEditor
        lines={draft.rows}
        onChange={readOnly ? ignore : setTyped}
        onImport={readOnly ? ignore : () => setImporting(true)}
      />
    </Screen>
  )
}
