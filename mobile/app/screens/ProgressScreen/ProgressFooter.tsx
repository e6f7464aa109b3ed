import { api, type Learners, type ProgramSummary } from "@field-agency/core"
import type { ReactElement } from "react"

import { Button, Row } from "@/components"
import { t } from "@/i18n"
import { useAppNavigation } from "@/navigators"
import { useMailing } from "@/screens/AgentsScreen/useMailing"
import { useRoundOffer } from "@/screens/RoundScreen/useRoundOffer"
import { joinParts } from "@/utils/format"

interface ProgressFooterProps {
  program: ProgramSummary
  /** Those on screen, and how many of them have not finished. */
  learners: Learners
  behind: number
}

export function ProgressFooter({ program, learners, behind }: ProgressFooterProps): ReactElement {
  const navigation = useAppNavigation()
  const rounds = useRoundOffer()
  const remind = useMailing(api.programs.remind, {
    title: t("progress.remindTitle", { count: behind }),
    message: t("progress.remindMessage"),
    confirm: t("progress.remindConfirm"),
    skipConfirm: behind === 1,
    onDone(outreach) {
      const { sent, skipped } = outreach
      const reminded = (sent > 0 || skipped === 0) && t("progress.reminded", { count: sent })
      const notReminded = skipped > 0 && t("progress.notReminded", { count: skipped })
      rounds.start(outreach, joinParts([reminded, notReminded], " "), {
        kind: "reminder",
        aboutId: program.id,
      })
    },
  })

  return (
    <Row>
      <Button
        fill
        preset={behind > 0 ? "outline" : "primary"}
        icon="person-add-outline"
        label={t("progress.assign.title")}
        onPress={() => navigation.navigate("AssignProgram", { programId: program.id })}
      />
      {behind > 0 && (
        <Button
          fill
          preset="primary"
          {...remind.button({ params: { id: program.id }, body: learners })}
          icon="notifications-outline"
          label={t("progress.remind", { count: behind })}
          spokenLabel={t("progress.remindSpoken", { count: behind })}
          guardKey={JSON.stringify([learners, behind === 1])}
        />
      )}
    </Row>
  )
}
