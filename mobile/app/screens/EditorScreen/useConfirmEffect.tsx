import { addDays, type Day } from "@field-agency/core"

import { useDialogs, useMe } from "@/hooks"
import { refusalOf, type Result } from "@/services/api"

import { type Decision, EffectDialog, type Proposal } from "./EffectDialog"

const SUGGESTED_DAYS = 14

/** Resolves to null if the manager backed out. */
type ConfirmEffect = <Saved>(
  proposal: Proposal,
  save: (decision: Decision) => Promise<Result<Saved>>,
) => Promise<Result<Saved> | null>

/** Saves a change once the manager has seen its effect, unless no agent holds the program. */
export function useConfirmEffect(): ConfirmEffect {
  const dialogs = useDialogs()
  const { today } = useMe()
  return async (proposal, save) => {
    let choice: { moduleIds: string[]; dueDate: Day | null } = {
      moduleIds: proposal.kind === "retake" ? proposal.suggestedIds : [],
      dueDate: addDays(today, SUGGESTED_DAYS),
    }
    // The server saves only with the effect that was shown, so ask again if it has changed.
    for (let changed = false; ; changed = true) {
      const preview = await proposal.preview(choice.moduleIds)
      if (!preview.ok) return preview
      const initial = { ...choice, effect: preview.data }
      const decision =
        preview.data.assigned === 0
          ? { ...initial, dueDate: null }
          : await dialogs.show<Decision | null>((onAnswer) => (
              <EffectDialog {...{ proposal, initial, today, changed, onAnswer }} />
            ))
      if (!decision) return null
      const result = await save(decision)
      if (refusalOf(result)?.code !== "effect_changed") return result
      choice = decision
    }
  }
}
