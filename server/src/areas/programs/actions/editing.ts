import { randomUUID } from "node:crypto"
import { isDeepStrictEqual } from "node:util"
import {
  LIMITS,
  Problem,
  unfinishedParts,
  type EditEffect,
  type Module,
  type ModuleInput,
  type NewProgram,
  type ProgramChange,
  type ProgramStatus,
} from "@field-agency/core"
import { sql } from "kysely"

import type { RequestContext } from "../../../platform/context"
import { edited, jsonb } from "../../../platform/database/fragments"
import { requireIds, deleteRecord } from "../../../platform/database/records"
import { touch } from "../../../platform/database/versions"
import { notifyAll } from "../../../shared/notices/outbox"
import { wording } from "../../../shared/notices/wording"
import type { LockedProgram } from "../queries/programs"
import { previewRecount, recount, type Recount } from "./recount"

const withId = <Part extends { id?: string }>(part: Part): Part & { id: string } => ({
  ...part,
  id: part.id ?? randomUUID(),
})

/** Modules as they are stored: every part has an id, and nothing optional is left out. */
async function acceptModules(ctx: RequestContext, given: ModuleInput[]): Promise<Module[]> {
  const modules = given.map(({ toolkitItemId = null, quiz, ...module }) => ({
    ...withId(module),
    toolkitItemId,
    quiz: quiz
      ? {
          ...quiz,
          questions: quiz.questions.map((question) => ({
            ...withId(question),
            options: question.options.map(withId),
          })),
        }
      : null,
  }))
  const bytes = Buffer.byteLength(JSON.stringify(modules))
  if (bytes > LIMITS.programBytes) {
    throw Problem.onField(
      "modules",
      `A program holds at most ${LIMITS.programBytes / 1024} KB, and this one has ${Math.ceil(bytes / 1024)} KB. Split it in two.`,
    )
  }
  const itemIds = modules.flatMap(({ toolkitItemId }) => toolkitItemId ?? [])
  // No foreign key reaches into the modules, so the items are held against deletion as one would.
  await ctx.run(sql`select from toolkit_items where id = any(${itemIds}::uuid[]) for key share`)
  await requireIds(ctx, "toolkit_items", itemIds, "modules")
  return modules
}

/** Deleting a toolkit item takes it off its modules, so a new attachment moves its version. */
function touchAttached(
  ctx: RequestContext,
  modules: Module[],
  before: Module[] = [],
): Promise<void> {
  const attached = new Set(before.map(({ toolkitItemId }) => toolkitItemId))
  const itemIds = modules.flatMap(({ toolkitItemId }) => toolkitItemId ?? [])
  return touch(
    ctx,
    "toolkit_items",
    itemIds.filter((id) => !attached.has(id)),
  )
}

function refuseUnfinished(modules: Module[]): void {
  const issues = Object.entries(unfinishedParts(modules)).map(([path, message]) => ({
    path: [path],
    message,
  }))
  if (issues.length) throw Problem.fromIssues(issues)
}

export async function createProgram(ctx: RequestContext, fields: NewProgram): Promise<string> {
  const {
    id = randomUUID(),
    type,
    title,
    sequential = false,
    assignOnApproval = false,
    dueInDays,
  } = fields
  const modules = await acceptModules(ctx, fields.modules ?? [])
  await touchAttached(ctx, modules)
  await ctx.run(sql`
    insert into programs (id, type, title, modules, sequential, assign_on_approval, due_in_days, updated_at)
    values (${id}, ${type}, ${title}, ${jsonb(modules)}, ${sequential},
      ${type === "induction" && assignOnApproval}, ${dueInDays}, ${ctx.now})`)
  ctx.publish({ type: "program.changed", programId: id })
  return id
}

/** The program as an edit would leave it, and what that asks of its holders' progress. */
async function planEdit(
  ctx: RequestContext,
  before: LockedProgram,
  { version, effect, modules: given, ...fields }: ProgramChange,
): Promise<[LockedProgram, Recount]> {
  const modules = given ? await acceptModules(ctx, given) : before.modules
  if (before.wasPublished) refuseUnfinished(modules)
  const kept = new Set(modules.map(({ id }) => id))
  const drop = before.modules.map(({ id }) => id).filter((id) => !kept.has(id))
  const sameSet = drop.length === 0 && modules.length === before.modules.length
  return [
    { ...before, ...fields, modules },
    { where: sameSet ? sql`false` : sql`s.status <> 'assigned'`, drop },
  ]
}

export async function previewEdit(
  ctx: RequestContext,
  before: LockedProgram,
  change: ProgramChange,
): Promise<EditEffect> {
  return previewRecount(ctx, ...(await planEdit(ctx, before, change)))
}

export async function editProgram(
  ctx: RequestContext,
  before: LockedProgram,
  change: ProgramChange,
): Promise<void> {
  const [program, progress] = await planEdit(ctx, before, change)
  // Progress does not raise the program's version, so the previewed effect is checked by itself.
  if (
    change.effect &&
    !isDeepStrictEqual(change.effect, await previewRecount(ctx, program, progress))
  )
    throw new Problem("effect_changed")
  const { id, type, title, modules, sequential, assignOnApproval, dueInDays } = program
  await touchAttached(ctx, modules, before.modules)
  await ctx.run(sql`
    update programs set ${edited({
      type,
      title,
      modules: jsonb(modules),
      sequential,
      assign_on_approval: type === "induction" && assignOnApproval,
      due_in_days: dueInDays,
      updated_at: ctx.now,
    })} where id = ${id}`)
  const { reopened } = await recount(ctx, program, progress)
  if (program.status === "published") await notifyAll(ctx, reopened, wording.reopened(title))
  ctx.publish({ type: "program.changed", programId: id })
}

export async function moveProgram(
  ctx: RequestContext,
  program: LockedProgram,
  move: "publish" | "archive" | "restore",
): Promise<void> {
  const restored: ProgramStatus = program.wasPublished ? "published" : "draft"
  const status = ({ publish: "published", archive: "archived", restore: restored } as const)[move]
  if (status === program.status)
    throw new Problem(
      "wrong_state",
      move === "restore" ? "This program is not archived." : `This program is already ${status}.`,
    )
  if (status === "published") refuseUnfinished(program.modules)
  await ctx.run(sql`
    update programs set ${edited({
      status,
      updated_at: ctx.now,
      published_at: status === "published" && !program.wasPublished ? ctx.now : undefined,
    })} where id = ${program.id}`)
  ctx.publish({ type: "program.changed", programId: program.id })
}

export async function deleteProgram(ctx: RequestContext, { id }: LockedProgram): Promise<void> {
  if (await ctx.run(sql`select from assignments where program_id = ${id} limit 1`)) {
    throw new Problem(
      "in_use",
      "Agents hold this program. Archive it instead, which keeps their progress.",
    )
  }
  await deleteRecord(ctx, "programs", id)
  ctx.publish({ type: "program.changed", programId: id })
}
