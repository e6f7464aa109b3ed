import * as z from "zod"

import { LIMITS } from "../limits"

export const Id = z.guid("Must be a UUID.").toLowerCase()
export const Count = z.int().nonnegative()
export const Timestamp = z.iso.datetime()
export const Version = z.int().positive()

export const CalendarDay = z.iso
  .date("Enter a date as YYYY-MM-DD.")
  .refine((day) => day >= "1900" && day < "2200", "Enter a year between 1900 and 2199.")

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const isStorable = (text: string): boolean => !/[\0\ud800-\udfff]/u.test(text)

/** Text of any number of lines, kept as typed. */
export const prose = (max: number, missing = "Must be text."): z.ZodString =>
  z
    .string(missing)
    .max(max, `Use at most ${max} characters.`)
    .refine(isStorable, "Remove the unreadable character.")

/** One trimmed line. Given the words for its absence, it may not be empty. */
export function line(max: number, missing?: string): z.ZodString {
  const text = prose(max, missing).overwrite((typed) => typed.replace(/[\r\n\t]+/g, " ").trim())
  return missing ? text.min(1, missing) : text
}

/** A whole number in a range, with one message for whatever is wrong with it. */
export const intBetween = (min: number, max: number, message: string): z.ZodInt =>
  z.int(message).min(min, message).max(max, message)

export const Email = z
  .string("Enter an e-mail address.")
  .trim()
  .toLowerCase()
  .min(1, "Enter an e-mail address.")
  .max(254, "Use at most 254 characters.")
  .regex(z.regexes.email, "Enter a valid e-mail address, such as name@example.com.")

export const CodeOrPhone = z.string().describe("The agent's code, or else their phone.")

export const IdList = z.array(Id).max(LIMITS.agentsPerAgency)

/** A yes or no in a query string. */
export const Flag = z.union([z.boolean(), z.stringbool()], "Must be true or false.")

/** An agency's record as the API returns it. */
export const recordSchema = <Fields extends z.ZodRawShape>(fields: Fields) =>
  z.object({ id: Id, agencyId: Id, ...fields, version: Version })

export function haveDistinctIds(items: { id?: string }[]): boolean {
  const ids = items.flatMap(({ id }) => id ?? [])
  return new Set(ids).size === ids.length
}

export const OwnId = z.object({ id: Id.optional() })
export const Versioned = z.object({ version: Version.optional() })

export const VersionQuery = z.object({
  version: z.coerce.number<number>().int().positive().optional(),
})

const ItemChange = z.object({ id: Id, remove: z.boolean().optional() })
export type ItemChange = z.infer<typeof ItemChange>

/** Edits of single items in a record's list, which leave the other items as they are. */
export const itemChangesOf = <Fields extends z.ZodRawShape>(fields: Fields, mostItems: number) =>
  z
    .array(z.object({ ...ItemChange.shape, ...z.object(fields).partial().shape }))
    // Enough to remove every item and add as many.
    .max(2 * mostItems)
    .optional()
    .describe("Changes, adds or removes the item with each id. The other items stay.")

export const PageQuery = z.object({
  limit: z.coerce.number<number>().int().min(1).max(LIMITS.largestPage).default(LIMITS.pageSize),
  cursor: z.string().max(4000).optional(),
})
export type PageQuery = z.output<typeof PageQuery>

export interface Page<Item> {
  items: Item[]
  total: number
  nextCursor: string | null
}

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), total: Count, nextCursor: z.string().nullable() })

export const countsOf = <Key extends z.ZodEnum<Record<string, string>>>(key: Key) =>
  z.record(key, Count)
