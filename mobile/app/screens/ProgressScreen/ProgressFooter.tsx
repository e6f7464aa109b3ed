import { api, type Learners, type ProgramSummary } from "@field-agency/core"
import type { ReactElement } from "react"

import { Button, Row } from "@/components"
import { useMailWarning, useWrite } from "@/hooks"
import { t } from "@/i18n"
import { useAppNavigation } from "@/navigators"
import { useConfirmMailing } from "@/screens/AgentsScreen/useConfirmMailing"
import { joinParts } from "@/utils/format"

interface ProgressFooterProps {
  program: ProgramSummary
  /** Those on show, and how many of them have not finished. */
  learners: Learners
  behind: number
}

export function ProgressFooter({ program, learners, behind }: ProgressFooterProps): ReactElement {
  const navigation = useAppNavigation()
  const mailWarning = useMailWarning()
  const confirmMailing = useConfirmMailing()
  const remind = useWrite(api.programs.remind, {
    saved: ({ sent, skipped }) =>
      joinParts(
        [
          (sent > 0 || skipped === 0) && t("progress.reminded", { count: sent }),
          skipped > 0 && t("progress.notReminded", { count: skipped }),
          sent > 0 && mailWarning,
        ],
        " ",
      ),
  })

  async function confirmRemind(): Promise<void> {
    const confirmed =
      behind === 1 ||
      (await confirmMailing({
        title: t("progress.remindTitle", { count: behind }),
        message: t("progress.remindMessage"),
        confirm: t("progress.remindConfirm"),
      }))
    if (confirmed) await remind.run({ params: { id: program.id }, body: learners })
  }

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
          icon="notifications-outline"
          label={t("progress.remind", { count: behind })}
          spokenLabel={t("progress.remindSpoken", { count: behind })}
          subject={JSON.stringify([learners, behind === 1])}
          needsConnection
          loading={remind.pending}
          onPress={confirmRemind}
        />
      )}
    </Row>
  )
}
