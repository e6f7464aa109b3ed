import { observer } from "mobx-react-lite"

import { Column, MenuCard } from "@/components"
import { t } from "@/i18n"
import { type ProgramDraft, useDevice } from "@/models"
import { useAppNavigation } from "@/navigators"

const DraftCard = observer(function DraftCard({ draft }: { draft: ProgramDraft }) {
  const navigation = useAppNavigation()
  return (
    <MenuCard
      icon="phone-portrait-outline"
      label={draft.content.title.trim() || t("programs.untitled")}
      detail={t(draft.version ? "programs.unsavedChanges" : "programs.unsaved")}
      onPress={() => navigation.navigate("ProgramEditor", { programId: draft.id })}
    />
  )
})

/** Work that only this device holds. It heads both lists, so that it cannot be overlooked. */
export const UnsavedDrafts = observer(function UnsavedDrafts() {
  const { unsaved } = useDevice().personal.drafts
  if (unsaved.length === 0) return null
  return (
    <Column padded gap="xs">
      {unsaved.map((draft) => (
        <DraftCard key={draft.id} draft={draft} />
      ))}
    </Column>
  )
})
