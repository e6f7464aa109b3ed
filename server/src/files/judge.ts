import { extname } from "node:path"
import { FILE_TYPES, type FileType } from "@field-agency/core"
import { fileTypeFromFile } from "file-type"

const SAME_AS: Record<string, string> = { m4v: "mp4", apng: "png" }
const OLD_OFFICE = ["doc", "xls", "ppt"]

/** What a file is, by its content. Undefined for anything that the product does not take. */
export async function judgeFile(
  path: string,
  name: string,
): Promise<(FileType & { extension: string }) | undefined> {
  // The detector throws on some damaged containers, which are no more acceptable than unknown ones.
  const found: string = (await fileTypeFromFile(path).catch(() => undefined))?.ext ?? ""
  // Old Word, Excel and PowerPoint files share one container, so only the name tells them apart.
  const extension =
    found === "cfb"
      ? OLD_OFFICE.find((old) => extname(name).toLowerCase() === `.${old}`)
      : (SAME_AS[found] ?? found)
  const type = extension && FILE_TYPES[extension]
  return type ? { ...type, extension } : undefined
}
