import { api, diffItems, type PayoutBatch } from "@field-agency/core"
import { useState } from "react"

import { listNames } from "@/components/SheetPreview"
import {
  useConfirmedWrite,
  useCorrection,
  useDialogs,
  useOutbox,
  useToast,
  useWrite,
} from "@/hooks"
import { t } from "@/i18n"
import { useAppNavigation } from "@/navigators"

import { useMoney } from "./PayoutParts"
import { paidMoreThanOnce } from "./typedLines"
import type { Draft, useDraft } from "./useDraft"

const isAsTyped = (saved: PayoutBatch, typed: Draft): boolean =>
  (["companyRef", "amountReceived", "period"] as const).every(
    (name) => saved[name] === typed[name],
  ) && diffItems(typed.lines, saved.lines, ["agentId", "amount"]).length === 0

/** Saves, finalises or deletes a draft. One that was `deleted` elsewhere is saved as a new one. */
export function useDraftActions(draft: ReturnType<typeof useDraft>, deleted: boolean) {
  const { form, remainder, dirty, allowLeaving, submit } = draft
  const navigation = useAppNavigation()
  const dialogs = useDialogs()
  const toast = useToast()
  const outbox = useOutbox()
  const correction = useCorrection()
  const { money } = useMoney()
  const [finalising, setFinalising] = useState(false)
  const seen = deleted ? undefined : form.seen

  function leave(): void {
    allowLeaving()
    navigation.goBack()
  }
  const create = useWrite(api.payouts.create, { form, saved: t("payouts.saved") })
  const update = useWrite(api.payouts.update, { form, saved: t("payouts.saved") })
  const lock = useWrite(api.payouts.finalise, { saved: t("payouts.finalised") })
  const remove = useConfirmedWrite(api.payouts.remove, {
    ...t("payouts.remove"),
    saved: t("payouts.removed"),
    onDone: leave,
    onStale: draft.revert,
  })

  async function store(body: Draft): Promise<{ id: string; data?: PayoutBatch } | undefined> {
    const lines = form.typed().lines ? body.lines : undefined
    const result = await (seen
      ? update.run({ params: { id: seen.id }, body: { ...body, lines }, seen })
      : create.run({ body }))
    if (result.ok && deleted && correction) await outbox.discard(correction.key)
    return result.ok ? result : undefined
  }

  const save = submit("draft", async (body) => {
    const stored = await store(body)
    if (!stored) return
    if (correction) return leave()
    if (seen) return draft.revert()
    allowLeaving()
    navigation.replace("Payout", { id: stored.id })
  })

  const finalise = submit("finalised", async (body) => {
    const allocated = money(BigInt(body.amountReceived) - remainder)
    const lines = t("payouts.lineCount", { count: body.lines.length })
    const repeated = paidMoreThanOnce(draft.typed)
    const sure = await dialogs.confirm({
      title: t("payouts.confirm.title"),
      message: [
        t("payouts.confirm.sums", { allocated, lines, left: money(remainder) }),
        ...(repeated.length ? [t("payouts.confirm.repeated", { names: listNames(repeated) })] : []),
        t("payouts.confirm.forGood"),
      ].join("\n\n"),
      confirm: t("payouts.finalise"),
    })
    if (!sure) return
    setFinalising(true)
    const stored = await store(body)
    if (stored) {
      const params = { id: stored.id }
      // The save may have merged with a colleague's changes, which this person has not confirmed.
      if (stored.data && !isAsTyped(stored.data, body))
        toast(t("payouts.notFinalised"), { failed: true })
      else await lock.run({ params, body: { version: (stored.data ?? seen)?.version ?? 1 } })
      // Saved either way: if it was not finalised, it is the draft that opens.
      allowLeaving()
      if (dirty) return navigation.replace("Payout", params)
    }
    setFinalising(false)
  })

  return {
    save,
    finalise,
    remove,
    finalising,
    saving: !finalising && (create.pending || update.pending),
  }
}
