import { StackActions } from "@react-navigation/native"
import { randomUUID } from "expo-crypto"
import * as z from "zod"

import { useDialogs, useToast } from "@/components"
import { useOutbox } from "@/hooks"
import { t } from "@/i18n"
import { type Content, ProgramDraft, useDevice } from "@/models"
import { useAppNavigation } from "@/navigators/useAppNavigation"
import { describeFailure, type Result } from "@/services/api"
import { bodyOf, type Edit, endpointOf, type Fields, recordOf } from "@/services/outbox/edits"

import { describeEdit } from "./EditRow"

interface Remedy {
  label: string
  onPress(): unknown
}

/** The best way on from a refusal: the edit's form, its one field, or sending it again. */
export function useRemedy(edit: Edit): Remedy {
  const { key, origin, refusal, title } = edit
  const outbox = useOutbox()
  const navigation = useAppNavigation()
  const dialogs = useDialogs()
  const toast = useToast()
  const { drafts } = useDevice().personal
  const body = bodyOf(edit)

  async function resend(changes: Fields = {}): Promise<Result<unknown>> {
    const input = { ...edit.input, body: edit.input.body && { ...body, ...changes } }
    const endpoint = endpointOf(edit)
    const write = { endpoint, input, title, origin, key: randomUUID(), replaces: key }
    const result = await outbox.submit(write)
    return result === "queued" ? { ok: true, data: undefined } : result
  }

  async function retry(changes?: Fields): Promise<void> {
    const result = await resend(changes)
    if (!result.ok) toast(describeFailure(result.failure), { failed: true })
  }

  /** The newest content becomes an unsaved draft again, and the editor settles any conflict. */
  async function reopenProgram(id: string): Promise<void> {
    const saves = outbox.list().filter((one) => recordOf(one) === id && one.input.body)
    const open = drafts.byId.get(id)
    const content = open?.unsaved ? open.snapshot : (bodyOf(saves.at(-1)!) as unknown as Content)
    const version = (body.version as number | undefined) ?? null
    drafts.add(ProgramDraft.create({ id, version, content }))
    for (const save of saves.reverse()) await outbox.discard(save.key)
    navigation.navigate("ProgramEditor", { programId: id })
  }

  const fix = (onPress: Remedy["onPress"]): Remedy => ({ label: t("outbox.fix"), onPress })
  const gone = refusal?.code === "not_found"
  const field = Object.keys(refusal?.fields ?? {}).find((name) => typeof body[name] === "string")

  if (edit.area === "programs" && edit.input.body) return fix(() => reopenProgram(recordOf(edit)!))
  if (origin && !gone) {
    const params = { ...origin.params, corrects: key }
    return fix(() => navigation.dispatch(StackActions.push(origin.screen, params)))
  }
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
  if (refusal?.code !== "stale") return { label: t("common.retry"), onPress: () => retry() }

  const label = t("outbox.sendAnyway")
  const question = { title: describeEdit(edit), message: t("outbox.sendAnywayMessage") }
  return {
    label,
    onPress: async () =>
      (await dialogs.confirm({ ...question, confirm: label })) && retry({ version: undefined }),
  }
}
