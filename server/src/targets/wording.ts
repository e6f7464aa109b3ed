import type { TargetFields } from "@field-agency/core"

import type { Wording } from "../notices/wording"
import { spellDay } from "../system/time"

export const spellQuantity = (value: number, unit: string): string =>
  `${value.toLocaleString("en", { maximumFractionDigits: 6 })} ${unit}`

const goalOf = ({ goalValue, unit, periodStart, periodEnd }: TargetFields): string =>
  `Your goal is ${spellQuantity(goalValue, unit)}, from ${spellDay(periodStart)} to ${spellDay(periodEnd)}.`

export const targetWording = {
  assigned: (target: TargetFields): Wording => ({
    kind: "assignment",
    title: `New target: ${target.product}`,
    body: goalOf(target),
  }),
  changed: (target: TargetFields): Wording => ({
    kind: "assignment",
    title: `Changed target: ${target.product}`,
    body: goalOf(target),
  }),
  approved: (product: string, achieved: string): Wording => ({
    kind: "decision",
    title: `Approved: ${product}`,
    body: `Your result of ${achieved} was approved.`,
  }),
  returned: (product: string, note: string): Wording => ({
    kind: "decision",
    title: `Returned: ${product}`,
    body: `Your result was returned: ${note}\nYou can submit again.`,
  }),
}
