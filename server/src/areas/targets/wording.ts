import type { TargetFields } from "@field-agency/core"

import type { Wording } from "#notices"
import { formatDay } from "#platform"

export const spellQuantity = (value: number, unit: string): string =>
  `${value.toLocaleString("en", { maximumFractionDigits: 6 })} ${unit}`

const goalOf = ({ goalValue, unit, periodStart, periodEnd }: TargetFields): string =>
  `Your goal is ${spellQuantity(goalValue, unit)}, from ${formatDay(periodStart)} to ${formatDay(periodEnd)}.`

export const targetWording = {
  assigned: (target: TargetFields & { id: string }): Wording => ({
    kind: "assignment",
    topic: "target",
    topicId: target.id,
    title: `New target: ${target.product}`,
    body: goalOf(target),
  }),
  changed: (target: TargetFields & { id: string }): Wording => ({
    kind: "assignment",
    topic: "target",
    topicId: target.id,
    title: `Changed target: ${target.product}`,
    body: goalOf(target),
  }),
  approved: (product: string, achieved: string): Wording => ({
    kind: "decision",
    title: `Approved: ${product}`,
    body: `Your result of ${achieved} was approved.`,
  }),
  returned: (targetId: string, product: string, note: string): Wording => ({
    kind: "decision",
    topic: "returned_result",
    topicId: targetId,
    title: `Returned: ${product}`,
    body: `Your result was returned: ${note}\nYou can submit again.`,
  }),
}
