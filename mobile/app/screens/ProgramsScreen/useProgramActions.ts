import { api, type ProgramSummary } from "@field-agency/core"

import { deleteAction } from "@/components"
import { type MenuAction, useConfirmedWrite } from "@/hooks"
import { t } from "@/i18n"
import { useDevice } from "@/models"
import { useAppNavigation } from "@/navigators"

import { useArchiving } from "./useArchiving"
import { useRetake } from "./useRetake"
import { useStartProgram } from "./useStartProgram"

interface ProgramActions {
  menu: (MenuAction | false)[]
  /** Also offered beside the notice that a program is archived. */
  restore?: MenuAction
}

/** A saved program's menu: retake, copy, archive or restore, and delete while it is unassigned. */
export function useProgramActions(program: ProgramSummary | undefined): ProgramActions {
  const navigation = useAppNavigation()
  const device = useDevice()
  const start = useStartProgram()
  const { archive, restore } = useArchiving()
  const retake = useRetake()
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
  const { assigned, notStarted, leftOut } = program.figures

  const restoring: MenuAction = {
    icon: "arrow-undo-outline",
    label: t("programs.restore"),
    needsConnection: true,
    onPress: () => restore(program),
  }
  const menu: ProgramActions["menu"] = [
    program.status === "published" &&
      assigned > notStarted && {
        icon: "refresh-outline",
        label: t("editor.effect.retake.title"),
        needsConnection: true,
        onPress: () => retake(program.id),
      },
    {
      icon: "copy-outline",
      label: t("programs.duplicate"),
      onPress: () => start.fromCopy(program.id),
    },
    program.status === "archived"
      ? restoring
      : {
          icon: "archive-outline",
          label: t("programs.archive.confirm"),
          needsConnection: true,
          onPress: () => archive(program),
        },
    assigned === 0 &&
      !leftOut &&
      deleteAction(remove.label, () => remove.run({ params, seen: program })),
  ]
  return { menu, restore: restoring }
}
