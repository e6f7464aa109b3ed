import { type AgentAnswer, isSameKind } from "@field-agency/core"
import type { ReactElement } from "react"

import { Caption, ListRow, Section } from "@/components"
import { t } from "@/i18n"
import type { IconName } from "@/theme"

import { AnswerValue } from "./AnswerValue"
import { ReviewFlags } from "./ReviewFlags"
import { type ChecklistSectionProps, SubmissionRows } from "./SubmissionRows"
import { titleOf } from "./submissions"
import { useOnBehalf } from "./useOnBehalf"
import { useReadWording } from "./useReadWording"
import { useSubmissionMenu } from "./useSubmissionMenu"

const ICONS: Record<AgentAnswer["type"], IconName> = {
  text: "create-outline",
  date: "calendar-outline",
  agreement: "reader-outline",
}

/** An agent's texts, dates and agreements. An agency that asks for none never sees it. */
export function Answers(section: ChecklistSectionProps): ReactElement | null {
  const { seen, checklist, shown } = section
  const { answers } = seen.agent
  const menuOf = useSubmissionMenu(section)
  const onBehalf = useOnBehalf(seen)
  const readWording = useReadWording()
  const entries = checklist.entries.filter(({ type }) => type !== "file")
  if (entries.length + answers.length === 0) return null

  function renderRow(answer: AgentAnswer): ReactElement {
    const { type, replacedAt } = answer
    const entry = entries.find((one) => isSameKind(one, answer))
    const masked = shown.stateOf(answer) === "closed"
    const look = type === "agreement" ? readWording : masked ? shown.open : undefined
    const menu = menuOf(answer, [
      entry && {
        icon: "create-outline",
        label: t(type === "agreement" ? "answers.recordAgain" : "answers.change"),
        needsConnection: true,
        onPress: () => onBehalf.answer(entry),
      },
    ])
    return (
      <ListRow
        flush
        icon={replacedAt ? "time-outline" : answer.private ? "lock-closed-outline" : ICONS[type]}
        title={titleOf(answer)}
        onPress={look && (() => look(answer))}
        action={menu}
      >
        <AnswerValue answer={answer} among={answers} shown={shown} />
        {masked && <Caption>{t("answers.masked")}</Caption>}
        <ReviewFlags submission={answer} withReviewer />
      </ListRow>
    )
  }

  return (
    <Section title={t("answers.title")}>
      <SubmissionRows
        {...{ ...section, entries, renderRow }}
        versions={answers}
        onAdd={onBehalf.answer}
      />
    </Section>
  )
}
