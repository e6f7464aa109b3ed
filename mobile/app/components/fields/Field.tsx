import type { ReactElement, ReactNode } from "react"
import type { Control, FieldPath, FieldValues } from "react-hook-form"
import type { ViewStyle } from "react-native"

import { radius, sizes, useColors } from "@/theme"

import { Column } from "../Layout"
import { Text } from "../Text"

export interface FieldProps {
  label: string
  hint?: string
  error?: string
}

/** Props of an input whose value and error come from a form. */
export type Bound<Props, Values extends FieldValues, Output> = Omit<
  Props,
  "value" | "onChange" | "error"
> & {
  control: Control<Values, unknown, Output>
  name: FieldPath<Values>
}

/** Names another field whose error a change here can cause or cure. */
export interface Affecting<Values extends FieldValues> {
  affects?: FieldPath<Values>
}

/** A label above an input, and its error or hint below. */
export function Field({
  label,
  children,
  ...note
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Column gap="xxs">
      <Text aria-hidden preset="caption" tone="secondary">
        {label}
      </Text>
      {children}
      <FieldNote {...note} />
    </Column>
  )
}

export function FieldNote({ error, hint }: Omit<FieldProps, "label">): ReactElement | null {
  if (!error && !hint) return null
  return (
    <Text
      role={error ? "alert" : undefined}
      aria-live="polite"
      preset="caption"
      tone={error ? "danger" : "dim"}
    >
      {error ?? hint}
    </Text>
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
