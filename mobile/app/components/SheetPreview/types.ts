import type { SheetLayout, SheetOptions } from "@field-agency/core"

/** A choice shows at once, before the preview for it has loaded. */
export interface LayoutProps {
  layout: SheetLayout
  choices: Partial<SheetOptions>
  onChange(more: Partial<SheetOptions>): void
}
