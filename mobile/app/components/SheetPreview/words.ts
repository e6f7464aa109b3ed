import type { RowPlace } from "@field-agency/core"

import { t } from "@/i18n"

const NAMED = 8

/** The first few, and how many more there are. */
export function listNames(names: string[]): string {
  const first = names.slice(0, NAMED).join(", ")
  return names.length > NAMED
    ? t("sheet.andMore", { names: first, count: names.length - NAMED })
    : first
}

export const describePlace = ({ sheet, row }: RowPlace): string =>
  sheet ? t("sheet.rowOf", { sheet, row }) : t("sheet.row", { row })
