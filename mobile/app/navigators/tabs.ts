import { t } from "@/i18n"

import { agentScreens } from "./agents"
import { groupScreens } from "./groups"
import { homeScreens } from "./home"
import { moreScreens } from "./more"
import { checklistScreens, reviewScreens } from "./onboarding"
import { programScreens } from "./programs"
import { resultScreens } from "./results"
import { toolkitScreens } from "./toolkit"
import type { Tab } from "./types"
import { workScreens } from "./work"

export const TABS: [Tab, ...Tab[]] = [
  {
    label: t("home.title"),
    icon: "home-outline",
    activeIcon: "home",
    root: "Home",
    screens: { ...homeScreens, ...reviewScreens },
  },
  {
    label: t("agents.title"),
    icon: "people-outline",
    activeIcon: "people",
    root: "Agents",
    screens: agentScreens,
  },
  {
    label: t("programs.title"),
    icon: "school-outline",
    activeIcon: "school",
    root: "Programs",
    screens: programScreens,
  },
  {
    label: t("toolkit.title"),
    icon: "briefcase-outline",
    activeIcon: "briefcase",
    root: "Toolkit",
    screens: toolkitScreens,
  },
  {
    label: t("settings.more"),
    icon: "grid-outline",
    activeIcon: "grid",
    root: "More",
    screens: {
      ...moreScreens,
      ...resultScreens,
      ...workScreens,
      ...groupScreens,
      ...checklistScreens,
    },
  },
]

export const routeNameOf = (tab: Tab): string => `${tab.root}Tab`

export const ALL_SCREENS = TABS.flatMap((tab) =>
  Object.entries(tab.screens).map(([name, screen]) => ({ name, tab, ...screen })),
)
