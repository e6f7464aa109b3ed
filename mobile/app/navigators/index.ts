export type { ScreenProps } from "./types"
export { useAppNavigation } from "./useAppNavigation"
