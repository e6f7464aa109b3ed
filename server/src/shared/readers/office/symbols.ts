/** Pairs each code, as the Latin letter that it is typed as, with what the font draws for it. */
const drawn = (codes: string, symbols: string): Map<string, string | undefined> =>
  new Map([...codes].map((code, at) => [code, symbols[at]]))

/** The signs that people insert from Office's picture fonts. */
const FONTS = new Map([
  ["Wingdings", drawn("üûþý¨oqßàáâçèéêðØ§ln\x9f«(*JL", "✓✗☑☒☐☐☐←→↑↓←→↑↓⇨➢▪●■•★☎✉☺☹")],
  ["Wingdings 2", drawn("PORST£", "✓✗☑☒☒☐")],
  ["Symbol", drawn("£³¹±´¸°·®¬ÞÛ»Ö¥abdmpDSW", "≤≥≠±×÷°•→←⇒⇔≈√∞αβδμπΔΣΩ")],
])

const PICTURE_FONT = /^(?:Wingdings|Webdings|Symbol$)/

/** Whether a character means something only in its font. Such fonts' codes may start at F000. */
export const isSymbol = (character: string, font = ""): boolean =>
  /[\uf020-\uf0ff]/.test(character) || (PICTURE_FONT.test(font) && /[ -\xff]/.test(character))

export function symbolOf(character: string, font = ""): string | undefined {
  const code = String.fromCharCode(character.charCodeAt(0) & 0xff)
  const isItself = code === " " || (font === "Symbol" && /[!#%&(-?[\]_{-}]/.test(code))
  return isItself ? code : FONTS.get(font)?.get(code)
}

/** A bullet that says yes or no, which a plain one would not. */
export const tickOf = (bullet = "", font = ""): string | undefined =>
  /^[✓✔✗✘✖☑☒☐✅❌]/u.exec((isSymbol(bullet, font) ? symbolOf(bullet, font) : bullet) ?? "")?.[0]
