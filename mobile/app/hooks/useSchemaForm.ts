import { zodResolver } from "@hookform/resolvers/zod"
import { useEffect, useState } from "react"
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  get,
  useForm,
  type UseFormReturn,
} from "react-hook-form"
import type { ZodType } from "zod"

import { t } from "@/i18n"
import { describeFailure, type Failure } from "@/services/api"
import { same } from "@/services/outbox/conflicts"
import { withoutIds } from "@/services/outbox/corrections"

import { useLatest } from "./useLatest"
import { useLeaveGuard } from "./useLeaveGuard"
import { useCorrection } from "./useOutbox"

export interface FormStatus {
  submitting: boolean
  /** The last failure that belongs to no field. */
  problem: string | undefined
}

export interface SchemaForm<Values extends FieldValues, Output>
  extends UseFormReturn<Values, unknown, Output>, FormStatus {
  /** Puts the server's objections on their fields. `useWrite` calls it. */
  showFailure(failure: Failure): void
  /** The fields that were changed. An edit that is queued keeps them, in case it is refused. */
  typed(): Record<string, unknown>
  restore(typed: Record<string, unknown>): void
  onInput(listener: () => void): () => void
  /** Call before leaving after a save, so that nobody is asked about unsaved input. */
  allowLeaving(): void
}

interface FormOptions<Edited> {
  /** Asks before the screen is left with unsaved input. True unless said. */
  guarded?: boolean
  /** The record that `initial` comes from. The form follows it until something is changed. */
  record?: Edited
  /** Something that the screen keeps beside the form has been changed. */
  dirty?: boolean
}

/** A form checked by one of core's schemas. `seen` is the record that its values came from. */
export function useSchemaForm<
  Values extends FieldValues,
  Output,
  Edited extends object | undefined = undefined,
>(
  schema: ZodType<Output, Values>,
  initial: NoInfer<DefaultValues<Values>>,
  { guarded = true, record, dirty }: FormOptions<Edited> = {},
): SchemaForm<Values, Output> & {
  seen: Edited | undefined
  setSeen(seen: Edited | undefined): void
} {
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: initial,
  })
  const { isDirty, dirtyFields, isSubmitting, errors } = form.formState

  // A refused edit is corrected against the record as it was then, which may have changed since.
  const [firstSeen] = useState(useCorrection()?.origin?.seen)
  const [seen, setSeen] = useState(record && firstSeen ? { ...record, ...firstSeen } : record)
  const isEditing = isDirty || isSubmitting || !!dirty || !!firstSeen
  const latest = useLatest({ form, initial, seen })
  useEffect(() => {
    const { form, initial, seen } = latest()
    // The values are compared too, since `isDirty` comes a render after the first key.
    if (isEditing || record === seen || !same(form.getValues(), form.formState.defaultValues))
      return
    setSeen(record)
    if (!same(form.getValues(), initial)) form.reset(initial, { keepErrors: true })
  }, [latest, record, isEditing])

  function showFailure(failure: Failure): void {
    // A deleted record has no row in its picker, so nobody could untick it.
    const unticked =
      failure.kind === "refused" ? withoutIds(form.getValues(), failure.missingIds) : {}
    if (Object.keys(unticked).length > 0) {
      restore(unticked)
      return form.setError("root", { message: t("changes.unticked") })
    }
    const fields = Object.entries((failure.kind === "refused" && failure.fields) || {})
    const own = fields.filter(([name]) => get(form.getValues(), name) !== undefined)
    own.forEach(([name, message], index) =>
      form.setError(name as FieldPath<Values>, { message }, { shouldFocus: index === 0 }),
    )
    if (own.length === 0 || own.length < fields.length)
      form.setError("root", { message: describeFailure(failure) })
  }

  const typed = (): Record<string, unknown> =>
    Object.fromEntries(Object.entries(form.getValues()).filter(([name]) => name in dirtyFields))

  function restore(values: Record<string, unknown>): void {
    for (const [name, value] of Object.entries(values))
      form.setValue(name as FieldPath<Values>, value as never, { shouldDirty: true })
  }

  const onInput = (callback: () => void): (() => void) =>
    form.subscribe({ formState: { values: true }, callback })

  const unsaved = guarded && (isDirty || Object.keys(dirtyFields).length > 0)
  const allowLeaving = useLeaveGuard(unsaved, guarded ? { typed, restore, onInput } : undefined)

  return {
    ...form,
    seen,
    setSeen,
    typed,
    restore,
    onInput,
    showFailure,
    allowLeaving,
    submitting: isSubmitting,
    problem: errors.root?.message,
  }
}
