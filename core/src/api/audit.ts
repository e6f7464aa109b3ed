import { AuditRequest } from "../schemas/audit"
import { manager, XLSX } from "./endpoint"

export const audit = {
  workbook: manager(
    "POST /audit/workbook",
    "Each agent's status, checklist and programs as xlsx; it is noted in their history",
    { body: AuditRequest, download: XLSX, secret: true },
  ),
}
