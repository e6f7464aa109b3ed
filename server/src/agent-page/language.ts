import { Language } from "@field-agency/core"

import { parse, withCaller } from "#platform"
import { setLanguage } from "../areas/companion/actions"
import { HOME, LANGUAGE } from "./common/layout"
import type { PageRouter } from "./common/page-router"
import { LANGUAGE_COOKIE } from "./common/reader"
import { setCookie } from "./common/session"

/** The form says where to go back to, and that must be one of these pages. */
function wayBack(address: string): string {
  const base = "http://agent-page"
  if (!URL.canParse(address, base)) return HOME
  const { pathname, search } = new URL(address, base)
  return `${pathname}/`.startsWith(`${HOME}/`) ? pathname + search : HOME
}

export function serveLanguageSwitch(pages: PageRouter): void {
  const { services } = pages
  pages.forAnyone("POST", LANGUAGE, async ({ visitor, query, form, reply }) => {
    const language = parse(Language, form.get("language"))
    if (visitor && query.get("as") === visitor.actor.id)
      await withCaller(services, visitor, "write", (ctx) => setLanguage(ctx, language))
    else setCookie(services, reply, LANGUAGE_COOKIE, language)
    return wayBack(form.get("back") ?? HOME)
  })
}
