import { prose, type SignedFile } from "@field-agency/core"
import { type ComponentType, type ReactElement, useCallback, useEffect, useState } from "react"
import { StyleSheet, View as Box, type ViewStyle } from "react-native"

import { useDialogs } from "@/hooks/useDialogs"
import { useLatest } from "@/hooks/useLatest"
import { t } from "@/i18n"
import { type IconName, spacing, useColors } from "@/theme"

import type { ButtonProps } from "../Button"
import { EmptyState } from "../EmptyState"
import { IconButton } from "../IconButton"
import { Column, Row } from "../Layout"
import { Spinner } from "../Loaded"
import { Caption } from "../Text"
import { FileFailure } from "./FileFailure"
import { viewKindOf } from "./signedFiles"
import type { FileViewProps, ViewFailure } from "./types"
import { usePassword } from "./usePassword"
import { webViewProps } from "./webView"
import { clampZoom, maxZoomOf, ZOOM_STEP } from "./zoom"

interface OpenFileProps {
  fileKey: string
  file: SignedFile
  mapsUrl: string
  View: ComponentType<FileViewProps>
  openWith: ButtonProps & { icon: IconName }
  failure: ViewFailure | undefined
  onFail(failure: ViewFailure | undefined): void
  onShown?(): void
  onExpand?(): void
  onRetry(): void
}

/** A file over its toolbar. */
export function OpenFile(props: OpenFileProps): ReactElement {
  const { fileKey, file, View, mapsUrl, openWith, failure, onFail, onExpand, onRetry } = props
  const colors = useColors()
  const dialogs = useDialogs()
  const [zoom, setZoom] = useState(1)
  const [rotation, setRotation] = useState(0)
  const [password, setPassword] = usePassword(fileKey)
  const [{ pageCount, aspect }, setOpened] = useState<{ pageCount?: number; aspect?: number }>({})
  const onOpen = useCallback<FileViewProps["onOpen"]>(
    (pageCount, aspect) => setOpened({ pageCount, aspect }),
    [],
  )
  const maxZoom = maxZoomOf(aspect)
  const onPinch = useCallback(
    (factor: number) => setZoom((now) => clampZoom(now * factor, maxZoom)),
    [maxZoom],
  )
  const kind = viewKindOf(file)
  const shown = pageCount !== undefined
  const onShown = useLatest(props.onShown)
  useEffect(() => {
    if (shown) onShown()?.()
  }, [onShown, shown])

  async function unlock(): Promise<void> {
    const { title, label, confirm } = t("files.locked")
    const typed = await dialogs.ask({ title, label, confirm, preset: "exact", schema: prose(200) })
    if (typed === null) return
    setPassword(typed)
    onFail(undefined)
  }

  if (failure === "locked")
    return (
      <EmptyState
        icon="lock-closed-outline"
        title={t("files.locked.title")}
        message={t(password === undefined ? "files.locked.message" : "files.locked.wrong")}
        action={{ label: t("files.locked.enter"), onPress: unlock }}
      />
    )
  if (failure) return <FileFailure {...{ failure, openWith, onRetry }} />

  return (
    <Column gap="none" fill>
      <Box style={[$stage, { backgroundColor: colors.raised, borderColor: colors.border }]}>
        <View
          url={file.url}
          name={file.name}
          dom={webViewProps(() => onFail("unreadable"))}
          {...{ zoom, rotation, password, mapsUrl, onOpen, onFail, onPinch }}
        />
        {!shown && (
          <Box style={StyleSheet.absoluteFill}>
            <Spinner />
          </Box>
        )}
      </Box>
      <Row gap="none" style={[$toolbar, { borderColor: colors.border }]}>
        <Caption numberOfLines={1} fill>
          {pageCount ? t("files.pages", { count: pageCount }) : file.name}
        </Caption>
        {kind !== "video" && (
          <>
            <IconButton
              icon="remove"
              label={t("files.zoomOut")}
              disabled={zoom === 1}
              onPress={() => onPinch(1 / ZOOM_STEP)}
            />
            <IconButton
              icon="add"
              label={t("files.zoomIn")}
              disabled={zoom === maxZoom}
              onPress={() => onPinch(ZOOM_STEP)}
            />
          </>
        )}
        {(kind === "pdf" || kind === "photo") && (
          <IconButton
            icon="refresh-outline"
            label={t("files.rotate")}
            onPress={() => setRotation((rotation + 90) % 360)}
          />
        )}
        <IconButton {...openWith} disabled={openWith.loading} />
        {onExpand && kind !== "video" && (
          <IconButton icon="expand-outline" label={t("files.fullScreen")} onPress={onExpand} />
        )}
      </Row>
    </Column>
  )
}

const $stage: ViewStyle = { flex: 1, overflow: "hidden", borderTopWidth: 1 }
const $toolbar: ViewStyle = {
  paddingLeft: spacing.md,
  paddingRight: spacing.xxs,
  borderTopWidth: 1,
  borderBottomWidth: 1,
}
