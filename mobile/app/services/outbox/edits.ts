import { api, type Endpoint, type ProblemBody } from "@field-agency/core"

import type { AnyInput } from "@/services/api"

import { QUEUED_AREAS, type QueuedArea } from "./queuedAreas"

export type Fields = Record<string, unknown>

const EDITS = ["create", "update", "remove"] as const

/** Other writes that may wait for a connection. The rest need the server's answer to go on. */
const OTHER_KINDS = [
  { area: "assignments", action: "mark" },
  { area: "assignments", action: "unmark" },
  { area: "tasks", action: "report" },
] as const

type EndpointOf<One> = One extends { area: infer Name extends QueuedArea; action: infer Action }
  ? (typeof api)[Name][Action & keyof (typeof api)[Name]]
  : never

export type QueuedEndpoint =
  (typeof api)[QueuedArea][(typeof EDITS)[number]] | EndpointOf<(typeof OTHER_KINDS)[number]>

export interface Kind {
  area: QueuedArea
  action: (typeof EDITS)[number] | (typeof OTHER_KINDS)[number]["action"]
}

/** The screen that an edit was typed on, so that it can be opened again. */
interface Origin {
  screen: string
  params?: object
  typed: Fields
  /** What the form's record held in the fields that were typed. */
  seen?: Fields
}

export interface WriteRequest {
  /** Its permanent id, and its first Idempotency-Key. */
  key: string
  /** The Idempotency-Key of its present input, once that has been merged or corrected. */
  requestKey?: string
  input: AnyInput
  /** What its author saw of the values that it changes: null if unknown, absent if it never merges. */
  seen?: Fields | null
}

export interface Edit extends Kind, WriteRequest {
  /** The name of its record, which the cache may no longer hold when the edit is listed. */
  title?: string
  origin?: Origin
  place: number
  /** It may have reached the server, so its input must not change until the server refuses it. */
  tried?: boolean
  /** The server has failed on it, and it holds up every later edit while it is tried again. */
  failing?: boolean
  refusal?: ProblemBody
  /** It was refused because someone else changed the same values. */
  clashed?: boolean
}

export const requestKeyOf = ({ key, requestKey }: WriteRequest): string => requestKey ?? key

export const endpointOf = ({ area, action }: Kind): Endpoint =>
  (api[area] as Record<string, Endpoint>)[action]!

const KINDS = new Map(
  Object.keys(QUEUED_AREAS)
    .flatMap((area) => EDITS.map((action) => ({ area, action }) as Kind))
    .concat(OTHER_KINDS)
    .map((kind) => [endpointOf(kind), kind]),
)

export const bodyOf = ({ input }: Pick<Edit, "input">): Fields => (input.body ?? {}) as Fields

/** Undefined if the write cannot wait. An upload cannot: the server drops unattached files. */
export const kindOf = (endpoint: Endpoint, input: AnyInput): Kind | undefined =>
  bodyOf({ input }).fileKey ? undefined : KINDS.get(endpoint)

export const recordIdOf = (edit: Pick<Edit, "input">): string | undefined =>
  edit.input.params?.id ?? (bodyOf(edit).id as string | undefined)

/** Whether `input` would mean something else if it reached the server before `earlier`. */
export function dependsOn(input: AnyInput, earlier: Edit): boolean {
  const id = recordIdOf(earlier)
  if (!id || (earlier.refusal && earlier.action === "remove")) return false
  const changesMembers = earlier.area === "groups" && !("name" in bodyOf(earlier))
  if (earlier.action === "create" || changesMembers) return JSON.stringify(input).includes(id)
  return recordIdOf({ input }) === id
}

/** The refused edits, and those that must wait for them. */
export function blockedEdits(edits: readonly Edit[]): Edit[] {
  const blocked: Edit[] = []
  for (const edit of edits) {
    const isBlocked = !edit.tried && blocked.some((earlier) => dependsOn(edit.input, earlier))
    if (edit.refusal || isBlocked) blocked.push(edit)
  }
  return blocked
}

export function nextToSend(edits: readonly Edit[]): Edit | undefined {
  const blocked = new Set(blockedEdits(edits))
  const free = edits.filter((edit) => !blocked.has(edit))
  return free.find(({ tried }) => tried) ?? free[0]
}

/** A change of version that this device's own edit caused. */
export interface VersionBump {
  id: string
  from: number
  to: number
}

interface Versioned {
  id: string
  version?: number
  shares?: Versioned[]
  modules?: { id: string; markedBy?: string | null }[]
}

/** A delete has no body, and carries its version in the query. */
const partOf = (input: AnyInput): "body" | "query" => (input.body ? "body" : "query")

const versionOf = (input: AnyInput): number | undefined =>
  (input[partOf(input)] as Versioned | undefined)?.version

const withVersion = (input: AnyInput, version: number): AnyInput => ({
  ...input,
  [partOf(input)]: { ...input[partOf(input)], version },
})

/** One write raises a version by one at most. A larger jump includes someone else's change. */
export function versionBumpOf(edit: Kind & WriteRequest, answer: unknown): VersionBump | undefined {
  const whole = (answer ?? {}) as Versioned
  // A report on a share answers with its task.
  const record = [whole, ...(whole.shares ?? [])].find(({ id }) => id === recordIdOf(edit))
  if (!record?.version) return undefined
  const { id, version: to } = record
  if (edit.action === "create") return { id, from: 1, to }
  // Marking a module that the agent has done changes nothing, so the new version is the agent's.
  const module = record.modules?.find((one) => one.id === edit.input.params?.moduleId)
  if (edit.action === "mark" && !module?.markedBy) return undefined
  const from = versionOf(edit.input) ?? to - 1
  return to === from + 1 ? { id, from, to } : undefined
}

export function afterVersionBump(input: AnyInput, { id, from, to }: VersionBump): AnyInput {
  const follows = recordIdOf({ input }) === id && versionOf(input) === from
  return follows ? withVersion(input, to) : input
}

/**
 * An unsent edit may hide a colleague's newer value on screen. So a later write of that record
 * takes the earliest queued version, and the server still detects the conflict.
 */
export function onEarliestVersion({ input }: WriteRequest, earlier: readonly Edit[]): AnyInput {
  const own = versionOf(input)
  if (!own) return input
  const beneath = earlier
    .filter((edit) => edit.action !== "remove" && recordIdOf(edit) === recordIdOf({ input }))
    .flatMap((edit) => versionOf(edit.input) ?? [])
  return withVersion(input, Math.min(own, ...beneath))
}
