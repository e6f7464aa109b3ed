import type { ReactElement } from "react"
import type { ViewStyle } from "react-native"

import { type IconName, spacing } from "@/theme"

import { Button, type ButtonProps } from "./Button"
import { Icon } from "./Icon"
import { Column } from "./Layout"
import { Text } from "./Text"

export interface EmptyStateProps {
  icon: IconName
  title: string
  message?: string
  action?: ButtonProps
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <Column align="center" justify="center" style={$empty}>
      <Icon name={icon} size={36} tone="dim" />
      <Column gap="xs" style={$words}>
        <Text preset="title" centered>
          {title}
        </Text>
        {!!message && (
          <Text tone="dim" centered>
            {message}
          </Text>
        )}
      </Column>
      {action && <Button compact {...action} />}
    </Column>
  )
}

const $empty: ViewStyle = {
  flexGrow: 1,
  paddingHorizontal: spacing.lg,
  paddingVertical: spacing.xxl,
}
const $words: ViewStyle = { width: "100%", maxWidth: 360 }
