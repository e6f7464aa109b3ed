import type { Task } from "@field-agency/core"
import { useState } from "react"

import { useSchemaForm } from "@/hooks"

import { namingDeleted, withRowIds, withTheirChanges } from "./agentRows"
import { type TypedShare, typedSharesOf, TypedTask } from "./typedTask"

/**
 * A task's form. Two managers' splits can each be valid and fail once merged: after that refusal,
 * `showTheirShares` brings the other's changes into the form.
 */
export function useTaskForm(task: Task | undefined) {
  const [seenLater, setSeenLater] = useState<Pick<Task, "shares" | "totalQty">>()
  const form = useSchemaForm(
    TypedTask,
    {
      title: task?.title ?? "",
      description: task?.description ?? "",
      dueDate: task?.dueDate ?? null,
      totalQty: String(task?.totalQty ?? ""),
      shares: task ? typedSharesOf(task) : [],
    },
    { record: task, dirty: !!seenLater },
  )
  const seen = form.seen && { ...form.seen, ...seenLater }
  const typed = (): TypedShare[] => form.getValues("shares")
  // A long split runs off the screen, so its error shows above the button.
  const problem = form.problem ?? form.formState.errors.shares?.message

  const withShares: typeof form = {
    ...form,
    seen,
    problem,
    showFailure: (failure) =>
      form.showFailure(
        namingDeleted(failure, (id) => typed().find(({ agentId }) => agentId === id)?.name),
      ),
    restore({ shares, ...fields }) {
      form.restore(fields)
      if (shares) form.restore({ shares: withRowIds(shares as TypedShare[], seen?.shares) })
    },
  }
  const merged =
    problem &&
    task &&
    seen &&
    withTheirChanges(typed(), typedSharesOf(seen), typedSharesOf(task), ["agentId", "name", "qty"])
  if (!merged) return { form: withShares }

  return {
    form: withShares,
    showTheirShares(): void {
      const { shares, totalQty } = task
      if (totalQty !== seen.totalQty) form.restore({ totalQty: String(totalQty ?? "") })
      form.restore({ shares: merged })
      form.clearErrors()
      setSeenLater({ shares, totalQty })
    },
  }
}
