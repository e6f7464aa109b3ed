import type { Route } from "@react-navigation/native"

interface FormDraft {
  route: Route<string>
  values: unknown
}

/** The unsaved input of each open screen, by route key. It is held in memory only. */
export class FormDrafts {
  readonly open = new Map<string, FormDraft>()
  /** What was open at a crash, until its screen has opened again and taken it. */
  readonly recovered = new Map<string, FormDraft>()

  recover(): void {
    for (const [key, draft] of this.open) this.recovered.set(key, draft)
    this.open.clear()
  }

  keepOnly(routeKeys: (string | undefined)[]): void {
    for (const key of this.open.keys()) if (!routeKeys.includes(key)) this.open.delete(key)
  }
}
