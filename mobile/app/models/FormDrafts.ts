import type { Route } from "@react-navigation/native"

interface FormDraft {
  route: Route<string>
  values: unknown
  /** Deletes the copy on the device, if its form keeps one. */
  deleteStored(): void
}

/** The unsaved input of each open screen, by route key. See `useFormDraft`. */
export class FormDrafts {
  readonly open = new Map<string, FormDraft>()
  /** What was open at a crash, until its screen has opened again and taken it. */
  readonly recovered = new Map<string, FormDraft>()

  recover(): void {
    for (const [key, draft] of this.open) this.recovered.set(key, draft)
    this.open.clear()
  }

  dropRecovered(): void {
    for (const draft of this.recovered.values()) draft.deleteStored()
    this.recovered.clear()
  }

  keepOnly(routeKeys: (string | undefined)[]): void {
    for (const [key, draft] of this.open) {
      if (routeKeys.includes(key)) continue
      draft.deleteStored()
      this.open.delete(key)
    }
  }
}
