import * as Notifications from "expo-notifications"

import { t } from "@/i18n"

import type { Notice, SystemAlerts } from "./types"

const channelId = "notices"

// With no handler, nothing shows while the app is open. Android drops a silent banner too.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
})

const contentOf = ({
  title,
  body,
  inviteeIds,
  path,
}: Notice): Notifications.NotificationContentInput => ({
  title,
  body,
  data: { inviteeIds, path },
})

export const systemAlerts: SystemAlerts = {
  isAllowed: async () => (await Notifications.getPermissionsAsync()).granted,

  async ask() {
    // Android 13 does not ask until the app has a channel. On iOS this does nothing.
    await Notifications.setNotificationChannelAsync(channelId, {
      name: t("notices.channel"),
      importance: Notifications.AndroidImportance.HIGH,
    })
    return (await Notifications.requestPermissionsAsync()).granted
  },

  // Notices with one title replace each other, so that fifty submissions are not fifty rows.
  show: (notice) =>
    Notifications.scheduleNotificationAsync({
      identifier: notice.title,
      content: contentOf(notice),
      trigger: { channelId },
    }),

  onShown(listener) {
    const subscription = Notifications.addNotificationReceivedListener(({ request }) => {
      const { title, body, data } = request.content
      listener({ title: title ?? "", body: body ?? "", inviteeIds: data?.inviteeIds as string[] })
    })
    return () => subscription.remove()
  },

  onTap(listener) {
    function open(response: Notifications.NotificationResponse | null): void {
      if (!response) return
      // Otherwise it would be given again to whoever listens next.
      Notifications.clearLastNotificationResponse()
      const path = response.notification.request.content.data?.path
      if (typeof path === "string") listener(path)
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(open)
    open(Notifications.getLastNotificationResponse())
    return () => subscription.remove()
  },

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),

  async scheduleOnly(reminders) {
    await Notifications.cancelAllScheduledNotificationsAsync()
    for (const reminder of reminders) {
      await Notifications.scheduleNotificationAsync({
        content: contentOf(reminder),
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: reminder.at,
          channelId,
        },
      })
    }
  },
}
