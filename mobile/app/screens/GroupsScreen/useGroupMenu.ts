import { api, type Group, NewGroup } from "@field-agency/core"

import { useDialogs, useToast } from "@/components"
import { useConfirmedWrite, useLatest, useWrite } from "@/hooks"
import { t } from "@/i18n"
import { useAppNavigation } from "@/navigators"

/** Opens the menu that renames or deletes a group. */
export function useGroupMenu(group: Group | undefined): () => void {
  const navigation = useAppNavigation()
  const dialogs = useDialogs()
  const toast = useToast()
  const latest = useLatest(group)
  const update = useWrite(api.groups.update, { quiet: true })
  const remove = useConfirmedWrite(
    api.groups.remove,
    {
      title: t("groups.deleteTitle", { name: group?.name ?? "" }),
      message: t("groups.deleteMessage"),
      confirm: t("common.delete"),
    },
    () => {
      toast(t("groups.deleted"))
      navigation.goBack()
    },
  )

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

  return () =>
    group &&
    dialogs.menu({
      title: group.name,
      actions: [
        { icon: "create-outline", label: t("groups.rename"), onPress: () => rename(group) },
        {
          icon: "trash-outline",
          label: t("groups.delete"),
          destructive: true,
          onPress: () => remove.run({ params: { id: group.id } }),
        },
      ],
    })
}
