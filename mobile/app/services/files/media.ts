import type { FileFormat } from "./types"

export class CameraRefused extends Error {}

/** What the camera and the photo library offer: photos where they are accepted, else videos. */
export const mediaOf = (formats: FileFormat[]): "image" | "video" =>
  formats.some(({ mimeType }) => mimeType.startsWith("image/")) ? "image" : "video"

export const withExtension = (name: string, extension: string): string =>
  `${name.replace(/\.[a-z]\w{1,3}$/i, "")}.${extension}`
