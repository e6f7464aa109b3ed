import { api, type Audience, MeetingPurpose } from "@field-agency/core"
import { type ReactElement, useState } from "react"
import { useController } from "react-hook-form"

import { ChoiceField, DateField, Field, FormScreen, MenuCard, TextField } from "@/components"
import { useAskToNotify, useSchemaForm, useWrite } from "@/hooks"
import { t } from "@/i18n"
import type { ScreenProps } from "@/navigators"
import { AudienceSheet } from "@/screens/AgentsScreen/AudienceSheet"

import { MeetingForm } from "./meetingForm"

function describeAudience({
  agentIds = [],
  groupIds = [],
  matching,
  exceptIds = [],
}: Audience): string {
  const everyone = matching?.q
    ? t("agents.picker.matching", { q: matching.q })
    : t("agents.picker.everyone")
  return [
    matching ? everyone : agentIds.length > 0 && t("agents.count", { count: agentIds.length }),
    exceptIds.length > 0 && t("agents.picker.except", { count: exceptIds.length }),
    groupIds.length > 0 && t("agents.picker.groups", { count: groupIds.length }),
  ]
    .filter(Boolean)
    .join(" · ")
}

export function NewMeetingScreen({ navigation }: ScreenProps<"NewMeeting">): ReactElement {
  const [picking, setPicking] = useState(false)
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
  const audience = useController({ control, name: "audience" })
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
      <Field label={t("meetings.field.invitees")} error={audience.fieldState.error?.message}>
        <MenuCard
          icon="people-outline"
          label={t("meetings.pick")}
          detail={describeAudience(audience.field.value)}
          onPress={() => setPicking(true)}
        />
      </Field>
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
      {picking && (
        <AudienceSheet
          title={t("meetings.pick")}
          value={audience.field.value}
          onChange={audience.field.onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </FormScreen>
  )
}
