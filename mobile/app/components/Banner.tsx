import type { ReactElement, ReactNode } from "react"

import { type IconName, useColors } from "@/theme"

import { Button, type ButtonProps } from "./Button"
import { Icon } from "./Icon"
import { Card, Column, Row } from "./Layout"
import { Text } from "./Text"

export interface BannerProps {
  message: string
  title?: string
  preset?: "info" | "error"
  icon?: IconName
  action?: Pick<ButtonProps, "label" | "onPress" | "needsConnection">
  children?: ReactNode
}

/** A notice that stays in the page. */
export function Banner({
  message,
  title,
  preset = "info",
  icon,
  action,
  children,
}: BannerProps): ReactElement {
  const colors = useColors()
  const failed = preset === "error"
  return (
    <Card
      role={failed ? "alert" : "status"}
      aria-live="polite"
      style={failed && { borderColor: colors.danger }}
    >
      <Row gap="sm" align="flex-start">
        <Icon
          name={icon ?? (failed ? "alert-circle-outline" : "information-circle-outline")}
          tone={failed ? "danger" : "secondary"}
        />
        <Column gap="xxs" fill>
          {!!title && <Text preset="strong">{title}</Text>}
          <Text tone="secondary">{message}</Text>
          {children}
        </Column>
      </Row>
      {action && <Button compact {...action} />}
    </Card>
  )
}
