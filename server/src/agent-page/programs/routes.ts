import { isLocked, nextModule, Problem, type Lesson, type OwnAssignment } from "@field-agency/core"

import { readOwnAssignment } from "../../areas/companion/queries/programs"
import { CERTIFICATE_POLICY, certificatePage } from "../../areas/programs/export/certificate"
import { listAssignments, readAssignment } from "../../areas/programs/queries/assignments"
import { readCertificate } from "../../areas/programs/queries/certificate"
import type { Content } from "../../platform/http/html"
import { PROGRAMS } from "../common/layout"
import { pageAsked } from "../common/list"
import type { AgentPageRequest, PageResult, PageRouter } from "../common/page-router"
import { note } from "../common/parts"
import type { PageContext } from "../common/reader"
import { openItem } from "../toolkit/item"
import { lessonPage } from "./lesson"
import { certificatePath, lessonPath, programPage, programPath, programsPage } from "./pages"
import { hasExplanations } from "./quiz"
import { submitLesson } from "./submit-lesson"

const LESSON = lessonPath(":id", ":moduleId")
const FAILURES = ["now", "again"] as const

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

export function servePrograms(pages: PageRouter): void {
  pages.show(PROGRAMS, async (ctx, { query }) => {
    const page = { ...pageAsked(query), limit: PROGRAMS_PER_PAGE, agentId: ctx.actor.id }
    return programsPage(ctx, await listAssignments(ctx, page))
  })

  pages.show(programPath(":id"), async (ctx, call) =>
    programPage(ctx, await readOwnAssignment(ctx, call.params.id!), await doneBanner(ctx, call)),
  )

  pages.show(certificatePath(":id"), async (ctx, { params, reply }) => {
    const certificate = await readCertificate(ctx, params.id!)
    reply.header("content-security-policy", CERTIFICATE_POLICY)
    return certificatePage(ctx.words, certificate, programPath(params.id!))
  })

  pages.show(LESSON, (ctx, call) =>
    withLesson(ctx, call, async (assignment, lesson) =>
      lessonPage(ctx, assignment, lesson, {
        banner: await doneBanner(ctx, call),
        sent: { failed: FAILURES.find((one) => one === call.query.get("failed")) },
      }),
    ),
  )

  pages.forAgent("POST", LESSON, async (call) => {
    const sent = await submitLesson(call)
    return call.read((ctx) =>
      withLesson(ctx, call, async (assignment, lesson) => {
        if (sent.refused) return lessonPage(ctx, assignment, lesson, { sent })
        const { id, modules, completedModuleIds } = assignment
        const here = lessonPath(id, lesson.id)
        // A failed attempt redirects too, so that reloading its page does not count as another.
        if (!completedModuleIds.includes(lesson.id)) return `${here}?failed=${sent.failed}`
        if (hasExplanations(lesson)) return `${here}?done=${lesson.id}#quiz`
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
