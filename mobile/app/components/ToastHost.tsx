import { type ReactElement, type ReactNode, useCallback, useEffect, useRef, useState } from "react"
import { AccessibilityInfo, View, type ViewStyle } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { useOnline } from "@/hooks/useOnline"
import { useUnsent } from "@/hooks/useOutbox"
import {
  type Retries,
  RetriesContext,
  type ShowToast,
  ToastContext,
  type ToastOptions,
} from "@/hooks/useToast"
import { t } from "@/i18n"
import { radius, sizes, spacing, useColors } from "@/theme"

import { Button } from "./Button"
import type { HostProps } from "./dialogs/DialogHost"
import { Icon } from "./Icon"
import { IconButton } from "./IconButton"
import { Row } from "./Layout"
import { Text } from "./Text"

const SHOWN_MS = 4000

/** Under the header and the Offline banner, clear of a screen's main action and of the keyboard. */
function Layer({
  interactive,
  children,
}: {
  interactive: boolean
  children: ReactNode
}): ReactElement {
  const insets = useSafeAreaInsets()
  const online = useOnline()
  const hasBanner = useUnsent().length > 0 || !online
  const top = insets.top + sizes.bar + (hasBanner ? sizes.touch + spacing.xxs : 0)
  return (
    <View pointerEvents={interactive ? "box-none" : "none"} style={[$layer, { top }]}>
      {children}
    </View>
  )
}

export function ToastHost({ resetKey, children }: HostProps): ReactElement {
  const colors = useColors()
  const [toast, setToast] = useState<ToastOptions & { message: string }>()
  const [retry, setRetry] = useState<{ onPress(): void }>()
  const suspensions = useRef(0)
  const show = useCallback<ShowToast>((message, options) => {
    const shown = { message, ...options }
    setToast(shown)
    setRetry(options?.retry && suspensions.current === 0 ? { onPress: options.retry } : undefined)
    return () => setToast((current) => (current === shown ? undefined : current))
  }, [])
  const [retries] = useState<Retries>({
    withdraw: (only) =>
      setRetry((current) => (only && only !== current?.onPress ? current : undefined)),
    suspend() {
      suspensions.current++
      setRetry(undefined)
      return () => void suspensions.current--
    },
  })
  const hide = (): void => setToast(undefined)

  useEffect(() => setToast(undefined), [resetKey])
  useEffect(() => {
    if (!toast) return
    AccessibilityInfo.announceForAccessibility(toast.message)
    if (toast.failed) return
    const timer = setTimeout(() => setToast(undefined), toast.action ? 2 * SHOWN_MS : SHOWN_MS)
    return () => clearTimeout(timer)
  }, [toast])

  const action = retry ? { label: t("common.retry"), ...retry } : toast?.action
  const interactive = toast?.failed || !!action
  const $look: ViewStyle = {
    backgroundColor: colors.raised,
    borderColor: toast?.failed ? colors.danger : colors.control,
  }

  return (
    <ToastContext value={show}>
      <RetriesContext value={retries}>{children}</RetriesContext>
      {toast && (
        <Layer interactive={interactive}>
          <View role={toast.failed ? "alert" : "status"} style={[$toast, $look]}>
            <Row gap="sm">
              <Icon
                name={toast.failed ? "alert-circle-outline" : (toast.icon ?? "checkmark")}
                tone={toast.failed ? "danger" : "text"}
              />
              <Text fill>{toast.message}</Text>
              {interactive && (
                <IconButton icon="close" label={t("common.dismiss")} onPress={hide} />
              )}
            </Row>
            {action && (
              <Button
                compact
                label={action.label}
                onPress={() => {
                  hide()
                  action.onPress()
                }}
              />
            )}
          </View>
        </Layer>
      )}
    </ToastContext>
  )
}

const $layer: ViewStyle = {
  position: "absolute",
  left: spacing.md,
  right: spacing.md,
  alignItems: "center",
}
const $toast: ViewStyle = {
  width: "100%",
  maxWidth: sizes.dialog,
  gap: spacing.xs,
  padding: spacing.sm,
  borderWidth: 1,
  borderRadius: radius.card,
}
