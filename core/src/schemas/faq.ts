import * as z from "zod"

import { LIMITS } from "../limits"
import { wordsOf } from "../rules/chatbot"
import { Id, line, OwnId, PageQuery, prose, recordSchema, Versioned } from "./common"
import { withinMarkdownLimits } from "./markdown"
import { ToolkitFolder, ToolkitItem } from "./toolkit"

export const LinkedItem = ToolkitItem.pick({ id: true, title: true, kind: true })
export type LinkedItem = z.infer<typeof LinkedItem>

export const FaqEntry = recordSchema({
  question: z.string(),
  answer: z.string().describe("Markdown."),
  keywords: z.array(z.string()),
  forAgents: z.boolean().describe("Active agents can read it."),
  toolkitItemIds: z.array(Id),
  toolkitItems: z.array(LinkedItem),
})
export type FaqEntry = z.infer<typeof FaqEntry>

const Keyword = line(60).refine(
  (keyword) => wordsOf(keyword).length > 0,
  "A keyword needs a letter or a digit.",
)

export const FaqFields = z.object({
  question: line(LIMITS.questionLength, "Write the question."),
  answer: withinMarkdownLimits(prose(4000, "Write the answer.").regex(/\S/, "Write the answer.")),
  keywords: z
    .array(Keyword)
    .max(LIMITS.keywordsPerAnswer, `Use at most ${LIMITS.keywordsPerAnswer} keywords.`)
    .optional(),
  forAgents: z.boolean().optional(),
  toolkitItemIds: z
    .array(Id)
    .max(LIMITS.itemsPerAnswer, `Link at most ${LIMITS.itemsPerAnswer} items.`)
    .optional(),
})
export const NewFaqEntry = FaqFields.extend(OwnId.shape)
export type NewFaqEntry = z.infer<typeof NewFaqEntry>
export const FaqChange = FaqFields.partial().extend(Versioned.shape)
export type FaqChange = z.infer<typeof FaqChange>

export const HelpEntry = FaqEntry.pick({
  id: true,
  question: true,
  answer: true,
  keywords: true,
  toolkitItems: true,
})
export type HelpEntry = z.infer<typeof HelpEntry>

export const HelpQuery = PageQuery.extend({
  q: line(LIMITS.questionLength).optional().describe("Gives only the best answer to this, if any."),
})
export type HelpQuery = z.infer<typeof HelpQuery>

/** All that the chatbot needs to answer with no connection. */
export const Knowledge = z.object({
  entries: z.array(
    FaqEntry.pick({ question: true, answer: true, keywords: true, toolkitItems: true }),
  ),
  folders: z
    .array(ToolkitFolder.pick({ id: true, name: true }))
    .describe("The first 50 at the top level, by name."),
})
export type Knowledge = z.infer<typeof Knowledge>
