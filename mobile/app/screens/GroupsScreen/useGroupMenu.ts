import { api, type Group, NewGroup } from "@field-agency/core"

import { useDialogs, useToast } from "@/components"
import { useLatest, useWrite } from "@/hooks"
import { t } from "@/i18n"
import { useAppNavigation } from "@/navigators"

/** Opens the menu that renames or deletes a group. */
export function useGroupMenu(group: Group | undefined): () => void {
  const navigation = useAppNavigation()
  const dialogs = useDialogs()
  const toast = useToast()
  const latest = useLatest(group)
  const update = useWrite(api.groups.update, { quiet: true })
  const remove = useWrite(api.groups.remove, {
    onDone() {
      toast(t("groups.deleted"))
      navigation.goBack()
    },
  })

  function rename({ id, name: initial }: Group): void {
    void dialogs.ask({
      title: t("groups.rename"),
      label: t("groups.name"),
      schema: NewGroup.shape.name,
      initial,
      confirm: t("common.rename"),
      save: (name) => update.run({ params: { id }, body: { name, version: latest()?.version } }),
    })
  }

  async function confirmDelete({ id, name }: Group): Promise<void> {
    const confirmed = await dialogs.confirm({
      title: t("groups.deleteTitle", { name }),
      message: t("groups.deleteMessage"),
      confirm: t("common.delete"),
      destructive: true,
    })
    if (confirmed) await remove.run({ params: { id } })
  }

  return () =>
    group &&
    dialogs.menu({
      title: group.name,
      actions: [
        { icon: "pencil-outline", label: t("groups.rename"), onPress: () => rename(group) },
        {
          icon: "trash-outline",
          label: t("groups.delete"),
          destructive: true,
          onPress: () => confirmDelete(group),
        },
      ],
    })
}
