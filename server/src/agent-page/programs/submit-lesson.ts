import { Answers, LIMITS } from "@field-agency/core"

import { parse } from "#platform"
import { attemptModule, lockAssignment } from "../../areas/programs/actions/marking"
import { readAttempts } from "../../areas/programs/queries/attempts"
import { refusalOf, type AgentPageRequest } from "../common/page-router"
import { TranslatedProblem } from "../common/refusals"
import type { Sent } from "./quiz"

const HIDDEN_FIELDS = ["revision", "attempt"]
const MOST_FIELDS = LIMITS.questionsPerModule * LIMITS.optionsPerQuestion + HIDDEN_FIELDS.length

/** Completes a module or attempts its quiz. A form counts once, however often it is sent. */
export async function submitLesson(call: AgentPageRequest): Promise<Sent> {
  const { form, params } = call
  const [id, moduleId] = [params.id!, params.moduleId!]
  if (form.size > MOST_FIELDS)
    throw new TranslatedProblem("too_large", call.words.errors.tooManyAnswers)
  const questionIds = [...form.keys()].filter((name) => !HIDDEN_FIELDS.includes(name))
  const answers = parse(
    Answers,
    Object.fromEntries(questionIds.map((one) => [one, form.getAll(one)])),
  )
  const revision = form.get("revision") ?? undefined
  try {
    return await call.write(async (ctx): Promise<Sent> => {
      if (form.has("attempt")) {
        await lockAssignment(ctx, id)
        const { length: made } = await readAttempts(ctx, id, moduleId)
        if (form.get("attempt") !== String(made)) return { failed: "again" }
      }
      const grade = await attemptModule(ctx, id, moduleId, { answers, revision })
      return grade?.passed === false ? { failed: "now" } : {}
    })
  } catch (error) {
    return { refused: { answers, message: refusalOf(error, call).message } }
  }
}
