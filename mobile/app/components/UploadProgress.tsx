import type { ReactElement } from "react"
import { Linking } from "react-native"

import type { UploadStatus } from "@/hooks"
import { t } from "@/i18n"
import { describeFailure, isRefusal, isTransient } from "@/services/api"
import { formatPercent } from "@/utils/format"

import { Banner } from "./Banner"
import { Button } from "./Button"
import { IconButton } from "./IconButton"
import { Card, Column, Row } from "./Layout"
import { ProgressBar } from "./ProgressBar"
import { Caption, Text } from "./Text"

/** An upload under way, with a way to cancel it, or why it failed. Otherwise nothing. */
export function UploadProgress({ upload }: { upload: UploadStatus }): ReactElement | null {
  const { fileName, pending, percent, failure, retry, cancel } = upload
  if (failure) {
    const canRetry = isTransient(failure) || isRefusal(failure, 429)
    const recoveryAction = upload.cameraRefused
      ? { label: t("files.openSettings"), onPress: () => Linking.openSettings() }
      : canRetry && { label: t("common.retry"), onPress: retry }
    const dismiss = { label: t("common.dismiss"), onPress: cancel }
    return (
      <Column gap="none">
        <Banner
          preset="error"
          message={describeFailure(failure)}
          action={recoveryAction || dismiss}
        >
          {!!fileName && <Caption numberOfLines={1}>{fileName}</Caption>}
        </Banner>
        {recoveryAction && <Button preset="quiet" {...dismiss} />}
      </Column>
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
