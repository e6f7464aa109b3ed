import type { ReactElement } from "react"
import type { ViewStyle } from "react-native"

import type { Menu, MenuAction } from "@/hooks/useDialogs"
import { useOnline } from "@/hooks/useOnline"
import { t } from "@/i18n"
import { radius, sizes, spacing } from "@/theme"

import { Button } from "../Button"
import { Icon } from "../Icon"
import { Column } from "../Layout"
import { NeedsConnection } from "../StatusLabel"
import { Text } from "../Text"
import { Touchable } from "../Touchable"
import { Dialog } from "./Dialog"

export function MenuDialog({
  actions,
  onAnswer,
  ...heading
}: Menu & { onAnswer(action: MenuAction | null): void }): ReactElement {
  const online = useOnline()
  const close = (): void => onAnswer(null)
  return (
    <Dialog {...heading} onClose={close}>
      <Column gap="none">
        {actions
          .filter((action) => !!action)
          .map((action, index) => {
            const blockedOffline = !online && action.needsConnection
            const tone = blockedOffline ? "dim" : action.destructive ? "danger" : "text"
            return (
              <Touchable
                key={index}
                disabled={blockedOffline}
                onPress={() => onAnswer(action)}
                style={$action}
              >
                <Icon name={action.icon} tone={tone} />
                <Column gap="none" fill>
                  <Text tone={tone}>{action.label}</Text>
                  {blockedOffline && <NeedsConnection />}
                </Column>
              </Touchable>
            )
          })}
      </Column>
      <Button preset="quiet" label={t("common.cancel")} onPress={close} />
    </Dialog>
  )
}

const $action: ViewStyle = {
  flexDirection: "row",
  alignItems: "center",
  gap: spacing.sm,
  minHeight: sizes.field,
  marginHorizontal: -spacing.xs,
  padding: spacing.xs,
  borderRadius: radius.control,
}
