import Ionicons from "@expo/vector-icons/Ionicons"
import type { ReactElement } from "react"

import { type IconName, type Tone, useColors } from "@/theme"

interface IconProps {
  name: IconName
  size?: number
  tone?: Tone
}

export const iconFont = Ionicons.font

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, tone = "text" }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[tone]} />
}
