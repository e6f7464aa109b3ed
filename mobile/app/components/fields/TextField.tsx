import { type ReactElement, useState } from "react"
import { type FieldValues, useController } from "react-hook-form"
import type { TextInputProps } from "react-native"

import { t } from "@/i18n"

import { IconButton } from "../IconButton"
import { type Bound, Field, type FieldProps } from "./Field"
import { InputBox, type InputBoxProps } from "./InputBox"

const exact = { autoCapitalize: "none", autoCorrect: false } as const

const PRESETS = {
  text: {},
  multiline: { multiline: true },
  name: { autoCapitalize: "words", autoCorrect: false },
  email: { ...exact, inputMode: "email" },
  phone: { inputMode: "tel" },
  number: { inputMode: "numeric" },
  decimal: { inputMode: "decimal" },
  url: { ...exact, inputMode: "url" },
  code: { autoCapitalize: "characters", autoCorrect: false },
  exact,
  /** Neither the keyboard nor the browser may remember it. */
  private: { ...exact, autoComplete: "off", importantForAutofill: "no", spellCheck: false },
  password: { ...exact, autoComplete: "current-password" },
  newPassword: { ...exact, autoComplete: "new-password" },
} satisfies Record<string, TextInputProps>

export interface TextEntryProps extends FieldProps, Omit<InputBoxProps, "invalid"> {
  preset?: keyof typeof PRESETS
}

/** A labelled text input whose value the caller holds. */
export function TextEntry({ preset = "text", hint, error, ...rest }: TextEntryProps): ReactElement {
  const [revealed, setRevealed] = useState(false)
  const secret = preset === "password" || preset === "newPassword"
  return (
    <Field label={rest.label} hint={hint} error={error}>
      <InputBox
        {...PRESETS[preset]}
        invalid={!!error}
        secureTextEntry={secret && !revealed}
        after={
          secret && (
            <IconButton
              icon={revealed ? "eye-off-outline" : "eye-outline"}
              label={t(revealed ? "common.hidePassword" : "common.showPassword")}
              tone="dim"
              onPress={() => setRevealed(!revealed)}
            />
          )
        }
        {...rest}
      />
    </Field>
  )
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  affects,
  ...rest
}: Bound<TextEntryProps, Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name, rules: { deps: affects } })
  return (
    <TextEntry
      {...rest}
      ref={field.ref}
      value={String(field.value ?? "")}
      onChange={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  )
}
