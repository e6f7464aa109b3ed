// What the headings of a sheet about agents mean, in the words that agencies use.
import { AGENT_FIELDS, AGENT_LABELS, foldText } from "@field-agency/core"

/** Words that a heading, or a form's question, may carry without changing what the column is. */
const FILLER =
  /^(agents?|advis[eo]r|employee|emp|staff|recruit|candidate|applicant|worker|fos|dsa|posp|promoter|your|primary|personal|main|current|the|of|s|required|number|no|num|nr|address|id|1|what|which|is|please|enter|type|provide)$/

/** Known headings, where the first pattern that matches wins. Any other field goes by its label. */
const HEADINGS: Record<string, RegExp[]> = {
  name: [/^(full|complete|legal)names?$/, /^names?$|^(nom|nombre|nome|nama|jina|नाम)$/],
  firstName: [/^(first|given|fore)names?$|^(first|fname|prenom)$/],
  middleName: [/^(middle|other|second)names?$/],
  lastName: [/^(last|family|sur)names?$|^(last|lname|apellidos?)$/],
  email: [/^e?mails?$|^(courriel|correo|baruapepe|ईमेल)$/, /^(work|contact)e?mail$/],
  phone: [
    /^(contact)?((mobile|cell|cellular)(phone)?|phone|telephone)$|^(tel|mob|ph|msisdn|telefono|telefone|celular|simu|मोबाइल|फोन)(नंबर)?$/,
    /^(whatsapp|workphone|homephone)$/,
    // It may be a person, so it counts only where nothing else does.
    /^contact$/,
  ],
  code: [/^(code|कोड)$/],
  group: [
    /^groups?(name)?$/,
    /^(sales)?(region|team|zone|territory)s?(name)?$|^क्षेत्र$/,
    /^(cluster|area|hub|branch)$/,
  ],
  status: [/^(employment|work|working)?status$|^स्थिति$/, /^(active|working)$/],
}

export const wordsOf = (heading: string): string[] =>
  foldText(heading)
    .replace(
      /(?<=agent|employee|staff)(?=name|code|id|no)|(?<=phone|mobile|contact|mail)(?=number|no|address|id)/g,
      " ",
    )
    .split(/[^\p{L}\p{M}\p{N}]+/u)
    .filter(Boolean)

export interface Meaning {
  use: string
  /** Of two columns with one use, the lower rank is taken. */
  rank: number
}

export function meaningOf(heading: string): Meaning | undefined {
  const [aside = ""] = heading.match(/\(.*\)/) ?? []
  if (mentionsOthers(aside)) return undefined
  const words = wordsOf(heading.replace(aside, ""))
  const phrase = words.join(" ")
  if (/^(agent|employee|emp|staff) (id|no|number|num)$/.test(phrase))
    return { use: "code", rank: 1 }
  // "Agent" may be a code, so it counts only where nothing else does.
  if (/^(agent|advis[eo]r|employee|recruit)$/.test(phrase)) return { use: "name", rank: 2 }
  const key = words.filter((word) => !FILLER.test(word)).join("")
  for (const [use, patterns] of Object.entries(HEADINGS)) {
    const rank = patterns.findIndex((pattern) => pattern.test(key))
    if (rank >= 0) return { use, rank }
  }
  const field = AGENT_FIELDS.find((one) => wordsOf(AGENT_LABELS[one]).join(" ") === phrase)
  return field && { use: field, rank: 0 }
}

export function mentions(words: string): (heading: string) => boolean {
  const pattern = new RegExp(` (${words}) `)
  return (heading) => pattern.test(` ${wordsOf(heading).join(" ")} `)
}

/** A sheet about agents also has columns about these people and firms, under the same headings. */
const OTHER_PARTIES =
  "manager|supervisor|leader|lead|rm|asm|tl|mentor|trainer|recruiter|nominee|kin|emergency|father|mother|spouse|guardian|guarantor|referee|referrer|reference|company|shop|business|bank|product|user"

const PARTY_HEADING = new RegExp(
  `^((next of|team|area|sales|branch|reporting) )?(${OTHER_PARTIES})(['’]?s)?( (account|contact|details?|info|information))*$`,
  "i",
)

/** Whether a heading over several columns, such as "Nominee details", says whose they are. */
export const namesOtherParty = (heading: string): boolean => PARTY_HEADING.test(heading)

export const mentionsName = mentions("name|नाम")
export const mentionsPhone = mentions("phone|mobile|cell|tel|telephone|whatsapp|contact")
export const mentionsDate = mentions("date|dob|doj|birthday|joined|since|expiry|expires|तिथि|तारीख")

/** Such a column is about somebody or something other than the agent. */
export const mentionsOthers = mentions(`${OTHER_PARTIES}|postal|zip|pin`)

export const mentionsBank = mentions("bank|ifsc|swift|बैंक")

const ACCOUNT = "account|accounts|acct|acc|a c|ac|iban|upi|m ?pesa|momo|money|wallet|payout|खाता"
const mentionsAccount = mentions(ACCOUNT)
const mentionsAttribute = mentions("manager|name|holder|type|status")

/** Where somebody's pay goes. */
export const namesAccount = (heading: string): boolean =>
  mentionsAccount(heading) && !mentionsAttribute(heading)

export const mentionsSecret = mentions(
  `${ACCOUNT}|bank|ifsc|swift|routing|sort code|card|aadh?aa?r|pan|passport|ssn|social security|tax|tin|kra|nin|bvn|national id|id no|id number|salary|pay|password|बैंक|आधार`,
)
