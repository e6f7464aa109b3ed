import { Quantity, sharesOf, splitFault, TaskFields } from "@field-agency/core"
import * as z from "zod"

import { readWhole, TypedWhole } from "@/utils/typed"

const TypedShare = z.object({ agentId: z.string(), name: z.string(), qty: z.string() })
export type TypedShare = z.infer<typeof TypedShare>

export const readShares = (shares: TypedShare[]): { agentId: string; qty: number | null }[] =>
  shares.map(({ agentId, qty }) => ({ agentId, qty: readWhole(qty) }))

export const quantityFault = ({ qty }: TypedShare): string | undefined =>
  Quantity.nullable().safeParse(readWhole(qty)).error?.issues[0]?.message

/** Core's task, with quantities as they are typed. The split's faults all show under the split. */
export const TaskForm = TaskFields.extend({
  totalQty: TypedWhole.pipe(Quantity.nullable()),
  shares: sharesOf(TypedShare),
})
  .superRefine(({ totalQty, shares }, context) => {
    const message =
      shares.map(quantityFault).find(Boolean) ?? splitFault(totalQty, readShares(shares))
    if (message && shares.length > 0)
      context.addIssue({ code: "custom", path: ["shares"], message })
  })
  .transform((task) => ({ ...task, shares: readShares(task.shares) }))
