// Reads a Word or PowerPoint file, or says why it cannot.
import { LIMITS, MB, Problem } from "@field-agency/core"

import { checkUnpackedSize, declaredSize } from "../../platform/system/unzip-limit"
import { workerMain } from "../../platform/system/worker-main"
import type { OfficeReading } from "./office"
import { tooLong } from "./office/convert"
import { readDeck } from "./office/deck"
import { Findings } from "./office/findings"
import { Package } from "./office/package"
import { readWord } from "./office/word"

/** All the XML is held in memory as a tree. */
const MAX_XML_BYTES = 20 * MB

async function read(bytes: Uint8Array): Promise<OfficeReading> {
  checkUnpackedSize(bytes, 2 * LIMITS.documentBytes)
  if (declaredSize(bytes, ".xml") > MAX_XML_BYTES) throw tooLong()
  const file = new Package(bytes)
  const found = new Findings(file)
  const [main = "word/document.xml"] = file.related("", "officeDocument")
  const kind = file.xml(main)?.name
  if (kind !== "document" && kind !== "presentation")
    throw new Problem(
      "unsupported_type",
      "That is not a Word file (.docx), a deck (.pptx) or a PDF.",
    )
  const content = await (kind === "document" ? readWord(main, found) : readDeck(main, found))
  return { content, pictures: [...found.pictures.values()], leftOut: [...found.leftOut.values()] }
}

await workerMain((bytes: Uint8Array) =>
  read(bytes).catch((error: unknown) => {
    throw error instanceof Problem
      ? error
      : new Problem(
          "unsupported_type",
          "That file is cut off or damaged. Download or save it again.",
        )
  }),
)
