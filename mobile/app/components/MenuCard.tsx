import type { ReactElement } from "react"
import type { ViewStyle } from "react-native"

import { type ConnectionProps, useOnline } from "@/hooks/useOnline"
import { type IconName, spacing } from "@/theme"

import { Icon } from "./Icon"
import { Column, useCardStyle } from "./Layout"
import { NeedsConnection } from "./StatusLabel"
import { Caption, Text } from "./Text"
import { Touchable } from "./Touchable"

export interface MenuCardProps extends ConnectionProps {
  icon: IconName
  label: string
  detail?: string
  onPress(): void
}

export function MenuCard(props: MenuCardProps): ReactElement {
  const { icon, label, detail, onPress } = props
  const blockedOffline = !useOnline() && props.needsConnection
  const tone = blockedOffline ? "dim" : "text"
  return (
    <Touchable disabled={blockedOffline} onPress={() => onPress()} style={[useCardStyle(), $menu]}>
      <Icon name={icon} size={22} tone={tone} />
      <Column gap="hair" fill>
        <Text preset="strong" tone={tone}>
          {label}
        </Text>
        {!!detail && <Caption>{detail}</Caption>}
        {blockedOffline && <NeedsConnection />}
      </Column>
      <Icon name="chevron-forward" size={16} tone="dim" />
    </Touchable>
  )
}

const $menu: ViewStyle = { flexDirection: "row", alignItems: "center", gap: spacing.md }
