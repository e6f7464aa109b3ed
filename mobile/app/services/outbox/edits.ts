import { api, type Endpoint, type ProblemBody } from "@field-agency/core"

import type { AnyInput } from "@/services/api"
import type { Area } from "@/services/cache/keys"

export type Fields = Record<string, unknown>

const EDITS = ["create", "update", "remove"] as const

/** What may wait for a connection. Every other write needs the server's answer to go on. */
const QUEUED = {
  agents: EDITS,
  groups: EDITS,
  checklist: EDITS,
  programs: EDITS,
  assignments: [...EDITS, "mark", "unmark"],
  folders: EDITS,
  toolkit: EDITS,
  targets: EDITS,
  payouts: EDITS,
  meetings: EDITS,
  tasks: [...EDITS, "report"],
  faq: EDITS,
} as const satisfies { [Name in Area]?: readonly (keyof (typeof api)[Name])[] }

export type QueuedArea = keyof typeof QUEUED

export interface Kind {
  area: QueuedArea
  action: (typeof QUEUED)[QueuedArea][number]
}

/** The screen that an edit was typed on, so that it can be opened again. */
interface Origin {
  screen: string
  params?: object
  typed: Fields
}

export interface Edit extends Kind {
  /** Its Idempotency-Key. */
  key: string
  input: AnyInput
  /** The name of its record, which the cache may no longer hold when the edit is listed. */
  title?: string
  origin?: Origin
  place: number
  /** It may have reached the server, so its input must never change. */
  tried?: boolean
  /** The server has failed on it, and it holds up every later edit while it is tried again. */
  failing?: boolean
  refusal?: ProblemBody
}

export const endpointOf = ({ area, action }: Kind): Endpoint =>
  (api[area] as Record<string, Endpoint>)[action]!

const KINDS = new Map(
  Object.entries(QUEUED)
    .flatMap(([area, actions]) => actions.map((action) => ({ area, action }) as Kind))
    .map((kind) => [endpointOf(kind), kind]),
)

export const bodyOf = ({ input }: Pick<Edit, "input">): Fields => (input.body ?? {}) as Fields

/** Undefined if the write cannot wait. An upload cannot: the server drops unattached files. */
export const kindOf = (endpoint: Endpoint, input: AnyInput): Kind | undefined =>
  bodyOf({ input }).fileKey ? undefined : KINDS.get(endpoint)

export const recordOf = (edit: Pick<Edit, "input">): string | undefined =>
  edit.input.params?.id ?? (bodyOf(edit).id as string | undefined)

/** Whether `input` would mean something else if it reached the server before `earlier`. */
export function dependsOn(input: AnyInput, earlier: Edit): boolean {
  const id = recordOf(earlier)
  if (!id) return false
  const changesMembers = earlier.area === "groups" && !("name" in bodyOf(earlier))
  if (earlier.action === "create" || changesMembers) return JSON.stringify(input).includes(id)
  return recordOf({ input }) === id
}

/** The refused edits, and those that must wait for them. */
export function stuckAmong(edits: readonly Edit[]): Edit[] {
  const stuck: Edit[] = []
  for (const edit of edits) {
    const held = !edit.tried && stuck.some((earlier) => dependsOn(edit.input, earlier))
    if (edit.refusal || held) stuck.push(edit)
  }
  return stuck
}

export function nextToSend(edits: readonly Edit[]): Edit | undefined {
  const stuck = new Set(stuckAmong(edits))
  const free = edits.filter((edit) => !stuck.has(edit))
  return free.find(({ tried }) => tried) ?? free[0]
}

/** A change of version that this device's own edit caused. */
export interface Step {
  id: string
  from: unknown
  to: unknown
}

/** An edit sent with no version accounts for one step only, so a colleague's change still shows. */
export function stepOf(edit: Edit, answer: unknown): Step | undefined {
  const { id, version } = (answer ?? {}) as { id?: string; version?: number }
  // A report on a share answers with its task, whose version it leaves alone.
  if (!id || !version || id !== recordOf(edit)) return undefined
  const from = edit.action === "create" ? 1 : (bodyOf(edit).version ?? version - 1)
  return { id, from, to: version }
}

export function afterStep(input: AnyInput, { id, from, to }: Step): AnyInput {
  const follows = from && recordOf({ input }) === id && bodyOf({ input }).version === from
  return follows ? { ...input, body: { ...input.body, version: to } } : input
}
