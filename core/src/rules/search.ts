import type { AgentFields } from "../schemas/agents"

const UNACCENTED: Record<string, string> = {
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ς: "σ",
  "’": "'",
}

/** Lower case without accents. The vowel signs of other scripts are letters, and stay. */
export function foldText(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[øłđıßæœς’]/g, (letter) => UNACCENTED[letter] ?? letter)
}

/** A search for "24-017" is read as a number, so a code is also kept as its digits alone. */
export function agentSearchText({ name, email, phone, code = "" }: Partial<AgentFields>): string {
  const text = foldText(`${name} ${email} ${phone} ${code}`).trimEnd()
  const digits = foldText(code).replace(/\D/g, "")
  return text.includes(digits) ? text : `${text} ${digits}`
}

/** The pieces that a title or a name must all contain. */
export const searchWords = (query: string): string[] => foldText(query).split(/\s+/).filter(Boolean)

/** The same for an agent. A typed phone number is one piece, less its leading 0. */
export function searchTerms(query: string): string[] {
  const folded = foldText(query).trim()
  const digits = folded.replace(/\D/g, "")
  if (digits && /^[\d\s()+.-]+$/.test(folded)) return [digits.replace(/^0+(?=\d{3})/, "")]
  return searchWords(query)
}

/** What tells apart agents of one name, in a list. */
export const codeOrPhone = ({ code, phone }: Pick<AgentFields, "code" | "phone">): string =>
  code || phone
