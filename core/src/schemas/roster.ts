import * as z from "zod"

import { StoredAgentFields } from "./agents"
import { Count, Flag, Id, Timestamp } from "./common"
import { jsonOption, RowIssue, RowPlace, SheetLayout, SheetOptions, SkippedRow } from "./sheets"

export const RosterOptions = SheetOptions.extend({
  dryRun: Flag.default(false),
  invite: Flag.default(true).describe("E-mail the new agents. `working` turns it off."),
  working: Flag.default(false).describe(
    "Bring new rows in as active, with nothing reviewed, mailed or assigned.",
  ),
  update: Flag.default(false).describe("Apply the report's `updates`. It mails nothing."),
  endLinks: Flag.default(false).describe(
    "With `update`: end the links of those whose phone changes, and invite them again.",
  ),
  seen: z
    .string()
    .optional()
    .describe("The preview's `fingerprint`. With `update`, other updates are refused as `stale`."),
  sheetGroups: Flag.default(false).describe("Put each agent in a group named after their sheet."),
  skipLeavers: Flag.default(false).describe(
    "Skip rows whose status says that they have left, also without `working`. `leaveOut` overrides it.",
  ),
  leaveOut: jsonOption(
    z.array(z.string()),
    'Values of the status column whose rows are skipped, as JSON: `["Left"]`. With `working`, the default is those that mean not working.',
  ),
})
export type RosterOptions = z.output<typeof RosterOptions>

export const RosterChange = z.object({
  field: z.string().describe("A field of the agent, `group`, or the use of a detail's column."),
  label: z.string(),
  old: z.string().describe("Empty for none. Like `new`, it is masked if private."),
  new: z.string(),
})
export type RosterChange = z.infer<typeof RosterChange>

export const RosterUpdate = RowPlace.extend({
  agentId: Id,
  name: z.string().describe("Their name before the update."),
  matchedBy: z.enum(["code", "email", "phone"]),
  changes: z.array(RosterChange),
})
export type RosterUpdate = z.infer<typeof RosterUpdate>

export const RosterReport = SheetLayout.extend({
  missing: z
    .array(z.string())
    .describe("The uses that a new agent needs, and that a sheet has no column for."),
  statuses: z
    .array(z.object({ value: z.string(), rows: Count, leftOut: z.boolean() }))
    .describe("The values of the status column, the commonest first."),
  groups: z
    .array(z.object({ name: z.string(), isNew: z.boolean(), joining: Count }))
    .describe("The groups that gain members."),
  newDetails: z
    .array(z.object({ label: z.string(), type: z.enum(["text", "date"]), private: z.boolean() }))
    .describe("The entries that are added to the checklist, none of them required."),
  agents: z.array(RowPlace.extend(StoredAgentFields.shape)).describe("The new agents."),
  updates: z
    .array(RosterUpdate)
    .describe("What `update` changes. Without it, these rows are also in `skipped`."),
  fingerprint: z.string().describe("Stands for `updates`. Send it back as `seen`."),
  skipped: z
    .array(SkippedRow)
    .describe("`cause` is `known`, `repeated`, `hidden`, `status` or `nobody`."),
  errors: z.array(RowIssue).describe("Nothing of a row that has one is imported."),
  warnings: z.array(RowIssue).describe("These rows are imported all the same."),
  at: Timestamp.optional().describe("The `since` of the invited's round. A preview has none."),
})
export type RosterReport = z.infer<typeof RosterReport>
