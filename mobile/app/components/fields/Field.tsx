import type { ReactElement, ReactNode } from "react"
import { type Control, type FieldPath, type FieldValues, useController } from "react-hook-form"
import type { ViewStyle } from "react-native"

import { radius, sizes, useColors } from "@/theme"

import { Column } from "../Layout"
import { Caption } from "../Text"

export interface FieldProps {
  label: string
  hint?: string
  error?: string
}

export interface EntryProps<Value> extends FieldProps {
  value: Value
  onChange(value: Value): void
}

/** Props of an input whose value and error come from a form. */
export type Bound<Props, Values extends FieldValues, Output> = Omit<
  Props,
  "value" | "onChange" | "error"
> & {
  control: Control<Values, unknown, Output>
  name: FieldPath<Values>
  /** Another field whose error a change here can cause or cure. */
  affects?: FieldPath<Values>
}

type FormField<Props> = <Values extends FieldValues, Output>(
  props: Bound<Props, Values, Output>,
) => ReactElement

/** Makes a form's field of an input that takes `value`, `onChange` and `error`. */
export function bindToForm<Props>(Input: (props: Props) => ReactElement): FormField<Props> {
  return function BoundField({ control, name, affects, ...rest }) {
    const { field, fieldState } = useController({ control, name, rules: { deps: affects } })
    const bound = { value: field.value, onChange: field.onChange, error: fieldState.error?.message }
    return <Input {...(rest as Props)} {...bound} />
  }
}

type LabelledField<Values extends FieldValues, Output> = Bound<FieldProps, Values, Output>

/** Gives a form's fields their props. `texts` has each label by field name, and any hint as `…Hint`. */
export function fieldsOf<Values extends FieldValues, Output, Texts extends object>(
  { control }: { control: Control<Values, unknown, Output> },
  texts: Texts,
): (name: FieldPath<Values> & keyof Texts) => LabelledField<Values, Output> {
  const byKey = texts as Record<string, string>
  return (name) => ({ control, name, label: byKey[name]!, hint: byKey[`${name}Hint`] })
}

/** A label above an input, and its error or hint below. */
export function Field({
  label,
  children,
  ...note
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Column gap="xxs">
      <Caption aria-hidden tone="secondary">
        {label}
      </Caption>
      {children}
      <FieldNote {...note} />
    </Column>
  )
}

export function FieldNote({ error, hint }: Omit<FieldProps, "label">): ReactElement | null {
  if (!error && !hint) return null
  return (
    <Caption role={error ? "alert" : undefined} aria-live="polite" tone={error ? "danger" : "dim"}>
      {error ?? hint}
    </Caption>
  )
}

/** The bordered box that every input sits in. */
export function useBoxStyle({
  focused,
  invalid,
}: {
  focused?: boolean
  invalid?: boolean
}): ViewStyle {
  const colors = useColors()
  const border = invalid ? colors.danger : focused ? colors.text : colors.control
  return {
    flexDirection: "row",
    alignItems: "center",
    minHeight: sizes.field,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: border,
    ...(focused && { outlineStyle: "solid", outlineWidth: 1, outlineColor: border }),
    backgroundColor: focused ? colors.raised : colors.surface,
  }
}
