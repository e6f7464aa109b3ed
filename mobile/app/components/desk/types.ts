import type { Scheme } from "@/theme"

/** What a browser needs for a keyboard and a mouse. A phone's system sees to its own. */
export interface Desk {
  /** Listens to keys and the wheel, and gives the page around the app its colours. */
  useWindow(scheme: Scheme): void
  /** Whenever the calling screen comes to the front, it names the window and takes the focus. */
  useArrival(title: string | undefined): void
  /** Call when the focused control may have gone. The focus returns to where it last was. */
  recoverFocus(): void
}
