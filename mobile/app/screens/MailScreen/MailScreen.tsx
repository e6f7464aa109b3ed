import { api } from "@field-agency/core"
import { useIsFocused } from "@react-navigation/native"
import { type ReactElement, useEffect } from "react"

import { Caption, Column, ListRow, ListScreen, LoadingScreen, Subheading } from "@/components"
import { useLatest, usePages, useRead, useWrite } from "@/hooks"
import { t } from "@/i18n"
import type { ScreenProps } from "@/navigators"

import { MailFailureNote } from "./MailFailureNote"
import { MailStateBanner } from "./MailStateBanner"

const COUNT_EVERY_MS = 3000

export function MailScreen({ navigation }: ScreenProps<"Mail">): ReactElement {
  const read = useRead(api.mail.status)
  const failures = usePages(api.mail.failures)
  const resend = useWrite(api.mail.resendInvitations, {
    saved: ({ sent }) => t("invitations.sentMany", { count: sent }),
  })
  const status = read.data

  // Delivered mail raises no live event, so the count is polled until it reaches zero.
  const counting = useIsFocused() && status?.state === "sending" && status.waiting > 0
  const latest = useLatest(read)
  useEffect(() => {
    if (!counting) return undefined
    const timer = setInterval(() => void latest().refetch(), COUNT_EVERY_MS)
    return () => clearInterval(timer)
  }, [counting, latest])

  if (!status) return <LoadingScreen title={t("mail.title")} read={read} />
  return (
    <ListScreen
      title={t("mail.title")}
      mainAction={
        status.failedInvitations > 0 && {
          label: t("mail.resend", { count: status.failedInvitations }),
          guardKey: String(status.failedInvitations),
          ...resend.button(),
        }
      }
      pages={failures}
      header={
        <Column padded>
          <MailStateBanner status={status} />
          {!!failures.total && (
            <Column gap="xxs">
              <Subheading preset="strong">
                {t("mail.failures", { count: failures.total })}
              </Subheading>
              <Caption>{t("mail.failuresHint")}</Caption>
            </Column>
          )}
        </Column>
      }
      empty={{ icon: "mail-outline", title: t("mail.noFailures") }}
      renderItem={({ id, kind, name, email, failure }) => (
        <ListRow
          title={name}
          subtitle={email}
          onPress={() =>
            kind === "agent"
              ? navigation.navigate("Agent", { id })
              : navigation.navigate("Managers")
          }
        >
          <MailFailureNote failure={failure} />
        </ListRow>
      )}
    />
  )
}
