import { type ReactElement, type ReactNode, type Ref, useContext, useState } from "react"
import {
  Platform,
  TextInput,
  type TextInputProps,
  type TextStyle,
  View,
  type ViewStyle,
} from "react-native"

import { maxFontScaleOf, SchemeContext, spacing, typography, useColors } from "@/theme"

import { useBoxStyle } from "./Field"

export interface InputBoxProps extends Omit<TextInputProps, "onChange" | "onChangeText"> {
  ref?: Ref<TextInput>
  /** What a screen reader calls the input. */
  label: string
  value: string
  onChange(text: string): void
  invalid?: boolean
  before?: ReactNode
  after?: ReactNode
  boxStyle?: ViewStyle
}

/** In a browser, Enter would otherwise leave the keyboard nowhere. */
const keepsFocus = Platform.select({ web: { blurOnSubmit: false } })

export function InputBox(props: InputBoxProps): ReactElement {
  const { label, onChange, invalid, before, after, boxStyle, style, onFocus, onBlur, ...rest } =
    props
  const colors = useColors()
  const [focused, setFocused] = useState(false)
  return (
    <View style={[useBoxStyle({ focused, invalid }), boxStyle]}>
      {before}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={colors.dim}
        cursorColor={colors.text}
        keyboardAppearance={useContext(SchemeContext)}
        maxFontSizeMultiplier={maxFontScaleOf("large")}
        {...(rest.role !== "searchbox" && keepsFocus)}
        {...rest}
        onChangeText={onChange}
        onFocus={(event) => {
          setFocused(true)
          onFocus?.(event)
        }}
        onBlur={(event) => {
          setFocused(false)
          onBlur?.(event)
        }}
        style={[$input, rest.multiline && $multiline, { color: colors.text }, style]}
      />
      {after}
    </View>
  )
}

// A line height pushes a single line off centre on iOS.
const { lineHeight, ...$face } = typography.large
const $input: TextStyle = {
  ...$face,
  flex: 1,
  minWidth: 0,
  alignSelf: "stretch",
  padding: spacing.sm,
  // The box shows the focus.
  outlineStyle: "solid",
  outlineWidth: 0,
}
const $multiline: TextStyle = { lineHeight, minHeight: 120, textAlignVertical: "top" }
