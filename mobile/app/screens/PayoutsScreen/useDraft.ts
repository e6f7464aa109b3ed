import {
  finaliseGap,
  moneyIn,
  type NewPayout,
  overAllocation,
  type PayoutBatch,
  PayoutFields,
  type PayoutLine,
  readMoney,
  remainderOf,
} from "@field-agency/core"
import { useEffect, useMemo, useState } from "react"
import { useWatch } from "react-hook-form"

import { failureToFix, useCorrection, useLeaveGuard, useMe, useSchemaForm } from "@/hooks"
import { t } from "@/i18n"
import { describeFailure } from "@/services/api"

import { useMoney } from "./PayoutParts"

export interface TypedLine extends Omit<PayoutLine, "amount"> {
  key: number
  amount: string
}

/** A draft may hold a line with no amount yet. */
export const readAmount = (typed: string, currency: string): ReturnType<typeof readMoney> =>
  typed.trim() ? readMoney(typed, currency) : { amount: 0 }

/** A batch as it is typed. Its lines are kept beside the form, which copies itself at every key. */
export function useDraft(opened: PayoutBatch | undefined) {
  const { today } = useMe()
  const { currency, bare } = useMoney()
  const form = useSchemaForm(
    PayoutFields.omit({ lines: true }).extend({ amountReceived: moneyIn(currency) }),
    {
      companyRef: opened?.companyRef ?? "",
      amountReceived: opened ? bare(opened.amountReceived) : "",
      period: opened?.period ?? today.slice(0, 7),
    },
    { guarded: false },
  )
  const [first] = useState(() =>
    (opened?.lines ?? []).map((line, key): TypedLine => ({
      ...line,
      key,
      amount: line.amount ? bare(line.amount) : "",
    })),
  )
  const [typed, setTyped] = useState(first)
  const dirty = form.formState.isDirty || typed !== first

  const { lines, unreadable } = useMemo(() => {
    let unreadable: string | undefined
    const lines = typed.map(({ agentId, agentName: name, amount, note }) => {
      const read = readAmount(amount, currency)
      if ("error" in read) unreadable ??= t("payouts.lineFault", { name, error: read.error })
      return { agentId, note, amount: "amount" in read ? read.amount : 0 }
    })
    return { lines, unreadable }
  }, [typed, currency])
  const received = readAmount(useWatch({ control: form.control, name: "amountReceived" }), currency)

  const remainder = remainderOf("amount" in received ? received.amount : 0, lines)
  const { clearErrors } = form
  useEffect(() => clearErrors("root"), [clearErrors, typed, remainder])
  const unpaid = typed.filter((_, at) => lines[at]!.amount === 0)

  /** Passes the batch on, unless one of core's rules stops it from being saved with that status. */
  const submit = (status: PayoutBatch["status"], save: (batch: NewPayout) => Promise<void>) =>
    form.handleSubmit(async (fields) => {
      const fault = unreadable ?? overAllocation(fields.amountReceived, lines)
      const gap = status === "finalised" && finaliseGap(lines)
      if (fault) form.setError("root", { message: fault })
      else if (gap && unpaid[0])
        form.setError("root", {
          type: "unpaid",
          message: t("payouts.unpaid", { count: unpaid.length, name: unpaid[0].agentName }),
        })
      else if (gap) form.setError("root", { message: gap })
      else await save({ ...fields, lines })
    })

  const refusal = useCorrection()?.refusal
  const withLines: typeof form = {
    ...form,
    problem: form.problem ?? (refusal && describeFailure(failureToFix(refusal))),
    typed: () => ({ ...form.typed(), ...(typed !== first && { lines: typed }) }),
    retype({ lines, ...fields }) {
      form.retype(fields)
      if (lines) setTyped(lines as TypedLine[])
    },
  }

  const release = useLeaveGuard(dirty, withLines)

  return {
    form: withLines,
    typed,
    setTyped,
    /** The way on, while lines with no amount are what stops it from being finalised. */
    dropUnpaid:
      form.formState.errors.root?.type === "unpaid"
        ? {
            label: t("payouts.dropUnpaid", { count: unpaid.length }),
            onPress: () => setTyped(typed.filter((_, at) => lines[at]!.amount > 0)),
          }
        : undefined,
    remainder,
    dirty,
    release,
    submit,
  }
}
