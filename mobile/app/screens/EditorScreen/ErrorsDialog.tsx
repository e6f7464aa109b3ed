import type { ReactElement } from "react"

import { Button, Column, Dialog, ListRow } from "@/components"
import { t } from "@/i18n"
import type { ProgramDraft } from "@/models"
import { useAppNavigation } from "@/navigators"

import { placeOf } from "./errors"

const LISTED = 6

function describePlace(path: string): string | undefined {
  const { module, question } = placeOf(path)
  if (module === undefined) return undefined
  return question === undefined
    ? t("editor.faults.inModule", { module: module + 1 })
    : t("editor.faults.inQuestion", { module: module + 1, question: question + 1 })
}

interface ErrorsDialogProps {
  draft: ProgramDraft
  onClose(): void
}

/** Lists a draft's validation errors. Each row opens its module or question. */
export function ErrorsDialog({ draft, onClose }: ErrorsDialogProps): ReactElement {
  const navigation = useAppNavigation()
  const errors = Object.entries(draft.errors)

  function open(path: string): void {
    onClose()
    const place = placeOf(path)
    const module = draft.snapshot.modules[place.module ?? -1]
    if (!module) return
    const questionId = module.quiz?.questions[place.question ?? -1]?.id
    navigation.navigate("ModuleEditor", { programId: draft.id, moduleId: module.id, questionId })
  }

  return (
    <Dialog title={t("editor.faults.title", { count: errors.length })} onClose={onClose}>
      <Column gap="none">
        {errors.slice(0, LISTED).map(([path, message]) => (
          <ListRow
            key={path}
            flush
            title={message}
            subtitle={describePlace(path)}
            chevron
            onPress={() => open(path)}
          />
        ))}
      </Column>
      <Button preset="quiet" label={t("common.close")} onPress={onClose} />
    </Dialog>
  )
}
