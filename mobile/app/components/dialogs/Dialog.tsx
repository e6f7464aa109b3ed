import type { ReactElement, ReactNode } from "react"
import { Modal, Pressable, ScrollView, StyleSheet, View, type ViewStyle } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { radius, sizes, spacing, useColors } from "@/theme"

import { Keyboard } from "../keyboard/Keyboard"
import { Column } from "../Layout"
import { Text } from "../Text"

export interface DialogProps {
  title: string
  message?: string
  /** Escape, Android's back button, or a tap outside. */
  onClose(): void
  /** Ignores a tap outside, which would drop what was typed. */
  holdsInput?: boolean
  children: ReactNode
}

/** Shown for as long as it is rendered. `useDialogs` has the usual ones ready-made. */
export function Dialog({
  title,
  message,
  onClose,
  holdsInput,
  children,
}: DialogProps): ReactElement {
  const colors = useColors()
  const insets = useSafeAreaInsets()
  const $safe = { marginTop: insets.top, marginBottom: insets.bottom }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <Keyboard.Avoider style={[$fill, { backgroundColor: colors.scrim }]}>
        <View style={[$fill, $centre, $safe]}>
          <View style={[$panel, { backgroundColor: colors.surface, borderColor: colors.border }]}>
            <ScrollView contentContainerStyle={$content} keyboardShouldPersistTaps="handled">
              <Column gap="xs">
                <Text role="heading" preset="title">
                  {title}
                </Text>
                {!!message && <Text tone="secondary">{message}</Text>}
              </Column>
              {children}
            </ScrollView>
          </View>
          {!holdsInput && (
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={onClose}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
      </Keyboard.Avoider>
    </Modal>
  )
}

const $fill: ViewStyle = { flex: 1 }
const $centre: ViewStyle = { alignItems: "center", justifyContent: "center", padding: spacing.md }
const $panel: ViewStyle = {
  zIndex: 1,
  width: "100%",
  maxWidth: sizes.dialog,
  maxHeight: "100%",
  borderWidth: 1,
  borderRadius: radius.dialog,
}
const $content: ViewStyle = { gap: spacing.md, padding: spacing.lg }
