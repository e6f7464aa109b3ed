import {
  currentVersion,
  DocumentExpiry,
  findByName,
  Id,
  NewAnswer,
  NewDocument,
} from "@field-agency/core"

import { parse } from "#platform"
import { translateReadyMade } from "#words"
import { addAnswer } from "../../areas/agents/actions/answers"
import { addDocument, setExpiry } from "../../areas/agents/actions/documents"
import { withdraw } from "../../areas/agents/actions/review"
import { lockAgent } from "../../areas/agents/queries"
import { readSubmissions } from "../../shared/submissions"
import type { Fieldset } from "../common/read-form"
import type { PageContext } from "../common/reader"
import { TranslatedProblem } from "../common/refusals"
import { fingerprint } from "./entry-row"

/** Whether the agent meant this one to be saved. Agreeing and withdrawing take their own button. */
export function isMeant({ intent, pressed, fileKey, value, expiresOn }: Fieldset): boolean {
  if (pressed) return true
  if (intent === "agree" || intent === "withdraw") return false
  if (intent === "answer") return value.trim() !== ""
  return intent === "date" ? expiresOn !== "" : fileKey !== undefined
}

/** A post can arrive twice, after a lost answer or a second tap, and the second is not a mistake. */
export async function saveFieldset(ctx: PageContext, fieldset: Fieldset): Promise<void> {
  const { words } = ctx
  const { intent, kind, value, documentId, expiresOn, fileKey } = fieldset
  const agent = await lockAgent(ctx, ctx.actor.id)
  const { versions, documents, checklist } = await readSubmissions(ctx, agent.id)
  const named = versions.find(({ id }) => id === documentId)

  const isAsked = checklist.some((entry) => entry.type !== "file" && entry.kind === kind)
  if ((intent === "answer" || intent === "agree") && !isAsked)
    throw new TranslatedProblem("invalid", words.errors.notAsked)

  switch (intent) {
    case "answer":
      await addAnswer(ctx, agent, parse(NewAnswer, { kind, value }))
      return
    case "agree": {
      const shown = checklist.find(({ wording }) => fingerprint(wording) === value)?.wording ?? ""
      await addAnswer(ctx, agent, parse(NewAnswer, { kind, value: shown }))
      return
    }
    case "date": {
      const day = parse(DocumentExpiry, { expiresOn }).expiresOn
      if (currentVersion(documents, { kind })?.expiresOn !== day)
        await setExpiry(ctx, agent, parse(Id, documentId), day)
      return
    }
    case "withdraw":
      if (!named?.withdrawnAt) await withdraw(ctx, agent, parse(Id, documentId))
      return
    default: {
      if (!fileKey) throw new TranslatedProblem("invalid", words.errors.chooseFile)
      // The second copy is swept as unattached.
      if (named) return
      const given = parse(NewDocument, {
        id: documentId || undefined,
        kind,
        fileKey,
        expiresOn: expiresOn || null,
        append: intent === "append",
      })
      const isListed = checklist.some((entry) => entry.type === "file" && entry.kind === kind)
      const current = documents.filter(({ replacedAt }) => !replacedAt)
      const namesake =
        (intent === "new" || (intent === "add" && !isListed)) && findByName(current, given.kind)
      if (namesake)
        throw new TranslatedProblem(
          "duplicate",
          words.errors.nameTaken(translateReadyMade(words, namesake.label)),
        )
      await addDocument(ctx, agent, given)
    }
  }
}
