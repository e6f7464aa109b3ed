export const spacing = {
  none: 0,
  hair: 2,
  xxs: 4,
  xs: 8,
  sm: 12,
  md: 16,
  lg: 24,
  xl: 32,
  xxl: 48,
  huge: 64,
} as const
export type Space = keyof typeof spacing

export const radius = { control: 4, card: 8, chat: 10, dialog: 18 } as const

export const sizes = {
  touch: 44,
  field: 48,
  bar: 56,
  dialog: 500,
  column: 720,
  sideBar: 176,
} as const

/** One centred column, so that a wide window reads like a phone. */
export const $column = { width: "100%", maxWidth: sizes.column, alignSelf: "center" } as const
export const $fill = { flex: 1 } as const
export const $centre = { alignItems: "center", justifyContent: "center" } as const
