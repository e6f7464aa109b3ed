import { JetBrainsMono_400Regular } from "@expo-google-fonts/jetbrains-mono/400Regular"
import { JetBrainsMono_400Regular_Italic } from "@expo-google-fonts/jetbrains-mono/400Regular_Italic"
import { JetBrainsMono_700Bold } from "@expo-google-fonts/jetbrains-mono/700Bold"
import { JetBrainsMono_700Bold_Italic } from "@expo-google-fonts/jetbrains-mono/700Bold_Italic"
import { PixelRatio, Platform, type TextStyle } from "react-native"

export const fontFiles = { JetBrainsMono_400Regular, JetBrainsMono_700Bold }
/** Only Markdown has italics, so these load when it first needs them. */
export const italicFiles = { JetBrainsMono_400Regular_Italic, JetBrainsMono_700Bold_Italic }

export const fonts = {
  regular: "JetBrainsMono_400Regular",
  bold: "JetBrainsMono_700Bold",
  italic: "JetBrainsMono_400Regular_Italic",
  boldItalic: "JetBrainsMono_700Bold_Italic",
} satisfies Record<string, keyof typeof fontFiles | keyof typeof italicFiles>

const face = (
  fontSize: number,
  lineHeight: number,
  fontFamily: string = fonts.regular,
): TextStyle => ({
  fontFamily,
  fontSize,
  lineHeight,
  // Ligatures would redraw what people typed, such as "->". React Native's renderer has no value
  // that turns them off, and logs an error for each of these.
  ...(Platform.OS === "web" && { fontVariant: ["no-common-ligatures", "no-contextual"] }),
})

/** How far the system's text size may enlarge text. What is large already needs less. */
export const maxFontScaleOf = (preset: keyof typeof typography): number =>
  preset === "figure" ? 1.25 : preset === "heading" ? 1.5 : 2

/** The system's text is so large that a row has no room for two things side by side. */
export const isTextLarge = (): boolean => PixelRatio.getFontScale() > 1.4

export const typography = {
  figure: face(36, 44, fonts.bold),
  heading: face(24, 34, fonts.bold),
  subheading: face(18, 26, fonts.bold),
  title: face(16, 24, fonts.bold),
  large: face(16, 24),
  strong: face(14, 21, fonts.bold),
  body: face(14, 21),
  caption: face(12, 18),
  overline: { ...face(12, 18), textTransform: "uppercase", letterSpacing: 1 },
} satisfies Record<string, TextStyle>
