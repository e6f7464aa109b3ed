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
import sql from "sql-template-tag"

import type { Act } from "../act"
import { edited, jsonb } from "../database/fragments"
import { needAll, remove } from "../database/records"
import { touch } from "../database/versions"
import { notifyAll } from "../notices/outbox"
import { wording } from "../notices/wording"
import type { HeldProgram } from "./queries"
import { previewRecount, recount, type Recount } from "./recount"

const withId = <Part extends { id?: string }>(part: Part): Part & { id: string } => ({
  ...part,
  id: part.id ?? randomUUID(),
})

/** Modules as they are stored: every part has an id, and nothing optional is left out. */
async function acceptModules(act: Act, given: ModuleInput[]): Promise<Module[]> {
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
  await act.run(sql`select from toolkit_items where id = any(${itemIds}::uuid[]) for key share`)
  await needAll(act, "toolkit_items", itemIds, "modules")
  return modules
}

/** Deleting a toolkit item takes it off its modules, so a new attachment moves its version. */
function touchAttached(act: Act, modules: Module[], before: Module[] = []): Promise<void> {
  const attached = new Set(before.map(({ toolkitItemId }) => toolkitItemId))
  const itemIds = modules.flatMap(({ toolkitItemId }) => toolkitItemId ?? [])
  return touch(
    act,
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

export async function createProgram(act: Act, fields: NewProgram): Promise<string> {
  const {
    id = randomUUID(),
    type,
    title,
    sequential = false,
    assignOnApproval = false,
    dueInDays,
  } = fields
  const modules = await acceptModules(act, fields.modules ?? [])
  await touchAttached(act, modules)
  await act.run(sql`
    insert into programs (id, type, title, modules, sequential, assign_on_approval, due_in_days, updated_at)
    values (${id}, ${type}, ${title}, ${jsonb(modules)}, ${sequential},
      ${type === "induction" && assignOnApproval}, ${dueInDays}, ${act.now})`)
  act.announce({ type: "program.changed", programId: id })
  return id
}

/** The program as an edit would leave it, and what that asks of its holders' progress. */
async function planEdit(
  act: Act,
  before: HeldProgram,
  { version, effect, modules: given, ...fields }: ProgramChange,
): Promise<[HeldProgram, Recount]> {
  const modules = given ? await acceptModules(act, given) : before.modules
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
  act: Act,
  before: HeldProgram,
  change: ProgramChange,
): Promise<EditEffect> {
  return previewRecount(act, ...(await planEdit(act, before, change)))
}

export async function editProgram(
  act: Act,
  before: HeldProgram,
  change: ProgramChange,
): Promise<void> {
  const [program, progress] = await planEdit(act, before, change)
  // Progress does not raise the program's version, so the previewed effect is checked by itself.
  if (
    change.effect &&
    !isDeepStrictEqual(change.effect, await previewRecount(act, program, progress))
  )
    throw new Problem("effect_changed")
  const { id, type, title, modules, sequential, assignOnApproval, dueInDays } = program
  await touchAttached(act, modules, before.modules)
  await act.run(sql`
    update programs set ${edited({
      type,
      title,
      modules: jsonb(modules),
      sequential,
      assign_on_approval: type === "induction" && assignOnApproval,
      due_in_days: dueInDays,
      updated_at: act.now,
    })} where id = ${id}`)
  const { reopened } = await recount(act, program, progress)
  if (program.status === "published") await notifyAll(act, reopened, wording.reopened(title))
  act.announce({ type: "program.changed", programId: id })
}

export async function moveProgram(
  act: Act,
  program: HeldProgram,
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
  await act.run(sql`
    update programs set ${edited({
      status,
      updated_at: act.now,
      published_at: status === "published" && !program.wasPublished ? act.now : undefined,
    })} where id = ${program.id}`)
  act.announce({ type: "program.changed", programId: program.id })
}

export async function deleteProgram(act: Act, { id }: HeldProgram): Promise<void> {
  if (await act.run(sql`select from assignments where program_id = ${id} limit 1`)) {
    throw new Problem(
      "in_use",
      "Agents hold this program. Archive it instead, which keeps their progress.",
    )
  }
  await remove(act, "programs", id)
  act.announce({ type: "program.changed", programId: id })
}
