// What Word files and decks have in common.
import escapeXml from "escape-html"
import { strToU8, zipSync } from "fflate"

export const SCHEMAS = "http://schemas.openxmlformats.org"
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`
export const COMMON_NAMES = `xmlns:r="${RELATIONS}" xmlns:a="${SCHEMAS}/drawingml/2006/main"`

/** Each is its id, its type and its target. */
export const relations = (links) =>
  `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${links
    .map(
      ([id, type, target]) =>
        `<Relationship Id="${id}" Type="${RELATIONS}/${type}" Target="${escapeXml(target)}"${target.includes(":") ? ' TargetMode="External"' : ""}/>`,
    )
    .join("")}</Relationships>`

/** `parts` holds text or bytes by path, and `main` is the path of the document. */
export function officeFile(name, main, parts) {
  const all = { "_rels/.rels": relations([["main", "officeDocument", main]]), ...parts }
  const entries = Object.entries(all).map(([path, part]) => [
    path,
    typeof part === "string" ? strToU8(part) : part,
  ])
  return new File([zipSync(Object.fromEntries(entries), { level: 1 })], name)
}
