import { api, type EditEffect, type Program } from "@field-agency/core"

import { useWrite } from "@/hooks"
import type { Content, ProgramDraft } from "@/models"
import { useServices } from "@/services"
import { isRefusal, type Result } from "@/services/api"

/** `conflict` holds what a colleague saved first. Null: the manager backed out. */
export type Saving = Result<Program | undefined> | { conflict: Program } | null

/** Saves a draft, once `approve` has confirmed its effect on the assigned agents. */
export function useSaveDraft(
  draft: ProgramDraft,
  /** The program has no assignments, so an edit needs no preview and may be queued. */
  mayQueue: boolean,
  approve: (effect: EditEffect, changed: boolean) => Promise<boolean>,
): () => Promise<Saving> {
  const { api: client } = useServices()
  const create = useWrite(api.programs.create, { quiet: true })
  const update = useWrite(api.programs.update, { quiet: true, now: !mayQueue })
  const { id } = draft
  const params = { id }

  async function send(
    content: Content,
    version: number | null,
  ): Promise<Result<Program | undefined> | null> {
    if (version === null) return create.run({ body: { id, ...content } })
    const input = { params, body: { ...content, version } }
    if (mayQueue) return update.run(input)
    // The server saves only with the effect that was shown, so a new effect is shown in its turn.
    for (let shown = false; ;) {
      const preview = await client.call(api.programs.previewEdit, input)
      if (!preview.ok) return preview
      const effect = preview.data
      if (effect.assigned > 0) {
        if (!(await approve(effect, shown))) return null
        shown = true
      }
      const result = await update.run({ params, body: { ...input.body, effect } })
      if (!isEffectChanged(result)) return result
    }
  }

  async function save(version = draft.version): Promise<Saving> {
    const content = draft.snapshot
    const result = await send(content, version)
    if (result?.ok) draft.markSaved(result.data, content)
    if (!result || result.ok || !isRefusal(result.failure, 404, 409)) return result

    // The program moved on, was deleted, or was saved by a request whose answer never came.
    const latest = await client.call(api.programs.get, { params })
    if (!latest.ok) return isRefusal(latest.failure, 404) && version !== null ? save(null) : result
    draft.follow(latest.data)
    if (draft.version !== latest.data.version) return { conflict: latest.data }
    if (!draft.unsaved) return latest
    return draft.version === version ? result : save()
  }

  return () => save()
}

const isEffectChanged = (result: Result<unknown>): boolean =>
  !result.ok && result.failure.kind === "refused" && result.failure.code === "effect_changed"
