import { api, type Program } from "@field-agency/core"
import { observer } from "mobx-react-lite"
import { type ReactElement, useEffect } from "react"

import { Banner, type IconButtonProps, LoadingScreen } from "@/components"
import { useRead } from "@/hooks"
import { t } from "@/i18n"
import { type ProgramDraft, useDevice } from "@/models"

interface DraftScreenProps {
  programId: string
  /** `saved` is the server's copy, if there is one and it has loaded. */
  children(draft: ProgramDraft, saved: Program | undefined): ReactElement
}

/** Finds a program's draft on this device, or makes one from the server's copy. */
export const DraftScreen = observer(function DraftScreen(props: DraftScreenProps) {
  const id = props.programId
  const { drafts } = useDevice().personal
  const draft = drafts.byId.get(id)
  const read = useRead(api.programs.get, { params: { id } }, { enabled: draft?.version !== null })
  const saved = read.data

  useEffect(() => {
    if (saved) drafts.open(saved)
  }, [drafts, saved])

  if (draft) return props.children(draft, saved)
  return <LoadingScreen title={t("editor.title")} read={read} />
})

export const historyActions = (draft: ProgramDraft): IconButtonProps[] => [
  {
    icon: "arrow-undo-outline",
    label: t("editor.undo"),
    disabled: !draft.canUndo,
    onPress: draft.undo,
  },
  {
    icon: "arrow-redo-outline",
    label: t("editor.redo"),
    disabled: !draft.canRedo,
    onPress: draft.redo,
  },
]

export const StorageFullNotice = observer(function StorageFullNotice() {
  const { storageFull } = useDevice().personal.drafts
  return storageFull ? <Banner preset="error" message={t("editor.storageFull")} /> : null
})
