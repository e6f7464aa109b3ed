import type { Program } from "@field-agency/core"
import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { Column, moreAction, Screen, Segments, TextEntry } from "@/components"
import { type MenuAction, useDialogs } from "@/hooks"
import { t } from "@/i18n"
import { type ProgramDraft, useDevice } from "@/models"
import { type ScreenProps, useAppNavigation } from "@/navigators"
import { TYPE_OPTIONS } from "@/screens/ProgramsScreen/ProgramsScreen"
import { useProgramActions } from "@/screens/ProgramsScreen/useProgramActions"

import { DraftScreen, historyActions, StorageFullNotice } from "./DraftScreen"
import { Drag } from "./drag/Drag"
import { ModuleList } from "./ModuleList"
import { ProgramOptions } from "./ProgramOptions"
import { SaveBar } from "./SaveBar"
import { useKeptPictures } from "./useKeptPictures"

export function ProgramEditorScreen({ route }: ScreenProps<"ProgramEditor">): ReactElement {
  return (
    <Drag.Area>
      <DraftScreen programId={route.params.programId}>
        {(draft, saved) => <ProgramEditor draft={draft} saved={saved} />}
      </DraftScreen>
    </Drag.Area>
  )
}

interface ProgramEditorProps {
  draft: ProgramDraft
  saved: Program | undefined
}

const ProgramEditor = observer(function ProgramEditor({ draft, saved }: ProgramEditorProps) {
  const navigation = useAppNavigation()
  const dialogs = useDialogs()
  const { drafts } = useDevice().personal
  const programActions = useProgramActions(saved)
  const { content } = draft
  useKeptPictures(draft)

  const discard: MenuAction = {
    icon: "close-circle-outline",
    label: t("editor.discard.confirm"),
    destructive: true,
    async onPress() {
      const words = t("editor.discard")
      if (!(await dialogs.confirm({ ...words, destructive: true }))) return
      if (saved) return draft.adopt(saved)
      navigation.goBack()
      drafts.discard(draft.id)
    },
  }
  const openMenu = (): Promise<void> =>
    dialogs.menu({
      title: content.title.trim() || t("programs.untitled"),
      actions: [...programActions.menu, (draft.unsaved || !saved) && discard],
    })

  return (
    <Screen
      title={t("editor.title")}
      actions={[...historyActions(draft), moreAction(t("common.moreActions"), openMenu)]}
      footer={<SaveBar draft={draft} saved={saved} />}
    >
      <StorageFullNotice />
      <Column gap="sm">
        <TextEntry
          label={t("editor.programTitle")}
          value={content.title}
          error={draft.errors.title}
          onChange={(title) => draft.type(content, "title", title)}
        />
        <Segments
          label={t("programs.typeLabel")}
          options={TYPE_OPTIONS}
          value={content.type}
          onChange={(type) => draft.set(content, "type", type)}
        />
      </Column>
      <ModuleList draft={draft} />
      <ProgramOptions draft={draft} />
    </Screen>
  )
})
