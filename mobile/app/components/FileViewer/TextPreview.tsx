import { api, FILE_TYPES, type SignedFile } from "@field-agency/core"
import { type ReactElement, useMemo } from "react"
import { ScrollView, type ViewStyle } from "react-native"

import { useRead } from "@/hooks/useRead"
import { t } from "@/i18n"
import { spacing, useColors } from "@/theme"

import { Button, type ButtonProps } from "../Button"
import { EmptyState } from "../EmptyState"
import { Column, Row } from "../Layout"
import { LoadingState } from "../Loaded"
import { Markdown } from "../Markdown/Markdown"
import { Caption } from "../Text"

interface TextPreviewProps {
  fileKey: string
  file: SignedFile
  openWith: ButtonProps
  onEnlarge?(fileKey: string): void
}

/** For a file that no viewer draws: the server's preview of a deck or a workbook, if it has one. */
export function TextPreview({
  fileKey,
  file,
  openWith,
  onEnlarge,
}: TextPreviewProps): ReactElement {
  const { border: borderColor } = useColors()
  const enabled = file.purpose === "toolkit"
  const read = useRead(api.toolkit.preview, { params: { key: fileKey } }, { enabled })
  const lesson = useMemo(() => ({ onEnlarge: (key: string) => onEnlarge?.(key) }), [onEnlarge])
  const { text, pending } = read.data ?? {}

  if (enabled && !read.data) return <LoadingState read={read} />
  if (!text)
    return (
      <EmptyState
        icon="document-outline"
        title={file.name}
        message={t(pending ? "files.previewPending" : "files.noPreview")}
        action={openWith}
      />
    )
  return (
    <Column gap="none" fill>
      <ScrollView tabIndex={0} contentContainerStyle={$text}>
        <Markdown text={text} lesson={lesson} />
      </ScrollView>
      <Row style={[$toolbar, { borderColor }]}>
        <Caption fill>
          {t(file.mimeType === FILE_TYPES.xlsx?.mimeType ? "files.firstRows" : "files.slides")}
        </Caption>
        <Button compact {...openWith} />
      </Row>
    </Column>
  )
}

const $text: ViewStyle = { padding: spacing.md }
const $toolbar: ViewStyle = {
  paddingHorizontal: spacing.md,
  paddingVertical: spacing.xs,
  borderTopWidth: 1,
  borderBottomWidth: 1,
}
