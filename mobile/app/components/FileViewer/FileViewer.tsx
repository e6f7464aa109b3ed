import type { SignedFile } from "@field-agency/core"
import { useIsFocused } from "@react-navigation/native"
import { useQueryClient } from "@tanstack/react-query"
import { type ComponentType, type ReactElement, useEffect, useState } from "react"

import { config } from "@/config"
import { useExternalAction } from "@/hooks/useExternalAction"
import { useLatest } from "@/hooks/useLatest"
import { useOnline } from "@/hooks/useOnline"
import { t } from "@/i18n"
import { useServices } from "@/services"
import { CallError, type Failure, isRefusal } from "@/services/api"

import { LoadingState } from "../Loaded"
import { diagnose } from "./download"
import { FileFailure } from "./FileFailure"
import { OpenFile } from "./OpenFile"
import { preloader } from "./preload"
import { blockScreenCapture } from "./screenCapture"
import { preloadBytes, previewOf, useSigner, viewKindOf } from "./signedFiles"
import { TextPreview } from "./TextPreview"
import type { FileViewProps, ViewFailure } from "./types"
import { loadView } from "./views"

export interface FileViewerProps {
  fileKey: string
  /** Adds a "Full screen" button, which should push the `File` route. */
  onExpand?(): void
  /** Called with a picture in a deck's preview, when it is tapped. */
  onEnlarge?(fileKey: string): void
  /** Called once the file is drawn. */
  onShown?(): void
  /** Called when the file fails to show, and again when it recovers. */
  onFailedChange?(failed: boolean): void
}

interface Found {
  file: SignedFile
  View?: ComponentType<FileViewProps>
  mapsUrl: string
}

/** Shows a stored file in place. It fills its parent, which must have a height. */
export function FileViewer(props: FileViewerProps): ReactElement {
  const [retried, setRetried] = useState({ fileKey: props.fileKey, times: 0 })
  const times = retried.fileKey === props.fileKey ? retried.times : 0
  const retry = (): void => setRetried({ fileKey: props.fileKey, times: times + 1 })
  return <Attempt key={`${props.fileKey} ${times}`} {...props} fresh={times > 0} onRetry={retry} />
}

function Attempt(props: FileViewerProps & { fresh: boolean; onRetry(): void }): ReactElement {
  const { fileKey, fresh, onShown, onExpand, onRetry } = props
  const { files } = useServices()
  const cache = useQueryClient()
  const sign = useSigner()
  const online = useOnline()
  const external = useExternalAction()
  const [found, setFound] = useState<Found>()
  const [failure, setFailure] = useState<Failure | null>(null)
  const [viewFailure, onFail] = useState<ViewFailure>()
  const failed = !!(failure || viewFailure || (found && !found.View))
  const onFailedChange = useLatest(props.onFailedChange)
  useEffect(() => onFailedChange()?.(failed), [onFailedChange, failed])
  const showsDocument = useIsFocused() && !!found?.View && found.file.purpose === "document"
  useEffect(() => (showsDocument ? blockScreenCapture() : undefined), [showsDocument])

  useEffect(() => {
    const shown = new AbortController()
    async function find(): Promise<void> {
      const file = previewOf(await sign(fileKey, { fresh }))
      const kind = viewKindOf(file)
      const preloadedUrl = async (): Promise<string | undefined> => {
        await preloadBytes(cache, fileKey, file)
        return preloader.addressOf(cache, fileKey, shown.signal)
      }
      const [View, url = file.url] = await Promise.all([
        kind && loadView(kind),
        // The preloaded bytes may be why the last attempt failed.
        fresh ? undefined : preloadedUrl(),
      ])
      const mapsUrl = new URL(`${config.webBase}/cmaps/`, file.url).href
      if (!shown.signal.aborted) setFound({ file: { ...file, url }, View, mapsUrl })
      // Nothing will load this file, so only asking tells whether it is still there.
      if (!kind && (await diagnose(file.url)) === "unavailable") onFail("unavailable")
    }
    find().catch((error) =>
      setFailure(error instanceof CallError ? error.failure : { kind: "unreachable" }),
    )
    return () => shown.abort()
  }, [sign, cache, fileKey, fresh])

  const openWith = {
    icon: "open-outline",
    label: t("files.openWith"),
    loading: external.pending,
    onPress: () => external.run(async () => files.openWith(await sign(fileKey, { fresh: true }))),
  } as const

  if (viewFailure === "unavailable" || isRefusal(failure, 404))
    return <FileFailure failure="unavailable" {...{ openWith, onRetry }} />
  if (!found) {
    const shown: Failure | null = failure && !online ? { kind: "offline" } : failure
    return <LoadingState read={{ failure: shown, refetch: async () => onRetry() }} />
  }
  const { file, View, mapsUrl } = found
  if (!View) return <TextPreview onEnlarge={props.onEnlarge} {...{ fileKey, file, openWith }} />
  return (
    <OpenFile
      failure={viewFailure}
      {...{ fileKey, file, View, mapsUrl, openWith, onShown, onFail, onExpand, onRetry }}
    />
  )
}
