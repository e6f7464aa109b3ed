import type { ReactElement } from "react"
import type { ViewStyle } from "react-native"

import { spacing, useColors } from "@/theme"

import { Icon, type IconName } from "./Icon"
import { $card, Column } from "./Layout"
import { Text } from "./Text"
import { Touchable } from "./Touchable"

export interface MenuCardProps {
  icon: IconName
  label: string
  detail?: string
  onPress(): void
}

export function MenuCard({ icon, label, detail, onPress }: MenuCardProps): ReactElement {
  const colors = useColors()
  return (
    <Touchable
      onPress={() => onPress()}
      style={[$card, $menu, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      <Icon name={icon} size={22} />
      <Column gap="hair" fill>
        <Text preset="strong">{label}</Text>
        {!!detail && (
          <Text preset="caption" tone="dim">
            {detail}
          </Text>
        )}
      </Column>
      <Icon name="chevron-forward" size={16} tone="dim" />
    </Touchable>
  )
}

const $menu: ViewStyle = { flexDirection: "row", alignItems: "center", gap: spacing.md }
