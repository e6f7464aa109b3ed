// What the imports of all spreadsheets share: choosing sheets and columns, and naming a row.
import * as z from "zod"

import { Count, Flag } from "./common"

/** An option that is a list or a map, as JSON text in the query string. */
export const jsonOption = <Value extends z.ZodType>(value: Value, description: string) =>
  z
    .string()
    .transform((text, { issues }): unknown => {
      try {
        return JSON.parse(text)
      } catch {
        issues.push({ code: "custom", message: "Must be JSON.", input: text })
        return z.NEVER
      }
    })
    .pipe(value)
    .optional()
    .describe(description)

export const DateOrder = z.enum(["day_first", "month_first"])
export type DateOrder = z.infer<typeof DateOrder>

/** How to read a file. What is not given is guessed, and the report shows the guess. */
export const SheetOptions = z.object({
  sheets: jsonOption(z.array(z.string()), 'The sheets to read, as JSON: `["North"]`.'),
  headingRows: jsonOption(
    z.record(z.string(), Count),
    'The row that holds a sheet\'s headings, or 0 for none, as JSON: `{"North":3}`.',
  ),
  columns: jsonOption(
    z.record(z.string(), z.string()),
    'What columns become, by heading, as JSON: `{"Cell":"phone"}`. The report lists the `uses`.',
  ),
  hiddenRows: Flag.default(false).describe("Also read the rows that are hidden or filtered out."),
  dateOrder: DateOrder.optional().describe(
    "How to read 01/02/2024 in a column whose other dates do not settle it.",
  ),
})
export type SheetOptions = z.output<typeof SheetOptions>

export const SheetSummary = z.object({
  name: z.string().describe("Empty for a CSV file."),
  used: z.boolean(),
  hidden: z.boolean(),
  headingRow: Count.describe("0 if it has none."),
  rows: Count.describe("How many rows lie below the headings."),
  topRows: z
    .array(z.object({ row: Count, text: z.string() }))
    .describe("The start of its first rows, for choosing the heading row. Values are masked."),
})
export type SheetSummary = z.infer<typeof SheetSummary>

/** Columns of one heading, on any of the sheets that are read, are one column. */
export const SheetColumn = z.object({
  heading: z.string().describe("Unique in the report: the column's key in the option `columns`."),
  samples: z.array(z.string()).describe("Its first values, masked if they may be private."),
  filled: Count.describe("How many rows have a value in it."),
  use: z.string().describe("What it becomes: a `value` of `uses`."),
  guess: z.string().describe("What it becomes unless told otherwise."),
  suggestion: z.string().nullable().describe("A use that would keep an `unused` column."),
  note: z.string().nullable().describe("Something to know about it, in words."),
  asksDateOrder: z.boolean().describe("Its dates can be read two ways, so `dateOrder` decides."),
})
export type SheetColumn = z.infer<typeof SheetColumn>

export const ColumnUse = z.object({ value: z.string(), label: z.string() })
export type ColumnUse = z.infer<typeof ColumnUse>

/** The use of a column that is not imported. */
export const UNUSED = "unused"

export const SheetLayout = z.object({
  sheets: z.array(SheetSummary),
  columns: z.array(SheetColumn),
  uses: z.array(ColumnUse).describe("What a column may become."),
})
export type SheetLayout = z.infer<typeof SheetLayout>

export const RowPlace = z.object({ sheet: z.string(), row: Count })
export type RowPlace = z.infer<typeof RowPlace>

/** A problem with a row, or a warning about it. */
export const RowIssue = RowPlace.extend({
  name: z.string().describe("Whom the row is about, if it says."),
  cause: z.string(),
  field: z.string().describe("The use of the column at fault, or `row`."),
  title: z.string().describe("The cause in words, the same for all rows that share it."),
  detail: z.string(),
})
export type RowIssue = z.infer<typeof RowIssue>

export const SkippedRow = RowPlace.extend({
  name: z.string(),
  cause: z.string(),
  reason: z.string(),
})
export type SkippedRow = z.infer<typeof SkippedRow>

/** JSON, because a phone can read the answer to an upload only as text. */
export const ProblemSheet = z.object({
  fileName: z.string(),
  base64: z.string().describe("The .xlsx file."),
})
export type ProblemSheet = z.infer<typeof ProblemSheet>
