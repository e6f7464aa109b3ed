import { api, type ProgramSummary } from "@field-agency/core"

import { deleteAction } from "@/components"
import { type MenuAction, useConfirmedWrite, useWrite } from "@/hooks"
import { t } from "@/i18n"
import { useDevice } from "@/models"
import { useAppNavigation } from "@/navigators"

import { useStartProgram } from "./useStartProgram"

interface ProgramActions {
  menu: (MenuAction | false)[]
  /** Also offered beside the notice that a program is archived. */
  restore?: MenuAction
}

/** A saved program's menu: copy, archive or restore, and delete while it is unassigned. */
export function useProgramActions(program: ProgramSummary | undefined): ProgramActions {
  const navigation = useAppNavigation()
  const device = useDevice()
  const start = useStartProgram()
  const archive = useConfirmedWrite(api.programs.archive, {
    ...t("programs.archive"),
    destructive: false,
    saved: t("programs.archivedDone"),
  })
  const restore = useWrite(api.programs.restore, { saved: t("programs.restored") })
  const remove = useConfirmedWrite(api.programs.remove, {
    ...t("programs.remove"),
    saved: t("programs.removed"),
    onDone() {
      navigation.popTo("Programs", { type: program?.type })
      if (program) device.personal.drafts.discard(program.id)
    },
  })
  if (!program) return { menu: [] }

  const params = { id: program.id }
  const body = { version: program.version }

  const restoring: MenuAction = {
    icon: "arrow-undo-outline",
    label: t("programs.restore"),
    needsConnection: true,
    onPress: () => restore.run({ params, body }),
  }
  const menu: ProgramActions["menu"] = [
    {
      icon: "copy-outline",
      label: t("programs.duplicate"),
      onPress: () => start.fromCopy(program.id),
    },
    program.status === "archived"
      ? restoring
      : {
          icon: "archive-outline",
          label: archive.label,
          needsConnection: true,
          onPress: () => archive.run({ params, body }),
        },
    program.figures.assigned === 0 &&
      deleteAction(remove.label, () => remove.run({ params, seen: program })),
  ]
  return { menu, restore: restoring }
}
