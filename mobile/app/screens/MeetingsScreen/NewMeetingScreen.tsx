import { api, MeetingPurpose } from "@field-agency/core"
import type { ReactElement } from "react"

import { ChoiceField, DateField, FormScreen, TextField } from "@/components"
import { useAskToNotify, useSchemaForm, useWrite } from "@/hooks"
import { t } from "@/i18n"
import type { ScreenProps } from "@/navigators"
import { AudienceField } from "@/screens/AgentsScreen/AudienceField"

import { MeetingForm } from "./meetingForm"

export function NewMeetingScreen({ navigation }: ScreenProps<"NewMeeting">): ReactElement {
  const askToNotify = useAskToNotify()
  const form = useSchemaForm(MeetingForm, {
    title: "",
    purpose: "briefing",
    day: null,
    time: null,
    durationMin: "30",
    joinUrl: "",
    audience: {},
  })
  const { control } = form
  const create = useWrite(api.meetings.create, {
    form,
    onDone({ id, leftOut }) {
      form.release()
      navigation.replace("Meeting", { id, leftOut: leftOut || undefined })
      void askToNotify()
    },
  })

  return (
    <FormScreen
      title={t("meetings.create")}
      form={form}
      submitLabel={t("meetings.schedule")}
      onSubmit={form.handleSubmit((body) => create.run({ body }))}
    >
      <TextField control={control} name="title" label={t("meetings.field.title")} />
      <AudienceField
        control={control}
        name="audience"
        label={t("meetings.field.invitees")}
        action={t("meetings.pick")}
      />
      <DateField control={control} name="day" affects="time" label={t("meetings.field.day")} />
      <DateField
        control={control}
        name="time"
        mode="time"
        label={t("meetings.field.time")}
        hint={t("meetings.field.timeHint")}
      />
      <TextField
        control={control}
        name="joinUrl"
        preset="url"
        label={t("meetings.field.link")}
        hint={t("meetings.field.linkHint")}
      />
      <TextField
        control={control}
        name="durationMin"
        preset="number"
        label={t("meetings.field.duration")}
      />
      <ChoiceField
        control={control}
        name="purpose"
        label={t("meetings.field.purpose")}
        options={MeetingPurpose.options.map((value) => ({
          value,
          label: t(`meetings.purposes.${value}`),
        }))}
      />
    </FormScreen>
  )
}
