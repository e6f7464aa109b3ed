import { pictureKeyOf, type SignedFile } from "@field-agency/core"
import { type ReactElement, useContext, useEffect, useState } from "react"
import { Image, View, type ViewStyle } from "react-native"

import { useOnline } from "@/hooks/useOnline"
import { t } from "@/i18n"
import { CallError } from "@/services/api"
import { useColors } from "@/theme"

import { Button } from "../Button"
import { useSigner } from "../FileViewer/signedFiles"
import { StatusLabel } from "../StatusLabel"
import { Touchable } from "../Touchable"
import { LessonContext } from "./lesson"
import type { MarkdownNode } from "./types"

/** Fetching an image tells its host who is reading, so it waits to be asked for. */
function RemoteImage({ uri, alt }: { uri: string; alt: string }): ReactElement | null {
  const [asked, setAsked] = useState(false)
  const host = /^https?:\/\/(?:[^/?#]*@)?([^/?#]+)/i.exec(uri)?.[1]
  if (!host) return null
  if (asked) return <Image source={{ uri }} alt={alt} resizeMode="contain" style={$unsized} />
  const label = t("common.showImage", { host })
  return <Button compact icon="image-outline" label={label} onPress={() => setAsked(true)} />
}

function StoredPicture(props: { fileKey: string; alt: string; onPress(): void }): ReactElement {
  const { fileKey, alt, onPress } = props
  const colors = useColors()
  const sign = useSigner()
  const online = useOnline()
  const [file, setFile] = useState<SignedFile | "gone" | "unreachable">()
  // A change of connection tries again.
  useEffect(() => {
    sign(fileKey).then(setFile, (error) =>
      setFile(
        error instanceof CallError && error.failure.kind === "refused" ? "gone" : "unreachable",
      ),
    )
  }, [sign, fileKey, online])

  const $ground = { backgroundColor: colors.raised }
  if (!file) return <View style={[$unsized, $ground]} />
  if (typeof file === "string" || !file.width || !file.height)
    return (
      <StatusLabel
        icon="image-outline"
        label={t(file === "unreachable" ? "files.picture.unreachable" : "files.picture.gone")}
      />
    )
  const $size: ViewStyle = { width: "100%", maxWidth: file.width, justifyContent: "center" }
  return (
    <Touchable filled aria-label={alt || t("files.picture.title")} onPress={onPress} style={$size}>
      <Image
        aria-hidden
        source={{ uri: file.lightUrl }}
        onError={() => setFile("unreachable")}
        style={[
          $ground,
          { width: "100%", maxWidth: file.width, aspectRatio: file.width / file.height },
        ]}
      />
    </Touchable>
  )
}

export function Picture({ node: { attributes, text } }: { node: MarkdownNode }): ReactElement {
  const lesson = useContext(LessonContext)
  const { src = "" } = attributes
  const fileKey = pictureKeyOf(src)
  if (!fileKey || !lesson) return <RemoteImage uri={src} alt={text} />
  return <StoredPicture fileKey={fileKey} alt={text} onPress={() => lesson.onEnlarge(fileKey)} />
}

const $unsized = { width: "100%", aspectRatio: 4 / 3 } as const
