import type { Day, EditEffect, Module } from "@field-agency/core"
import { type ReactElement, useRef, useState } from "react"

import { Banner, Caption, Dialog, DialogChoices, SwitchEntry } from "@/components"
import { t } from "@/i18n"
import { DueDateEntry, dueDateError } from "@/screens/ProgressScreen/DueDateDialog"
import { describeFailure, type Result } from "@/services/api"

import { EffectSummary } from "./EffectSummary"
import { RetakeModules } from "./RetakeModules"

/** An edit or a retake that the manager has yet to confirm. */
export interface Proposal {
  kind: "edit" | "retake"
  /** The modules that can be retaken. */
  modules: Pick<Module, "id" | "title">[]
  /** Ticked to begin with. An edit offers a retake only if it has some to suggest. */
  suggestedIds: string[]
  /** It has new modules, which those who had finished need a due date for. */
  addsModules?: boolean
  preview(moduleIds: string[]): Promise<Result<EditEffect>>
}

export interface Decision {
  /** Everyone takes these again. */
  moduleIds: string[]
  dueDate: Day | null
  effect: EditEffect
}

interface EffectDialogProps {
  proposal: Proposal
  initial: Decision
  today: Day
  /** The figures have changed since they were last confirmed. */
  changed: boolean
  onAnswer(decision: Decision | null): void
}

/** Shows how a change will affect agents before it is saved, with the choices that alter that. */
export function EffectDialog(props: EffectDialogProps): ReactElement {
  const { proposal, initial, today, changed, onAnswer } = props
  const { kind, modules, suggestedIds } = proposal
  const [retakes, setRetakes] = useState(initial.moduleIds.length > 0)
  const [moduleIds, setModuleIds] = useState(initial.moduleIds)
  const [dueDate, setDueDate] = useState(initial.dueDate)
  const [effect, setEffect] = useState(initial.effect)
  const [loading, setLoading] = useState(false)
  const [failure, setFailure] = useState<string>()
  const [dateError, setDateError] = useState<string>()
  const latestChoice = useRef(moduleIds)

  async function choose(ids: string[]): Promise<void> {
    latestChoice.current = ids
    setModuleIds(ids)
    setFailure(undefined)
    const previews = kind === "edit" || ids.length > 0
    setLoading(previews)
    if (!previews) return
    const result = await proposal.preview(ids)
    if (latestChoice.current !== ids) return
    setLoading(false)
    if (result.ok) setEffect(result.data)
    else setFailure(describeFailure(result.failure))
  }

  const lacksModules = retakes && moduleIds.length === 0
  const isKnown = !lacksModules && !failure
  const givesWork = retakes
    ? effect.reopened + effect.percentChanges > 0
    : !!proposal.addsModules && effect.reopened > 0

  function confirm(): void {
    if (failure) return void choose(moduleIds)
    if (lacksModules) return setFailure(t("editor.retake.pickOne"))
    const error = givesWork ? dueDateError(dueDate) : undefined
    setDateError(error)
    if (!error) onAnswer({ moduleIds, dueDate: givesWork ? dueDate : null, effect })
  }

  const decline = (): void => onAnswer(null)
  const words = t(`editor.effect.${kind}`)
  return (
    <Dialog
      title={words.title}
      message={t("editor.effect.holders", { count: effect.assigned })}
      onClose={decline}
    >
      {changed && <Banner message={t("editor.effect.changed")} />}
      {kind === "edit" && suggestedIds.length > 0 && (
        <SwitchEntry
          {...t("editor.retake.offer")}
          value={retakes}
          onChange={(on) => {
            setRetakes(on)
            void choose(on ? suggestedIds : [])
          }}
        />
      )}
      {retakes && <RetakeModules modules={modules} value={moduleIds} onChange={choose} />}
      {failure && <Banner preset="error" message={failure} />}
      {isKnown && <EffectSummary effect={effect} />}
      {isKnown && givesWork && (
        <DueDateEntry today={today} value={dueDate} error={dateError} onChange={setDueDate} />
      )}
      <Caption>{t(retakes ? "editor.retake.note" : "editor.effect.note")}</Caption>
      <DialogChoices
        guardKey={JSON.stringify(effect)}
        confirm={failure && !lacksModules ? t("common.retry") : words.confirm}
        cancel={words.cancel}
        loading={loading}
        onConfirm={confirm}
        onCancel={decline}
      />
    </Dialog>
  )
}
