import { api, NewFolder, type ToolkitFolder } from "@field-agency/core"

import { useDialogs, useWrite } from "@/hooks"
import { t } from "@/i18n"

import { useEntryMenu } from "./useEntryMenu"

interface FolderActions {
  create(parentId: string | null): void
  showMenu(folder: ToolkitFolder): void
}

export function useFolderActions(): FolderActions {
  const dialogs = useDialogs()
  const showMenu = useEntryMenu()
  const create = useWrite(api.folders.create, { quiet: true })
  const rename = useWrite(api.folders.update, { quiet: true })
  const move = useWrite(api.folders.update)
  const remove = useWrite(api.folders.remove)
  const nameField = { label: t("toolkit.folderName"), schema: NewFolder.shape.name }

  return {
    create: (parentId) =>
      dialogs.ask({
        ...nameField,
        title: t("toolkit.newFolder"),
        confirm: t("common.create"),
        save: (name) => create.run({ body: { name, parentId } }),
      }),
    showMenu(seen) {
      const { id, name, parentId } = seen
      showMenu({
        id,
        name,
        nameField,
        within: parentId,
        rename: (name) => rename.run({ params: { id }, body: { name }, seen }),
        move: (parentId) => move.run({ params: { id }, body: { parentId }, seen }),
        warning: async () => t("toolkit.deleteFolder"),
        remove: () => remove.run({ params: { id }, seen }),
      })
    },
  }
}
