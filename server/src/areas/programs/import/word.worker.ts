// Splits a Word file into an outline, or says why it cannot.
import { LIMITS, MB, outlineProblem, Problem, splitOutline, type Outline } from "@field-agency/core"
import { unzipSync } from "fflate"

import { checkUnpackedSize } from "../../../platform/system/unzip-limit"
import { answerParent } from "../../../platform/system/worker-main"
import { notWord } from "./word"
import { wordToMarkdown } from "./word-markdown"

/** Pictures are never unpacked, but all the XML is held in memory as a tree. */
const MOST_XML_BYTES = 20 * MB

function checkTextSize(bytes: Uint8Array): void {
  let size = 0
  unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (name.endsWith(".xml")) size += originalSize
      return false
    },
  })
  if (size > MOST_XML_BYTES)
    throw new Problem("too_large", "That document is too long for one program. Split it first.")
}

async function read(bytes: Uint8Array): Promise<Outline> {
  checkUnpackedSize(bytes, 2 * LIMITS.documentBytes)
  checkTextSize(bytes)
  const outline = splitOutline(await wordToMarkdown(Buffer.from(bytes)))
  const problem = outlineProblem(outline)
  if (problem) throw problem
  return outline
}

await answerParent((bytes: Uint8Array) =>
  read(bytes).catch((error: unknown) => {
    throw error instanceof Problem ? error : notWord()
  }),
)
