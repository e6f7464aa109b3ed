import type { PayoutBatch } from "@field-agency/core"
import type { ReactElement } from "react"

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
  const { currency, bare } = useMoney()
  const draft = useDraft(batch)
  const { form, typed, setTyped, remainder, openingCurrency } = draft
  const { save, finalise, remove, saving, finalising } = useDraftActions(draft, deleted)
  const field = fieldsOf(form, t("payouts.field", { currency }))
  const { seen } = form
  // Anything typed during a save would be lost.
  const readOnly = saving || finalising
  const locked = batch?.status === "finalised"

  if (deleted && !draft.dirty && whenGone) return whenGone
  if (locked && !draft.dirty) return <FinalisedBatch batch={batch} />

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
          value={bare(remainder)}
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
      <LinesEditor lines={typed} onChange={readOnly ? ignore : setTyped} />
    </Screen>
  )
}
