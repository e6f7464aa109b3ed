import * as z from "zod"

import { Id } from "./common"

export const AuditRequest = z.object({
  groupId: Id.optional().describe("Without it, every agent is included, whatever their status."),
  includePrivate: z.boolean().default(false).describe("Write private answers in the clear."),
})
