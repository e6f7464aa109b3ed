import { api } from "@field-agency/core"
import { useIsFocused } from "@react-navigation/native"
import { type ReactElement, useEffect } from "react"

import { Button, Column, ListRow, LoadingScreen, PagedList, Screen, Text } from "@/components"
import { useLatest, usePages, useRead, useToast, useWrite } from "@/hooks"
import { t } from "@/i18n"
import type { ScreenProps } from "@/navigators"

import { MailFailureNote } from "./MailFailureNote"
import { MailStateBanner } from "./MailStateBanner"

const COUNT_EVERY_MS = 3000

export function MailScreen({ navigation }: ScreenProps<"Mail">): ReactElement {
  const toast = useToast()
  const read = useRead(api.mail.status)
  const failures = usePages(api.mail.failures)
  const resend = useWrite(api.mail.resendInvitations, {
    onDone: ({ sent }) => toast(t("invitations.sentMany", { count: sent })),
  })
  const status = read.data

  // Mail that goes well raises no live event, so the count is asked for while it runs down.
  const counting = useIsFocused() && status?.state === "sending" && status.waiting > 0
  const latest = useLatest(read)
  useEffect(() => {
    if (!counting) return undefined
    const timer = setInterval(() => void latest().refetch(), COUNT_EVERY_MS)
    return () => clearInterval(timer)
  }, [counting, latest])

  if (!status) return <LoadingScreen title={t("mail.title")} read={read} />
  return (
    <Screen
      preset="fixed"
      title={t("mail.title")}
      footer={
        status.failedInvitations > 0 && (
          <Button
            preset="primary"
            label={t("mail.resend", { count: status.failedInvitations })}
            needsConnection
            loading={resend.pending}
            onPress={() => resend.run()}
          />
        )
      }
    >
      <PagedList
        pages={failures}
        header={
          <Column padded>
            <MailStateBanner status={status} />
            {!!failures.total && (
              <Column gap="xxs">
                <Text role="heading" aria-level={2} preset="strong">
                  {t("mail.failures", { count: failures.total })}
                </Text>
                <Text preset="caption" tone="dim">
                  {t("mail.failuresHint")}
                </Text>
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
    </Screen>
  )
}
