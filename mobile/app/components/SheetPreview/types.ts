import type { SheetLayout, SheetOptions } from "@field-agency/core"

/** A choice shows at once, ahead of the preview that answers to it. */
export interface LayoutProps {
  layout: SheetLayout
  choices: Partial<SheetOptions>
  onChange(more: Partial<SheetOptions>): void
}
