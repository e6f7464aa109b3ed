// A browser knows these names, which spares its first load the phone's lists.
import { COUNTRY_CODES, CURRENCY_CODES } from "@field-agency/core"

function namesOf(codes: readonly string[], type: Intl.DisplayNamesType): Record<string, string> {
  // eslint-disable-next-line no-restricted-properties -- Hermes never runs this twin.
  const names = new Intl.DisplayNames("en", { type })
  const named = codes.map((code) => [code, names.of(code) ?? code] as const)
  return Object.fromEntries(named.sort(([, one], [, other]) => one.localeCompare(other)))
}

export const CURRENCY_NAMES = namesOf(CURRENCY_CODES, "currency")
export const COUNTRY_NAMES = namesOf(COUNTRY_CODES, "region")
