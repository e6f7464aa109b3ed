import { zodResolver } from "@hookform/resolvers/zod"
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  get,
  useForm,
  type UseFormReturn,
} from "react-hook-form"
import type { ZodType } from "zod"

import { describeFailure, type Failure } from "@/services/api"

import { useLeaveGuard } from "./useLeaveGuard"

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
  retype(typed: Record<string, unknown>): void
  /** Call before leaving after a save, so that nobody is asked about unsaved input. */
  release(): void
}

interface FormOptions {
  /** Asks before the screen is left with unsaved input. True unless said. */
  guarded?: boolean
  /**
   * For editing a record: fields not yet touched follow `initial` as the record is refetched, so
   * that saving does not undo what a colleague changed in them.
   */
  follow?: boolean
}

/** A form checked by one of core's schemas. */
export function useSchemaForm<Values extends FieldValues, Output>(
  schema: ZodType<Output, Values>,
  initial: NoInfer<DefaultValues<Values>>,
  { guarded = true, follow }: FormOptions = {},
): SchemaForm<Values, Output> {
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: initial,
    values: follow ? (initial as Values) : undefined,
    resetOptions: follow ? { keepDirtyValues: true, keepErrors: true } : undefined,
  })
  const { isDirty, dirtyFields, isSubmitting, errors } = form.formState

  function showFailure(failure: Failure): void {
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

  function retype(values: Record<string, unknown>): void {
    for (const [name, value] of Object.entries(values))
      form.setValue(name as FieldPath<Values>, value as never, { shouldDirty: true })
  }

  const unsaved = guarded && (isDirty || Object.keys(dirtyFields).length > 0)
  const release = useLeaveGuard(unsaved, guarded ? { typed, retype } : undefined)

  return {
    ...form,
    typed,
    retype,
    showFailure,
    release,
    submitting: isSubmitting,
    problem: errors.root?.message,
  }
}
