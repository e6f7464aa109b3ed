import { daysIn, timesIn } from "#platform"
import { WorkbookWriter } from "../../../shared/workbook/writer"
import type { AuditedAgent } from "../queries/agents"
import { ABOUT_COLUMNS, type Fact } from "./about"
import { agentColumns } from "./agents"
import { checklistColumns, checklistRows } from "./checklist"
import { programColumns, programRows } from "./programs"

interface AuditWorkbook {
  add(agents: AuditedAgent[]): Promise<void>
  finish(): Promise<Buffer<ArrayBuffer>>
}

export async function startWorkbook(
  about: Fact[],
  timeZone: string,
  includePrivate: boolean,
): Promise<AuditWorkbook> {
  const local = { day: daysIn(timeZone), time: timesIn(timeZone) }
  const writer = new WorkbookWriter()
  const addAgents = await writer.addSheet("Agents", agentColumns(local))
  const addEntries = await writer.addSheet("Checklist", checklistColumns(local, includePrivate))
  const addPrograms = await writer.addSheet("Programs", programColumns(local))
  const addFacts = await writer.addSheet("About", ABOUT_COLUMNS)
  await addFacts(about)
  return {
    async add(agents) {
      await addAgents(agents.map((agent) => ({ agent })))
      await addEntries(agents.flatMap(checklistRows))
      await addPrograms(agents.flatMap(programRows))
    },
    finish: () => writer.finish(),
  }
}
