import { account } from "./account"
import { agents } from "./agents"
import { common } from "./common"
import { files } from "./files"
import { groups } from "./groups"
import { home } from "./home"
import { settings } from "./settings"
import { toolkit } from "./toolkit"

export const en = {
  account,
  agents,
  common,
  files,
  groups,
  home,
  settings,
  toolkit,
}
