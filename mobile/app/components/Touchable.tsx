import type { ReactElement } from "react"
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native"

import { sizes, useColors } from "@/theme"

export interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>
  /** A filled control fades when pressed; any other gets a raised ground. */
  filled?: boolean
}

/** The base of everything that can be tapped: large enough for a thumb, and visibly pressed. */
export function Touchable({ style, filled, ...rest }: TouchableProps): ReactElement {
  const colors = useColors()
  const $pressed = filled ? $faded : { backgroundColor: colors.border }
  return (
    <Pressable
      role="button"
      {...rest}
      style={({ pressed }) => [$target, style, pressed && $pressed]}
    />
  )
}

const $target: ViewStyle = { minHeight: sizes.touch, minWidth: sizes.touch }
/** Moves the focus ring outside a control, where a fill or text would hide it inside. */
export const $ringOutside: ViewStyle = { outlineOffset: 2 }
const $faded: ViewStyle = { opacity: 0.7 }
