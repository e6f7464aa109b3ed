// Says which agent a statement's row pays. A name only confirms; it never finds anybody.
import type { Agent } from "@field-agency/core"

import { groupBy } from "../../../platform/system/group-by"
import { latinDigits, wholeDigits } from "../../../shared/sheets/cells"
import { emailIn, phoneIn } from "../../../shared/sheets/contacts"
import { codeKey, mayBeSameName } from "../../../shared/sheets/names"

export type Payee = Pick<Agent, "id" | "name" | "code" | "phone" | "email" | "status">

export const KEYS = ["code", "email", "phone"] as const
type Key = (typeof KEYS)[number]
const KEY_WORDS = { code: "agent code", email: "e-mail", phone: "phone" }

export const PAYEE_FAULTS = {
  no_key: "No code, phone or e-mail",
  unmatched: "No such agent",
  doubtful: "Not sure who this is",
}
type PayeeMatch = { agent: Payee } | { cause: keyof typeof PAYEE_FAULTS; detail: string }

export interface PayeeFinder {
  agentsWith(key: Key, cell: string): Payee[]
  match(row: Record<Key | "name", string>): PayeeMatch
}

const indexBy = (agents: Payee[], keyOf: (agent: Payee) => string): Map<string, Payee[]> =>
  groupBy(agents.filter(keyOf), keyOf)

export function payeeFinder(agents: Payee[], country: string | null): PayeeFinder {
  const byCode = indexBy(agents, ({ code }) => codeKey(code))
  // A spreadsheet takes 007 for a number, and saves 7.
  const byNumber = indexBy(agents, ({ code }) => code.match(/^0+(\d+)$/)?.[1] ?? "")
  const byEmail = indexBy(agents, ({ email }) => email)
  const byPhone = indexBy(agents, ({ phone }) => phone)

  function agentsWith(key: Key, cell: string): Payee[] {
    if (key === "email") return byEmail.get(emailIn(cell).value.trim().toLowerCase()) ?? []
    if (key === "phone") return byPhone.get(phoneIn(cell, country).value ?? "") ?? []
    const number = wholeDigits(latinDigits(cell)) ?? ""
    const exact = byCode.get(codeKey(cell)) ?? byCode.get(codeKey(number)) ?? []
    return [...exact, ...(byNumber.get(number) ?? [])]
  }

  function match(row: Record<Key | "name", string>): PayeeMatch {
    const given = KEYS.filter((key) => row[key])
    const said = (key: Key): string => `${KEY_WORDS[key]} ${row[key].slice(0, 60)}`
    const doubt = (detail: string): PayeeMatch => ({ cause: "doubtful", detail })
    if (given.length === 0)
      return { cause: "no_key", detail: "A name alone is not enough to pay somebody." }
    const found = given.map((key) => ({ key, agents: agentsWith(key, row[key]) }))
    const known = found.filter(({ agents }) => agents.length)
    const [first] = known
    if (!first)
      return { cause: "unmatched", detail: `No agent has the ${given.map(said).join(" or the ")}.` }

    const agreed = first.agents.filter((one) => known.every(({ agents }) => agents.includes(one)))
    if (agreed.length === 0)
      return doubt(known.map((by) => `The ${said(by.key)} is ${by.agents[0]!.name}'s.`).join(" "))
    const [agent, rival] = agreed.filter(({ name }) => !row.name || mayBeSameName(row.name, name))
    if (!agent) return doubt(`The ${said(first.key)} is ${agreed[0]!.name}'s.`)
    if (rival) return doubt(`${agent.name} and ${rival.name} both have the ${said(first.key)}.`)
    if (row.code && agent.code && first.key !== "code")
      return doubt(`The ${said(first.key)} is ${agent.name}'s, whose agent code is ${agent.code}.`)
    return { agent }
  }

  return { agentsWith, match }
}
