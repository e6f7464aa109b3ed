import { api } from "@field-agency/core"

import { useToast, useWrite } from "@/hooks"
import { t } from "@/i18n"
import { useConfirmEffect } from "@/screens/EditorScreen/useConfirmEffect"
import { useRoundOffer } from "@/screens/RoundScreen/useRoundOffer"
import { useServices } from "@/services"
import { describeFailure, type Result } from "@/services/api"

/** Asks which of a program's modules everyone takes again, and by when. */
export function useRetake(): (programId: string) => Promise<void> {
  const { api: client } = useServices()
  const toast = useToast()
  const confirmEffect = useConfirmEffect()
  const rounds = useRoundOffer()
  const retake = useWrite(api.programs.retake, { quiet: true })

  async function ask(id: string): Promise<Result<unknown> | null> {
    const params = { id }
    const progress = await client.call(api.programs.progress, { params })
    if (!progress.ok) return progress
    const { modules, program } = progress.data
    const { version } = program
    return confirmEffect(
      {
        kind: "retake",
        modules,
        suggestedIds: modules.map(({ id }) => id),
        preview: (moduleIds) =>
          client.call(api.programs.previewRetake, { params, body: { moduleIds, version } }),
      },
      (decision) => retake.run({ params, body: { ...decision, version } }),
    )
  }

  return async (id) => {
    const result = await ask(id)
    if (result?.ok === false) toast(describeFailure(result.failure), { failed: true })
    if (result?.ok) rounds.offer(t("editor.retake.done"), { kind: "assignment", aboutId: id })
  }
}
