import { api, type Program } from "@field-agency/core"
import { compareStructural } from "mobx"

import { useWrite } from "@/hooks"
import type { Content, ProgramDraft } from "@/models"
import { useServices } from "@/services"
import { isRefusal, type Result } from "@/services/api"

import type { Proposal } from "./EffectDialog"
import { useConfirmEffect } from "./useConfirmEffect"

/** `conflict` holds what a colleague saved first. Null: the manager backed out. */
export type Saving = Result<Program | undefined> | { conflict: Program } | null

/** A retake is suggested for the modules whose text, attachment or quiz has changed. */
function compareModules(
  before: Content["modules"],
  after: Content["modules"],
  offersRetake: boolean,
): Pick<Proposal, "modules" | "suggestedIds" | "addsModules"> {
  const earlier = new Map(before.map((module) => [module.id, module]))
  const modules = after.filter(({ id }) => earlier.has(id))
  const changed = modules.filter(
    (module) => !compareStructural(module, { ...earlier.get(module.id), title: module.title }),
  )
  return {
    modules,
    suggestedIds: offersRetake ? changed.map(({ id }) => id) : [],
    addsModules: modules.length < after.length,
  }
}

/** Saves a draft, once the manager has confirmed its effect on the assigned agents. */
export function useSaveDraft(
  draft: ProgramDraft,
  /** The program has no assignments, so an edit needs no preview and may be queued. */
  mayQueue: boolean,
  isPublished: boolean,
): () => Promise<Saving> {
  const { api: client } = useServices()
  const confirmEffect = useConfirmEffect()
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
    return confirmEffect(
      {
        kind: "edit",
        ...compareModules(draft.base?.modules ?? [], content.modules, isPublished),
        preview: (retakeModuleIds) =>
          client.call(api.programs.previewEdit, {
            params,
            body: { ...input.body, retakeModuleIds },
          }),
      },
      ({ moduleIds, dueDate, effect }) =>
        update.run({
          params,
          body: { ...input.body, retakeModuleIds: moduleIds, reopenedDueDate: dueDate, effect },
        }),
    )
  }

  async function save(version = draft.version): Promise<Saving> {
    const content = draft.snapshot
    const result = await send(content, version)
    if (result?.ok) draft.markSaved(result.data, content)
    if (!result || result.ok || !isRefusal(result.failure, 404, 409)) return result

    // The program was changed, was deleted, or was saved by a request whose answer never came.
    const latest = await client.call(api.programs.get, { params })
    if (!latest.ok) return isRefusal(latest.failure, 404) && version !== null ? save(null) : result
    draft.follow(latest.data)
    if (draft.version !== latest.data.version) return { conflict: latest.data }
    if (!draft.unsaved) return latest
    return draft.version === version ? result : save()
  }

  return () => save()
}
