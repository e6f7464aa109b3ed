import type { Notice, SystemAlerts } from "./types"

const listeners = new Set<(notice: Notice) => void>()
const tapListeners = new Set<(path: string) => void>()
const onShow = new Map<string, Notification>()

/** Where a browser lacks these calls or refuses them, they throw, and the app shows the notice. */
export const systemAlerts: SystemAlerts = {
  isAllowed: async () => Notification.permission === "granted",
  ask: async () => (await Notification.requestPermission()) === "granted",

  async show(notice) {
    const { title, body, path } = notice
    const shown = new Notification(title, { body, tag: title })
    shown.onclick = () => {
      window.focus()
      shown.close()
      if (path) tapListeners.forEach((listener) => listener(path))
    }
    onShow.set(title, shown)
    listeners.forEach((listener) => listener(notice))
  },

  onShown(listener) {
    listeners.add(listener)
    return () => void listeners.delete(listener)
  },

  onTap(listener) {
    tapListeners.add(listener)
    return () => void tapListeners.delete(listener)
  },

  async dismissAll() {
    onShow.forEach((notification) => notification.close())
    onShow.clear()
  },
}
