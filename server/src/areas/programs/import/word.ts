import { Problem, type Outline } from "@field-agency/core"
import { fileTypeFromBuffer } from "file-type"

import type { Services } from "../../../platform/services"

export const notWord = (): Problem =>
  new Problem(
    "unsupported_type",
    "That is not a Word file (.docx), or it is damaged. Choose another, or paste its text.",
  )

export async function readWordOutline({ runWorker }: Services, bytes: Buffer): Promise<Outline> {
  if (bytes.toString("latin1", 0, 2) !== "PK") {
    if ((await fileTypeFromBuffer(bytes).catch(() => undefined))?.ext !== "cfb") throw notWord()
    throw new Problem(
      "unsupported_type",
      "That is an old Word file (.doc), or one with a password. Save it as .docx with no password, and try again.",
    )
  }
  return runWorker<Outline>("word", bytes)
}
