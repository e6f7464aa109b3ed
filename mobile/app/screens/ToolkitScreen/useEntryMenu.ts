import type { ZodType } from "zod"

import { deleteAction, editAction } from "@/components"
import { type MenuAction, useDialogs, useToast } from "@/hooks"
import { t } from "@/i18n"
import type { Result } from "@/services/api"

import { placesUnder, useFolders } from "./useFolders"

type Outcome = Promise<Result<unknown> & { status?: "saved" | "queued" | "unchanged" }>

/** A folder or an item, with the writes that file it. */
interface Entry {
  id: string
  name: string
  /** The folder that it is in now. */
  within: string | null
  nameField: { label: string; schema: ZodType<string> }
  rename(name: string): Outcome
  move(to: string | null): Outcome
  /** What deleting it would do. Null if that could not be found out, which stops the deletion. */
  warning(): Promise<string | null>
  remove(): Outcome
  more?: MenuAction | false
}

/** Rename, Move and Delete, which folders and items share. */
export function useEntryMenu(): (entry: Entry) => void {
  const { data: folders = [] } = useFolders()
  const dialogs = useDialogs()
  const toast = useToast()

  function tell({ status }: Awaited<Outcome>, saved: string): void {
    if (status === "saved") toast(saved)
    if (status === "queued") toast(t("outbox.queued"), { icon: "time-outline" })
  }

  const rename = ({ name, nameField, rename }: Entry): unknown =>
    dialogs.ask({
      ...nameField,
      title: t("common.rename"),
      confirm: t("common.save"),
      initial: name,
      save: rename,
    })

  function move({ id, name, within, move }: Entry): void {
    const top = { id: null, path: t("toolkit.title") }
    const places = [top, ...placesUnder(top, folders, id)].filter((place) => place.id !== within)
    void dialogs.menu({
      title: t("toolkit.moveTitle", { name }),
      message: places.length === 0 ? t("toolkit.nowhere") : undefined,
      actions: places.map((place) => ({
        icon: place.id ? "folder-outline" : "briefcase-outline",
        label: place.path,
        async onPress() {
          tell(await move(place.id), t("toolkit.moved", { name: place.path }))
        },
      })),
    })
  }

  async function remove({ name, warning, remove }: Entry): Promise<void> {
    const message = await warning()
    if (message === null) return
    const title = t("toolkit.deleteTitle", { name })
    const confirmed = await dialogs.confirm({
      title,
      message,
      confirm: t("common.delete"),
      destructive: true,
    })
    if (confirmed) tell(await remove(), t("toolkit.deleted", { name }))
  }

  return (entry) =>
    void dialogs.menu({
      title: entry.name,
      actions: [
        editAction(t("common.rename"), () => rename(entry)),
        entry.more,
        { icon: "folder-open-outline", label: t("toolkit.move"), onPress: () => move(entry) },
        deleteAction(t("common.delete"), () => remove(entry)),
      ],
    })
}
