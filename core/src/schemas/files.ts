import * as z from "zod"

import { Count, Id, IdList, Timestamp } from "./common"

const Purpose = z.enum(["document", "toolkit", "picture"])

export const UploadOptions = z.object({ purpose: Purpose.optional() })

export const DraftPictures = z.object({ fileKeys: IdList })

const FileFacts = z.object({ name: z.string(), mimeType: z.string(), sizeBytes: Count })

export const UploadedFile = FileFacts.extend({ fileKey: Id })
export type UploadedFile = z.infer<typeof UploadedFile>

export const SignedFile = FileFacts.extend({
  purpose: Purpose,
  url: z.url(),
  expiresAt: Timestamp,
  width: Count.optional().describe("In pixels, for a lesson's picture."),
  height: Count.optional(),
  lightUrl: z.url().optional().describe("The same picture in few bytes, to show in the lesson."),
})
export type SignedFile = z.infer<typeof SignedFile>

export const FilePreview = z.object({
  text: z.string().nullable().describe("Markdown, as in a lesson. Null if the file has none."),
  pending: z.boolean().describe("It is being made. `toolkit.changed` is sent when that ends."),
})
export type FilePreview = z.infer<typeof FilePreview>
