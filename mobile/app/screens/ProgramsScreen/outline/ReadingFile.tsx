import type { api } from "@field-agency/core"
import { type ReactElement, useState } from "react"
import { ActivityIndicator } from "react-native"

import {
  Button,
  Caption,
  Card,
  Column,
  Row,
  Screen,
  Text,
  TextEntry,
  UploadProgress,
} from "@/components"
import type { Upload } from "@/hooks"
import { t } from "@/i18n"
import { describeFailure } from "@/services/api"
import { useColors } from "@/theme"

type Reading = Upload<typeof api.programs.readOutline>

export const isLocked = ({ failure }: Reading): boolean =>
  failure?.kind === "refused" && failure.code === "password_needed"

/** A file on its way to being read, or waiting for its password. */
export function ReadingFile({ upload }: { upload: Reading }): ReactElement {
  const colors = useColors()
  const [password, setPassword] = useState("")
  const [tried, setTried] = useState<string>()
  const { fileName = "", failure, percent, cancel } = upload

  function unlock(): void {
    setTried(password)
    void upload.resend({ fields: { password } })
  }

  if (failure) {
    return (
      <Screen
        snug
        title={t("outline.locked.title")}
        onBack={cancel}
        mainAction={{
          label: t("outline.locked.open"),
          submits: true,
          needsConnection: true,
          disabled: !password,
          onPress: unlock,
        }}
      >
        <Text tone="secondary">{t("outline.locked.message", { name: fileName })}</Text>
        <TextEntry
          preset="password"
          autoFocus
          autoComplete="off"
          label={t("outline.locked.password")}
          hint={t("outline.locked.hint")}
          error={tried === password ? describeFailure(failure) : undefined}
          value={password}
          onChange={setPassword}
        />
      </Screen>
    )
  }

  return (
    <Screen title={t("programs.start.title")} onBack={cancel}>
      {percent < 100 ? (
        <UploadProgress upload={upload} />
      ) : (
        <Card role="status" aria-live="polite">
          <Row gap="sm">
            <ActivityIndicator aria-hidden color={colors.text} />
            <Column gap="hair" fill>
              <Text numberOfLines={2}>{t("outline.reading", { name: fileName })}</Text>
              <Caption>{t("outline.readingHint")}</Caption>
            </Column>
          </Row>
          <Button compact label={t("common.cancel")} onPress={cancel} />
        </Card>
      )}
    </Screen>
  )
}
