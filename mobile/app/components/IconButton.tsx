import type { ReactElement } from "react"
import type { ViewStyle } from "react-native"

import { radius, type Tone } from "@/theme"

import { Icon, type IconName } from "./Icon"
import { Touchable } from "./Touchable"

export interface IconButtonProps {
  icon: IconName
  /** What a screen reader says. */
  label: string
  onPress(): void
  tone?: Tone
  disabled?: boolean
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  disabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[$button, disabled && $disabled]}
    >
      <Icon name={icon} size={22} tone={tone} />
    </Touchable>
  )
}

const $button: ViewStyle = {
  alignItems: "center",
  justifyContent: "center",
  borderRadius: radius.control,
}
const $disabled: ViewStyle = { opacity: 0.35 }
