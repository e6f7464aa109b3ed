// An entry point of its own, since libphonenumber is large and Home reads no phone number.
import { isSupportedCountry, parsePhoneNumberFromString } from "libphonenumber-js/min"
import * as z from "zod"

import { AgentFields } from "./schemas/agents"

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

/** An agent's fields, with the phone read as it is typed in `country`. */
export const agentFieldsIn = (country: string | null) =>
  AgentFields.extend({
    phone: AgentFields.shape.phone.transform((typed, { issues }) => {
      const phone = toE164(typed, country)
      if (!phone) issues.push({ code: "custom", message: INVALID_PHONE, input: typed })
      return phone ?? z.NEVER
    }),
  })
