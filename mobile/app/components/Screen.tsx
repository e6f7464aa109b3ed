import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs"
import { NavigationContext, NavigationRouteContext } from "@react-navigation/native"
import { type ReactElement, type ReactNode, useContext, useEffect, useState } from "react"
import { BackHandler, Platform, View, type ViewStyle } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { $column, $fill, spacing, useColors, useMargin } from "@/theme"

import { Browser } from "./browser/Browser"
import { Button, type ButtonProps } from "./Button"
import { Header, type HeaderProps } from "./Header"
import { Keyboard } from "./keyboard/Keyboard"
import { OfflineBanner } from "./OfflineBanner"
import { PullToRefresh } from "./refresh/PullToRefresh"

export interface ScreenProps extends Partial<HeaderProps> {
  /** `scroll` pads and spaces its children. `fixed` leaves them the whole area, as a list needs. */
  preset?: "scroll" | "fixed"
  /** Stays in view under the header while the rest scrolls. */
  pinned?: ReactNode
  /** Pinned at the foot, above the keyboard. */
  footer?: ReactNode
  /** The primary button, which is the footer unless one is given. */
  mainAction?: ButtonProps | false
  /** Pulling it down reloads what is on screen. A `PagedList` does so by itself. */
  refreshes?: boolean
  /** In a wide window the footer follows the content, and is not left far below it. */
  snug?: boolean
  children?: ReactNode
}

/** What Back does: `own` if given, also for Android's button. A stack's first screen has none. */
function useBack(own: (() => void) | undefined): (() => void) | undefined {
  const navigation = useContext(NavigationContext)
  const route = useContext(NavigationRouteContext)
  useEffect(() => {
    if (!own || Platform.OS !== "android") return
    const button = BackHandler.addEventListener("hardwareBackPress", () => {
      if (!navigation?.isFocused()) return false
      own()
      return true
    })
    return () => button.remove()
  }, [navigation, own])

  if (own) return own
  if (!navigation || navigation.getState().routes[0]?.key === route?.key) return undefined
  return () => navigation.goBack()
}

export function Screen(props: ScreenProps): ReactElement {
  const { preset = "scroll", title, actions, pinned, mainAction, refreshes, children } = props
  const footer = props.footer || (mainAction && <Button preset="primary" {...mainAction} />)
  const colors = useColors()
  const insets = useSafeAreaInsets()
  const tabBarHeight = useContext(BottomTabBarHeightContext)
  const back = useBack(props.onBack)
  Browser.useTitleAndFocus(title)
  const snug = useMargin() > 0 && props.snug
  const [footerHeight, setFooterHeight] = useState(0)

  const $frame: ViewStyle = {
    backgroundColor: colors.ground,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: tabBarHeight === undefined ? insets.bottom : 0,
  }

  return (
    <View testID="screen" style={[$fill, $frame]}>
      <Browser.Form>
        {title !== undefined && <Header title={title} actions={actions} onBack={back} />}
        <OfflineBanner />
        {!!pinned && (
          <View style={{ borderBottomWidth: 1, borderColor: colors.border }}>{pinned}</View>
        )}
        {preset === "fixed" ? (
          <View style={[$fill, $column]}>{children}</View>
        ) : (
          <Keyboard.Scroll
            style={snug ? $snug : $fill}
            contentContainerStyle={[$column, $content]}
            clearance={footerHeight + spacing.xxl}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshes ? <PullToRefresh /> : undefined}
          >
            {children}
          </Keyboard.Scroll>
        )}
        {!!footer && (
          <Keyboard.Footer
            below={tabBarHeight ?? insets.bottom}
            style={{
              backgroundColor: colors.ground,
              borderTopWidth: snug ? 0 : 1,
              borderColor: colors.border,
            }}
          >
            <View
              style={[$column, $footer]}
              onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            >
              {footer}
            </View>
          </Keyboard.Footer>
        )}
      </Browser.Form>
    </View>
  )
}

const $snug: ViewStyle = { flexGrow: 0, flexShrink: 1 }
const $content: ViewStyle = { flexGrow: 1, gap: spacing.lg, padding: spacing.md }
const $footer: ViewStyle = {
  gap: spacing.xs,
  paddingHorizontal: spacing.md,
  paddingVertical: spacing.sm,
}
