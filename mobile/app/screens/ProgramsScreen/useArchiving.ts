import { api, type ProgramSummary } from "@field-agency/core"

import { useDialogs, useToast, useWrite } from "@/hooks"
import { t } from "@/i18n"
import { useServices } from "@/services"
import { describeFailure } from "@/services/api"
import { joinParts } from "@/utils/format"

type Archiving = Record<"archive" | "restore", (program: ProgramSummary) => Promise<void>>

/** An archived induction is not required, so both actions first say whose readiness they change. */
export function useArchiving(): Archiving {
  const { api: client } = useServices()
  const dialogs = useDialogs()
  const toast = useToast()
  const archive = useWrite(api.programs.archive, { saved: t("programs.archivedDone") })
  const restore = useWrite(api.programs.restore, { saved: t("programs.restored") })

  /** Null if the server could not be asked. */
  async function countHeldBack({ id, type }: ProgramSummary): Promise<number | null> {
    if (type !== "induction") return 0
    const result = await client.call(api.programs.heldBack, { params: { id } })
    if (result.ok) return result.data.agents
    toast(describeFailure(result.failure), { failed: true })
    return null
  }

  const inputFor = ({ id, version }: ProgramSummary) => ({ params: { id }, body: { version } })

  return {
    async archive(program) {
      const count = await countHeldBack(program)
      if (count === null) return
      const words = t("programs.archive")
      const readiness = count > 0 && t("programs.archiveReadies", { count })
      const message = joinParts([readiness, words.message], "\n\n")
      if (await dialogs.confirm({ ...words, message })) await archive.run(inputFor(program))
    },
    async restore(program) {
      const count = await countHeldBack(program)
      if (count === null) return
      const message = t("editor.effect.stopBeingReady", { count })
      if (count === 0 || (await dialogs.confirm({ ...t("programs.restoring"), message })))
        await restore.run(inputFor(program))
    },
  }
}
