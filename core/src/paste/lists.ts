export interface Item {
  indent: number
  /** Items of one kind, at one indent, are one list. */
  kind: string
  /** What starts it in Markdown, where a lettered list is bullets that each carry a label. */
  marker: string
  text: string
}

// Word's bullets reach the clipboard as "·", "o" and "§", or as private characters of its fonts.
const BULLET =
  /^(?:[•◦▪▫‣●○■➢➤►\ue000-\uf8ff]\ufe0f?\s*|(?:[-*·–]|\+(?! ?\d))\s+|[o§Øü](?:\t| {2})\s*)/
const NUMBER = /^(\d{1,3})([.)])\s+/
const LABEL = /^(\((?:[a-zक-घ]|[ivx]{2,4}|\d{1,2})\)|(?:[a-zक-घ]|[ivx]{2,4})[.)])\s+/i
const INNER_BULLET = /^[o◦○▪▫■§]/
const DEEPEST = 10

export const indentOf = (line: string): number =>
  /^\s*/.exec(line)![0].replaceAll("\t", "    ").length

/** `last` is the item before it in a list. Only there does "o Fan" start with a bullet. */
export function itemOf(line: string, last?: Item): Item | undefined {
  const content = line.trimStart()
  const item = ({ 0: mark }: RegExpExecArray, kind: string, marker: string, label = "") => {
    const text = content.slice(mark.length)
    return text ? { indent: indentOf(line), kind, marker, text: label + text } : undefined
  }
  if (/^([-*])(?: *\1){2,} *$/.test(content)) return undefined
  const bullet = BULLET.exec(content) ?? (last ? /^[o§] /.exec(content) : null)
  if (bullet) return item(bullet, content[0]!, "- ")
  const number = NUMBER.exec(content)
  if (number) return item(number, "1", `${number[1]}${number[2]} `)
  const label = LABEL.exec(content)
  if (!label) return undefined
  return item(label, kindOf(label[1]!.replace(/[().]/g, ""), last), "- ", `${label[1]} `)
}

function kindOf(label: string, last: Item | undefined): string {
  if (/\d/.test(label)) return "(1)"
  const startsRoman = /^i$/i.test(label) && !/^\(?h\W/i.test(last?.text ?? "")
  if (startsRoman || label.length > 1 || (last?.kind === "i" && /[vx]/i.test(label))) return "i"
  return /[A-Z]/.test(label) ? "A" : "a"
}

export const isLabelled = ({ kind }: Item): boolean => ["a", "A", "i", "(1)"].includes(kind)

/**
 * The items that `item` lies inside, given those that were open before it. Pasted lists often lose
 * their indents, and then a change of bullet is the only sign of a level.
 */
export function parentsOf(item: Item, open: Item[], afterBlank: boolean): Item[] {
  const within = open.filter(({ indent }) => indent <= item.indent + 1)
  const isLevel = ({ indent }: Item): boolean => indent >= item.indent - 1
  const sibling = within.findIndex((one) => isLevel(one) && one.kind === item.kind)
  const isInner = INNER_BULLET.test(item.kind) || isLabelled(item)
  if (sibling >= 0) return within.slice(0, sibling)
  const nests = isInner || (!afterBlank && item.kind !== "1")
  const parents = nests ? within : within.filter((one) => !isLevel(one))
  return parents.slice(0, DEEPEST)
}

export const insideOf = (parents: Item[]): string =>
  " ".repeat(parents.reduce((width, { marker }) => width + marker.length, 0))
