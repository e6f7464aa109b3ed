import { api, MeetingPeriod } from "@field-agency/core"
import { type ReactElement, useState } from "react"

import {
  addAction,
  ListControls,
  ListRow,
  ListScreen,
  optionsOf,
  Segments,
  StatusLabel,
} from "@/components"
import { usePages } from "@/hooks"
import { t } from "@/i18n"
import type { ScreenProps } from "@/navigators"
import { formatMoment } from "@/utils/format"

export function MeetingsScreen({ navigation }: ScreenProps<"Meetings">): ReactElement {
  const [when, setWhen] = useState<MeetingPeriod>("upcoming")
  const meetings = usePages(api.meetings.list, { query: { when } })
  return (
    <ListScreen
      title={t("meetings.title")}
      mainAction={addAction(t("meetings.create"), () => navigation.navigate("NewMeeting"))}
      listKey={when}
      pages={meetings}
      empty={{ icon: "videocam-outline", ...t(`meetings.empty.${when}`) }}
      renderItem={({ id, title, startAt, status, inviteeCount }) => (
        <ListRow
          title={title}
          subtitle={formatMoment(startAt)}
          value={
            status === "cancelled" ? (
              <StatusLabel icon="close-circle-outline" label={t("meetings.cancelled")} />
            ) : (
              <StatusLabel
                icon="people-outline"
                label={t("agents.count", { count: inviteeCount })}
              />
            )
          }
          onPress={() => navigation.navigate("Meeting", { id })}
        />
      )}
    >
      <ListControls>
        <Segments
          label={t("meetings.title")}
          options={optionsOf(MeetingPeriod.options, (one) => t(`meetings.when.${one}`))}
          value={when}
          onChange={setWhen}
        />
      </ListControls>
    </ListScreen>
  )
}
