import { account } from "./account"
import { agent } from "./agent"
import { agents } from "./agents"
import { changes } from "./changes"
import { common } from "./common"
import { dashboard } from "./dashboard"
import { editor } from "./editor"
import { chat, faq } from "./faq"
import { files } from "./files"
import { groups } from "./groups"
import { home } from "./home"
import { invitations } from "./invitations"
import { mail } from "./mail"
import { meetings } from "./meetings"
import { notices } from "./notices"
import { checklist, roster, stuck } from "./onboarding"
import { payouts } from "./payouts"
import { outbox } from "./outbox"
import { review } from "./review"
import { programs } from "./programs"
import { progress } from "./progress"
import { settings } from "./settings"
import { targets } from "./targets"
import { tasks } from "./tasks"
import { toolkit } from "./toolkit"

export const en = {
  account,
  agent,
  agents,
  checklist,
  changes,
  common,
  dashboard,
  editor,
  chat,
  faq,
  files,
  groups,
  home,
  invitations,
  mail,
  meetings,
  notices,
  payouts,
  outbox,
  review,
  roster,
  programs,
  progress,
  settings,
  stuck,
  targets,
  tasks,
  toolkit,
}
