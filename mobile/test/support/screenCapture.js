/** What the system has been told to block. On Android, `screenshots` covers the app switcher. */
export const blocked = { screenshots: false, appSwitcher: false }

/** The native half of expo-screen-capture. Its JavaScript half runs as it is. */
export const nativeModule = {
  preventScreenCapture: async () => void (blocked.screenshots = true),
  allowScreenCapture: async () => void (blocked.screenshots = false),
  enableAppSwitcherProtection: async () => void (blocked.appSwitcher = true),
  disableAppSwitcherProtection: async () => void (blocked.appSwitcher = false),
}
