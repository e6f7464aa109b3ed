import { readdirSync, readFileSync } from "node:fs"
import { fileURLToPath } from "node:url"
import { Language } from "@field-agency/core"
import { expect, test } from "vitest"

import { CATALOGUE, translateRefusal, translateReadyMade } from "../src/shared/languages"
import { formatsOf } from "../src/shared/languages/formats"

const { en, hi } = CATALOGUE

/** Each text by its path. A function stands for itself by its source. */
const textsOf = (part, path = "") =>
  typeof part === "object"
    ? Object.entries(part).flatMap(([name, inner]) =>
        textsOf(inner, path ? `${path}.${name}` : name),
      )
    : [[path, String(part)]]

const SAME_EVERYWHERE = ["Field Agency", "PDF", "WhatsApp", "SMS"]
const blanksOf = (text) => text.match(/\{\w+\}/g) ?? []

test.each(Language.options.filter((one) => one !== "en"))(
  "%s has every text, translated",
  (language) => {
    const [english, other] = [
      new Map<string, string>(textsOf(en)),
      new Map<string, string>(textsOf(CATALOGUE[language])),
    ]
    expect([...other.keys()].sort()).toEqual([...english.keys()].sort())

    const formats = Object.keys(formatsOf("en", "en"))
    const untranslated = [...other].filter(
      ([path, text]) =>
        !text ||
        (text === english.get(path) && !formats.includes(path) && !SAME_EVERYWHERE.includes(text)),
    )
    expect(untranslated).toEqual([])
    for (const [name, text] of Object.entries(CATALOGUE[language].refusals))
      expect(blanksOf(en.refusals[name])).toEqual(expect.arrayContaining(blanksOf(text)))
  },
)

test("each refusal in the catalogue is still worded so by the code that makes it", () => {
  const source = ["../src", "../../core/src"]
    .map((folder) => fileURLToPath(new URL(folder, import.meta.url)))
    .flatMap((folder) =>
      readdirSync(folder, { recursive: true }).map((file) => `${folder}/${file}`),
    )
    .filter((file) => file.endsWith(".ts") && !file.includes("languages"))
    .map((file) => readFileSync(file, "utf8"))
    .join()
    .replace(/\$\{[^}]*\}/g, "{}")
  const lost = Object.values(en.refusals).filter(
    (text) => !source.includes(text.replace(/\{\w+\}/g, "{}")),
  )
  expect(lost).toEqual([])
})

test("a refusal keeps its values, and one that is not listed is put in general words", () => {
  for (const [name, text] of Object.entries(en.refusals))
    expect(translateRefusal(hi, "invalid", text.replace(/\{(\w+)\}/g, "<$1 $$&>"))).toBe(
      hi.refusals[name].replace(/\{(\w+)\}/g, "<$1 $$&>"),
    )
  expect(translateRefusal(hi, "stale", "Mara changed it.")).toBe(hi.refusalsByCode.stale)
  expect(translateRefusal(hi, "key_reused", "Used.")).toBe(hi.refusalsByCode.wrong_state)
  expect(translateRefusal(en, "stale", "Mara changed it.")).toBe("Mara changed it.")
})

test("only our own words are translated, never a manager's", () => {
  expect(translateReadyMade(hi, "Part is cut off. Show the date")).toBe(
    `${hi.stock.cutOff}. Show the date`,
  )
  for (const own of ["National ID number", "constructor", "", "Incomplete address"])
    expect(translateReadyMade(hi, own)).toBe(own)
})
