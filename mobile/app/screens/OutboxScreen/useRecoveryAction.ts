import { StackActions } from "@react-navigation/native"
import { randomUUID } from "expo-crypto"
import * as z from "zod"

import { useDialogs, useOutbox, useToast } from "@/hooks"
import { t } from "@/i18n"
import { type Content, ProgramDraft, useDevice } from "@/models"
import { useAppNavigation } from "@/navigators"
import { describeFailure, refusalOf, type Result } from "@/services/api"
import { withoutIds } from "@/services/outbox/corrections"
import { bodyOf, type Edit, type Fields, recordIdOf } from "@/services/outbox/edits"

import { describeEdit } from "./EditRow"

interface RecoveryAction {
  label: string
  needsConnection?: boolean
  onPress(): unknown
}

export const isConflict = ({ refusal, clashed, seen }: Edit): boolean =>
  refusal?.code === "stale" && (!!clashed || seen === null)

/** How to fix a refused edit: reopen its form, edit one field, compare, or retry. */
export function useRecoveryAction(edit: Edit): RecoveryAction | undefined {
  const { key, origin, refusal } = edit
  const outbox = useOutbox()
  const navigation = useAppNavigation()
  const dialogs = useDialogs()
  const toast = useToast()
  const { drafts } = useDevice().personal
  const body = bodyOf(edit)

  async function resend(changes?: Fields): Promise<Result<unknown>> {
    const sent = await outbox.resend(edit, { key: randomUUID(), changes, choose: dialogs.compare })
    if (typeof sent === "string") return { ok: true, data: undefined }
    if (sent.ok) toast(t("common.saved"))
    return sent
  }

  async function retry(changes?: Fields): Promise<void> {
    const result = await resend(changes)
    if (result.ok || refusalOf(result)?.code === "stale") return
    toast(describeFailure(result.failure), { failed: true })
  }

  /** The newest content becomes an unsaved draft again, and the editor resolves any conflict. */
  async function reopenProgram(id: string): Promise<void> {
    const saves = outbox.list().filter((one) => recordIdOf(one) === id && one.input.body)
    const open = drafts.byId.get(id)
    const content = open?.unsaved ? open.snapshot : (bodyOf(saves.at(-1)!) as unknown as Content)
    const version = (body.version as number | undefined) ?? null
    drafts.add(ProgramDraft.create({ id, version, content }))
    for (const save of saves.reverse()) await outbox.discard(save.key)
    navigation.navigate("ProgramEditor", { programId: id })
  }

  const fix = (onPress: RecoveryAction["onPress"]): RecoveryAction => ({
    label: t("outbox.fix"),
    onPress,
  })
  const gone = refusal?.code === "not_found"
  const field = Object.keys(refusal?.fields ?? {}).find((name) => typeof body[name] === "string")

  if (edit.area === "programs" && edit.input.body)
    return fix(() => reopenProgram(recordIdOf(edit)!))
  if (isConflict(edit))
    return { label: t("outbox.compare"), needsConnection: true, onPress: () => retry() }
  // A stale delete or report cannot be merged, so it can only be discarded.
  if (refusal?.code === "stale" && (edit.action === "remove" || edit.action === "report"))
    return undefined
  if (origin && !gone && refusal?.code !== "stale") {
    const params = { ...origin.params, corrects: key }
    return fix(() => navigation.dispatch(StackActions.push(origin.screen, params)))
  }
  if (origin && gone && edit.area === "payouts")
    return fix(() => navigation.dispatch(StackActions.push("NewPayout", { corrects: key })))
  const remaining = withoutIds(body, refusal?.missingIds)
  if (Object.keys(remaining).length > 0)
    return { label: t("changes.sendWithout"), onPress: () => retry(remaining) }
  if (field && !field.endsWith("Id")) {
    return fix(() =>
      dialogs.ask({
        title: describeEdit(edit),
        message: refusal?.fields?.[field],
        label: t("outbox.correction"),
        schema: z.string().trim(),
        initial: body[field] as string,
        confirm: t("common.save"),
        save: (text) => resend({ [field]: text }),
      }),
    )
  }
  return { label: t("common.retry"), onPress: () => retry() }
}
