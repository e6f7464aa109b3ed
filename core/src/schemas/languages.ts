import * as z from "zod"

/** The languages that agents can read. Each has a file in the server's catalogue. */
export const Language = z.enum(["en", "hi"], "Use en or hi.")
export type Language = z.infer<typeof Language>

/** Each in its own script, since it is chosen by someone who may read no other. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: "English", hi: "हिन्दी" }

/** Reasons that a manager can tap. They are stored as they stand, and translated for each agent. */
export const READY_REASONS = {
  file: {
    blurry: "Too blurry to read",
    cutOff: "Part is cut off",
    wrongDocument: "Wrong document",
    wrongName: "Name does not match",
    outOfDate: "Out of date",
  },
  answer: {
    unlikeDocument: "Does not match the document",
    incomplete: "Incomplete",
    someoneElses: "Belongs to someone else",
  },
  rejection: {
    documentsDiffer: "Documents do not match",
    notEligible: "Not eligible",
    noPlace: "No place available",
  },
}
