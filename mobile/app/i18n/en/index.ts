import { account } from "./account"
import { agent } from "./agent"
import { agents } from "./agents"
import { common } from "./common"
import { files } from "./files"
import { groups } from "./groups"
import { home } from "./home"
import { invitations } from "./invitations"
import { checklist, roster, stuck } from "./onboarding"
import { review } from "./review"
import { settings } from "./settings"
import { toolkit } from "./toolkit"

export const en = {
  account,
  agent,
  agents,
  checklist,
  common,
  files,
  groups,
  home,
  invitations,
  review,
  roster,
  settings,
  stuck,
  toolkit,
}
