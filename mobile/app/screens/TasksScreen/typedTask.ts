import {
  type GivenShare,
  Quantity,
  sharesOf,
  splitFault,
  type Task,
  TaskFields,
  withWholeShare,
} from "@field-agency/core"
import * as z from "zod"

import { t } from "@/i18n"
import { readWhole, TypedWhole } from "@/utils/typed"

const TypedShare = z.object({
  id: z.string(),
  agentId: z.string().nullable(),
  name: z.string(),
  codeOrPhone: z.string().nullish(),
  qty: z.string(),
})
export type TypedShare = z.infer<typeof TypedShare>

/** A task's only share is left blank, so that it follows the total. */
export const typedSharesOf = ({ shares, totalQty }: Task): TypedShare[] =>
  shares.map(({ id, agentId, agentName, agentCodeOrPhone, qty }) => ({
    id,
    agentId,
    name: agentName ?? t("tasks.unassigned"),
    codeOrPhone: agentCodeOrPhone,
    qty: qty && qty !== totalQty ? String(qty) : "",
  }))

export const readShares = (shares: TypedShare[]): GivenShare[] =>
  shares.map(({ id, agentId, qty }) => ({ id, agentId, qty: readWhole(qty) }))

/** The split as it is saved. An agent who was taken off and put back still has their own share. */
export function sharesToSave(totalQty: number | null, typed: TypedShare[], seen?: Task) {
  const ids = new Map(seen?.shares.map(({ id, agentId }) => [agentId ?? id, id]))
  const shares = typed.map(({ id, agentId, name, qty }) => ({
    id: ids.get(agentId ?? id) ?? id,
    agentId,
    agentName: name,
    qty: readWhole(qty),
  }))
  return withWholeShare(totalQty, shares)
}

/** Who has begun a share that the new split leaves out. */
export function losingProgress({ shares }: Task, split: GivenShare[]): string[] {
  const kept = new Set(split.map(({ id, agentId }) => agentId ?? id))
  return shares
    .filter(({ id, agentId, status }) => status !== "open" && !kept.has(agentId ?? id))
    .map(({ agentName }) => agentName ?? t("tasks.unassigned"))
}

export const quantityError = ({ qty }: TypedShare): string | undefined =>
  Quantity.nullable().safeParse(readWhole(qty)).error?.issues[0]?.message

/** Names the first agent whom a new split gives less than they have done. */
export function progressError(
  task: Task,
  totalQty: number | null,
  shares: GivenShare[],
): string | undefined {
  const given = new Map(
    withWholeShare(totalQty, shares).map(({ id, agentId, qty }) => [agentId ?? id, qty]),
  )
  const short = task.shares.find(
    ({ id, agentId, doneQty }) => (given.get(agentId ?? id) ?? doneQty) < doneQty,
  )
  return (
    short &&
    t("tasks.belowDone", { name: short.agentName ?? t("tasks.unassigned"), done: short.doneQty })
  )
}

/** Core's task, with quantities as they are typed. The split's errors all show under the split. */
export const TypedTask = TaskFields.extend({
  totalQty: TypedWhole.pipe(Quantity.nullable()),
  shares: sharesOf(TypedShare),
}).superRefine(({ totalQty, shares }, context) => {
  const message =
    shares.map(quantityError).find(Boolean) ?? splitFault(totalQty, readShares(shares))
  if (message && shares.length > 0) context.addIssue({ code: "custom", path: ["shares"], message })
})
