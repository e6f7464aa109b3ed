import type { SignedFile } from "@field-agency/core"

export interface PickedFile {
  name: string
  /** Absent when the file's provider does not say. */
  size?: number
  mimeType?: string
  uri: string
  /** In a browser, the file itself. */
  file?: Blob
}

interface Transfer {
  url: string
  headers: Record<string, string>
  signal?: AbortSignal
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void
}

/** What a phone and a browser each do in their own way with a file. */
export interface DeviceFiles {
  /** Frees whatever was made to hand the app this file. The user's own file is never touched. */
  release(file: PickedFile): void
  /** Posts the multipart field `file`. Resolves with any HTTP answer, and rejects if none came. */
  send(file: PickedFile, transfer: Transfer): Promise<{ status: number; body: string }>
  /** A download in a browser; the share sheet, which also saves, on a phone. */
  saveText(name: string, mimeType: string, text: string): Promise<void>
  /** Hands the file to another app. */
  openWith(file: SignedFile): Promise<void>
  print(html: string): Promise<void>
  /** Deletes every copy that was made for another app or for an upload. */
  wipe(): void
}

export interface Files extends DeviceFiles {
  /** Null if the user backs out. */
  pick(formats: { mimeType: string; extension: string }[]): Promise<PickedFile | null>
}
