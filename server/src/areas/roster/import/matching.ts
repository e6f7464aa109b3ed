// Says which agent, if any, each row of a roster is about.
import type { RosterUpdate, RowPlace } from "@field-agency/core"

import { lostLeadingZeros } from "../../../shared/sheets/cells"
import { codeKey, isSameName, mayBeSameName } from "../../../shared/sheets/names"
import type { KnownAgent } from "../queries"
import type { RosterRow } from "./rows"
import type { Issue } from "./values"

type Fields = RosterRow["fields"]

export type Match =
  | { kind: "new" }
  | { kind: "known"; agent: KnownAgent; by: RosterUpdate["matchedBy"] }
  | { kind: "repeat"; of: RosterRow }
  | { kind: "conflict"; error: Issue }

/** Where another row is, as seen from this one. */
export const placeOf = (other: RowPlace, from: RowPlace): string =>
  other.sheet === from.sheet ? `row ${other.row}` : `row ${other.row} of "${other.sheet}"`

export const isSameCode = (stored: string, typed: string): boolean =>
  codeKey(stored) === codeKey(typed) || lostLeadingZeros(stored, typed)

const codesDiffer = (one: Fields, other: Fields): boolean =>
  !!one.code && !!other.code && !isSameCode(one.code, other.code)

const conflict = (cause: string, field: string, title: string, detail: string): Match => ({
  kind: "conflict",
  error: { cause, field, title, detail },
})

function shared(key: "email" | "code", { name }: Fields, other: string): Match {
  const what = key === "email" ? "e-mail" : "agent code"
  const detail = `${name || "This row"} has the same ${what} as ${other}. Each needs their own.`
  return conflict(`shared_${key}`, key, `Two people with one ${what}`, detail)
}

/** A row may correct a name. If the other keys differ too, it is about somebody else. */
function isSomebodyElse(fields: Fields, agent: KnownAgent, by: "email" | "code"): boolean {
  if (!fields.name || mayBeSameName(fields.name, agent.name)) return false
  const differs = (key: "email" | "phone") => !!fields[key] && fields[key] !== agent[key]
  if (by === "email") return differs("phone") || codesDiffer(agent, fields)
  const confirmed = fields.email === agent.email || fields.phone === agent.phone
  return !confirmed && (differs("email") || differs("phone"))
}

/** Namesakes may share an e-mail, so with no code in common their phones must not differ either. */
function repeats(fields: Fields, first: Fields): boolean {
  if (!isSameName(first.name, fields.name) || first.email !== fields.email) return false
  if (first.code && fields.code) return isSameCode(first.code, fields.code)
  return !first.phone || !fields.phone || first.phone === fields.phone
}

/** By code, then e-mail, then a phone that one agent has, if the name agrees. */
function agentFinder(rows: RosterRow[], agents: KnownAgent[]): (fields: Fields) => Match {
  const byCode = new Map(agents.flatMap((one) => (one.code ? [[codeKey(one.code), one]] : [])))
  const byEmail = new Map(agents.map((one) => [one.email, one]))
  const byPhone = new Map<string, KnownAgent | undefined>()
  for (const one of agents) byPhone.set(one.phone, byPhone.has(one.phone) ? undefined : one)
  // A phone is too weak a key to take an agent from the row that has their code or e-mail.
  const named = new Set(
    rows.flatMap(({ fields }) => [byCode.get(codeKey(fields.code)), byEmail.get(fields.email)]),
  )

  return (fields) => {
    const holder = byPhone.get(fields.phone)
    const keys = [
      ["code", "agent code", byCode.get(codeKey(fields.code))],
      ["email", "e-mail", byEmail.get(fields.email)],
      ["phone", "phone", holder && isSameName(holder.name, fields.name) ? holder : undefined],
    ] as const
    const [first, ...others] = keys.flatMap(([by, word, agent]) =>
      agent ? { by, word, agent } : [],
    )
    if (!first) return { kind: "new" }
    const { by, word, agent } = first
    const rival = others.find((other) => other.agent !== agent)
    if (rival) {
      const detail = `The ${word} is ${agent.name}'s, and the ${rival.word} is ${rival.agent.name}'s.`
      return conflict("different_agents", rival.by, "Matches two different agents", detail)
    }
    if (by === "phone")
      return named.has(agent) || codesDiffer(agent, fields)
        ? { kind: "new" }
        : { kind: "known", agent, by }
    if (isSomebodyElse(fields, agent, by))
      return shared(by, fields, `${agent.name}, who is already an agent`)
    return { kind: "known", agent, by }
  }
}

/**
 * Makes the function that matches the rows, to be called in their order. `keep` takes a row that
 * is imported, so that later ones are checked against it.
 */
export function rowMatcher(rows: RosterRow[], agents: KnownAgent[]) {
  const findAgent = agentFinder(rows, agents)
  const earlier = new Map<string, RosterRow>()
  const keysOf = ({ email, code }: Fields, agent?: KnownAgent) => ({
    email: email && `email ${email}`,
    code: code && `code ${codeKey(code)}`,
    agent: agent ? `agent ${agent.id}` : "",
  })

  function match(row: RosterRow): Match {
    const { fields } = row
    const found = findAgent(fields)
    const keys = keysOf(fields, found.kind === "known" ? found.agent : undefined)
    for (const key of ["email", "code"] as const) {
      const first = earlier.get(keys[key])
      if (!first) continue
      if (repeats(fields, first.fields)) return { kind: "repeat", of: first }
      return shared(key, fields, `${first.fields.name || "the agent"} in ${placeOf(first, row)}`)
    }
    const first = earlier.get(keys.agent)
    if (!first) return found
    const detail = `This is the same agent as in ${placeOf(first, row)}. Keep one of the two rows.`
    return conflict("same_agent", "row", "Two rows for one agent", detail)
  }

  function keep(row: RosterRow, agent?: KnownAgent): void {
    for (const key of Object.values(keysOf(row.fields, agent))) if (key) earlier.set(key, row)
  }
  return { match, keep }
}
