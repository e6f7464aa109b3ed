import * as z from "zod"

import { LIMITS } from "../limits"
import { AMOUNT_TOO_LARGE, readMoney } from "../rules/money"
import {
  CodeOrPhone,
  Count,
  Flag,
  haveDistinctIds,
  Id,
  itemChangesOf,
  line,
  OwnId,
  PageQuery,
  recordSchema,
  Timestamp,
  Versioned,
} from "./common"
import { jsonOption, RowIssue, RowPlace, SheetLayout, SheetOptions, SkippedRow } from "./sheets"

const Money = z
  .int({
    error: ({ code }) =>
      code === "too_big" ? AMOUNT_TOO_LARGE : "Give a whole number of minor units.",
  })
  .nonnegative("An amount cannot be negative.")

/** An amount as it is typed, in major units of `currency`. */
export const moneyIn = (currency: string) =>
  z.string().transform((typed, { issues }) => {
    const read = readMoney(typed, currency)
    if ("amount" in read) return read.amount
    issues.push({ code: "custom", message: read.error, input: typed })
    return z.NEVER
  })

const A_MONTH = "Enter a month as YYYY-MM."
const Month = z.string(A_MONTH).regex(/^(19|20|21)\d\d-(0[1-9]|1[0-2])$/, A_MONTH)

export const PayoutStatus = z.enum(["draft", "finalised"])
export type PayoutStatus = z.infer<typeof PayoutStatus>

export const PayoutSummary = recordSchema({
  companyRef: z.string(),
  amountReceived: Money,
  period: Month,
  status: PayoutStatus,
  allocated: Money,
  lineCount: Count,
  finalisedAt: Timestamp.nullable(),
})
export type PayoutSummary = z.infer<typeof PayoutSummary>

export const PayoutLine = z.object({
  id: Id,
  agentId: Id,
  agentName: z.string(),
  agentCodeOrPhone: CodeOrPhone,
  amount: Money,
  note: z.string(),
})
export type PayoutLine = z.infer<typeof PayoutLine>

export const PayoutBatch = PayoutSummary.extend({ lines: z.array(PayoutLine) })
export type PayoutBatch = z.infer<typeof PayoutBatch>

const lineFields = { agentId: Id, amount: Money, note: line(200).nullish() }
export const NewPayoutLine = z.object({ ...lineFields, ...OwnId.shape })
export type NewPayoutLine = z.infer<typeof NewPayoutLine>

export const PayoutFields = z.object({
  companyRef: line(200, "Enter the company's reference."),
  amountReceived: Money,
  period: Month,
  lines: z
    .array(NewPayoutLine)
    .max(LIMITS.payoutLines, `A batch has at most ${LIMITS.payoutLines} lines.`)
    .refine(haveDistinctIds, "Give each line its own id.")
    .optional(),
})

const currency = z
  .string()
  .regex(/^[A-Z]{3}$/, "Give a currency code, such as KES.")
  .optional()
  .describe("The currency of the amounts. The write is refused if it is not the agency's.")

export const NewPayout = PayoutFields.extend({ ...OwnId.shape, currency })
export type NewPayout = z.infer<typeof NewPayout>
export const PayoutChange = PayoutFields.partial().extend({
  ...Versioned.shape,
  currency,
  itemChanges: itemChangesOf(lineFields, LIMITS.payoutLines),
})
export type PayoutChange = z.infer<typeof PayoutChange>

export const PayoutQuery = PageQuery.extend({
  period: Month.optional(),
  status: PayoutStatus.optional(),
})

const Sum = z
  .string()
  .regex(/^\d+$/)
  .describe("Minor units as digits, since several batches together can pass 2^53 − 1.")

export const PeriodTotals = z.object({ period: Month, received: Sum, allocated: Sum })
export type PeriodTotals = z.infer<typeof PeriodTotals>

/** One of an agent's lines, with its batch. */
export const AgentPayout = PayoutSummary.pick({
  companyRef: true,
  period: true,
  status: true,
}).extend({ id: z.string(), batchId: Id, amount: Money, note: z.string() })
export type AgentPayout = z.infer<typeof AgentPayout>

export const DecimalMark = z.enum(["point", "comma"])
export type DecimalMark = z.infer<typeof DecimalMark>

export const StatementOptions = SheetOptions.omit({ dateOrder: true }).extend({
  decimalMark: DecimalMark.optional().describe(
    "How to read 1.500 in a column whose other amounts do not settle it.",
  ),
  round: Flag.default(false).describe(
    "Round amounts that have more decimal places than the currency. A half goes up.",
  ),
})
export type StatementOptions = z.output<typeof StatementOptions>

export const StatementLine = RowPlace.extend(PayoutLine.omit({ id: true }).shape)
export type StatementLine = z.infer<typeof StatementLine>

export const StatementReport = SheetLayout.extend({
  missing: z
    .array(z.enum(["agent", "amount"]))
    .describe("What a sheet has no column for. `agent` is a code, a phone or an e-mail."),
  asksDecimalMark: z.boolean().describe("Amounts can be read two ways, so `decimalMark` decides."),
  lines: z.array(StatementLine).describe("Ready to be a batch's `lines`."),
  skipped: z
    .array(SkippedRow)
    .describe("`cause` is `total`, `zero`, `hidden`, `merged` or `nobody`."),
  errors: z.array(RowIssue).describe("These rows give no line."),
  warnings: z.array(RowIssue).describe("Worth a look before paying."),
})
export type StatementReport = z.infer<typeof StatementReport>

export const PayoutExportQuery = z.object({
  details: jsonOption(
    z.array(line(200)).max(LIMITS.documentKinds),
    'The `kind` of each text or date on the checklist to add as a column, as JSON: `["bank_account"]`.',
  ),
})
