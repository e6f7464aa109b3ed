import { api, type Program } from "@field-agency/core"
import { observer } from "mobx-react-lite"
import { useState } from "react"

import { Banner, Button, Caption, Row } from "@/components"
import { useOnline, useToast, useUnsent, useWrite } from "@/hooks"
import { t } from "@/i18n"
import { type ProgramDraft, useDevice } from "@/models"
import { useAppNavigation } from "@/navigators"
import { describeFailure, type Failure } from "@/services/api"
import { recordIdOf } from "@/services/outbox/edits"

import { ErrorsDialog } from "./ErrorsDialog"
import { useConflict } from "./useConflict"
import { useSaveDraft } from "./useSaveDraft"

type Action = "save" | "publish"

interface SaveBarProps {
  draft: ProgramDraft
  saved: Program | undefined
}

/** The editor's footer: Save and Publish, with their confirmations. */
export const SaveBar = observer(function SaveBar({ draft, saved }: SaveBarProps) {
  const navigation = useAppNavigation()
  const toast = useToast()
  const online = useOnline()
  const { storageFull } = useDevice().personal.drafts
  const [busy, setBusy] = useState<Action>()
  const [failure, setFailure] = useState<Failure & { action: Action }>()
  const [showsErrors, setShowsErrors] = useState(false)
  const publish = useWrite(api.programs.publish, { quiet: true })
  const resolve = useConflict(draft, () => run("save"))
  const isDraft = saved ? saved.status === "draft" : draft.version === null
  const live = !!saved && (saved.status === "published" || saved.figures.assigned > 0)
  const mayQueue = isDraft && !live
  const save = useSaveDraft(draft, mayQueue, saved?.status === "published")
  const unsaved = draft.unsaved || draft.version === null
  const queued = useUnsent().some((edit) => recordIdOf(edit) === draft.id)
  // A request whose answer was lost may turn out to have worked.
  const stillFailed = failure?.action === "save" ? unsaved : isDraft
  const hasNewerVersion = saved && draft.unsaved && saved.version > (draft.version ?? 0) && !busy

  async function perform(action: Action): Promise<unknown> {
    if (unsaved) {
      const result = await save()
      if (!result) return
      if ("conflict" in result) return resolve(result.conflict)
      if (!result.ok) return setFailure({ ...result.failure, action: "save" })
      if (!result.data && action === "save")
        return toast(t("outbox.queued"), { icon: "time-outline" })
    }
    if (action === "publish") {
      const body = { version: draft.version ?? undefined }
      const result = await publish.run({ params: { id: draft.id }, body })
      if (!result.ok) return setFailure({ ...result.failure, action })
    }
    toast(t(action === "publish" ? "editor.published" : "common.saved"))
    const leaves = (action === "publish" || live) && navigation.isFocused()
    if (leaves) navigation.popTo("ProgramProgress", { programId: draft.id })
  }

  async function run(action: Action): Promise<void> {
    setFailure(undefined)
    if (!draft.check(action === "publish" || live ? "finished" : "valid"))
      return setShowsErrors(true)
    if (!online && (action === "publish" || !mayQueue))
      return setFailure({ kind: "offline", action })
    setBusy(action)
    await perform(action)
    setBusy(undefined)
  }

  const saveLabel = isDraft ? t("editor.saveDraft") : t("editor.saveChanges")
  return (
    <>
      {hasNewerVersion ? (
        <Banner
          icon="git-branch-outline"
          title={t("editor.conflict.title")}
          message={t("editor.conflict.notice")}
        />
      ) : failure && stillFailed && (failure.kind !== "offline" || !online) ? (
        <Banner preset="error" message={describeFailure(failure)} />
      ) : (
        draft.unsaved && !storageFull && <Caption centered>{t("editor.kept")}</Caption>
      )}
      {hasNewerVersion ? (
        <Button
          preset="primary"
          label={t("editor.conflict.choose")}
          onPress={() => resolve(saved)}
        />
      ) : (
        <Row>
          <Button
            fill
            preset={isDraft ? "outline" : "primary"}
            label={unsaved ? saveLabel : t(queued ? "outbox.unsent" : "common.saved")}
            disabled={!unsaved || busy === "publish"}
            needsConnection={unsaved && !mayQueue}
            loading={busy === "save"}
            onPress={() => run("save")}
          />
          {isDraft && (
            <Button
              fill
              preset="primary"
              label={t("editor.publish")}
              guardKey={draft.id}
              disabled={busy === "save"}
              needsConnection
              loading={busy === "publish"}
              onPress={() => run("publish")}
            />
          )}
        </Row>
      )}
      {showsErrors && <ErrorsDialog draft={draft} onClose={() => setShowsErrors(false)} />}
    </>
  )
})
