import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from "react"
import { Modal, Platform, Pressable, StyleSheet, View, type ViewStyle } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { t } from "@/i18n"
import { $fill, radius, sizes, spacing, useColors } from "@/theme"

import { Browser } from "../browser/Browser"
import { CoveredContext } from "../Covered"
import { Keyboard } from "../keyboard/Keyboard"
import { Column } from "../Layout"
import { Text } from "../Text"
import { DialogChoices } from "./DialogChoices"

interface DialogProps {
  title: string
  message?: string
  /** Escape, Android's back button, or a tap outside. */
  onClose(): void
  /** Ignores a tap outside, which would drop what was typed. */
  hasInput?: boolean
  /** Escape and Android's back button ask before they close it. */
  unsaved?: boolean
  children: ReactNode
}

/** Set once the dialog is to close. The dialog calls it when it has gone. */
export const DialogExitContext = createContext<(() => void) | null>(null)

/** A question that takes over an open dialog's panel until it is answered. */
export type Interruption = Pick<DialogProps, "title" | "message" | "onClose" | "children">
export type Interrupt = (interruption: Interruption | undefined) => void

/** Each open dialog registers its `Interrupt` here. */
export const OpenDialogsContext = createContext(new Set<Interrupt>())

/** Shown for as long as it is rendered. `useDialogs` has the usual ones ready-made. */
export function Dialog(props: DialogProps): ReactElement {
  const [interruption, interrupt] = useState<Interruption>()
  const content: DialogProps = interruption ? { ...interruption, hasInput: true } : props
  const { onClose, hasInput, unsaved, children } = content
  const colors = useColors()
  const covered = useContext(CoveredContext)
  const insets = useSafeAreaInsets()
  const $safe = { marginTop: insets.top, marginBottom: insets.bottom }
  // Asked in the same panel, since iOS cannot take two dialogs away at once.
  const [askingToDiscard, setAskingToDiscard] = useState(false)
  const discard = t("common.discard")
  const { title, message } = askingToDiscard ? discard : content

  const onGone = useContext(DialogExitContext) ?? undefined
  useEffect(() => {
    if (Platform.OS !== "ios" || covered) onGone?.()
  }, [onGone, covered])
  useEffect(() => Browser.restoreFocus, [askingToDiscard, interruption])

  const open = useContext(OpenDialogsContext)
  const leaving = !!onGone
  useEffect(() => {
    if (!leaving) open.add(interrupt)
    return () => void open.delete(interrupt)
  }, [open, leaving])
  // Closing the dialog cancels its interruption, or whoever asked would wait for ever.
  useEffect(() => interruption?.onClose, [interruption])

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={!onGone && !covered}
      onDismiss={onGone}
      onRequestClose={unsaved ? () => setAskingToDiscard(!askingToDiscard) : onClose}
    >
      <Keyboard.Avoider style={[$fill, { backgroundColor: colors.scrim }]}>
        <View style={[$fill, $centre, $safe]}>
          <View style={[$panel, { backgroundColor: colors.surface, borderColor: colors.border }]}>
            <Keyboard.Panel contentContainerStyle={$content} keyboardShouldPersistTaps="handled">
              <Browser.Form>
                <Column gap="xs">
                  <Text role="heading" preset="title">
                    {title}
                  </Text>
                  {!!message && <Text tone="secondary">{message}</Text>}
                </Column>
                {askingToDiscard ? (
                  <DialogChoices
                    {...discard}
                    guardKey={title}
                    destructive
                    onConfirm={onClose}
                    onCancel={() => setAskingToDiscard(false)}
                  />
                ) : (
                  children
                )}
              </Browser.Form>
            </Keyboard.Panel>
          </View>
          {!hasInput && (
            <Pressable
              aria-hidden
              tabIndex={NEVER_FOCUSED}
              onPress={onClose}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
      </Keyboard.Avoider>
    </Modal>
  )
}

// With any tab index at all, a browser's focus trap would stop on the scrim.
const NEVER_FOCUSED = (Platform.OS === "web" ? null : -1) as never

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
