import type { SignedFile } from "@field-agency/core"

export interface PickedFile {
  name: string
  /** Absent when the file's provider does not say. */
  size?: number
  mimeType?: string
  /** On a phone, where the file is. */
  uri?: string
  /** `uri` is a copy that the app must delete. */
  temporary?: boolean
  /** In a browser, the file itself. */
  file?: Blob
}

export interface Transfer {
  url: string
  headers: Record<string, string>
  /** More multipart fields. */
  fields?: Record<string, string>
  /** The server may take minutes to answer, once it has the file. */
  slow?: boolean
  signal?: AbortSignal
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void
}

export interface TransferAnswer {
  status: number
  body: string
}

/** The file operations that differ between a phone and a browser. */
export interface DeviceFiles {
  /** Pasted text, as a file to send. */
  fromText(name: string, text: string): PickedFile
  /** Deletes the app's temporary copy. The user's own file is never touched. */
  release(file: PickedFile): void
  /** Posts the multipart field `file`. Resolves with any HTTP answer, and rejects if none came. */
  send(file: PickedFile, transfer: Transfer): Promise<TransferAnswer>
  /** A download in a browser; the share sheet, which also saves, on a phone. */
  save(name: string, mimeType: string, content: string | Uint8Array<ArrayBuffer>): Promise<void>
  /** Hands the file to another app. */
  openWith(file: SignedFile): Promise<void>
  print(html: string): Promise<void>
  /** Deletes every copy that was made for another app or for an upload. */
  wipe(): void
}

export type FileSource = "camera" | "photos" | "files"

export interface FileFormat {
  mimeType: string
  extension: string
}

export interface Picker {
  /** Whether to offer the camera and the photo library beside files. */
  hasCamera: boolean
  /** Null if the user backs out. Rejects with `CameraRefused` without that permission. */
  pick(formats: FileFormat[], source: FileSource): Promise<PickedFile | null>
}

export interface Files extends DeviceFiles, Picker {
  /** An upright copy within `PHOTO_LIMITS`, with no metadata. Rejects if it cannot be decoded. */
  shrinkPhoto(photo: PickedFile): Promise<PickedFile>
}
