import { AGENT_LABELS, type Requirement } from "@field-agency/core"

import { WorkbookWriter } from "../../shared/workbook/writer"
import { typedDetails } from "./reading/details"

/** Its columns are formatted as text, so that a spreadsheet leaves 007 and long numbers as typed. */
export async function writeTemplate(checklist: Requirement[]): Promise<Uint8Array<ArrayBuffer>> {
  const columns = [
    ...[...Object.values(AGENT_LABELS), "Group"].map((label) => ({ label, type: "text" })),
    ...typedDetails(checklist),
  ]
  const writer = new WorkbookWriter()
  await writer.addSheet(
    "Agents",
    columns.map(({ label, type }) => ({
      heading: label,
      width: 26,
      format: type === "date" ? "day" : "text",
      value: () => null,
    })),
  )
  return writer.finish()
}
