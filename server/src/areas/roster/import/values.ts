// Reads one cell as a field of an agent, a group or a detail.
import {
  agentFieldRule,
  AGENT_LABELS,
  ANSWER_RULES,
  NewGroup,
  type AgentFields,
  type DateOrder,
  type RowIssue,
} from "@field-agency/core"
import { INVALID_PHONE } from "@field-agency/core/phone"
import type * as z from "zod"

import { wholeDigits } from "../../../shared/sheets/cells"
import { emailIn, phoneIn } from "../../../shared/sheets/contacts"
import { isAmbiguous, readDate } from "../../../shared/sheets/dates"
import type { Detail } from "./details"

export type Issue = Pick<RowIssue, "cause" | "field" | "title" | "detail">

/** A cell that cannot be read has the value "". Its error never quotes it, since it may be private. */
export interface Value {
  value: string
  error?: Issue
  warning?: Issue
}

interface Target {
  use: string
  label: string
}

const invalid = ({ use, label }: Target, detail: string): Value => ({
  value: "",
  error: { cause: "invalid", field: use, title: `${label} is not valid`, detail },
})

const digitsLost = ({ use, label }: Target): Value => ({
  value: "",
  error: {
    cause: "digits_lost",
    field: use,
    title: `${label} has lost digits`,
    detail:
      "The spreadsheet took this for a number and lost its last digits. Format the column as text and type it again.",
  },
})

function checked(target: Target, rule: z.ZodType<string | undefined>, text: string): Value {
  const { data = "", error } = rule.safeParse(text)
  return error ? invalid(target, error.issues[0]!.message) : { value: data }
}

function checkedCode(target: Target, rule: z.ZodType<string | undefined>, text: string): Value {
  const digits = wholeDigits(text)
  return digits === null ? digitsLost(target) : checked(target, rule, digits)
}

const firstOfSeveral = (field: string, title: string, value: string): Issue => ({
  cause: "several",
  field,
  title,
  detail: `The first is used: ${value}.`,
})

export function readField(field: keyof AgentFields, text: string, country: string | null): Value {
  const target = { use: field, label: AGENT_LABELS[field] }
  if (field === "phone") {
    const { value, more, lost } = phoneIn(text, country)
    if (!value) return lost ? digitsLost(target) : invalid(target, INVALID_PHONE)
    return more
      ? { value, warning: firstOfSeveral(field, "Two numbers in a cell", value) }
      : { value }
  }
  if (field === "email") {
    const { value, more } = emailIn(text)
    const read = checked(target, agentFieldRule(field), value)
    if (!more || read.error) return read
    return { ...read, warning: firstOfSeveral(field, "Two addresses in a cell", read.value) }
  }
  return checkedCode(target, agentFieldRule(field), text.replace(/\s+/g, " "))
}

export const readGroup = (text: string): Value =>
  checked({ use: "group", label: "Group" }, NewGroup.shape.name, text.replace(/\s+/g, " "))

export function readDetail(detail: Detail, text: string, order?: DateOrder): Value {
  if (detail.type === "text") return checkedCode(detail, ANSWER_RULES.text, text)
  const readings = readDate(text)
  const value = isAmbiguous(readings)
    ? order && readings[order]
    : (readings.day_first ?? readings.month_first)
  if (value) return { value }
  if (!isAmbiguous(readings))
    return invalid(detail, "Write a date that exists, such as 2024-03-25 or 25 March 2024.")
  return {
    value: "",
    error: {
      cause: "ambiguous_date",
      field: detail.use,
      title: `${detail.label} can be read two ways`,
      detail: `It may be ${readings.day_first} or ${readings.month_first}. Say whether the day or the month comes first.`,
    },
  }
}
