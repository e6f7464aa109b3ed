// The tags for what Markdown has no mark for, or none that works in the middle of a word.
import type { StateCore, StateInline, Token } from "markdown-it"

const TAG = /<(?:br ?\/?|(\/?)(sup|sub|b|i|s))>/y
const SAME_AS: Record<string, string> = { b: "strong", i: "em" }

/** Each nested tag is a level of the app's drawing, so the depth has a bound. */
const MAX_DEPTH = 20

/** Reads a tag as text, which it stays unless `pairTags` finds its other half. */
export function readTag(state: StateInline, silent: boolean): boolean {
  TAG.lastIndex = state.pos
  const [typed, closing, name] = TAG.exec(state.src) ?? []
  if (!typed || TAG.lastIndex > state.posMax) return false
  state.pos += typed.length
  if (silent) return true
  if (!name) state.push("hardbreak", "br", 0)
  else {
    const token = state.push("text_special", SAME_AS[name] ?? name, 0)
    token.content = token.markup = typed
    token.info = closing ? "closing tag" : "opening tag"
  }
  return true
}

function pair(tokens: Token[]): void {
  // The tags that are open, for each emphasis or link that is: a pair cannot reach across those.
  const levels: Token[][] = [[]]
  for (const token of tokens) {
    const open = levels.at(-1)!
    if (token.nesting === 1) levels.push([])
    else if (token.nesting === -1) levels.pop()
    else if (token.info === "opening tag" && open.length < MAX_DEPTH) open.push(token)
    else if (token.info === "closing tag" && open.at(-1)?.tag === token.tag) {
      Object.assign(open.pop()!, { type: `${token.tag}_open`, nesting: 1, content: "" })
      Object.assign(token, { type: `${token.tag}_close`, nesting: -1, content: "" })
    }
  }
}

export function pairTags({ tokens }: StateCore): void {
  for (const { children } of tokens) if (children) pair(children)
}
