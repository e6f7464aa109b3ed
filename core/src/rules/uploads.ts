import { LIMITS, MB } from "../limits"
import { Problem } from "../problems"

export type FilePurpose = "document" | "toolkit" | "picture"
export type FileKind = "pdf" | "document" | "video" | "photo"

export interface FileType {
  mimeType: string
  kind: FileKind
}

const OFFICE = "application/vnd.openxmlformats-officedocument"

/** The accepted types, by usual extension. The server judges a file by its content. */
export const FILE_TYPES: Record<string, FileType> = {
  pdf: { mimeType: "application/pdf", kind: "pdf" },
  doc: { mimeType: "application/msword", kind: "document" },
  docx: { mimeType: `${OFFICE}.wordprocessingml.document`, kind: "document" },
  ppt: { mimeType: "application/vnd.ms-powerpoint", kind: "document" },
  pptx: { mimeType: `${OFFICE}.presentationml.presentation`, kind: "document" },
  xls: { mimeType: "application/vnd.ms-excel", kind: "document" },
  xlsx: { mimeType: `${OFFICE}.spreadsheetml.sheet`, kind: "document" },
  mp4: { mimeType: "video/mp4", kind: "video" },
  mov: { mimeType: "video/quicktime", kind: "video" },
  jpg: { mimeType: "image/jpeg", kind: "photo" },
  png: { mimeType: "image/png", kind: "photo" },
  webp: { mimeType: "image/webp", kind: "photo" },
  heic: { mimeType: "image/heic", kind: "photo" },
  avif: { mimeType: "image/avif", kind: "photo" },
  tif: { mimeType: "image/tiff", kind: "photo" },
}

export function acceptedTypes(purpose: FilePurpose): FileType[] {
  const types = Object.values(FILE_TYPES)
  if (purpose === "document") return types
  return types.filter(({ kind }) => (kind === "photo") === (purpose === "picture"))
}

export function fileKindOf(mimeType: string): FileKind | undefined {
  return Object.values(FILE_TYPES).find((type) => type.mimeType === mimeType)?.kind
}

/** The server previews these as text and pictures, since no viewer draws them. */
export const PREVIEWED_TYPES = [FILE_TYPES.pptx!.mimeType, FILE_TYPES.xlsx!.mimeType]

export function sizeLimitOf(kind: FileKind | undefined): number {
  return kind === "video" ? LIMITS.videoBytes : LIMITS.documentBytes
}

export const fileTooLarge = (): Problem =>
  new Problem(
    "too_large",
    `That file is too large. The limit is ${LIMITS.documentBytes / MB} MB, or ${LIMITS.videoBytes / MB} MB for a video.`,
  )

const PHOTOS = "a photo (JPEG, PNG, WebP, HEIC, AVIF, TIFF)"
const OTHERS = "a PDF, a Word, PowerPoint or Excel file, or an MP4 or MOV video"
const ACCEPTED = { document: `${PHOTOS}, ${OTHERS}`, toolkit: OTHERS, picture: PHOTOS }

export const fileNotAccepted = (purpose: FilePurpose): Problem =>
  new Problem("unsupported_type", `That type of file is not accepted. Use ${ACCEPTED[purpose]}.`)
