import {
  api,
  NewFolder,
  NewLink,
  type ToolkitFolder,
  type ToolkitItem,
  type ToolkitItemDetail,
} from "@field-agency/core"

import { deleteAction, editAction } from "@/components"
import { useDialogs, useOutbox, useToast, useWrite, type WriteOutcome } from "@/hooks"
import { t } from "@/i18n"
import { useServices } from "@/services"
import { describeFailure, isTransient } from "@/services/api"
import { refersToUnsent } from "@/services/outbox/overlay"

import { usesOf } from "./ItemRow"
import { type Place, placesUnder, useFolders } from "./useFolders"

export type Entry = ToolkitFolder | ToolkitItem
type Outcome = WriteOutcome<(typeof api)["folders" | "toolkit"]["update" | "remove"]>

export const isItem = (entry: Entry): entry is ToolkitItem => "kind" in entry
export const nameOf = (entry: Entry): string => (isItem(entry) ? entry.title : entry.name)
export const FOLDER_NAME = { label: t("toolkit.folderName"), schema: NewFolder.shape.name }
const ITEM_TITLE = { label: t("toolkit.itemTitle"), schema: NewLink.shape.title }

function describeUses(item: ToolkitItemDetail): string {
  const uses = usesOf(item).map((use) => `• ${use}`)
  return uses.length ? [t("toolkit.deleteUsed"), "", ...uses].join("\n") : t("toolkit.deleteUnused")
}

/** Opens the menu that renames, moves or deletes a folder or an item. */
export function useEntryMenu(onItemDeleted?: () => void): (entry: Entry) => void {
  const { api: client } = useServices()
  const { data: folders = [] } = useFolders()
  const outbox = useOutbox()
  const dialogs = useDialogs()
  const toast = useToast()
  const editItem = useWrite(api.toolkit.update, { quiet: true })
  const moveItem = useWrite(api.toolkit.update)
  const removeItem = useWrite(api.toolkit.remove, { onDone: onItemDeleted })
  const editFolder = useWrite(api.folders.update, { quiet: true })
  const moveFolder = useWrite(api.folders.update)
  const removeFolder = useWrite(api.folders.remove)

  function report(outcome: Outcome, saved: string): void {
    if (!outcome.ok) return
    if (outcome.status === "saved") toast(saved)
    if (outcome.status === "queued") toast(t("outbox.queued"), { icon: "time-outline" })
  }

  const rename = (seen: Entry): unknown =>
    dialogs.ask({
      ...(isItem(seen) ? ITEM_TITLE : FOLDER_NAME),
      title: t("common.rename"),
      confirm: t("common.save"),
      initial: nameOf(seen),
      save: (name) =>
        isItem(seen)
          ? editItem.run({ params: { id: seen.id }, body: { title: name }, seen })
          : editFolder.run({ params: { id: seen.id }, body: { name }, seen }),
    })

  const editLink = (seen: ToolkitItem): unknown =>
    dialogs.ask({
      title: t("toolkit.editLink"),
      label: t("toolkit.link"),
      confirm: t("common.save"),
      preset: "url",
      initial: seen.url ?? "",
      schema: NewLink.shape.url,
      save: (url) => editItem.run({ params: { id: seen.id }, body: { url }, seen }),
    })

  async function move(seen: Entry, to: Place): Promise<void> {
    const params = { id: seen.id }
    const outcome = await (isItem(seen)
      ? moveItem.run({ params, body: { folderId: to.id }, seen })
      : moveFolder.run({ params, body: { parentId: to.id }, seen }))
    report(outcome, t("toolkit.moved", { name: to.path }))
  }

  function askWhereTo(entry: Entry): void {
    const current = isItem(entry) ? entry.folderId : entry.parentId
    const top = { id: null, path: t("toolkit.title") }
    const places = [top, ...placesUnder(top, folders, entry.id)].filter(({ id }) => id !== current)
    void dialogs.menu({
      title: t("toolkit.moveTitle", { name: nameOf(entry) }),
      message: places.length === 0 ? t("toolkit.nowhere") : undefined,
      actions: places.map((place) => ({
        icon: place.id ? "folder-outline" : "briefcase-outline",
        label: place.path,
        onPress: () => move(entry, place),
      })),
    })
  }

  /** Reads the item anew, since a colleague may have just attached it to something. */
  async function removeAfterShowingUses(seen: ToolkitItem): Promise<void> {
    const input = { params: { id: seen.id } }
    const result = await client.call(api.toolkit.get, input)
    if (result.ok) {
      const latest = result.data
      // The dialog shows the latest title and uses. Any other change must still stop the delete.
      const isAllShown = latest.url === seen.url && latest.folderId === seen.folderId
      return remove(isAllShown ? latest : seen, describeUses(latest))
    }
    if (isTransient(result.failure) || refersToUnsent(outbox.list(), input))
      return remove(seen, t("outbox.deleteUnchecked"))
    toast(describeFailure(result.failure), { failed: true })
  }

  async function remove(seen: Entry, message: string): Promise<void> {
    const name = nameOf(seen)
    const question = { title: t("toolkit.deleteTitle", { name }), confirm: t("common.delete") }
    if (!(await dialogs.confirm({ ...question, message, destructive: true }))) return
    const write = isItem(seen) ? removeItem : removeFolder
    report(await write.run({ params: { id: seen.id }, seen }), t("toolkit.deleted", { name }))
  }

  return (entry) =>
    dialogs.menu({
      title: nameOf(entry),
      actions: [
        editAction(t("common.rename"), () => rename(entry)),
        isItem(entry) &&
          entry.url !== null && {
            icon: "link-outline",
            label: t("toolkit.editLink"),
            onPress: () => editLink(entry),
          },
        { icon: "folder-open-outline", label: t("toolkit.move"), onPress: () => askWhereTo(entry) },
        deleteAction(t("common.delete"), () =>
          isItem(entry) ? removeAfterShowingUses(entry) : remove(entry, t("toolkit.deleteFolder")),
        ),
      ],
    })
}
