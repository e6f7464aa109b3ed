import type { AgentAnswer } from "@field-agency/core"
import type { ReactElement } from "react"

import { Caption, Text } from "@/components"
import { t } from "@/i18n"
import { formatDay, formatMoment } from "@/utils/format"

import { changedFrom } from "./submissions"
import type { Shown } from "./useShown"

function describe(answer: AgentAnswer, shown: Shown): string {
  const { type, value, uploadedAt, addedBy } = answer
  if (type === "text") return shown.valueOf(answer)
  if (type === "date") return formatDay(value)
  const moment = formatMoment(uploadedAt)
  return addedBy?.kind === "manager"
    ? t("answers.recorded", { moment, name: addedBy.name })
    : t("answers.agreed", { moment })
}

interface AnswerValueProps {
  answer: AgentAnswer
  /** Every version of the agent's answers. */
  among: AgentAnswer[]
  shown: Shown
}

/** What was answered. An unreviewed change is shown above the accepted value. */
export function AnswerValue({ answer, among, shown }: AnswerValueProps): ReactElement {
  const earlier = changedFrom(among, answer)
  return (
    <>
      <Text preset={answer.type === "agreement" ? "body" : "strong"}>
        {describe(answer, shown)}
      </Text>
      {earlier && <Text tone="dim">{t("answers.was", { value: describe(earlier, shown) })}</Text>}
      {shown.stateOf(answer) === "failed" && <Caption>{t("answers.staysMasked")}</Caption>}
    </>
  )
}
