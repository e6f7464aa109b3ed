import { api, type EditEffect, type Program } from "@field-agency/core"
import { observer } from "mobx-react-lite"
import { useState } from "react"

import { Banner, Button, Row, Text, useDialogs, useToast } from "@/components"
import { useOnline, useUnsent, useWrite } from "@/hooks"
import { t } from "@/i18n"
import { type ProgramDraft, useDevice } from "@/models"
import { useAppNavigation } from "@/navigators"
import { describeFailure, type Failure } from "@/services/api"
import { recordOf } from "@/services/outbox/edits"

import { EffectDialog } from "./EffectDialog"
import { FaultsDialog } from "./FaultsDialog"
import { useConflict } from "./useConflict"
import { useSaveDraft } from "./useSaveDraft"

type Act = "save" | "publish"

interface SaveBarProps {
  draft: ProgramDraft
  saved: Program | undefined
}

/** The editor's foot: save and publish, and all that they may have to ask first. */
export const SaveBar = observer(function SaveBar({ draft, saved }: SaveBarProps) {
  const navigation = useAppNavigation()
  const dialogs = useDialogs()
  const toast = useToast()
  const online = useOnline()
  const { unkept } = useDevice().personal.drafts
  const [busy, setBusy] = useState<Act>()
  const [failure, setFailure] = useState<Failure & { act: Act }>()
  const [showsFaults, setShowsFaults] = useState(false)
  const publish = useWrite(api.programs.publish, { quiet: true })
  const resolve = useConflict(draft, () => run("save"))
  const isDraft = saved ? saved.status === "draft" : draft.version === null
  const live = !!saved && (saved.status === "published" || saved.figures.assigned > 0)
  const mayQueue = isDraft && !live
  const save = useSaveDraft(draft, mayQueue, approve)
  const unsaved = draft.unsaved || draft.version === null
  const queued = useUnsent().some((edit) => recordOf(edit) === draft.id)
  // A request whose answer was lost may turn out to have worked.
  const stillFailed = failure?.act === "save" ? unsaved : isDraft
  const overtaken = saved && draft.unsaved && saved.version > (draft.version ?? 0) && !busy

  function approve(effect: EditEffect, changed: boolean): Promise<boolean> {
    return dialogs.show((onAnswer) => <EffectDialog {...{ effect, changed, onAnswer }} />)
  }

  async function carryOut(act: Act): Promise<unknown> {
    if (unsaved) {
      const result = await save()
      if (!result) return
      if ("conflict" in result) return resolve(result.conflict)
      if (!result.ok) return setFailure({ ...result.failure, act: "save" })
      if (!result.data && act === "save") return toast(t("outbox.queued"), { icon: "time-outline" })
    }
    if (act === "publish") {
      const body = { version: draft.version ?? undefined }
      const result = await publish.run({ params: { id: draft.id }, body })
      if (!result.ok) return setFailure({ ...result.failure, act })
    }
    toast(t(act === "publish" ? "editor.published" : "common.saved"))
    const leaves = (act === "publish" || live) && navigation.isFocused()
    if (leaves) navigation.popTo("ProgramProgress", { programId: draft.id })
  }

  async function run(act: Act): Promise<void> {
    setFailure(undefined)
    if (!draft.check(act === "publish" || live ? "finished" : "valid")) return setShowsFaults(true)
    if (!online && (act === "publish" || !mayQueue)) return setFailure({ kind: "offline", act })
    setBusy(act)
    await carryOut(act)
    setBusy(undefined)
  }

  const saveLabel = isDraft ? t("editor.saveDraft") : t("editor.saveChanges")
  return (
    <>
      {overtaken ? (
        <Banner
          icon="git-branch-outline"
          title={t("editor.conflict.title")}
          message={t("editor.conflict.notice")}
        />
      ) : failure && stillFailed && (failure.kind !== "offline" || !online) ? (
        <Banner preset="error" message={describeFailure(failure)} />
      ) : (
        draft.unsaved &&
        !unkept && (
          <Text preset="caption" tone="dim" centered>
            {t("editor.kept")}
          </Text>
        )
      )}
      {overtaken ? (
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
              subject={draft.id}
              disabled={busy === "save"}
              needsConnection
              loading={busy === "publish"}
              onPress={() => run("publish")}
            />
          )}
        </Row>
      )}
      {showsFaults && <FaultsDialog draft={draft} onClose={() => setShowsFaults(false)} />}
    </>
  )
})
