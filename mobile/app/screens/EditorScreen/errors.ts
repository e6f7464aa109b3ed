import type { FieldMessages } from "@field-agency/core"

/** The first message about a part or anything inside it, such as `modules.2`. */
export const firstErrorIn = (errors: FieldMessages, path: string): string | undefined =>
  Object.entries(errors).find(([field]) => field === path || field.startsWith(`${path}.`))?.[1]

/** The positions of the module and question that a field's path names. */
export function placeOf(path: string): { module?: number; question?: number } {
  const [, module, question] = /^modules\.(\d+)(?:\.quiz\.questions\.(\d+))?/.exec(path) ?? []
  return {
    module: module === undefined ? undefined : Number(module),
    question: question === undefined ? undefined : Number(question),
  }
}
