import { api, type Meeting, MeetingPurpose } from "@field-agency/core"
import type { ReactElement } from "react"

import {
  ChoiceField,
  Column,
  DateField,
  fieldsOf,
  FormScreen,
  LoadingScreen,
  optionsOf,
  TextField,
} from "@/components"
import { useAskToNotify, useRead, useSchemaForm, useWrite } from "@/hooks"
import { t } from "@/i18n"
import { type ScreenProps, useAppNavigation } from "@/navigators"
import { isNobody } from "@/screens/AgentsScreen/audience"
import { AudienceField } from "@/screens/AgentsScreen/AudienceField"

import { typedMeeting, typedStartOf } from "./typedMeeting"

export const NewMeetingScreen = (): ReactElement => <MeetingForm />

export function EditMeetingScreen({ route }: ScreenProps<"EditMeeting">): ReactElement {
  const read = useRead(api.meetings.get, { params: { id: route.params.id } }, { editing: true })
  if (read.data) return <MeetingForm meeting={read.data} />
  return <LoadingScreen title={t("meetings.edit")} read={read} />
}

function MeetingForm({ meeting }: { meeting?: Meeting }): ReactElement {
  const navigation = useAppNavigation()
  const askToNotify = useAskToNotify()
  const form = useSchemaForm(
    typedMeeting(meeting),
    {
      title: meeting?.title ?? "",
      purpose: meeting?.purpose ?? "briefing",
      ...typedStartOf(meeting),
      durationMin: String(meeting?.durationMin ?? 30),
      joinUrl: meeting?.joinUrl ?? "",
      audience: { agentIds: meeting?.inviteeAgentIds ?? [] },
    },
    { record: meeting },
  )
  const field = fieldsOf(form, t("meetings.field"))
  const create = useWrite(api.meetings.create, {
    form,
    onDone(saved, id) {
      navigation.replace("Meeting", { id, leftOut: saved?.leftOut || undefined })
      void askToNotify()
    },
  })
  const update = useWrite(api.meetings.update, {
    form,
    onDone: (saved, id) =>
      navigation.popTo("Meeting", { id, leftOut: saved?.leftOut || undefined }),
  })

  const submit = form.handleSubmit(({ audience, ...fields }) => {
    const { seen } = form
    if (!seen) return create.run({ body: { ...fields, ...audience } })
    const { agentIds: inviteeAgentIds = [], ...others } = audience
    const add = isNobody(others) ? undefined : others
    const body = { ...fields, ...("audience" in form.typed() && { inviteeAgentIds, add }) }
    return update.run({ params: { id: seen.id }, body, seen })
  })

  return (
    <FormScreen
      title={t(meeting ? "meetings.edit" : "meetings.create")}
      form={form}
      submitLabel={t(meeting ? "common.save" : "meetings.schedule")}
      onSubmit={submit}
    >
      <Column>
        <TextField {...field("title")} />
        <AudienceField {...field("audience")} />
        <DateField {...field("day")} affects="time" />
        <DateField {...field("time")} mode="time" />
        <TextField {...field("joinUrl")} preset="url" />
        <TextField {...field("durationMin")} preset="number" />
        <ChoiceField
          {...field("purpose")}
          options={optionsOf(MeetingPurpose.options, (one) => t(`meetings.purposes.${one}`))}
        />
      </Column>
    </FormScreen>
  )
}
