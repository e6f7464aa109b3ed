// The converter drops some of what a file says. That is carried through it by a mark at the start
// of a piece of text. Unicode sets these characters aside for a program's own use.

export const RAISED = "\ufdd0"
export const LOWERED = "\ufdd1"
/** The rest of the piece is the picture's Markdown. */
export const PICTURE = "\ufdd2"
/** One for each level that a style indents a list's item by. */
export const INDENT = "\ufdd3"
/** A paragraph of its own, before each slide. */
export const NEW_SLIDE = "\ufdd4"

export const MARKS = /[\ufdd0-\ufdd4]/g
