import { createMutex } from "@/utils/async"

import { systemAlerts as system } from "./systemAlerts"
import type { Notice, NoticeListener, Notifier, Reminder } from "./types"

export type * from "./types"

/** A timer set for longer than this fires at once. */
const LONGEST_WAIT_MS = 2 ** 31 - 1

const waitFor = ({ at }: Pick<Reminder, "at">): number => at.getTime() - Date.now()

/** What the system will not show, for want of permission or support, goes to the app instead. */
export function createNotifier(): Notifier {
  const listeners = new Set<NoticeListener>()
  let timers: ReturnType<typeof setTimeout>[] = []
  const withLock = createMutex()

  async function bySystem(task: () => Promise<unknown>): Promise<boolean> {
    try {
      if (!(await system.isAllowed())) return false
      await task()
      return true
    } catch {
      return false
    }
  }

  async function raise(notice: Notice): Promise<void> {
    if (!(await bySystem(() => system.show(notice))))
      listeners.forEach((listener) => listener(notice, true))
  }

  async function replaceReminders(reminders: Reminder[]): Promise<void> {
    timers.forEach(clearTimeout)
    timers = []
    const { scheduleOnly } = system
    const coming = reminders.filter((one) => waitFor(one) > 0)
    if (scheduleOnly && (await bySystem(() => scheduleOnly(coming)))) return
    // Those scheduled before permission was taken away would show again if it came back.
    await scheduleOnly?.([]).catch(console.warn)
    timers = coming
      .filter((one) => waitFor(one) <= LONGEST_WAIT_MS)
      .map(({ at, ...notice }) => setTimeout(() => raise(notice), waitFor({ at })))
  }

  // One at a time, so that a slow call cannot restore reminders that a later one removed.
  const remind: Notifier["remind"] = (reminders) => withLock(() => replaceReminders(reminders))

  return {
    requestPermission: () => system.ask().catch(() => false),
    isAllowed: () => system.isAllowed().catch(() => false),
    notify: (inviteeIds, title, body, path) => raise({ inviteeIds, title, body, path }),
    onTap: system.onTap,
    remind,
    onReceive(listener) {
      listeners.add(listener)
      const stop = system.onShown((notice) => listener(notice, false))
      return () => {
        listeners.delete(listener)
        stop()
      }
    },
    async wipe() {
      await remind([])
      await system.dismissAll().catch(console.warn)
    },
  }
}
