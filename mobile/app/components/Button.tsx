import { type ReactElement, useEffect } from "react"
import { ActivityIndicator, type ViewStyle } from "react-native"

import { useIsStable } from "@/hooks/useIsStable"
import { type ConnectionProps, useOnline } from "@/hooks/useOnline"
import { t } from "@/i18n"
import { type Colors, type IconName, radius, sizes, spacing, type Tone, useColors } from "@/theme"

import { Browser } from "./browser/Browser"
import { Icon } from "./Icon"
import { Column } from "./Layout"
import { Text } from "./Text"
import { $ringOutside, Touchable } from "./Touchable"

const PRESETS = {
  primary: { tone: "inverse", border: "text", ground: "text" },
  outline: { tone: "text", border: "control" },
  danger: { tone: "danger", border: "danger" },
  quiet: { tone: "secondary" },
} satisfies Record<string, Look>

interface Look {
  tone: Tone
  border?: keyof Colors
  ground?: keyof Colors
}

export interface ButtonProps extends ConnectionProps {
  label: string
  onPress(): void
  preset?: keyof typeof PRESETS
  icon?: IconName
  /** 44 high, for a button inside a card or a row. */
  compact?: boolean
  /** Shares the width of a `Row`. */
  fill?: boolean
  /** In a browser, Enter in a field of its screen or dialog presses it. */
  submits?: boolean
  loading?: boolean
  disabled?: boolean
  /**
   * Guards an irreversible action against a double tap: taps are ignored for a moment after this
   * value appears or changes. Give the record's id and version.
   */
  guardKey?: string
  /** What a screen reader says, where the label alone is ambiguous. */
  spokenLabel?: string
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, preset = "outline", icon, compact, fill, loading } = props
  const offline = !useOnline() && props.needsConnection && !loading
  const disabled = props.disabled || offline
  const stable = useIsStable(props.guardKey)
  const inactive = disabled || loading || !stable
  const spoken = props.spokenLabel ?? label
  const colors = useColors()
  const usual: Look = PRESETS[preset]
  const look: Look = disabled
    ? { tone: "dim", border: usual.border && "border", ground: usual.ground && "raised" }
    : usual
  // A browser takes the focus from a button that is disabled, as this is while it loads.
  useEffect(() => (loading ? Browser.restoreFocus : undefined), [loading])

  return (
    <>
      <Touchable
        aria-label={offline ? `${spoken}. ${t("common.needsConnection")}` : spoken}
        aria-busy={loading}
        disabled={inactive}
        filled={preset === "primary"}
        onPress={() => onPress()}
        style={[
          $button,
          {
            minHeight: compact || preset === "quiet" ? sizes.touch : sizes.bar,
            borderColor: look.border ? colors[look.border] : "transparent",
            backgroundColor: look.ground && colors[look.ground],
          },
          fill && $fill,
          preset === "primary" && $ringOutside,
        ]}
      >
        {loading ? (
          <ActivityIndicator aria-hidden color={colors[look.tone]} />
        ) : (
          icon && !offline && <Icon name={icon} tone={look.tone} size={18} />
        )}
        <Column gap="none" style={$label}>
          <Text
            preset={preset === "quiet" ? "body" : "strong"}
            tone={look.tone}
            maxFontSizeMultiplier={1.5}
            centered
          >
            {label}
          </Text>
          {offline && (
            <Text preset="caption" tone="secondary" centered>
              {t("common.needsConnection")}
            </Text>
          )}
        </Column>
      </Touchable>
      {props.submits && <Browser.HiddenSubmit disabled={inactive} onSubmit={onPress} />}
    </>
  )
}

const $button: ViewStyle = {
  flexDirection: "row",
  alignItems: "center",
  justifyContent: "center",
  gap: spacing.xs,
  paddingHorizontal: spacing.sm,
  paddingVertical: spacing.xs,
  borderWidth: 1,
  borderRadius: radius.control,
}
const $fill: ViewStyle = { flex: 1, alignSelf: "stretch" }
const $label = { flexShrink: 1 }
