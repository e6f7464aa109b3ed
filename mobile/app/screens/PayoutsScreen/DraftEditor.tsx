import { api, type NewPayout, type PayoutBatch } from "@field-agency/core"
import { type ReactElement, useEffect, useState } from "react"

import {
  Banner,
  Button,
  Column,
  Figure,
  Row,
  Screen,
  TextField,
  useDialogs,
  useToast,
} from "@/components"
import { useConfirmedWrite, useWrite } from "@/hooks"
import { t } from "@/i18n"
import { useAppNavigation } from "@/navigators"

import { LinesEditor } from "./LinesEditor"
import { MonthField } from "./MonthField"
import { useMoney } from "./PayoutParts"
import { useDraft } from "./useDraft"

/** A new batch has none of these. */
interface DraftEditorProps {
  opened?: PayoutBatch
  latest?: PayoutBatch
  onReopen?(): void
}

const ignore = (): void => {}

export function DraftEditor({ opened, latest, onReopen }: DraftEditorProps): ReactElement {
  const navigation = useAppNavigation()
  const dialogs = useDialogs()
  const toast = useToast()
  const { currency, bare, money } = useMoney()
  const { form, typed, setTyped, dropUnpaid, remainder, dirty, release, submit } = useDraft(opened)
  const [finalising, setFinalising] = useState(false)
  const [leaving, setLeaving] = useState(false)
  const overtaken = latest?.version !== opened?.version && !form.submitting && !leaving
  useEffect(() => {
    if (overtaken && !dirty) onReopen?.()
  }, [overtaken, dirty, onReopen])

  function leave(): void {
    setLeaving(true)
    release()
    navigation.goBack()
  }
  const create = useWrite(api.payouts.create, { form })
  const update = useWrite(api.payouts.update, { form })
  const finalise = useWrite(api.payouts.finalise)
  const remove = useConfirmedWrite(
    api.payouts.remove,
    t("payouts.remove", { returnObjects: true }),
    { saved: t("payouts.removed"), onDone: leave },
  )

  // What is typed once the batch is on its way would show, and never be saved.
  const readOnly = finalising || create.pending || update.pending

  async function store(body: NewPayout): Promise<{ id: string; data?: PayoutBatch } | undefined> {
    if (opened && !dirty) return { id: opened.id, data: opened }
    const result = await (latest
      ? update.run({ params: { id: latest.id }, body: { ...body, version: latest.version } })
      : create.run({ body }))
    return result.ok ? result : undefined
  }

  const save = submit("draft", async (body) => {
    const stored = await store(body)
    if (!stored) return
    toast(t(stored.data ? "payouts.saved" : "outbox.queued"))
    leave()
  })

  const lock = submit("finalised", async (body) => {
    const allocated = money(BigInt(body.amountReceived) - remainder)
    const sure = await dialogs.confirm({
      title: t("payouts.confirm.title"),
      message: t("payouts.confirm.message", { allocated, left: money(remainder) }),
      confirm: t("payouts.finalise"),
    })
    if (!sure) return
    setFinalising(true)
    const stored = await store(body)
    if (stored) {
      const params = { id: stored.id }
      await finalise.run({ params, body: { version: (stored.data ?? latest)?.version ?? 1 } })
      // Saved either way: if finalising failed, it is the draft that opens.
      release()
      if (dirty) navigation.replace("Payout", params)
    }
    setFinalising(false)
  })

  return (
    <Screen
      title={t(opened ? "payouts.batch" : "payouts.create")}
      actions={[
        opened && {
          icon: "trash-outline",
          label: remove.label,
          onPress: () => remove.run({ params: { id: opened.id } }),
        },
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
          {!!form.problem && <Banner preset="error" message={form.problem} action={dropUnpaid} />}
          {overtaken && dirty && (
            <Banner
              message={t("payouts.changed")}
              action={{ label: t("payouts.showLatest"), onPress: () => onReopen?.() }}
            />
          )}
          <Row>
            <Button
              fill
              submits
              label={t("payouts.save")}
              loading={!finalising && (create.pending || update.pending)}
              disabled={finalising}
              onPress={save}
            />
            <Button
              fill
              preset="primary"
              label={t("payouts.finalise")}
              loading={finalising}
              disabled={!finalising && (create.pending || update.pending)}
              needsConnection
              onPress={lock}
            />
          </Row>
        </>
      }
    >
      <Column>
        <TextField
          control={form.control}
          name="companyRef"
          preset="exact"
          readOnly={readOnly}
          label={t("payouts.field.reference")}
        />
        <TextField
          control={form.control}
          name="amountReceived"
          inputMode="decimal"
          readOnly={readOnly}
          label={t("payouts.field.received", { currency })}
        />
        <MonthField
          control={form.control}
          name="period"
          readOnly={readOnly}
          label={t("payouts.field.period")}
        />
      </Column>
      <LinesEditor lines={typed} onChange={readOnly ? ignore : setTyped} />
    </Screen>
  )
}
