import type { Problem } from "@field-agency/core"

import { translateGap } from "#words"
import { submit } from "../../areas/agents/actions/decisions"
import { lockAgent } from "../../areas/agents/queries"
import { readOwnProfile } from "../../areas/companion/queries/profile"
import { DOCUMENTS, SUBMIT } from "../common/layout"
import { refusalOf, type AgentPageRequest, type PageRouter } from "../common/page-router"
import { readForm, type Fieldset } from "../common/read-form"
import type { PageContext } from "../common/reader"
import { TranslatedProblem } from "../common/refusals"
import { rowIdOf, type Unsaved } from "./entry-row"
import { documentsPage, gapsOf } from "./page"
import { isMeant, saveFieldset } from "./save-fieldset"

const messageOf = ({ fields = {}, message }: Problem): string => Object.values(fields)[0] ?? message

/** A date or a name that was typed for a file that has not been chosen yet. */
const isBegun = ({ intent, kind, expiresOn }: Fieldset): boolean =>
  expiresOn !== "" || (intent === "new" && kind !== "")

async function submitOnce(ctx: PageContext): Promise<void> {
  const agent = await lockAgent(ctx, ctx.actor.id)
  // A second tap on a slow connection is not a mistake.
  if (agent.status === "documents_submitted") return
  // The API takes an incomplete set, but no manager could approve it.
  const gaps = gapsOf(await readOwnProfile(ctx))
  if (gaps.length > 0)
    throw new TranslatedProblem(
      "wrong_state",
      gaps.map((gap) => translateGap(ctx.words, gap)).join(" "),
    )
  await submit(ctx, agent)
}

/** Saves each fieldset by itself, so that a fault in one loses none of the others. */
async function saveAll(call: AgentPageRequest, fieldsets: Fieldset[]): Promise<Unsaved[]> {
  for (const fieldset of fieldsets.filter((one) => !one.error && isMeant(one)))
    await call
      .write((ctx) => saveFieldset(ctx, fieldset))
      .catch((error) => (fieldset.error = error))
  return fieldsets.flatMap((fieldset): Unsaved[] => {
    if (fieldset.error)
      return [{ ...fieldset, message: messageOf(refusalOf(fieldset.error, call)) }]
    return !isMeant(fieldset) && isBegun(fieldset) ? [fieldset] : []
  })
}

export function serveDocuments(pages: PageRouter): void {
  pages.show(DOCUMENTS, (ctx) => documentsPage(ctx))

  for (const path of [DOCUMENTS, SUBMIT])
    pages.forAgent("POST", path, async (call) => {
      let unsaved: Unsaved[] = []
      try {
        const fieldsets = await readForm(call)
        unsaved = await saveAll(call, fieldsets)
        if (path === SUBMIT && !unsaved.some(({ message }) => message)) await call.write(submitOnce)
        const pressed = fieldsets.find((one) => one.pressed)
        if (!unsaved.length) return pressed ? `${DOCUMENTS}#${rowIdOf(pressed)}` : DOCUMENTS
      } catch (error) {
        const { message } = refusalOf(error, call)
        return call.read((ctx) => documentsPage(ctx, unsaved, message))
      }
      // No redirect: it could carry what was typed only in its address.
      return call.read((ctx) => documentsPage(ctx, unsaved))
    })
}
