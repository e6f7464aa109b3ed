import { observer } from "mobx-react-lite"
import { type ReactElement, useState } from "react"

import { Button, EmptyState, Row, Screen, Segments, TextEntry } from "@/components"
import { t } from "@/i18n"
import type { DraftModule, ProgramDraft } from "@/models"
import { type ScreenProps, useAppNavigation } from "@/navigators"

import { AttachmentEditor } from "./Attachment"
import { BodyEditor } from "./BodyEditor"
import { DraftScreen, historyActions, StorageFullNotice } from "./DraftScreen"
import { ModulePreview } from "./ModulePreview"
import { QuizEditor } from "./QuizEditor"

export function ModuleEditorScreen({ route }: ScreenProps<"ModuleEditor">): ReactElement {
  const { programId, moduleId, questionId } = route.params
  return (
    <DraftScreen programId={programId}>
      {(draft) => <ModuleEditor key={moduleId} {...{ draft, moduleId, questionId }} />}
    </DraftScreen>
  )
}

const ModuleEditor = observer(function ModuleEditor(props: {
  draft: ProgramDraft
  moduleId: string
  questionId: string | undefined
}) {
  const { draft } = props
  const navigation = useAppNavigation()
  const [view, setView] = useState<"write" | "preview">("write")
  const { modules } = draft.content
  const at = modules.findIndex(({ id }) => id === props.moduleId)
  const module = at < 0 ? undefined : modules[at]
  const nextId = at + 1 < modules.length ? modules[at + 1]!.id : undefined

  const footer = (
    <Row>
      {module && (!!nextId || !draft.full) && (
        <Button
          fill
          icon={nextId ? "arrow-forward" : "add"}
          label={t(nextId ? "editor.module.next" : "editor.module.addNext")}
          onPress={() => navigation.setParams({ moduleId: nextId ?? draft.addModule() })}
        />
      )}
      <Button
        fill
        preset="primary"
        label={t("common.done")}
        onPress={() => navigation.popTo("ProgramEditor", { programId: draft.id })}
      />
    </Row>
  )

  return (
    <Screen
      title={module ? t("editor.module.position", { at: at + 1, count: modules.length }) : ""}
      actions={historyActions(draft)}
      footer={footer}
    >
      <StorageFullNotice />
      {module ? (
        <>
          <Segments<typeof view>
            label={t("editor.module.view")}
            options={[
              { value: "write", label: t("editor.module.write") },
              { value: "preview", label: t("editor.module.preview") },
            ]}
            value={view}
            onChange={setView}
          />
          {view === "write" ? (
            <ModuleFields
              draft={draft}
              module={module}
              path={`modules.${at}`}
              questionId={props.questionId}
            />
          ) : (
            <ModulePreview module={module} />
          )}
        </>
      ) : (
        <EmptyState icon="trash-outline" {...t("editor.module.gone")} />
      )}
    </Screen>
  )
})

export interface ModuleProps {
  draft: ProgramDraft
  module: DraftModule
  /** What the module is called among the draft's errors. */
  path: string
  /** The question to open at. */
  questionId?: string
}

const ModuleFields = observer(function ModuleFields(props: ModuleProps) {
  const { draft, module, path } = props
  return (
    <>
      <TextEntry
        label={t("editor.module.title")}
        autoFocus={!module.title}
        value={module.title}
        error={draft.errors[`${path}.title`]}
        onChange={(title) => draft.type(module, "title", title)}
      />
      <BodyEditor {...props} />
      <AttachmentEditor {...props} />
      <QuizEditor {...props} />
    </>
  )
})
