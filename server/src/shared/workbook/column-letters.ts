/** A spreadsheet column's letters, from its number: 1 is A, and 27 is AA. */
export const columnLetters = (column: number): string =>
  column
    ? columnLetters(Math.floor((column - 1) / 26)) + String.fromCharCode(65 + ((column - 1) % 26))
    : ""
