import { pictureKeysIn, withoutPictures } from "@field-agency/core"
import { observer } from "mobx-react-lite"
import { AccessibilityInfo } from "react-native"
import * as z from "zod"

import { deleteAction, ListRow, moreAction, StatusLabel } from "@/components"
import { useDialogs, useToast } from "@/hooks"
import { t } from "@/i18n"
import { type DraftModule, type ProgramDraft, shortened } from "@/models"
import { useAppNavigation } from "@/navigators"
import { joinParts } from "@/utils/format"

function describeModule({ body, toolkitItemId, quiz }: DraftModule): string {
  const pictures = pictureKeysIn(body).length
  const count = withoutPictures(body).match(/[^\s#*>-]\S*/g)?.length ?? 0
  return joinParts([
    count > 0 ? t("editor.module.words", { count }) : !pictures && t("editor.module.noText"),
    pictures > 0 && t("editor.module.pictures", { count: pictures }),
    toolkitItemId && t("editor.module.attachment"),
    quiz && t("editor.module.quiz"),
  ])
}

interface ModuleRowProps {
  draft: ProgramDraft
  module: DraftModule
  at: number
  error: string | undefined
}

export const ModuleRow = observer(function ModuleRow({ draft, module, at, error }: ModuleRowProps) {
  const navigation = useAppNavigation()
  const dialogs = useDialogs()
  const toast = useToast()
  const { modules } = draft.content
  const title = module.title.trim() || t("editor.module.untitled")

  function move(to: number): void {
    draft.moveModule(at, to)
    AccessibilityInfo.announceForAccessibility(t("editor.module.moved", { title, at: to + 1 }))
  }

  async function askPosition(count: number): Promise<void> {
    const label = t("editor.module.positionLabel", { count })
    const typed = await dialogs.ask({
      title: t("editor.module.moveTo"),
      label,
      preset: "number",
      schema: z
        .string()
        .refine((text) => /^\d+$/.test(text) && +text >= 1 && +text <= count, label),
      confirm: t("editor.module.move"),
    })
    if (typed) move(Number(typed) - 1)
  }

  function remove(): void {
    draft.remove(modules, module)
    const after = draft.snapshot
    // Undo does nothing after a later edit, since it would undo that edit instead.
    const onPress = (): unknown => draft.snapshot === after && draft.undo()
    toast(t("editor.module.removed"), { action: { label: t("editor.undo"), onPress } })
  }

  const openMenu = (): Promise<void> =>
    dialogs.menu({
      title,
      actions: [
        at > 0 && { icon: "arrow-up", label: t("editor.module.up"), onPress: () => move(at - 1) },
        at < modules.length - 1 && {
          icon: "arrow-down",
          label: t("editor.module.down"),
          onPress: () => move(at + 1),
        },
        modules.length > 2 && {
          icon: "swap-vertical",
          label: t("editor.module.moveTo"),
          onPress: () => askPosition(modules.length),
        },
        !draft.full && {
          icon: "copy-outline",
          label: t("editor.module.duplicate"),
          onPress: () =>
            draft.duplicateModule(at, t("programs.copyOf", { title: shortened(title) })),
        },
        deleteAction(t("common.remove"), remove),
      ],
    })

  return (
    <ListRow
      flush
      title={`${at + 1}. ${title}`}
      subtitle={describeModule(module)}
      onPress={() =>
        navigation.navigate("ModuleEditor", { programId: draft.id, moduleId: module.id })
      }
      action={moreAction(t("editor.module.actions", { title }), openMenu)}
    >
      {!!error && <StatusLabel icon="alert-circle-outline" tone="danger" label={error} />}
    </ListRow>
  )
})
