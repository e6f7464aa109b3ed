import {
  type Audience,
  CalendarDay,
  type Meeting,
  MeetingFields,
  startFault,
} from "@field-agency/core"
import { parseISO } from "date-fns/parseISO"
import * as z from "zod"

import { t } from "@/i18n"
import { isNobody } from "@/screens/AgentsScreen/audience"
import { dayOf, formatTime } from "@/utils/format"
import { TypedWhole } from "@/utils/typed"

const isDay = (day: string | null): boolean => CalendarDay.safeParse(day).success

type Start = Record<"day" | "time", string | null>

export const typedStartOf = (meeting: Meeting | undefined): Start =>
  meeting
    ? { day: dayOf(parseISO(meeting.startAt)), time: formatTime(meeting.startAt) }
    : { day: null, time: null }

/** With no zone written, a date and time are read on the device's clock. */
function startOf({ day, time }: Start, saved: Meeting | undefined): string {
  const was = typedStartOf(saved)
  return saved && day === was.day && time === was.time
    ? saved.startAt
    : new Date(`${day}T${time}:00`).toISOString()
}

/** Core's meeting, with its start picked as a day and a time. A `saved` start may have passed. */
export const typedMeeting = (saved: Meeting | undefined) =>
  MeetingFields.omit({ startAt: true })
    .extend({
      day: z.string().nullable().refine(isDay, t("meetings.needDay")),
      time: z.string().nullable().refine(Boolean, t("meetings.needTime")),
      durationMin: TypedWhole.pipe(MeetingFields.shape.durationMin),
      audience: z.any().refine((picked: Audience) => !isNobody(picked), t("meetings.needInvitees")),
    })
    .superRefine(
      (values, context) => {
        const start = isDay(values.day) && values.time && startOf(values, saved)
        if (!start || start === saved?.startAt) return
        // A time that the clocks jump over is read as a later one.
        const message =
          formatTime(start) === values.time
            ? startFault(start, new Date())
            : t("meetings.skippedTime", { time: formatTime(start) })
        if (message) context.addIssue({ code: "custom", path: ["time"], message })
      },
      // Even when other fields are wrong, so that all errors show at once.
      { when: () => true },
    )
    .transform(({ day, time, audience, ...fields }) => ({
      ...fields,
      audience: audience as Audience,
      startAt: startOf({ day, time }, saved),
    }))
