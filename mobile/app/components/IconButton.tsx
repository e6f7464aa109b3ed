import type { ReactElement } from "react"
import type { ViewStyle } from "react-native"

import { useIsStable } from "@/hooks/useIsStable"
import { type ConnectionProps, useOnline } from "@/hooks/useOnline"
import { $centre, type IconName, radius, type Tone } from "@/theme"

import { Icon } from "./Icon"
import { Touchable } from "./Touchable"

export interface IconButtonProps extends ConnectionProps {
  icon: IconName
  /** What a screen reader says. */
  label: string
  onPress(): void
  tone?: Tone
  disabled?: boolean
  /** See `ButtonProps.guardKey`. */
  guardKey?: string
}

export function IconButton(props: IconButtonProps): ReactElement {
  const { label, onPress, tone } = props
  const blockedOffline = !useOnline() && props.needsConnection
  const disabled = props.disabled || blockedOffline
  const stable = useIsStable(props.guardKey)
  return (
    <Touchable
      aria-label={label}
      disabled={disabled || !stable}
      onPress={() => onPress()}
      style={[$button, disabled && $disabled]}
    >
      <Icon name={blockedOffline ? "cloud-offline-outline" : props.icon} size={22} tone={tone} />
    </Touchable>
  )
}

/** The dim cross that empties a field or removes a row. */
export function ClearButton(props: Pick<IconButtonProps, "label" | "onPress">): ReactElement {
  return <IconButton icon="close" tone="dim" {...props} />
}

const $button: ViewStyle = { ...$centre, borderRadius: radius.control }
const $disabled: ViewStyle = { opacity: 0.35 }
