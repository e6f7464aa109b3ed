import * as z from "zod"

import { Question, Quiz, QuizOption } from "./programs"

const OutlineQuestion = Question.omit({ id: true }).extend({
  options: z.array(QuizOption.omit({ id: true })),
})

export const OutlineModule = z.object({
  title: z.string(),
  body: z.string().describe("Markdown. Its pictures are stored, as `![description](/files/key)`."),
  quiz: Quiz.extend({ questions: z.array(OutlineQuestion) })
    .nullable()
    .describe("A question whose answer was not given has no correct option."),
})
export type OutlineModule = z.infer<typeof OutlineModule>

/** A part of the source that is in no module. Each field is ready to show. */
export const LeftOut = z.object({
  what: z.string().describe('Such as "Hidden text: “Trainers only”".'),
  where: z.string().describe('Such as "Slide 4", "Page 12" or a heading.'),
  why: z.string(),
})
export type LeftOut = z.infer<typeof LeftOut>

/** A document or a text split into modules, ready to become a draft. */
export const Outline = z.object({
  title: z.string().nullable(),
  modules: z.array(OutlineModule),
  leftOut: z.array(LeftOut),
})
export type Outline = z.infer<typeof Outline>

export const OutlineFields = z.object({
  password: z.string().optional().describe("Opens a locked PDF."),
})
