import type { AgentAnswer } from "@field-agency/core"
import type { ReactElement } from "react"
import { ScrollView, useWindowDimensions, type ViewStyle } from "react-native"

import { Caption, Column, Icon, Row, Touchable } from "@/components"
import { useDialogs } from "@/hooks"
import { t } from "@/i18n"
import { AnswerValue } from "@/screens/AgentScreen/AnswerValue"
import { ReviewFlags } from "@/screens/AgentScreen/ReviewFlags"
import { useReadWording } from "@/screens/AgentScreen/useReadWording"
import type { Shown } from "@/screens/AgentScreen/useShown"
import { type Verdict, verdictActions } from "@/screens/AgentScreen/verdicts"
import { spacing, useColors } from "@/theme"

/** Of the window's height, so that a whole photo still fits under it. */
const LARGEST_SHARE = 0.25

interface AnswerPanelProps {
  answers: AgentAnswer[]
  /** Every version of the agent's answers. */
  among: AgentAnswer[]
  shown: Shown
  /** There are no documents to leave room for. */
  alone: boolean
  disabled: boolean
  onVerdict(answer: AgentAnswer, verdict: Verdict): void
}

/** The typed answers. They stay in view while the documents that they are checked against scroll. */
export function AnswerPanel(props: AnswerPanelProps): ReactElement {
  const { answers, among, shown, alone, disabled, onVerdict } = props
  const colors = useColors()
  const dialogs = useDialogs()
  const readWording = useReadWording()
  const maxHeight = useWindowDimensions().height * LARGEST_SHARE
  const $ground = { backgroundColor: colors.surface, borderColor: colors.border }

  const openMenu = (answer: AgentAnswer): unknown =>
    dialogs.menu({
      title: answer.label,
      actions: [
        answer.type === "agreement" && {
          icon: "reader-outline",
          label: t("answers.read"),
          onPress: () => readWording(answer),
        },
        ...(disabled ? [] : verdictActions(answer, shown, (verdict) => onVerdict(answer, verdict))),
      ],
    })

  return (
    <ScrollView
      role="group"
      aria-label={t("answers.title")}
      persistentScrollbar
      style={!alone && [$pinned, $ground, { maxHeight }]}
      contentContainerStyle={$rows}
    >
      {answers.map((answer, index) => (
        <Touchable
          key={answer.id}
          disabled={disabled && answer.type !== "agreement"}
          onPress={() => openMenu(answer)}
          style={$row}
        >
          <Column gap="none" fill>
            <Row gap="xxs">
              {answer.private && <Icon name="lock-closed-outline" size={12} tone="dim" />}
              <Caption fill>{answer.label}</Caption>
            </Row>
            <AnswerValue {...{ answer, among, shown }} />
            {answer.review !== "pending" && <ReviewFlags submission={answer} />}
          </Column>
          <Caption>{t("review.position", { at: index + 1, count: answers.length })}</Caption>
          <Icon name="ellipsis-horizontal" tone="dim" />
        </Touchable>
      ))}
    </ScrollView>
  )
}

const $pinned: ViewStyle = { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1 }
const $rows: ViewStyle = { paddingVertical: spacing.xxs }
const $row: ViewStyle = {
  flexDirection: "row",
  alignItems: "center",
  gap: spacing.xs,
  paddingHorizontal: spacing.md,
  paddingVertical: spacing.xxs,
}
