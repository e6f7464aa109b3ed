import * as z from "zod"

/** The languages that agents can read. Each has a file in the server's catalogue. */
export const Language = z.enum(["en", "hi"], "Use en or hi.")
export type Language = z.infer<typeof Language>

/** Each in its own script, since it is chosen by someone who may read no other. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: "English", hi: "हिन्दी" }
