import * as z from "zod"

import { Stage } from "./agents"
import { Count, Id, PageQuery, Timestamp } from "./common"

/** How a manager passes a message on from their own device. */
export const Channel = z.enum(["whatsapp", "sms", "copy"])
export type Channel = z.infer<typeof Channel>

export const NewsKind = z.enum(["invitation", "decision", "assignment", "reminder", "meeting"])
export type NewsKind = z.infer<typeof NewsKind>

/** Which of the agents' notices a round is about. With nothing given, all of them. */
export const RoundFilter = z.object({
  kind: NewsKind.optional(),
  aboutId: Id.optional().describe("A program, meeting, task or target."),
  stage: Stage.optional(),
  agentId: Id.optional(),
  since: Timestamp.optional().describe("The `at` of an action, for the people that it concerned."),
})
export type RoundFilter = z.infer<typeof RoundFilter>

export const RoundQuery = PageQuery.extend(RoundFilter.shape)

export const RoundPerson = z.object({
  id: Id.describe("The agent's."),
  name: z.string(),
  phone: z.string(),
  kinds: z.array(NewsKind).describe("What they have yet to be told."),
  newsAt: Timestamp.describe("When their latest notice was written."),
  told: z
    .object({
      via: z
        .enum([...Channel.options, "other", "link"])
        .describe("`other`: a manager said so. `link`: the agent opened a link."),
      by: z.string().nullable(),
      at: Timestamp,
    })
    .nullable()
    .describe("Null while any of their notices has not been passed on."),
})
export type RoundPerson = z.infer<typeof RoundPerson>

export const RoundSummary = z.object({
  untold: Count,
  next: RoundPerson.nullable().describe("The first of those in the list."),
})
export type RoundSummary = z.infer<typeof RoundSummary>

const OnePersonsNews = RoundFilter.pick({ kind: true, aboutId: true })

export const ChatMessageRequest = OnePersonsNews.extend({
  again: z.boolean().default(false).describe("With nothing new, repeat what they were last told."),
  fromRound: z
    .boolean()
    .default(false)
    .describe("Refuse as `wrong_state`, and make no link, if there is nothing left to tell them."),
})
export type ChatMessageRequest = z.infer<typeof ChatMessageRequest>

export const ChatMessage = z.object({
  phone: z.string(),
  text: z.string().describe("In the agent's language, with a new link to their page."),
  newsAt: Timestamp.describe("To send back once it has been passed on."),
})
export type ChatMessage = z.infer<typeof ChatMessage>

export const Telling = OnePersonsNews.extend({
  via: z.enum([...Channel.options, "other"]),
  newsAt: Timestamp.optional().describe("Notices written after this stay untold."),
})
export type Telling = z.infer<typeof Telling>
