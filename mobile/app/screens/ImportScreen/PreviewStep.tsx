import type { ReactElement } from "react"

import { Button, Caption, Figure, Screen, SwitchEntry } from "@/components"
import { countRows, ImportFailure } from "@/components/SheetPreview"
import { useHasMailServer, useMailWarning } from "@/hooks"
import { t } from "@/i18n"
import { useAppNavigation } from "@/navigators"
import { RoundCard } from "@/screens/RoundScreen/RoundCard"
import { formatCount } from "@/utils/format"

import { SideEffects, RosterChoices } from "./RosterChoices"
import { RosterRows } from "./RosterRows"
import type { ReportProps } from "./types"

function labelOf(added: number, updated: number): string {
  if (updated === 0) return t("roster.add", { count: added })
  return added
    ? t("roster.addAndUpdate", { added, updated })
    : t("roster.update", { count: updated })
}

/** What the import will do, and afterwards what it did. */
export function PreviewStep(props: ReportProps & { onColumns(): void }): ReactElement {
  const { roster, report } = props
  const { upload, choices, done } = roster
  const navigation = useAppNavigation()
  const hasMailServer = useHasMailServer()
  const mailWarning = useMailWarning()
  const invite = choices.invite ?? true

  const added = report.agents.length
  const updated = choices.update ? report.updates.length : 0
  const badRows = countRows(report.errors)
  const howInvited = hasMailServer === false ? t("invitations.noMail") : mailWarning
  const mailing = invite ? (howInvited ?? t("roster.inviteHint")) : t("roster.inviteLater")

  const confirming = (
    <>
      <ImportFailure {...roster} />
      {added > 0 && !choices.working && (
        <SwitchEntry
          label={t("roster.invite")}
          hint={mailing}
          value={invite}
          onChange={(value) => roster.set({ invite: value })}
          disabled={roster.committing}
        />
      )}
      <Button
        preset="primary"
        label={labelOf(added, updated)}
        disabled={!upload.pending && (added + updated === 0 || !roster.current)}
        loading={upload.pending}
        needsConnection
        onPress={() => roster.commit({ invite, seen: report.fingerprint })}
      />
    </>
  )
  const outcome = (
    <>
      {added === 0 && updated > 0 ? (
        <Figure value={formatCount(updated)} label={t("roster.updated", { count: updated })} />
      ) : (
        <Figure value={formatCount(added)} label={t("roster.added", { count: added })} />
      )}
      {added > 0 && (
        <Caption tone="secondary">{choices.working ? t("roster.workingDone") : mailing}</Caption>
      )}
      <RoundCard kind="invitation" since={report.at} />
      <SideEffects report={report} />
    </>
  )

  return (
    <Screen
      preset="fixed"
      title={done ? t("roster.title") : upload.fileName}
      actions={[
        !roster.committing && {
          icon: "folder-open-outline",
          label: t("sheet.another"),
          needsConnection: true,
          onPress: roster.choose,
        },
      ]}
      mainAction={{ label: t("common.done"), onPress: navigation.goBack }}
      footer={!done && confirming}
    >
      <RosterRows roster={roster} report={report}>
        {done ? outcome : <RosterChoices {...props} />}
        {badRows > 0 && (
          <Caption tone="secondary">{t("roster.leftOut", { count: badRows })}</Caption>
        )}
      </RosterRows>
    </Screen>
  )
}
