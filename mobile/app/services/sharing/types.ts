/** Passing text to other apps. Each rejects if it could not be done. */
export interface Sharing {
  copy(text: string): Promise<void>
  /** Opens the share sheet. Where there is none, the text is copied. */
  share(text: string): Promise<"shared" | "copied">
  /** Opens a `tel:` or `mailto:` address. */
  open(url: string): Promise<unknown>
}
