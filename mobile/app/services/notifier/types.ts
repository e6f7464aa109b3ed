export interface Notice {
  /** The agents whom it concerns. It shows on this device only: the server tells the agents. */
  inviteeIds: string[]
  title: string
  body: string
  /** The screen that a tap opens, as the path of its URL. */
  path?: string
}

export interface Reminder extends Notice {
  at: Date
}

/** `inApp` says that the system did not show the notice, so the app must. */
export type NoticeListener = (notice: Notice, inApp: boolean) => void

/** Local notifications. There is no remote push, and no vendor. */
export interface Notifier {
  requestPermission(): Promise<boolean>
  /** Whether the system shows them now. It never asks. */
  isAllowed(): Promise<boolean>
  notify(inviteeIds: string[], title: string, body: string, path?: string): Promise<void>
  /** Hears each notice that comes while the app is open, until the returned function is called. */
  onReceive(listener: NoticeListener): () => void
  /** Hears the path of each notice that is tapped, starting with one that launched the app. */
  onTap(listener: (path: string) => void): () => void
  /** Replaces every reminder that has yet to come. */
  remind(reminders: Reminder[]): Promise<void>
  /** Withdraws reminders, and whatever is still on screen. */
  wipe(): Promise<void>
}

/** What a platform offers the notifier. */
export interface SystemAlerts {
  isAllowed(): Promise<boolean>
  ask(): Promise<boolean>
  show(notice: Notice): Promise<unknown>
  onShown(listener: (notice: Notice) => void): () => void
  onTap: Notifier["onTap"]
  dismissAll(): Promise<void>
  /** Replaces what will show later, even with the app closed. A browser cannot. */
  scheduleOnly?(reminders: Reminder[]): Promise<void>
}
