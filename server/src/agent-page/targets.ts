import { Problem, TargetSubmission, type TargetAssignment } from "@field-agency/core"

import { submitTarget } from "../areas/targets/actions"
import { listTargetAssignments } from "../areas/targets/queries"
import { html, type Content, type Html } from "../platform/http/html"
import { actionOf, agentPage, TARGETS, TO_DO } from "./common/layout"
import { linkRow, listPage, pageAsked, type Link } from "./common/list"
import { numberField, readNumber, type Refused } from "./common/number-field"
import { refusalOf, type AgentPageRequest, type PageRouter } from "./common/page-router"
import { bar, figure, hiddenField, icon, mainLink, note, state } from "./common/parts"
import { readForm } from "./common/read-form"
import type { PageContext } from "./common/reader"
import { TranslatedProblem } from "./common/refusals"
import { ACCEPTED } from "./documents/document-row"

/** By the target's own id, so that one address serves all who have it. */
const targetPath = (targetId: string): string => `${TARGETS}/${targetId}`

function targetState({ words, today }: PageContext, target: TargetAssignment): Html {
  const { status, reviewNote, periodStart, periodEnd } = target
  const { targets, day } = words
  if (status === "approved") return state("done", targets.approved)
  if (status === "submitted") return state("waiting", words.entry.waiting)
  if (reviewNote) return state("alert", words.entry.sentBack)
  if (periodStart > today) return state("waiting", targets.starts(day(periodStart)))
  return periodEnd < today
    ? state("alert", targets.ended(day(periodEnd)))
    : state("open", targets.ends(day(periodEnd)))
}

export const targetLink = (ctx: PageContext, target: TargetAssignment): Link => ({
  href: targetPath(target.targetId),
  title: target.product,
  detail: ctx.words.targets.goal(ctx.words.quantity(target.goalValue, target.unit)),
  state: targetState(ctx, target),
})

function resultForm(ctx: PageContext, target: TargetAssignment, refused?: Refused): Html {
  const { targets } = ctx.words
  const { targetId, unit, achievedValue: value, evidenceKey } = target
  return html`<form
    id="result"
    class="stack"
    method="post"
    enctype="multipart/form-data"
    action="${actionOf(ctx, targetPath(targetId))}"
  >
    ${hiddenField("kind", "result")}
    ${numberField({ label: targets.achieved(unit), keypad: "decimal", value, refused })}
    <label class="field pick"
      >${icon("camera")}<span>${evidenceKey ? targets.replaceEvidence : targets.addEvidence}</span>
      <input type="file" name="file" accept="${ACCEPTED}"
    /></label>
    <small
      >${evidenceKey && targets.evidenceStays} ${ctx.words.status.seenBy(ctx.agency.name)}</small
    >
  </form>`
}

function resultSoFar({ words }: PageContext, target: TargetAssignment): Content {
  const { achievedValue, percent, recordedBy } = target
  const goal = words.quantity(target.goalValue, target.unit)
  if (achievedValue === null || percent === null) return figure(goal, words.targets.yourGoal)
  const whole = Math.floor(percent)
  return [
    figure(
      `${words.number(whole)}%`,
      words.targets.result(words.number(achievedValue), goal),
      bar(whole),
    ),
    recordedBy && note("file", words.targets.recordedBy(recordedBy.name)),
  ]
}

function targetPage(ctx: PageContext, target: TargetAssignment, refused?: Refused): Html {
  const { targets, day, status: statusWords, layout } = ctx.words
  const { product, status, reviewNote, periodStart, periodEnd } = target
  const isOpen = status !== "approved" && periodStart <= ctx.today
  const isDue = isOpen && (status === "assigned" || !!refused)
  const submit = (style: string): Html =>
    html`<button class="button ${style}" form="result">${targets.submit}</button>`
  const change = html`<details class="offer">
    <summary class="button">${targets.change}</summary>
    <div class="stack">${resultForm(ctx, target)}${submit("")}</div>
  </details>`
  return agentPage(ctx, {
    title: product,
    place: { back: TARGETS, heading: targets.one },
    content: html`<div>
        <h1 dir="auto">${product}</h1>
        <small>${targets.period(day(periodStart), day(periodEnd))}</small>
        ${targetState(ctx, target)}
      </div>
      ${resultSoFar(ctx, target)}
      ${reviewNote && note("alert", statusWords.managerWrote(reviewNote))}
      ${status === "submitted" && note("waiting", targets.waiting)}
      ${isDue ? resultForm(ctx, target, refused) : isOpen ? change : refused && note("alert", refused.message)}`,
    action: isDue ? submit("main") : mainLink(TO_DO, layout.toNext),
    afterReading: !isDue,
    takesEvidence: isOpen,
  })
}

async function ownTarget(
  ctx: PageContext,
  { params }: AgentPageRequest,
): Promise<TargetAssignment> {
  const own = { targetId: params.id, agentId: ctx.actor.id, limit: 1 }
  const [target] = (await listTargetAssignments(ctx, own)).items
  if (!target) throw new Problem("not_found")
  return target
}

export function serveTargets(pages: PageRouter): void {
  pages.show(TARGETS, async (ctx, { query }) =>
    listPage(ctx, {
      path: TARGETS,
      texts: ctx.words.targets,
      emptyIcon: "flag",
      page: await listTargetAssignments(ctx, { ...pageAsked(query), agentId: ctx.actor.id }),
      row: (target) => linkRow(targetLink(ctx, target)),
    }),
  )

  pages.show(targetPath(":id"), async (ctx, call) => targetPage(ctx, await ownTarget(ctx, call)))

  pages.forAgent("POST", targetPath(":id"), async (call) => {
    const [form] = await readForm(call)
    const { value: typed = "", fileKey, error: fileError } = form ?? {}
    const { targets } = call.words
    try {
      if (fileError) throw fileError
      const achievedValue = readNumber(typed)
      if (!TargetSubmission.safeParse({ achievedValue }).success)
        throw new TranslatedProblem("invalid", targets.notANumber)
      await call.write(async (ctx) => {
        const { id, status, evidenceKey } = await ownTarget(ctx, call)
        if (status === "approved")
          throw new TranslatedProblem("wrong_state", targets.alreadyApproved)
        await submitTarget(ctx, id, { achievedValue, evidenceKey: fileKey ?? evidenceKey })
      })
      return targetPath(call.params.id!)
    } catch (error) {
      const { message: cause } = refusalOf(error, call)
      const message = fileKey ? `${cause} ${targets.chooseAgain}` : cause
      return call.read(async (ctx) =>
        targetPage(ctx, await ownTarget(ctx, call), { typed, message }),
      )
    }
  })
}
