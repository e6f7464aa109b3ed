// An archive is a tar file: the manifest, each table's rows in parts, each file, then the checksum.
// docs/backup.md describes it. Every later release must read what this one writes.
import * as z from "zod"

import { Origin } from "../platform/system/release"

export const PRODUCT = "field-agency"
export const FORMAT = 1

export const MANIFEST = "manifest.json"
/** The last entry: the SHA-256 of the name, size and bytes of every entry before it. */
export const CHECKSUM = "sha256"

export const rowsEntry = (table: string, part: number): string =>
  `records/${table}/${String(part).padStart(6, "0")}.jsonl.gz`
export const ROWS_ENTRY = /^records\/([^/]+)\/\d+\.jsonl\.gz$/

export const fileEntry = (key: string): string => `files/${key}`
export const FILE_ENTRY = /^files\/([0-9a-f-]{36})$/

/** What the checksum covers ahead of an entry's bytes. */
export const checksumPrefix = (name: string, size: number): string => `${name} ${size}\n`

/** The part of a manifest that every format has. */
export const ManifestHeader = Origin.extend({ product: z.literal(PRODUCT), format: z.int() })

export const Manifest = ManifestHeader.extend({
  createdAt: z.iso.datetime(),
  tables: z.array(z.object({ name: z.string(), columns: z.array(z.string()), rows: z.int() })),
  /** The size of all the files that its records name. */
  fileBytes: z.int(),
  /** The last value that each sequence gave. */
  sequences: z.record(z.string(), z.string()),
})
export type Manifest = z.infer<typeof Manifest>

export interface Entry {
  name: string
  size: number
  bytes: AsyncIterable<Buffer> | Iterable<Buffer>
}

export const entryOf = (name: string, bytes: Buffer): Entry => ({
  name,
  size: bytes.length,
  bytes: [bytes],
})

export interface Contents {
  rows: number
  files: number
  fileBytes: number
}

/** Called often, so it should throttle its own output. */
export type Progress = (stage: string, done: number, total: number) => void

export const rowsIn = ({ tables }: Manifest): number =>
  tables.reduce((sum, { rows }) => sum + rows, 0)
