import { api } from "@field-agency/core"
import { observer } from "mobx-react-lite"
import { type ReactElement, useState } from "react"
import { View, type ViewStyle } from "react-native"

import { Button, FileViewer, ListRow, type ListRowProps, removeAction, Section } from "@/components"
import { useRead } from "@/hooks"
import { t } from "@/i18n"
import { useAppNavigation } from "@/navigators"
import { ItemRow } from "@/screens/ToolkitScreen/ItemRow"
import { ToolkitPicker } from "@/screens/ToolkitScreen/ToolkitPicker"

import { LessonText } from "./LessonText"
import type { ModuleProps } from "./ModuleEditorScreen"

type AttachedItemProps = { itemId: string } & Pick<ListRowProps, "action">

function AttachedItem({ itemId, action }: AttachedItemProps): ReactElement {
  const navigation = useAppNavigation()
  const { data, failure } = useRead(api.toolkit.get, { params: { id: itemId } })
  if (data) {
    const open = (): void => navigation.navigate("ToolkitItem", { itemId })
    return <ItemRow flush item={data} action={action} onPress={open} />
  }
  const title = failure?.kind === "refused" ? "editor.attachment.gone" : "editor.attachment.title"
  return <ListRow flush icon="attach-outline" title={t(title)} action={action} />
}

function DocumentPreview({ fileKey }: { fileKey: string }): ReactElement | null {
  const text = useRead(api.toolkit.preview, { params: { key: fileKey } }).data?.text
  return text ? <LessonText text={text} /> : null
}

/** The attachment as the agent gets it: a video plays, and a PDF, deck or workbook reads in the lesson. */
export function AttachmentPreview({ itemId }: { itemId: string }): ReactElement {
  const { data } = useRead(api.toolkit.get, { params: { id: itemId } })
  return (
    <>
      <AttachedItem itemId={itemId} />
      {!!data?.fileKey && (data.kind === "pdf" || data.kind === "video") && (
        <View style={$frames[data.kind]}>
          <FileViewer fileKey={data.fileKey} />
        </View>
      )}
      {!!data?.fileKey && data.kind === "document" && <DocumentPreview fileKey={data.fileKey} />}
    </>
  )
}

export const AttachmentEditor = observer(function AttachmentEditor({ draft, module }: ModuleProps) {
  const [picking, setPicking] = useState(false)

  function attach(itemId: string | null): void {
    draft.set(module, "toolkitItemId", itemId)
    setPicking(false)
  }

  return (
    <Section title={t("editor.attachment.title")}>
      {module.toolkitItemId ? (
        <AttachedItem
          itemId={module.toolkitItemId}
          action={removeAction(t("editor.attachment.remove"), () => attach(null))}
        />
      ) : (
        <Button
          compact
          icon="attach-outline"
          label={t("editor.attachment.add")}
          onPress={() => setPicking(true)}
        />
      )}
      {picking && (
        <ToolkitPicker onPick={({ id }) => attach(id)} onClose={() => setPicking(false)} />
      )}
    </Section>
  )
})

const $frames = { pdf: { height: 480 }, video: { height: 300 } } satisfies Record<string, ViewStyle>
