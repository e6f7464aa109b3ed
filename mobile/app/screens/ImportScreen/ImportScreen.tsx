import { api, type ImportReport, LIMITS } from "@field-agency/core"
import { type ReactElement, useState } from "react"

import {
  Button,
  Caption,
  EmptyState,
  Figure,
  ListControls,
  Screen,
  SwitchEntry,
  UploadProgress,
} from "@/components"
import { useMailWarning, useNoMailServer, useUpload } from "@/hooks"
import { t } from "@/i18n"
import type { ScreenProps } from "@/navigators"
import { formatCount } from "@/utils/format"

import { badRowsOf, ReportList } from "./ReportList"

export function ImportScreen({ navigation }: ScreenProps<"ImportAgents">): ReactElement {
  const noMailServer = useNoMailServer()
  const mailWarning = useMailWarning()
  const [invite, setInvite] = useState<boolean>()
  const inviting = invite ?? !noMailServer
  const [shown, setShown] = useState<{ report: ImportReport; done: boolean }>()
  // A retry repeats whichever step failed, so its answer is told apart by the step last taken.
  const [committing, setCommitting] = useState(false)
  const upload = useUpload(api.roster.import, {
    onDone: (report) => setShown({ report, done: committing }),
  })

  function choose(): void {
    setCommitting(false)
    void upload.choose({ query: { dryRun: true } })
  }
  function commit(): void {
    setCommitting(true)
    void upload.resend({ query: { dryRun: false, invite: inviting } })
  }

  const replacing = !committing && (upload.pending || !!upload.failure)
  // Cancelling forgets the file, and a preview is of no use without it.
  if (!shown || !upload.fileName || replacing)
    return (
      <Screen
        title={t("roster.title")}
        footer={
          <>
            <UploadProgress upload={upload} />
            <Button
              preset="primary"
              label={t("roster.choose")}
              disabled={upload.pending}
              needsConnection
              onPress={choose}
            />
          </>
        }
      >
        <EmptyState
          icon="cloud-upload-outline"
          title={t("roster.intro")}
          message={t("roster.introHint", { rows: LIMITS.importRows })}
        />
      </Screen>
    )

  const { report, done } = shown
  const count = report.agents.length
  const badRows = badRowsOf(report)
  const inviteHint = inviting ? (mailWarning ?? t("roster.inviteHint")) : t("roster.inviteLater")
  const mailing = noMailServer ? t("invitations.noMail") : inviteHint

  return (
    <Screen
      preset="fixed"
      title={done ? t("roster.title") : upload.fileName}
      actions={[
        !upload.pending && {
          icon: "folder-open-outline",
          label: t("roster.another"),
          needsConnection: true,
          onPress: choose,
        },
      ]}
      footer={
        done ? (
          <Button preset="primary" label={t("common.done")} onPress={navigation.goBack} />
        ) : (
          <>
            {!upload.pending && <UploadProgress upload={upload} />}
            {count > 0 && (
              <SwitchEntry
                label={t("roster.invite")}
                hint={mailing}
                value={inviting}
                onChange={setInvite}
                disabled={upload.pending}
              />
            )}
            <Button
              preset="primary"
              label={t("roster.add", { count })}
              disabled={count === 0}
              loading={upload.pending}
              needsConnection
              onPress={commit}
            />
          </>
        )
      }
    >
      <ListControls>
        {done && <Figure value={formatCount(count)} label={t("roster.added", { count })} />}
        {done && <Caption tone="secondary">{mailing}</Caption>}
        {badRows > 0 && (
          <Caption tone="secondary">{t("roster.leftOut", { count: badRows })}</Caption>
        )}
      </ListControls>
      <ReportList key={String(done)} report={report} done={done} />
    </Screen>
  )
}
