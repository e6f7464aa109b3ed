import type { ReactElement } from "react"

import { t } from "@/i18n"
import type { FileSource } from "@/services/files"

import { Button, type ButtonProps } from "./Button"

export const SOURCE_ICONS = {
  camera: "camera-outline",
  photos: "images-outline",
  files: "folder-outline",
} as const

interface SourceButtonProps extends Pick<ButtonProps, "preset" | "compact" | "fill"> {
  source: FileSource
  onChoose(source: FileSource): void
}

/** Camera, Photos or Files, as the start of an upload. */
export function SourceButton({ source, onChoose, ...look }: SourceButtonProps): ReactElement {
  return (
    <Button
      {...look}
      icon={SOURCE_ICONS[source]}
      label={t(`files.source.${source}`)}
      needsConnection
      onPress={() => onChoose(source)}
    />
  )
}
