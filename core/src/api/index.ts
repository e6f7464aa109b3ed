import * as accounts from "./accounts"
import * as companion from "./companion"
import * as dashboard from "./dashboard"
import * as faq from "./faq"
import * as mail from "./mail"
import * as meetings from "./meetings"
import * as onboarding from "./onboarding"
import * as payouts from "./payouts"
import * as programs from "./programs"
import * as targets from "./targets"
import * as tasks from "./tasks"
import * as toolkit from "./toolkit"

/** The whole API, by area: `api.agents.approve`. */
export const api = {
  ...accounts,
  ...mail,
  ...onboarding,
  ...programs,
  ...targets,
  ...payouts,
  ...toolkit,
  ...companion,
  ...meetings,
  ...tasks,
  ...faq,
  ...dashboard,
}
