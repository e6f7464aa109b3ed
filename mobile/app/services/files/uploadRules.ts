import {
  acceptedTypes,
  api,
  type Endpoint,
  FILE_TYPES,
  fileNotAccepted,
  type FilePurpose,
  fileTooLarge,
  LIMITS,
  MB,
  PHOTO_LIMITS,
  Problem,
  sizeLimitOf,
} from "@field-agency/core"

import { t } from "@/i18n"

import { mediaOf } from "./media"
import type { FileFormat, PickedFile } from "./types"

interface Format extends FileFormat {
  limit: number
}

export interface UploadRule {
  formats: Format[]
  wrongType: Problem
  tooLarge: Problem
}

/** What providers say when they do not know a file's type. */
const UNKNOWN_TYPES = ["", "application/octet-stream", "application/zip"]

/** Phones and spreadsheets do not agree on what a CSV file is. */
const CSV_TYPES = [
  "text/csv",
  "text/comma-separated-values",
  "application/csv",
  "text/plain",
  "text/tab-separated-values",
  "application/vnd.ms-excel",
]

const IMPORTED = { sheet: ["xlsx"], program: ["docx", "pptx", "pdf"] }

function importRule(
  kind: keyof typeof IMPORTED,
  limit: number,
  csvTypes: string[] = [],
): UploadRule {
  return {
    formats: [
      ...IMPORTED[kind].map((extension) => ({
        extension,
        mimeType: FILE_TYPES[extension]!.mimeType,
        limit,
      })),
      ...csvTypes.map((mimeType) => ({ extension: "csv", mimeType, limit })),
    ],
    wrongType: new Problem("unsupported_type", t(`files.onlyType.${kind}`)),
    tooLarge: new Problem("too_large", t("files.tooLarge", { megabytes: limit / MB })),
  }
}

export function uploadRuleOf(endpoint: Endpoint, query?: { purpose?: FilePurpose }): UploadRule {
  if (endpoint === api.roster.import || endpoint === api.payouts.import)
    return importRule("sheet", LIMITS.importBytes, CSV_TYPES)
  if (endpoint === api.programs.readOutline) return importRule("program", LIMITS.documentBytes)
  const purpose = query?.purpose ?? "toolkit"
  const formats = Object.entries(FILE_TYPES)
    .filter(([, type]) => acceptedTypes(purpose).includes(type))
    .map(([extension, { mimeType, kind }]) => ({ extension, mimeType, limit: sizeLimitOf(kind) }))
  return { formats, wrongType: fileNotAccepted(purpose), tooLarge: fileTooLarge() }
}

/** By type or by name. A TIFF may have more pages, so the server must see it whole. */
const SHRINKABLE = /(^image\/|\.)(jpe?g|png|webp|hei[cf]|avif)$/i

export function needsShrinking(file: PickedFile, rule: UploadRule): boolean {
  const { name, mimeType = "", size = Infinity } = file
  const isPhoto = SHRINKABLE.test(UNKNOWN_TYPES.includes(mimeType) ? name : mimeType)
  return isPhoto && mediaOf(rule.formats) === "image" && size > PHOTO_LIMITS.sentBytes
}

/** Checks the name, type and size. The server checks the content, so an unknown type is sent. */
export function validateFile(file: PickedFile, rule: UploadRule): Problem | undefined {
  const { name, mimeType = "", size = 0 } = file
  const matches = rule.formats.filter(
    (format) => format.mimeType === mimeType || name.toLowerCase().endsWith(`.${format.extension}`),
  )
  if (matches.length === 0 && !UNKNOWN_TYPES.includes(mimeType)) return rule.wrongType
  const limits = (matches.length > 0 ? matches : rule.formats).map(({ limit }) => limit)
  return size > Math.max(...limits) ? rule.tooLarge : undefined
}
