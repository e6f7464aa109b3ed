import { getDocumentAsync } from "expo-document-picker"
import {
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode as Representation,
} from "expo-image-picker"
import { Platform } from "react-native"

import { t } from "@/i18n"
import { dayOf } from "@/utils/format"

import { moveToPicked } from "./copies"
import { CameraRefused, mediaOf } from "./media"
import type { FileFormat, PickedFile, Picker } from "./types"

const OPTIONS: Record<"image" | "video", ImagePickerOptions> = {
  // At any lower quality the picker decodes the whole photo, which can exhaust the memory.
  image: { mediaTypes: ["images"], quality: 1 },
  // An iPhone keeps its videos as HEVC, which many agents' browsers cannot play.
  video: { mediaTypes: ["videos"], preferredAssetRepresentationMode: Representation.Compatible },
}

async function pickDocument(formats: FileFormat[]): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({
    type: formats.map(({ mimeType }) => mimeType),
    // A copy would leave an ID in the cache, and would be sent under a made-up name.
    copyToCacheDirectory: false,
  })
  // iOS hands over a copy in the app's temporary folder; Android, the address of the original.
  return assets?.[0] ? { ...assets[0], temporary: Platform.OS === "ios" } : null
}

async function openCamera(options: ImagePickerOptions): Promise<ImagePickerResult> {
  if (!(await requestCameraPermissionsAsync()).granted) throw new CameraRefused()
  // Android 9 and earlier also ask for storage here.
  return launchCameraAsync(options).catch((error: { code?: string }) => {
    throw error.code === "ERR_USER_REJECTED_PERMISSIONS" ? new CameraRefused() : error
  })
}

export const picker: Picker = {
  hasCamera: true,

  async pick(formats, source) {
    if (source === "files") return pickDocument(formats)
    const media = mediaOf(formats)
    // The library is the system's own picker, which needs no permission.
    const launch = source === "camera" ? openCamera : launchImageLibraryAsync
    const asset = (await launch(OPTIONS[media])).assets?.[0]
    if (!asset) return null
    const dated = `${t(`files.unnamed.${media}`)} ${dayOf(new Date())}.${asset.uri.split(".").pop()}`
    const name = (source === "photos" && asset.fileName) || dated
    return { ...(await moveToPicked(asset.uri, name)), mimeType: asset.mimeType ?? undefined }
  },
}
