import { api, type LiveEvent, type MeetingSummary, MINUTE_MS, PERIODS } from "@field-agency/core"
import { useEffect } from "react"

import { t } from "@/i18n"
import { useDevice } from "@/models"
import { useServices } from "@/services"
import type { Reminder } from "@/services/notifier"
import { formatTime } from "@/utils/format"

import { useRead } from "./useRead"
import { useToast } from "./useToast"

/** iOS keeps at most 64 scheduled notifications. */
const MEETINGS_AHEAD = 50

/** A notification replaces the last of its kind, so a tap opens the list and not one record. */
const WAITING = { "agent.documents_submitted": "queue", "target.submitted": "targets?stage=review" }

function reminderOf({ id, title, startAt }: MeetingSummary): Reminder {
  const body = t("notices.meeting", { time: formatTime(startAt) })
  const at = new Date(Date.parse(startAt) - PERIODS.meetingWarningMinutes * MINUTE_MS)
  return { inviteeIds: [], title, body, at, path: `meetings/${id}` }
}

/**
 * Reminds the manager of meetings, and returns the handler that tells them of submissions. Both
 * follow the switch in Settings. Its component must be an `observer`.
 */
export function useNotices(signedIn: boolean): (event: LiveEvent) => void {
  const { notifier } = useServices()
  const toast = useToast()
  const enabled = useDevice().notifies && signedIn
  const meetings = useRead(
    api.meetings.list,
    { query: { when: "upcoming", status: "scheduled", limit: MEETINGS_AHEAD } },
    { enabled },
  ).data?.items

  useEffect(
    () =>
      notifier.onReceive(({ title, body }, inApp) => {
        if (inApp) toast(t("notices.inApp", { title, body }), { icon: "notifications-outline" })
      }),
    [notifier, toast],
  )
  useEffect(() => {
    if (enabled && meetings) void notifier.remind(meetings.map(reminderOf))
  }, [notifier, enabled, meetings])

  return (event) => {
    if (!enabled) return
    if (event.type !== "agent.documents_submitted" && event.type !== "target.submitted") return
    const { title, body } = t(`notices.${event.type}`)
    void notifier.notify([event.agentId], title, body, WAITING[event.type])
  }
}

/** For after a meeting or task is created. The first time on a device, it turns the switch on. */
export function useAskToNotify(): () => Promise<void> {
  const device = useDevice()
  const { notifier } = useServices()
  const toast = useToast()
  return async () => {
    if (device.askedToNotify) return
    if (!(await notifier.requestPermission()))
      toast(t("notices.refused"), { icon: "notifications-off-outline" })
    device.setNotifies(true)
  }
}
