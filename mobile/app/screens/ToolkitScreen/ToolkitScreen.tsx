import { api, foldText, LIMITS, MB, searchWords } from "@field-agency/core"
import { type ReactElement, useState } from "react"

import {
  Button,
  ListControls,
  ListRow,
  ListScreen,
  moreAction,
  SearchField,
  SignAhead,
  UploadProgress,
  usePrefetchFile,
} from "@/components"
import {
  type MenuAction,
  type Pages,
  useDialogs,
  useLeaveGuard,
  usePages,
  useToast,
  useWrite,
} from "@/hooks"
import { t } from "@/i18n"
import { type ScreenProps, useAppNavigation } from "@/navigators"
import { useServices } from "@/services"

import { ItemRow } from "./ItemRow"
import { useAddFile } from "./useAddFile"
import { type Entry, FOLDER_NAME, isItem, nameOf, useEntryMenu } from "./useEntryMenu"
import { useFolders } from "./useFolders"

/** One folder, or the top level: its folders, then its items. The top level searches them all. */
export function ToolkitScreen({
  route,
}: ScreenProps<"Toolkit"> | ScreenProps<"ToolkitFolder">): ReactElement {
  const folderId = route.params?.folderId ?? null
  const navigation = useAppNavigation()
  const dialogs = useDialogs()
  const toast = useToast()
  const [q, setQ] = useState("")
  const folders = useFolders()
  const query = q ? { q } : { folderId: folderId ?? "top" }
  const items = usePages(api.toolkit.list, { query }, { keepPrevious: true })
  const createFolder = useWrite(api.folders.create, { quiet: true })
  const showMenu = useEntryMenu()
  const { hasCamera } = useServices().files
  const prefetchFile = usePrefetchFile()
  const upload = useAddFile(folderId, ({ title }) => toast(t("toolkit.added", { title })))
  useLeaveGuard(upload.pending)

  const inside = folders.data?.filter(({ name, parentId }) =>
    q ? searchWords(q).every((word) => foldText(name).includes(word)) : parentId === folderId,
  )
  const entries: Pages<Entry> = {
    ...items,
    data: inside && items.data && [...inside, ...items.data],
    failure: items.failure ?? folders.failure,
    refetch: () => Promise.all([folders.refetch(), items.refetch()]),
  }
  const folderName = (id: string | null): string | undefined =>
    folders.data?.find((folder) => folder.id === id)?.name
  const name = folderName(folderId) ?? t("toolkit.folder")
  const empty = q ? "noMatch" : folderId ? "emptyFolder" : "empty"

  const videoFrom = (source: "camera" | "photos"): MenuAction => ({
    icon: source === "camera" ? "videocam-outline" : "images-outline",
    label: t(`files.videoFrom.${source}`),
    needsConnection: true,
    onPress: () => upload.choose(source),
  })

  const askFolderName = (): unknown =>
    dialogs.ask({
      ...FOLDER_NAME,
      title: t("toolkit.newFolder"),
      confirm: t("common.create"),
      save: (name) => createFolder.run({ body: { name, parentId: folderId } }),
    })

  const add = (): unknown =>
    dialogs.menu({
      title: t("toolkit.add"),
      message: t("toolkit.uploadHint", {
        documents: LIMITS.documentBytes / MB,
        videos: LIMITS.videoBytes / MB,
      }),
      actions: [
        {
          icon: "cloud-upload-outline",
          label: t("toolkit.upload"),
          needsConnection: true,
          onPress: () => upload.choose("files"),
        },
        hasCamera && videoFrom("camera"),
        hasCamera && videoFrom("photos"),
        {
          icon: "link-outline",
          label: t("toolkit.addLink"),
          onPress: () => navigation.navigate("NewLink", folderId ? { folderId } : undefined),
        },
        { icon: "folder-outline", label: t("toolkit.newFolder"), onPress: askFolderName },
      ],
    })

  const menuButton = (entry: Entry): MenuAction =>
    moreAction(t("common.actionsFor", { name: nameOf(entry) }), () => showMenu(entry))
  const renderEntry = (entry: Entry): ReactElement =>
    isItem(entry) ? (
      <ItemRow
        item={entry}
        onPress={() => {
          if (entry.fileKey) void prefetchFile(entry.fileKey, "viewer")
          navigation.push("ToolkitItem", { itemId: entry.id })
        }}
        action={menuButton(entry)}
      >
        <SignAhead fileKey={entry.fileKey} />
      </ItemRow>
    ) : (
      <ListRow
        icon="folder-outline"
        title={entry.name}
        subtitle={
          q && entry.parentId
            ? t("toolkit.folderIn", { name: folderName(entry.parentId) ?? "" })
            : t("toolkit.folder")
        }
        onPress={() => navigation.push("ToolkitFolder", { folderId: entry.id })}
        action={menuButton(entry)}
      />
    )

  return (
    <ListScreen
      title={folderId ? name : t("toolkit.title")}
      footer={
        <>
          <UploadProgress upload={upload} />
          {!upload.pending && (
            <Button preset="primary" icon="add" label={t("toolkit.add")} onPress={add} />
          )}
        </>
      }
      pages={entries}
      renderItem={renderEntry}
      empty={{ icon: q ? "search-outline" : "folder-open-outline", ...t(`toolkit.${empty}`) }}
    >
      {!folderId && (
        <ListControls>
          <SearchField label={t("toolkit.search")} onSearch={setQ} />
        </ListControls>
      )}
    </ListScreen>
  )
}
