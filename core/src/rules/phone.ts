import { getCountries, isSupportedCountry, parsePhoneNumberFromString } from "libphonenumber-js/min"

export const COUNTRY_CODES: readonly string[] = getCountries()

export const INVALID_PHONE =
  "Enter a valid phone number. One from abroad starts with + and its code."

/** The E.164 form of a number as people type it in `country`, or null if it cannot be dialled. */
export function toE164(typed: string, country: string | null): string | null {
  const defaultCountry = country && isSupportedCountry(country) ? country : undefined
  // Phones wrap a copied number in invisible direction marks.
  const visible = typed.replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, "")
  const text = visible.trim().replace(/^\(\+(\d+)\)/, "+$1")
  const phone = parsePhoneNumberFromString(text, { defaultCountry, extract: false })
  return phone?.isValid() && !phone.ext ? phone.number : null
}

/** A national currency's ISO 4217 code begins with its country's code. */
export function countryOfCurrency(currency: string): string | null {
  const country = currency.slice(0, 2)
  return isSupportedCountry(country) ? country : null
}
