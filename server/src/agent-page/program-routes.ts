import {
  Answers,
  isLocked,
  LIMITS,
  nextModule,
  Problem,
  type Lesson,
  type OwnAssignment,
} from "@field-agency/core"

import { parse } from "#platform"
import { readOwnAssignment } from "../areas/companion/queries"
import { attemptModule } from "../areas/programs/actions/marking"
import { listAssignments, readAssignment } from "../areas/programs/queries/assignments"
import type { Content } from "../platform/http/html"
import { PROGRAMS } from "./layout"
import { failedAttempt, lessonPage, packAnswers } from "./lesson"
import { pageAsked } from "./list"
import { refusalOf, type AgentPageRequest, type PageResult, type PageRouter } from "./page-router"
import { note } from "./parts"
import { lessonPath, programPage, programPath, programsPage } from "./programs"
import type { PageContext } from "./reader"
import { Refusal } from "./refusals"
import { itemOpener } from "./toolkit-item"

const LESSON = lessonPath(":id", ":moduleId")

/** A page is sorted by itself, so it holds as many as fit in 30 KB. */
const PROGRAMS_PER_PAGE = 100

/** Confirms the module named by `?done=`, from the record and not from the address. */
async function doneBanner(ctx: PageContext, { params, query }: AgentPageRequest): Promise<Content> {
  const { words } = ctx
  if (!query.has("done")) return undefined
  const { modules, status } = await readAssignment(ctx, params.id!)
  const module = modules.find(({ id, completedAt }) => id === query.get("done") && completedAt)
  if (!module) return undefined
  const said =
    module.score === null
      ? words.programs.moduleDone(module.title)
      : words.programs.passed(module.score)
  return note("done", status === "completed" ? `${said} ${words.programs.completed}` : said)
}

/** A locked or removed module leads back to its program, which shows what comes next. */
async function withLesson(
  ctx: PageContext,
  { params }: AgentPageRequest,
  use: (assignment: OwnAssignment, lesson: Lesson) => Promise<PageResult>,
): Promise<PageResult> {
  const assignment = await readOwnAssignment(ctx, params.id!)
  const lesson = assignment.modules.find(({ id }) => id === params.moduleId)
  return lesson && !isLocked(assignment, assignment.completedModuleIds, lesson.id)
    ? use(assignment, lesson)
    : programPath(assignment.id)
}

async function submitAnswers(
  call: AgentPageRequest,
): Promise<{ answers: Answers; refusal?: string }> {
  const { form, params } = call
  if (form.size > LIMITS.questionsPerModule * LIMITS.optionsPerQuestion)
    throw new Refusal("too_large", call.words.errors.tooManyAnswers)
  const picked = Object.fromEntries([...form.keys()].map((id) => [id, form.getAll(id)]))
  const answers = parse(Answers, picked)
  try {
    await call.write((ctx) => attemptModule(ctx, params.id!, params.moduleId!, { answers }))
    return { answers }
  } catch (error) {
    return { answers, refusal: refusalOf(error, call).message }
  }
}

export async function servePrograms(pages: PageRouter): Promise<void> {
  const openItem = await itemOpener(pages.services)

  pages.forAgent("GET", PROGRAMS, ({ read, query }) => {
    const page = { ...pageAsked(query), limit: PROGRAMS_PER_PAGE }
    return read(async (ctx) =>
      programsPage(ctx, await listAssignments(ctx, { ...page, agentId: ctx.actor.id })),
    )
  })

  pages.forAgent("GET", programPath(":id"), (call) =>
    call.read(async (ctx) =>
      programPage(ctx, await readOwnAssignment(ctx, call.params.id!), await doneBanner(ctx, call)),
    ),
  )

  pages.forAgent("GET", LESSON, (call) =>
    call.read((ctx) =>
      withLesson(ctx, call, async (assignment, lesson) =>
        lessonPage(ctx, assignment, lesson, {
          banner: await doneBanner(ctx, call),
          attempt: await failedAttempt(ctx, assignment.id, lesson, call.query.get("tried")),
        }),
      ),
    ),
  )

  pages.forAgent("POST", LESSON, async (call) => {
    const { answers, refusal } = await submitAnswers(call)
    return call.read((ctx) =>
      withLesson(ctx, call, async (assignment, lesson) => {
        if (refusal)
          return lessonPage(ctx, assignment, lesson, { attempt: { answers, message: refusal } })
        const { id, modules, completedModuleIds } = assignment
        // A failed attempt redirects too, so that reloading its page does not count as another.
        if (!completedModuleIds.includes(lesson.id))
          return `${lessonPath(id, lesson.id)}?tried=${packAnswers(lesson, answers)}`
        const next = nextModule(modules, completedModuleIds)
        return `${next ? lessonPath(id, next.id) : programPath(id)}?done=${lesson.id}`
      }),
    )
  })

  pages.forAgent("GET", `${LESSON}/attachment`, (call) =>
    call.write((ctx) =>
      withLesson(ctx, call, async (_, { toolkitItemId }) => {
        if (!toolkitItemId) throw new Problem("not_found")
        return openItem(ctx, call, toolkitItemId)
      }),
    ),
  )
}
