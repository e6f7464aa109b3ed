import { api, foldText, NewRequirement, PERIODS, type Requirement } from "@field-agency/core"
import { randomUUID } from "expo-crypto"
import type { ReactElement } from "react"

import { Column, fieldsOf, FormScreen, LoadingScreen, SwitchField, TextField } from "@/components"
import { useChecklist, useCorrection, useRead, useSchemaForm, useWrite } from "@/hooks"
import { t } from "@/i18n"
import { type ScreenProps, useAppNavigation } from "@/navigators"
import { recordIdOf } from "@/services/outbox/edits"

const Fields = NewRequirement.pick({ label: true, required: true, expires: true })

export function RequirementScreen({ route }: ScreenProps<"Requirement">): ReactElement {
  const id = route.params?.id
  const read = useRead(
    api.checklist.get,
    { params: { id: id ?? "" } },
    { enabled: !!id, editing: true },
  )
  if (!id || read.data) return <RequirementForm entry={read.data} />
  return <LoadingScreen title={t("checklist.edit")} read={read} />
}

function RequirementForm({ entry }: { entry: Requirement | undefined }): ReactElement {
  const navigation = useAppNavigation()
  const correction = useCorrection()
  const ownId = entry?.id ?? (correction && recordIdOf(correction))
  const others = (useChecklist().data ?? []).filter(({ id }) => id !== ownId)
  const { label = "", required = true, expires = false } = entry ?? {}
  const form = useSchemaForm(
    Fields.refine((typed) => !others.some((one) => foldText(one.label) === foldText(typed.label)), {
      path: ["label"],
      message: t("checklist.taken"),
    }),
    { label, required, expires },
    { record: entry },
  )

  const texts = t("checklist", { days: PERIODS.expiryWarningDays })
  const field = fieldsOf(form, texts)
  const create = useWrite(api.checklist.create, { form, onDone: navigation.goBack })
  const update = useWrite(api.checklist.update, { form, onDone: navigation.goBack })

  const submit = form.handleSubmit((fields) => {
    if (entry) return update.run({ params: { id: entry.id }, body: fields, seen: form.seen })
    // The first label becomes the permanent kind, so existing documents of that name count for it.
    const kind = others.some((one) => one.kind === fields.label) ? randomUUID() : fields.label
    return create.run({ body: { ...fields, kind } })
  })

  return (
    <FormScreen title={t(entry ? "checklist.edit" : "checklist.add")} form={form} onSubmit={submit}>
      <Column>
        <TextField {...field("label")} />
        <SwitchField {...field("required")} />
        <SwitchField {...field("expires")} />
      </Column>
    </FormScreen>
  )
}
