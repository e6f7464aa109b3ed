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

export const agentSearchText = ({ name, email, phone }: Partial<AgentFields>): string =>
  foldText(`${name} ${email} ${phone}`)

/** The pieces that a record must all contain. A typed phone number is one piece, less its leading 0. */
export function searchTerms(query: string): string[] {
  const folded = foldText(query).trim()
  const digits = folded.replace(/\D/g, "")
  if (digits && /^[\d\s()+.-]+$/.test(folded)) return [digits.replace(/^0+(?=\d{3})/, "")]
  return folded.split(/\s+/).filter(Boolean)
}
