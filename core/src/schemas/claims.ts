import * as z from "zod"

import { Id } from "./common"

export const ClaimRequest = z.object({
  agentId: Id.optional().describe("The agent on show."),
  nextAgentId: Id.optional().describe("The agent who is loaded ahead."),
})
export type ClaimRequest = z.infer<typeof ClaimRequest>

/** An agent of the review queue whom a colleague has. */
export const ReviewClaim = z.object({
  agentId: Id,
  reviewer: z.string().describe("The colleague's name."),
  isNext: z.boolean().describe("Only loaded ahead, so another manager may still open them."),
})
export type ReviewClaim = z.infer<typeof ReviewClaim>
