import {
  AGENT_FIELDS,
  AGENT_LABELS,
  eachAgentField,
  foldText,
  isRequiredOfAgent,
  Problem,
  type AgentFields,
} from "@field-agency/core"

/** The columns of each field: several for a name in parts, and none for an absent optional field. */
type Columns = Record<keyof AgentFields, number[]>

/** Words that a heading may carry without changing what the column is. */
const FILLER =
  /^(agents?|employee|staff|recruit|candidate|applicant|worker|your|primary|personal|main|the|of|s|required|number|no|num|nr|address|id|1)$/

/** Known headings, where the first pattern that matches wins. Any other field goes by its label. */
const HEADINGS = {
  name: [/^(full|complete|legal)?names?$|^(nom|nombre|nome|nama|jina|नाम)$/],
  firstName: [/^(first|given|fore)names?$|^(first|fname|prenom)$/],
  middleName: [/^(middle|other|second)names?$/],
  lastName: [/^(last|family|sur)names?$|^(last|lname|apellidos?)$/],
  email: [/^e?mails?$|^(courriel|correo|baruapepe|ईमेल)$/, /^(work|contact)e?mail$/],
  phone: [
    /^(contact)?(mobile|cell|cellular)?(phone|telephone)?$|^(tel|mob|ph|msisdn|telefono|telefone|celular|simu|मोबाइल|फोन)$/,
    /^(whatsapp|workphone|homephone)$/,
  ],
}
type Field = keyof typeof HEADINGS | keyof AgentFields

function keyOf(heading: string): string {
  const words = foldText(heading.slice(0, 100))
    .replace(/\(.*\)/, "")
    .replace(
      /(agent|employee)(?=name)|(?<=phone|mobile|contact|mail)(?=number|no|address|id)/g,
      " ",
    )
    .split(/[^\p{L}\p{M}\p{N}]+/u)
    .filter(Boolean)
  if (words.length === 1 && /^(agent|employee|recruit)$/.test(words[0]!)) return "person"
  return words.filter((word) => !FILLER.test(word)).join("")
}

function candidates(row: string[]): Record<Field, number[]> {
  const keys = row.map(keyOf)
  const where = (test: (key: string) => boolean): number[] =>
    keys.flatMap((key, at) => (key && test(key) ? [at] : []))
  const firstMatch = (patterns: RegExp[]): number[] =>
    patterns
      .map((pattern) => where((key) => key !== "contact" && pattern.test(key)))
      .find((found) => found.length) ?? []
  const labelled = (label: string): number[] =>
    row.flatMap((heading, at) => (heading.trim().toLowerCase() === label.toLowerCase() ? [at] : []))
  const found = Object.fromEntries([
    ...AGENT_FIELDS.map((field) => [field, labelled(AGENT_LABELS[field])]),
    ...Object.entries(HEADINGS).map(([field, patterns]) => [field, firstMatch(patterns)]),
  ]) as Record<Field, number[]>
  // "Agent" may be a code and "Contact" a person, so they count only where nothing else does.
  if (!found.name.length && !found.firstName.length) found.name = where((key) => key === "person")
  if (!found.phone.length) found.phone = where((key) => key === "contact")
  return found
}

export function lackingHeadings(row: string[]): string[] {
  const found = candidates(row)
  const present = { ...found, name: [...found.name, ...found.firstName] }
  const lacking = AGENT_FIELDS.filter((field) => isRequiredOfAgent(field) && !present[field].length)
  return lacking.map((field) => AGENT_LABELS[field])
}

/** Reads a row that lacks no heading. Where two columns could be one field, it does not guess. */
export function readHeadings(row: string[]): Columns {
  const found = candidates(row)
  for (const columns of Object.values(found)) {
    if (columns.length < 2) continue
    const rivals = columns.map((at) => `"${row[at]!.trim()}"`).join(" and ")
    throw Problem.onField(
      "file",
      `The columns ${rivals} could each be the one to use. Remove or rename all but one.`,
    )
  }
  const { name, firstName, middleName, lastName } = found
  const inParts = name.length === 0
  if (name.length && firstName.length && !lastName.length) {
    throw Problem.onField(
      "file",
      `Is "${row[name[0]!]!.trim()}" the whole name or the surname? Rename it "Last name", or remove "${row[firstName[0]!]!.trim()}".`,
    )
  }
  if (inParts && !middleName.length && !lastName.length) {
    throw Problem.onField(
      "file",
      `No column beside "${row[firstName[0]!]!.trim()}" is headed "Last name". Rename the surname's column, or head the whole name "Name".`,
    )
  }
  // Beside a surname and no first name, a name that is not called full is the first name.
  const isFirstName =
    !firstName.length &&
    lastName.length > 0 &&
    !/^(full|complete|legal)/.test(keyOf(row[name[0]!]!))
  return {
    ...eachAgentField((field) => found[field]),
    name:
      inParts || isFirstName ? [...(inParts ? firstName : name), ...middleName, ...lastName] : name,
  }
}
