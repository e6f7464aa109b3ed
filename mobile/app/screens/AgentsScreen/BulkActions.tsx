import { api, type Audience } from "@field-agency/core"
import type { ReactElement } from "react"

import { Button, Row } from "@/components"
import { useChecklist, useMailWarning } from "@/hooks"
import { t } from "@/i18n"
import { useAppNavigation } from "@/navigators"
import { useRoundOffer } from "@/screens/RoundScreen/useRoundOffer"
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
  const rounds = useRoundOffer()
  const mailWarning = useMailWarning()
  const addToGroup = useAddToGroup(onDone)
  const invite = useMailing(api.invitations.sendMany, {
    title: t("agents.bulk.inviteTitle", { count }),
    message: t("agents.bulk.inviteMessage"),
    confirm: t("agents.bulk.invite"),
    onDone(outreach) {
      const { sent, skipped } = outreach
      const leftOut = skipped > 0 && t("invitations.leftOut", { count: skipped })
      const queued = !mailWarning && t("invitations.sentMany", { count: sent })
      rounds.start(outreach, joinParts([queued, leftOut], " "), { kind: "invitation" })
      onDone()
    },
  })

  const request = useMailing(api.documents.requestMany, {
    title: t("documents.requestMany.title", { count }),
    message: t("documents.requestMany.message"),
    confirm: t("agents.bulk.ask"),
    onDone(outreach) {
      const { sent, skipped } = outreach
      const leftOut = skipped > 0 && t("documents.requestMany.leftOut", { count: skipped })
      const asked = t("documents.requestMany.done", { count: sent })
      rounds.start(outreach, joinParts([asked, leftOut], " "), { kind: "decision" })
      onDone()
    },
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
