import { randomUUID } from "node:crypto"
import {
  LIMITS,
  PERIODS,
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

import { db, expressionsOn, jsonb } from "#database"
import type { RequestContext } from "#platform"
import { deleteRecord, updateRecord } from "#records"
import { requireGroups } from "../../../shared/group-references"
import type { LockedProgram } from "../queries/programs"
import { repeatEvery } from "../queries/repeats"
import { confirmEffect, isRequired, previewEffect } from "./effect"
import { restartInductionWaits } from "./induction-waits"
import { pictureKeysOf, updateModuleFiles, requireModuleFiles } from "./module-files"
import type { Recount } from "./recount"
import { saveNewWork, requireRetakable } from "./retakes"

const STARTED = expressionsOn<{ s: "assignments" }>()("s.status", "<>", sql.lit("assigned"))

const withId = <Part extends { id?: string }>(part: Part): Part & { id: string } => ({
  ...part,
  id: part.id ?? randomUUID(),
})

/** Modules as they are stored: every part has an id, and nothing optional is left out. */
function normaliseModules(given: ModuleInput[]): Module[] {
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
  return modules
}

function refuseUnfinished(modules: Module[]): void {
  const issues = Object.entries(unfinishedParts(modules)).map(([path, message]) => ({
    path: [path],
    message,
  }))
  if (issues.length) throw Problem.fromIssues(issues)
}

const toColumns = (ctx: RequestContext, fields: NewProgram, modules: Module[]) => ({
  type: fields.type,
  title: fields.title,
  modules: jsonb(modules),
  pictureKeys: pictureKeysOf(modules),
  sequential: fields.sequential ?? false,
  assignOnApproval: fields.type === "induction" && !!fields.assignOnApproval,
  groupIds: fields.type === "induction" ? [...new Set(fields.groupIds)] : [],
  dueInDays: fields.dueInDays,
  repeatMonths: fields.repeatMonths,
  updatedAt: ctx.now,
})

export async function createProgram(ctx: RequestContext, fields: NewProgram): Promise<string> {
  const { id = randomUUID() } = fields
  const modules = normaliseModules(fields.modules ?? [])
  await requireModuleFiles(ctx, modules, [])
  await requireGroups(ctx, fields.groupIds)
  await ctx.run(db.insertInto("programs").values({ id, ...toColumns(ctx, fields, modules) }))
  await updateModuleFiles(ctx, modules, [])
  ctx.publish({ type: "program.changed", programId: id })
  return id
}

/** The program as an edit would leave it, and the recount that its assignments would need. */
async function planEdit(
  ctx: RequestContext,
  before: LockedProgram,
  {
    version,
    effect,
    modules: given,
    retakeModuleIds = [],
    reopenedDueDate,
    ...fields
  }: ProgramChange,
): Promise<[LockedProgram, Recount]> {
  const modules = given ? normaliseModules(given) : before.modules
  if (given) await requireModuleFiles(ctx, modules, before.modules)
  if (before.wasPublished) refuseUnfinished(modules)
  await requireGroups(ctx, fields.groupIds)
  const kept = new Set(modules.map(({ id }) => id))
  const drop = before.modules.map(({ id }) => id).filter((id) => !kept.has(id))
  const sameSet = drop.length === 0 && modules.length === before.modules.length
  const program = { ...before, ...fields, modules }
  if (retakeModuleIds.length) requireRetakable(program, retakeModuleIds, "retakeModuleIds")
  // Those whom a new period makes due are reopened with the edit, so that its preview counts them.
  const { repeatMonths, status } = program
  const repeat =
    repeatMonths && repeatMonths !== before.repeatMonths && status === "published"
      ? repeatEvery(ctx, repeatMonths)
      : undefined
  const movesProgress = !sameSet || retakeModuleIds.length > 0 || !!repeat
  const where =
    program.type !== before.type ? sql.lit(true) : movesProgress ? STARTED : sql.lit(false)
  const newWork = { retakeIds: retakeModuleIds, dueDate: reopenedDueDate, repeat }
  return [program, { where, drop, newWork }]
}

export async function previewEdit(
  ctx: RequestContext,
  before: LockedProgram,
  change: ProgramChange,
): Promise<EditEffect> {
  return previewEffect(ctx, before, ...(await planEdit(ctx, before, change)))
}

export async function editProgram(
  ctx: RequestContext,
  before: LockedProgram,
  change: ProgramChange,
): Promise<void> {
  const [program, progress] = await planEdit(ctx, before, change)
  await confirmEffect(ctx, program, progress, change.effect)
  const { id, modules } = program
  await updateRecord(ctx, "programs", id, toColumns(ctx, program, modules))
  await updateModuleFiles(ctx, modules, before.modules, PERIODS.droppedPictureDays)
  await saveNewWork(ctx, program, progress)
  if (isRequired(program) && !isRequired(before)) await restartInductionWaits(ctx, program)
  ctx.publish({ type: "program.changed", programId: id })
}

export async function changeProgramStatus(
  ctx: RequestContext,
  program: LockedProgram,
  action: "publish" | "archive" | "restore",
): Promise<void> {
  const restored: ProgramStatus = program.wasPublished ? "published" : "draft"
  const status = ({ publish: "published", archive: "archived", restore: restored } as const)[action]
  if (status === program.status)
    throw new Problem(
      "wrong_state",
      action === "restore" ? "This program is not archived." : `This program is already ${status}.`,
    )
  if (status === "published") refuseUnfinished(program.modules)
  await updateRecord(ctx, "programs", program.id, {
    status,
    updatedAt: ctx.now,
    publishedAt: status === "published" && !program.wasPublished ? ctx.now : undefined,
  })
  if (status === "published") await restartInductionWaits(ctx, program)
  ctx.publish({ type: "program.changed", programId: program.id })
}

export async function deleteProgram(
  ctx: RequestContext,
  { id, modules }: LockedProgram,
): Promise<void> {
  const assignments = db.selectFrom("assignments").select("id").where("programId", "=", id)
  if (await ctx.find(assignments.limit(sql.lit(1)))) {
    throw new Problem(
      "in_use",
      "Agents hold this program. Archive it instead, which keeps their progress.",
    )
  }
  await requireModuleFiles(ctx, [], modules)
  await deleteRecord(ctx, "programs", id)
  await updateModuleFiles(ctx, [], modules)
  ctx.publish({ type: "program.changed", programId: id })
}
