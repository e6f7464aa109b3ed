import { api, type Audience } from "@field-agency/core"
import type { ReactElement } from "react"

import { Button, Row } from "@/components"
import { useChecklist, useMailWarning, useToast } from "@/hooks"
import { t } from "@/i18n"
import { useAppNavigation } from "@/navigators"
import { joinParts } from "@/utils/format"

import { useAddToGroup } from "./useAddToGroup"
import { useMailing } from "./useMailing"

interface BulkActionsProps {
  audience: Audience
  count: number
  onDone(): void
}

export function BulkActions({ audience, count, onDone }: BulkActionsProps): ReactElement {
  const navigation = useAppNavigation()
  const toast = useToast()
  const mailWarning = useMailWarning()
  const addToGroup = useAddToGroup(onDone)
  const invite = useMailing(api.invitations.sendMany, {
    title: t("agents.bulk.inviteTitle", { count }),
    message: t("agents.bulk.inviteMessage"),
    confirm: t("agents.bulk.invite"),
    onDone({ sent, skipped }) {
      const outcome = mailWarning ?? t("invitations.sentMany", { count: sent })
      toast(skipped > 0 ? `${outcome} ${t("invitations.leftOut", { count: skipped })}` : outcome)
      onDone()
    },
  })

  const request = useMailing(api.documents.requestMany, {
    title: t("documents.requestMany.title", { count }),
    message: t("documents.requestMany.message"),
    confirm: t("agents.bulk.ask"),
    saved: ({ sent, skipped }) =>
      joinParts(
        [
          t("documents.requestMany.done", { count: sent }),
          skipped > 0 && t("documents.requestMany.leftOut", { count: skipped }),
          sent > 0 && mailWarning,
        ],
        " ",
      ),
    onDone,
  })
  const hasChecklist = !!useChecklist().total

  const shared = { fill: true, disabled: count === 0 }
  return (
    <>
      <Row>
        <Button
          {...shared}
          label={t("agents.bulk.group")}
          spokenLabel={t("agent.groups.addTitle")}
          onPress={() => addToGroup(audience)}
        />
        <Button
          {...shared}
          label={t("agents.bulk.assign")}
          spokenLabel={t("agents.bulk.assignSpoken")}
          onPress={() => navigation.navigate("AssignProgram", { audience })}
        />
        <Button {...shared} {...invite.button({ body: audience })} />
      </Row>
      {hasChecklist && (
        <Button
          preset="quiet"
          disabled={count === 0}
          {...request.button({ body: audience })}
          label={t("documents.ask")}
        />
      )}
    </>
  )
}
