import { account } from "./account"
import { agent } from "./agent"
import { agents } from "./agents"
import { common } from "./common"
import { editor } from "./editor"
import { files } from "./files"
import { groups } from "./groups"
import { home } from "./home"
import { invitations } from "./invitations"
import { checklist, roster, stuck } from "./onboarding"
import { review } from "./review"
import { programs } from "./programs"
import { progress } from "./progress"
import { settings } from "./settings"
import { toolkit } from "./toolkit"

export const en = {
  account,
  agent,
  agents,
  checklist,
  common,
  editor,
  files,
  groups,
  home,
  invitations,
  review,
  roster,
  programs,
  progress,
  settings,
  stuck,
  toolkit,
}
