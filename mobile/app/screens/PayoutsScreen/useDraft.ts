import {
  finaliseGap,
  formatMoney,
  moneyIn,
  overAllocation,
  type PayoutBatch,
  PayoutFields,
  type PayoutLine,
  remainderOf,
} from "@field-agency/core"
import { type SetStateAction, useCallback, useEffect, useMemo, useState } from "react"
import { useWatch } from "react-hook-form"

import {
  refusalAsFailure,
  useCorrection,
  useLeaveGuard,
  useMe,
  useSchemaForm,
  useUnsent,
} from "@/hooks"
import { t } from "@/i18n"
import { namingDeleted, withRowIds, withTheirChanges } from "@/screens/TasksScreen/agentRows"
import { describeFailure, type Failure } from "@/services/api"
import { bodyOf, recordIdOf } from "@/services/outbox/edits"

import {
  lineNamer,
  readAmount,
  readLines,
  type SentLine,
  type TypedLine,
  typedLinesOf,
} from "./typedLines"

export type Draft = Pick<PayoutBatch, "companyRef" | "amountReceived" | "period"> & {
  lines: SentLine[]
  currency: string
}

/** An unsent batch's amounts are in the currency of the day that it was typed. */
function useOpeningCurrency(batch: PayoutBatch | undefined): string {
  const { currency } = useMe().agency
  const unsent = useUnsent().find(
    (edit) => batch && edit.action === "create" && recordIdOf(edit) === batch.id,
  )
  const [opening] = useState(
    (unsent && (bodyOf(unsent).currency as string | undefined)) ?? currency,
  )
  return opening
}

/** A batch as it is typed. Its lines are kept beside the form, which copies itself at every key. */
export function useDraft(batch: PayoutBatch | undefined) {
  const { today, agency } = useMe()
  const { currency } = agency
  const openingCurrency = useOpeningCurrency(batch)
  const [changedLines, setChangedLines] = useState<TypedLine[]>()
  const form = useSchemaForm(
    PayoutFields.omit({ lines: true }).extend({ amountReceived: moneyIn(currency) }),
    {
      companyRef: batch?.companyRef ?? "",
      amountReceived: batch ? formatMoney(batch.amountReceived, openingCurrency) : "",
      period: batch?.period ?? today.slice(0, 7),
    },
    { guarded: false, record: batch, dirty: !!changedLines },
  )
  const [linesSeenLater, setLinesSeenLater] = useState<PayoutLine[]>()
  const seen = form.seen && { ...form.seen, lines: linesSeenLater ?? form.seen.lines }
  const untouched = useMemo(
    () => typedLinesOf(form.seen, openingCurrency),
    [form.seen, openingCurrency],
  )
  const rows = changedLines ?? untouched
  const typed = useMemo(() => rows.filter(({ removed }) => !removed), [rows])
  const setTyped = useCallback(
    (next: SetStateAction<TypedLine[]>) =>
      setChangedLines((lines = untouched) => (typeof next === "function" ? next(lines) : next)),
    [untouched],
  )
  const dirty = form.formState.isDirty || !!changedLines

  const { lines, unreadable } = useMemo(() => readLines(typed, currency), [typed, currency])
  const received = readAmount(useWatch({ control: form.control, name: "amountReceived" }), currency)
  const remainder = remainderOf("amount" in received ? received.amount : 0, lines)
  const { clearErrors } = form
  useEffect(() => clearErrors("root"), [clearErrors, changedLines, remainder])
  const unpaid = typed.filter((_, at) => lines[at]!.amount === 0)

  /** Calls `save` if the batch passes core's rules for that status. */
  const submit = (status: PayoutBatch["status"], save: (draft: Draft) => Promise<unknown>) =>
    form.handleSubmit(async (fields) => {
      const error = unreadable ?? overAllocation(fields.amountReceived, lines)
      const gap = status === "finalised" && finaliseGap(lines)
      if (error) form.setError("root", { message: error })
      else if (gap && unpaid[0])
        form.setError("root", {
          type: "unpaid",
          message: t("payouts.unpaid", { count: unpaid.length, name: lineNamer(typed)(unpaid[0]) }),
        })
      else if (gap) form.setError("root", { message: gap })
      else await save({ ...fields, lines, currency })
    })

  const named = (failure: Failure): Failure =>
    namingDeleted(failure, (id) => typed.find(({ agentId }) => agentId === id)?.agentName)
  const refusal = useCorrection()?.refusal
  const withLines: typeof form = {
    ...form,
    seen,
    problem: form.problem ?? (refusal && describeFailure(named(refusalAsFailure(refusal)))),
    showFailure: (failure) => form.showFailure(named(failure)),
    // `unchanged` lets an edit of a deleted draft become a new one.
    typed: () => ({ ...form.typed(), lines: changedLines, unchanged: form.getValues() }),
    restore({ lines, unchanged, ...fields }) {
      form.restore(batch ? fields : { ...(unchanged as object), ...fields })
      if (lines) setChangedLines(withRowIds(lines as TypedLine[], seen?.lines))
    },
  }
  // What was seen is kept with it, so that a colleague's changes since are merged and not undone.
  const allowLeaving = useLeaveGuard(dirty, {
    storeAs: `payout:${batch?.id ?? "new"}`,
    typed: () => ({ values: withLines.typed(), seen }),
    restore({ values, seen }) {
      withLines.restore(values)
      form.setSeen(seen)
    },
    onInput: form.onInput,
  })

  function revert(): void {
    form.reset()
    setChangedLines(undefined)
    setLinesSeenLater(undefined)
  }

  /** A button that fixes the form's error, if there is one. */
  function recoveryAction(): { label: string; onPress(): void } | undefined {
    if (form.formState.errors.root?.type === "unpaid")
      return {
        label: t("payouts.dropUnpaid", { count: unpaid.length }),
        onPress: () => setTyped(typed.filter((_, at) => lines[at]!.amount > 0)),
      }
    if (batch?.status !== "draft") return undefined
    const [before, latest] = [typedLinesOf(seen, currency), typedLinesOf(batch, currency)]
    const merged = withTheirChanges(typed, before, latest, [
      "agentId",
      "agentName",
      "amount",
      "note",
    ])
    return (
      merged && {
        label: t("changes.showTheirs"),
        onPress() {
          setLinesSeenLater(batch.lines)
          setTyped(merged)
        },
      }
    )
  }

  return {
    form: withLines,
    rows,
    typed,
    setTyped,
    recoveryAction,
    remainder,
    openingCurrency,
    dirty,
    allowLeaving,
    revert,
    submit,
  }
}
