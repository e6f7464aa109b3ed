import type { ReactElement } from "react"
import type { ViewStyle } from "react-native"

import { useOnline } from "@/hooks/useOnline"
import { useSettled } from "@/hooks/useSettled"
import { radius, type Tone } from "@/theme"

import { Icon, type IconName } from "./Icon"
import type { ConnectionProps } from "./NeedsConnection"
import { Touchable } from "./Touchable"

export interface IconButtonProps extends ConnectionProps {
  icon: IconName
  /** What a screen reader says. */
  label: string
  onPress(): void
  tone?: Tone
  disabled?: boolean
  /** As a `Button`'s. */
  subject?: string
}

export function IconButton(props: IconButtonProps): ReactElement {
  const { label, onPress, tone } = props
  const cutOff = !useOnline() && props.needsConnection
  const disabled = props.disabled || cutOff
  const settled = useSettled(props.subject)
  return (
    <Touchable
      aria-label={label}
      disabled={disabled || !settled}
      onPress={() => onPress()}
      style={[$button, disabled && $disabled]}
    >
      <Icon name={cutOff ? "cloud-offline-outline" : props.icon} size={22} tone={tone} />
    </Touchable>
  )
}

const $button: ViewStyle = {
  alignItems: "center",
  justifyContent: "center",
  borderRadius: radius.control,
}
const $disabled: ViewStyle = { opacity: 0.35 }
