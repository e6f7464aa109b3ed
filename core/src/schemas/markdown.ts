import type * as z from "zod"

import { markdownFault } from "../rules/markdown"

/** For what is being saved. A text that is already stored may be past these limits. */
export const withinMarkdownLimits = (text: z.ZodString): z.ZodString =>
  text.refine((value) => !markdownFault(value), {
    error: ({ input }) => markdownFault(input as string),
    when: ({ issues }) => issues.length === 0,
  })
