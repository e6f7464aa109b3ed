import { TypedNumber } from "@field-agency/core"

import { html, type Html } from "../../platform/http/html"
import { latinDigits } from "../../shared/sheets/cells"
import { announcement } from "./parts"

/** What was posted and not saved, to be shown again. */
export interface Refused {
  typed: string
  message: string
}

/** NaN where it is no number. A Hindi keyboard may type its own digits. */
export const readNumber = (typed: string): number => TypedNumber.parse(latinDigits(typed))

interface NumberField {
  label: string
  keypad: "numeric" | "decimal"
  value: number | null
  refused?: Refused
}

export const numberField = ({ label, keypad, value, refused }: NumberField): Html =>
  html`<label class="field"
      >${label}
      <input
        name="value"
        inputmode="${keypad}"
        required
        maxlength="30"
        pattern="[\\p{Nd}., ]+"
        autocomplete="off"
        value="${refused?.typed ?? value}"
    /></label>
    ${refused && announcement("alert", refused.message)}`
