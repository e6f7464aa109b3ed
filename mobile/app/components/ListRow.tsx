import { type ReactElement, type ReactNode, useContext } from "react"
import { View, type ViewStyle } from "react-native"

import { type IconName, isTextLarge, sizes, spacing, typography, useColors } from "@/theme"

import { Icon } from "./Icon"
import { IconButton, type IconButtonProps } from "./IconButton"
import { Column } from "./Layout"
import { Caption, Text } from "./Text"
import { $ringOutside, Touchable } from "./Touchable"
import { RowIdContext, UnsentLabel } from "./Unsent"

export interface ListRowProps {
  title: string
  /** A larger, bold title, for a row that heads what follows. */
  prominent?: boolean
  /** A bold title, so that a row to act on stands out in a long list. */
  attention?: boolean
  subtitle?: string
  icon?: IconName
  /** Text or an element at the right. */
  value?: ReactNode
  /** Shows that a tap opens another screen, where that is not obvious. */
  chevron?: boolean
  /** A further line under the subtitle, such as a status or a progress bar. */
  children?: ReactNode
  onPress?(): void
  onLongPress?(): void
  /** True or false turns the row into a checkbox. */
  selected?: boolean
  disabled?: boolean
  /** A button of its own at the right edge. */
  action?: IconButtonProps
  /** Drops the side gutters, for a row in a `scroll` screen or a card. */
  flush?: boolean
  /** Room for this many captions that a tap may add, so that the next row stays under the finger. */
  roomFor?: number
}

const heightWith = (captions: number): number =>
  2 * spacing.sm +
  typography.body.lineHeight! +
  captions * (spacing.hair + typography.caption.lineHeight!)

export function ListRow(props: ListRowProps): ReactElement {
  const { title, subtitle, icon, value, children, onPress, onLongPress, selected, action } = props
  const colors = useColors()
  const recordId = useContext(RowIdContext)
  const selectable = selected !== undefined
  const room = props.roomFor !== undefined && { minHeight: heightWith(props.roomFor) }
  const $style = [
    $content,
    room,
    props.flush ? $ringOutside : $gutters,
    props.disabled && $disabled,
  ]
  const large = isTextLarge()
  const shownValue =
    typeof value === "string" ? (
      <Text tone="secondary" style={!large && $value}>
        {value}
      </Text>
    ) : (
      value
    )

  const content = (
    <>
      {selectable && (
        <Icon
          name={selected ? "checkbox" : "square-outline"}
          size={22}
          tone={selected ? "text" : "dim"}
        />
      )}
      {icon && <Icon name={icon} size={22} tone="secondary" />}
      <Column gap="hair" fill>
        <Text
          preset={props.prominent ? "title" : props.attention ? "strong" : "body"}
          numberOfLines={props.prominent || large ? undefined : 3}
        >
          {title}
        </Text>
        {!!subtitle && <Caption numberOfLines={large ? undefined : 2}>{subtitle}</Caption>}
        {children}
        {large && !!value && <View style={$below}>{shownValue}</View>}
        {recordId && <UnsentLabel id={recordId} />}
      </Column>
      {!large && shownValue}
      {props.chevron && <Icon name="chevron-forward" size={16} tone="dim" />}
    </>
  )

  return (
    <View style={[$row, { borderColor: colors.border }]}>
      {onPress ? (
        <Touchable
          role={selectable ? "checkbox" : "button"}
          aria-checked={selected}
          disabled={props.disabled}
          onPress={() => onPress()}
          onLongPress={onLongPress}
          style={$style}
        >
          {content}
        </Touchable>
      ) : (
        <View style={$style}>{content}</View>
      )}
      {action && (
        <View style={!props.flush && $action}>
          <IconButton tone="dim" {...action} />
        </View>
      )}
    </View>
  )
}

const $row: ViewStyle = { flexDirection: "row", alignItems: "center", borderBottomWidth: 1 }
const $content: ViewStyle = {
  flex: 1,
  flexDirection: "row",
  alignItems: "center",
  gap: spacing.sm,
  minHeight: sizes.bar,
  paddingVertical: spacing.sm,
}
const $gutters: ViewStyle = { paddingHorizontal: spacing.md }
const $disabled: ViewStyle = { opacity: 0.5 }
const $action: ViewStyle = { paddingRight: spacing.xxs }
const $below: ViewStyle = { alignItems: "flex-start" }
const $value = { maxWidth: "60%", textAlign: "right" } as const
