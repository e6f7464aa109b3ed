import { observer } from "mobx-react-lite"
import { useEffect, useState } from "react"
import { AppState, Linking, Platform } from "react-native"

import { Banner, Section, SwitchEntry } from "@/components"
import { t } from "@/i18n"
import { useDevice } from "@/models"
import { useServices } from "@/services"

const PLATFORM = Platform.OS === "web" ? "browser" : "phone"

export const NotificationSettings = observer(function NotificationSettings() {
  const device = useDevice()
  const { notifier } = useServices()
  const [allowed, setAllowed] = useState(true)

  // The permission is changed outside the app, so it is read again on each return.
  useEffect(() => {
    const check = (): void => void notifier.isAllowed().then(setAllowed)
    check()
    const subscription = AppState.addEventListener("change", check)
    return () => subscription.remove()
  }, [notifier])

  async function change(on: boolean): Promise<void> {
    const answered = on && notifier.requestPermission().then(setAllowed)
    // A phone needs the answer to schedule reminders. A browser's prompt may never be answered.
    if (PLATFORM === "phone") await answered
    device.setNotifies(on)
    if (!on) await notifier.wipe()
  }

  const openSettings = { label: t("files.openSettings"), onPress: () => Linking.openSettings() }
  return (
    <Section title={t("notices.settings.title")}>
      <SwitchEntry
        label={t("notices.settings.label")}
        hint={t(`notices.settings.hint.${PLATFORM}`)}
        value={device.notifies}
        onChange={change}
      />
      {device.notifies && !allowed && (
        <Banner
          icon="notifications-off-outline"
          message={t(`notices.settings.blocked.${PLATFORM}`)}
          action={PLATFORM === "phone" ? openSettings : undefined}
        />
      )}
    </Section>
  )
})
