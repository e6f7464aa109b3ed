/** Pairs each code, as the Latin letter that it is typed as, with what the font draws for it. */
const drawn = (codes: string, symbols: string): Map<string, string | undefined> =>
  new Map([...codes].map((code, at) => [code, symbols[at]]))

/** The signs that people insert from Office's picture fonts. */
const FONTS = new Map([
  ["Wingdings", drawn("üûþý¨oqßàáâçèéêðØ§ln\x9f«(*JL", "✓✗☑☒☐☐☐←→↑↓←→↑↓⇨➢▪●■•★☎✉☺☹")],
  ["Wingdings 2", drawn("PORST£", "✓✗☑☒☒☐")],
  ["Symbol", drawn("£³¹±´¸°·®¬»Ö¥-+=<>%abdmpDSW", "≤≥≠±×÷°•→←≈√∞−+=<>%αβδμπΔΣΩ")],
])

/** The Unicode for a character of a picture font, whose codes may start at F000. */
export const symbolOf = (font: string | undefined, code: number): string | undefined =>
  FONTS.get(font ?? "")?.get(String.fromCharCode(code & 0xff))
