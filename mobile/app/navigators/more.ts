import { MailScreen } from "@/screens/MailScreen/MailScreen"
import { MoreScreen } from "@/screens/MoreScreen/MoreScreen"
import { OutboxScreen } from "@/screens/OutboxScreen/OutboxScreen"
import { AgencyScreen } from "@/screens/SettingsScreen/AgencyScreen"
import { InviteManagerScreen } from "@/screens/SettingsScreen/InviteManagerScreen"
import { ManagersScreen } from "@/screens/SettingsScreen/ManagersScreen"
import { PasswordScreen } from "@/screens/SettingsScreen/PasswordScreen"
import { SettingsScreen } from "@/screens/SettingsScreen/SettingsScreen"

import type { Screens } from "./types"

export type MoreParams = {
  More: undefined
  Outbox: undefined
  Mail: undefined
  Settings: undefined
  Agency: undefined
  Managers: undefined
  InviteManager: undefined
  Password: undefined
}

export const moreScreens: Screens<MoreParams> = {
  More: { component: MoreScreen, path: "more" },
  Outbox: { component: OutboxScreen, path: "unsent" },
  Mail: { component: MailScreen, path: "mail" },
  Settings: { component: SettingsScreen, path: "settings" },
  Agency: { component: AgencyScreen, path: "settings/agency" },
  Managers: { component: ManagersScreen, path: "settings/managers" },
  InviteManager: { component: InviteManagerScreen, path: "settings/managers/new" },
  Password: { component: PasswordScreen, path: "settings/password" },
}
