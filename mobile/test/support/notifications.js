/** What expo-notifications would do. `phone` is the system's state, and `phone.answer` the user's. */
export const phone = { granted: false, answer: true, shown: [], scheduled: [] }

const tapListeners = new Set()
let lastTap = null

beforeEach(() => {
  Object.assign(phone, { granted: false, answer: true, shown: [], scheduled: [] })
  lastTap = null
})

/** Taps one of `phone`'s notifications, whether or not the app is running. */
export function tapNotification(request) {
  lastTap = { notification: { request } }
  tapListeners.forEach((listener) => listener(lastTap))
}

export const phoneNotifications = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationHandler() {},
  setNotificationChannelAsync: async () => null,
  getPermissionsAsync: async () => ({ granted: phone.granted }),
  requestPermissionsAsync: async () => ({ granted: (phone.granted = phone.answer) }),
  addNotificationReceivedListener: () => ({ remove() {} }),
  addNotificationResponseReceivedListener(listener) {
    tapListeners.add(listener)
    return { remove: () => tapListeners.delete(listener) }
  },
  getLastNotificationResponse: () => lastTap,
  clearLastNotificationResponse: () => void (lastTap = null),
  scheduleNotificationAsync: async (request) =>
    phone[request.trigger.date ? "scheduled" : "shown"].push(request),
  cancelAllScheduledNotificationsAsync: async () => void (phone.scheduled = []),
  dismissAllNotificationsAsync: async () => void (phone.shown = []),
}
