import type { ReactElement } from "react"

import type { UploadStatus } from "@/hooks"
import { t } from "@/i18n"
import { describeFailure, isTransient } from "@/services/api"
import { formatPercent } from "@/utils/format"

import { Banner } from "./Banner"
import { IconButton } from "./IconButton"
import { Card, Column, Row } from "./Layout"
import { ProgressBar } from "./ProgressBar"
import { Text } from "./Text"

/** An upload under way, with a way to cancel it, or why it failed. Otherwise nothing. */
export function UploadProgress({ upload }: { upload: UploadStatus }): ReactElement | null {
  const { fileName, pending, percent, failure, retry, cancel } = upload
  if (failure) {
    const action = isTransient(failure)
      ? { label: t("common.retry"), onPress: retry }
      : { label: t("common.dismiss"), onPress: cancel }
    return (
      <Banner preset="error" title={fileName} message={describeFailure(failure)} action={action} />
    )
  }
  if (!pending) return null
  return (
    <Card>
      <Row>
        <Column gap="xs" fill>
          <Row>
            <Text numberOfLines={1} fill>
              {fileName}
            </Text>
            <Text tone="dim">{percent < 100 ? formatPercent(percent) : t("files.checking")}</Text>
          </Row>
          <ProgressBar percent={percent} label={t("files.uploading")} />
        </Column>
        <IconButton icon="close" label={t("files.cancelUpload")} onPress={cancel} />
      </Row>
    </Card>
  )
}
