/** What expo-notifications would do. `phone` is the system's state, and `phone.answer` the user's. */
export const phone = { granted: false, answer: true, shown: [], scheduled: [] }

export const phoneNotifications = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationHandler() {},
  setNotificationChannelAsync: async () => null,
  getPermissionsAsync: async () => ({ granted: phone.granted }),
  requestPermissionsAsync: async () => ({ granted: (phone.granted = phone.answer) }),
  addNotificationReceivedListener: () => ({ remove() {} }),
  scheduleNotificationAsync: async (request) =>
    phone[request.trigger.date ? "scheduled" : "shown"].push(request),
  cancelAllScheduledNotificationsAsync: async () => void (phone.scheduled = []),
  dismissAllNotificationsAsync: async () => void (phone.shown = []),
}

/** A stand-in for the app's `Notifier` that records each call. */
export const recordingNotifier = () => ({
  requestPermission: jest.fn(async () => true),
  notify: jest.fn(async () => {}),
  onReceive: jest.fn(() => () => {}),
  remind: jest.fn(async () => {}),
  wipe: jest.fn(async () => {}),
})
