import type { AssignmentStatus } from "../schemas/assignments"

export interface Progress {
  percent: number
  status: AssignmentStatus
}

/** The one progress formula. The server passes its results to SQL as a lookup table. */
export function progressOf(done: number, total: number): Progress {
  if (done === 0) return { percent: 0, status: "assigned" }
  const percent = Math.round((done * 100) / total)
  return { percent, status: done === total ? "completed" : "in_progress" }
}

/** Where an agent resumes. In a program taken in order, it is also the one module they may take. */
export function nextModule<Module extends { id: string }>(
  modules: Module[],
  completedModuleIds: string[],
): Module | undefined {
  const done = new Set(completedModuleIds)
  return modules.find(({ id }) => !done.has(id))
}

/** In a program taken in order, a module is locked until those before it are done. */
export function isLocked(
  { sequential, modules }: { sequential: boolean; modules: { id: string }[] },
  completedModuleIds: string[],
  moduleId: string,
): boolean {
  if (!sequential || completedModuleIds.includes(moduleId)) return false
  return nextModule(modules, completedModuleIds)?.id !== moduleId
}
