const dark = {
  ground: "#000000",
  surface: "#09090b",
  raised: "#18181b",
  border: "#27272a",
  control: "#71717a",
  text: "#f4f4f5",
  secondary: "#d4d4d8",
  dim: "#a1a1aa",
  /** Text on a surface filled with `text`. */
  inverse: "#09090b",
  danger: "#f87171",
  scrim: "rgba(0, 0, 0, 0.7)",
}

export type Colors = typeof dark
export type Scheme = "dark" | "light"

export const SCHEME_CHOICES = ["dark", "light", "system"] as const
export type SchemeChoice = (typeof SCHEME_CHOICES)[number]

const light: Colors = {
  ...dark,
  ground: "#ffffff",
  surface: "#fafafa",
  raised: "#f4f4f5",
  border: "#e4e4e7",
  text: "#09090b",
  secondary: "#3f3f46",
  dim: "#52525b",
  inverse: "#fafafa",
  danger: "#b91c1c",
}

export const palettes: Record<Scheme, Colors> = { dark, light }

/** The colours that text and icons may take. */
export type Tone = keyof Pick<Colors, "text" | "secondary" | "dim" | "inverse" | "danger">
