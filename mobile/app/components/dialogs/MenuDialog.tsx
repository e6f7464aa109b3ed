import type { ReactElement } from "react"
import type { ViewStyle } from "react-native"

import { useOnline } from "@/hooks/useOnline"
import { t } from "@/i18n"
import { radius, sizes, spacing } from "@/theme"

import { Button } from "../Button"
import { Icon, type IconName } from "../Icon"
import { Column } from "../Layout"
import { type ConnectionProps, NeedsConnection } from "../NeedsConnection"
import { Text } from "../Text"
import { Touchable } from "../Touchable"
import { Dialog } from "./Dialog"

export interface MenuAction extends ConnectionProps {
  icon: IconName
  label: string
  destructive?: boolean
  onPress(): void
}

export interface Menu {
  title: string
  message?: string
  /** A false entry is left out. */
  actions: (MenuAction | false | undefined)[]
}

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
            const cutOff = !online && action.needsConnection
            const tone = cutOff ? "dim" : action.destructive ? "danger" : "text"
            return (
              <Touchable
                key={index}
                disabled={cutOff}
                onPress={() => onAnswer(action)}
                style={$action}
              >
                <Icon name={action.icon} tone={tone} />
                <Column gap="none" fill>
                  <Text tone={tone}>{action.label}</Text>
                  {cutOff && <NeedsConnection />}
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
