// A lesson's picture is a stored file, written `![description](/files/<key>)`.

const KEY = "[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}"
const ADDRESS = new RegExp(`^/files/(${KEY})$`)
const IN_TEXT = new RegExp(String.raw`\]\( *<?/files/(${KEY})`, "g")
const WHOLE = new RegExp(String.raw`!\[(?:\\.|[^\\[\]])*\]\(/files/(${KEY})\)`, "g")

/** The description is for screen readers, and may be the text of a whole page. */
export function pictureMarkdown(key: string, description: string): string {
  const oneLine = description.replace(/[\s\p{Cc}]+/gu, " ").trim()
  return `![${oneLine.replace(/[\\[\]`<&|]/g, "\\$&")}](/files/${key})`
}

/** The key that an image's address names. Undefined for an image on another site. */
export const pictureKeyOf = (address: string): string | undefined => ADDRESS.exec(address)?.[1]

/** Each picture of a text, once, in order. */
export const pictureKeysIn = (text: string): string[] => [
  ...new Set(Array.from(text.matchAll(IN_TEXT), ([, key]) => key!)),
]

/** A text less its pictures and their descriptions. */
export const withoutPictures = (text: string): string => text.replace(WHOLE, "")

/** Gives each picture its new key, and drops one that has none. */
export const withPictureKeys = (text: string, keys: Map<string, string | undefined>): string =>
  text.replace(WHOLE, (picture, key: string) =>
    keys.get(key) ? picture.replace(`(/files/${key})`, `(/files/${keys.get(key)})`) : "",
  )
