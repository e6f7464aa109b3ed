import { type Audience, CalendarDay, MeetingFields, startFault } from "@field-agency/core"
import * as z from "zod"

import { t } from "@/i18n"
import { isNobody } from "@/screens/AgentsScreen/audience"
import { TypedWhole } from "@/utils/typed"

const isDay = (day: string | null): boolean => CalendarDay.safeParse(day).success

/** With no zone written, a date and time are read on the device's clock. */
const startOf = ({ day, time }: Record<"day" | "time", string | null>): string =>
  new Date(`${day}T${time}:00`).toISOString()

/** Core's meeting, with its start picked as a day and a time. */
export const MeetingForm = MeetingFields.omit({ startAt: true })
  .extend({
    day: z.string().nullable().refine(isDay, t("meetings.needDay")),
    time: z.string().nullable().refine(Boolean, t("meetings.needTime")),
    durationMin: TypedWhole.pipe(MeetingFields.shape.durationMin),
    audience: z.any().refine((picked: Audience) => !isNobody(picked), t("meetings.needInvitees")),
  })
  .superRefine(
    (values, context) => {
      const message = isDay(values.day) && values.time && startFault(startOf(values), new Date())
      if (message) context.addIssue({ code: "custom", path: ["time"], message })
    },
    // Even when other fields are wrong, so that all faults show at once.
    { when: () => true },
  )
  .transform(({ day, time, audience, ...fields }) => ({
    ...fields,
    ...(audience as Audience),
    startAt: startOf({ day, time }),
  }))
