import type { Desk } from "./types"

export const desk: Desk = { useWindow() {}, useArrival() {}, recoverFocus() {} }
