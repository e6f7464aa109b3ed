// Splits a Word file into an outline, or says why it cannot.
import { LIMITS, MB, outlineProblem, Problem, splitOutline, type Outline } from "@field-agency/core"

import { checkUnpackedSize, declaredSize } from "../../../platform/system/unzip-limit"
import { workerMain } from "../../../platform/system/worker-main"
import { notWord } from "./word"
import { wordToMarkdown } from "./word-markdown"

/** Pictures are never unpacked, but all the XML is held in memory as a tree. */
const MAX_XML_BYTES = 20 * MB

async function read(bytes: Uint8Array): Promise<Outline> {
  checkUnpackedSize(bytes, 2 * LIMITS.documentBytes)
  if (declaredSize(bytes, ".xml") > MAX_XML_BYTES)
    throw new Problem("too_large", "That document is too long for one program. Split it first.")
  const outline = splitOutline(await wordToMarkdown(Buffer.from(bytes)))
  const problem = outlineProblem(outline)
  if (problem) throw problem
  return outline
}

await workerMain((bytes: Uint8Array) =>
  read(bytes).catch((error: unknown) => {
    throw error instanceof Problem ? error : notWord()
  }),
)
