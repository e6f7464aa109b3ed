import {
  api,
  entryFaults,
  EntryType,
  kindKey,
  NewRequirement,
  PERIODS,
  type Requirement,
} from "@field-agency/core"
import { randomUUID } from "expo-crypto"
import type { ReactElement } from "react"
import { useWatch } from "react-hook-form"

import {
  ChoiceField,
  Column,
  fieldsOf,
  FormScreen,
  GroupsField,
  LoadingScreen,
  optionsOf,
  SwitchField,
  TextField,
} from "@/components"
import { useChecklist, useCorrection, useRead, useSchemaForm, useWrite } from "@/hooks"
import { t } from "@/i18n"
import { type ScreenProps, useAppNavigation } from "@/navigators"
import { recordIdOf } from "@/services/outbox/edits"

const Fields = NewRequirement.omit({ id: true, kind: true })
const BLANK = { ...Fields.omit({ label: true }).parse({}), label: "" }

/** Drops what was typed for another type, whose fields are no longer on screen. */
const rulesAmong = (others: Requirement[]) =>
  Fields.overwrite((typed) => ({
    ...typed,
    expires: typed.type === "file" && typed.expires,
    private: typed.type === "text" && typed.private,
    wording: typed.type === "agreement" ? typed.wording : "",
  })).superRefine((typed, context) => {
    const faults = entryFaults(typed)
    if (others.some(({ label }) => kindKey(label) === kindKey(typed.label)))
      faults.label = t("checklist.taken")
    for (const [name, message] of Object.entries(faults))
      context.addIssue({ code: "custom", path: [name], message })
  })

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
  const initial = Fields.safeParse(entry).data ?? BLANK
  const form = useSchemaForm(rulesAmong(others), initial, { record: entry })
  const type = useWatch({ control: form.control, name: "type" }) ?? initial.type

  const texts = t("checklist", { days: PERIODS.expiryWarningDays })
  const field = fieldsOf(form, { ...texts, typeHint: texts.typeHints[type] })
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
        <ChoiceField
          {...field("type")}
          options={optionsOf(EntryType.options, (one) => texts.types[one])}
        />
        {type === "agreement" && <TextField {...field("wording")} preset="multiline" />}
        <TextField {...field("hint")} />
        <SwitchField {...field("required")} />
        {type === "file" && <SwitchField {...field("expires")} />}
        {type === "text" && <SwitchField {...field("private")} />}
        <GroupsField {...field("groupIds")} />
      </Column>
    </FormScreen>
  )
}
