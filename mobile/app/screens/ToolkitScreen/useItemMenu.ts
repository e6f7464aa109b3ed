import { api, NewLink, type ToolkitItem } from "@field-agency/core"

import { useDialogs, useOutbox, useToast, useWrite } from "@/hooks"
import { t } from "@/i18n"
import { useServices } from "@/services"
import { describeFailure, isTransient } from "@/services/api"
import { refersToUnsent } from "@/services/outbox/overlay"

import { usesOf } from "./ItemRow"
import { useEntryMenu } from "./useEntryMenu"

export function useItemMenu(onDeleted?: () => void): (item: ToolkitItem) => void {
  const { api: client } = useServices()
  const outbox = useOutbox()
  const dialogs = useDialogs()
  const toast = useToast()
  const showMenu = useEntryMenu()
  const edit = useWrite(api.toolkit.update, { quiet: true })
  const move = useWrite(api.toolkit.update)
  const remove = useWrite(api.toolkit.remove, { onDone: onDeleted })

  /** Asked afresh, since a colleague may have attached it a moment ago. */
  async function describeUses(id: string): Promise<string | null> {
    const result = await client.call(api.toolkit.get, { params: { id } })
    if (
      !result.ok &&
      (isTransient(result.failure) || refersToUnsent(outbox.list(), { params: { id } }))
    )
      return t("outbox.deleteUnchecked")
    if (!result.ok) {
      toast(describeFailure(result.failure), { failed: true })
      return null
    }
    const uses = usesOf(result.data).map((use) => `• ${use}`)
    if (uses.length === 0) return t("toolkit.deleteUnused")
    return [t("toolkit.deleteUsed"), "", ...uses].join("\n")
  }

  return (seen) => {
    const { id, title, folderId, url } = seen
    showMenu({
      id,
      name: title,
      within: folderId,
      nameField: { label: t("toolkit.itemTitle"), schema: NewLink.shape.title },
      rename: (title) => edit.run({ params: { id }, body: { title }, seen }),
      move: (folderId) => move.run({ params: { id }, body: { folderId }, seen }),
      warning: () => describeUses(id),
      remove: () => remove.run({ params: { id }, seen }),
      more: url !== null && {
        icon: "link-outline",
        label: t("toolkit.editLink"),
        onPress: () =>
          dialogs.ask({
            title: t("toolkit.editLink"),
            label: t("toolkit.link"),
            confirm: t("common.save"),
            preset: "url",
            initial: url,
            schema: NewLink.shape.url,
            save: (url) => edit.run({ params: { id }, body: { url }, seen }),
          }),
      },
    })
  }
}
