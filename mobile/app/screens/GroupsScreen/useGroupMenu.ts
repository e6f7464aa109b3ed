import { api, type Group, NewGroup } from "@field-agency/core"

import { deleteAction, editAction } from "@/components"
import { useConfirmedWrite, useDialogs, useWrite } from "@/hooks"
import { t } from "@/i18n"
import { useAppNavigation } from "@/navigators"

/** Opens the menu that renames or deletes a group. */
export function useGroupMenu(group: Group | undefined): () => void {
  const navigation = useAppNavigation()
  const dialogs = useDialogs()
  const update = useWrite(api.groups.update, { quiet: true })
  const remove = useConfirmedWrite(api.groups.remove, {
    title: t("groups.deleteTitle", { name: group?.name ?? "" }),
    message: t("groups.deleteMessage"),
    confirm: t("common.delete"),
    saved: t("groups.deleted"),
    onDone: () => navigation.goBack(),
  })

  function rename(seen: Group): void {
    void dialogs.ask({
      title: t("groups.rename"),
      label: t("groups.name"),
      schema: NewGroup.shape.name,
      initial: seen.name,
      confirm: t("common.rename"),
      save: (name) => update.run({ params: { id: seen.id }, body: { name }, seen }),
    })
  }

  return () =>
    group &&
    dialogs.menu({
      title: group.name,
      actions: [
        editAction(t("groups.rename"), () => rename(group)),
        deleteAction(t("groups.delete"), () =>
          remove.run({ params: { id: group.id }, seen: group }),
        ),
      ],
    })
}
