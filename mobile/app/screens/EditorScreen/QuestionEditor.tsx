import { LIMITS } from "@field-agency/core"
import { observer } from "mobx-react-lite"
import { useState } from "react"
import type { ViewStyle } from "react-native"

import {
  Button,
  Card,
  ClearButton,
  FieldNote,
  Icon,
  IconButton,
  InputBox,
  Row,
  SwitchEntry,
  Text,
  TextEntry,
  Touchable,
} from "@/components"
import { t } from "@/i18n"
import type { DraftQuestion, ProgramDraft } from "@/models"
import { $centre, spacing, useColors } from "@/theme"

const TICKS = {
  single: { role: "radio", on: "checkmark-circle", off: "ellipse-outline" },
  multiple: { role: "checkbox", on: "checkbox", off: "square-outline" },
} as const

interface QuestionEditorProps {
  draft: ProgramDraft
  question: DraftQuestion
  number: number
  autoFocus: boolean
  error: string | undefined
  onRemove(): void
}

export const QuestionEditor = observer(function QuestionEditor(props: QuestionEditorProps) {
  const { draft, question, number, error, onRemove } = props
  const colors = useColors()
  const [explaining, setExplaining] = useState(false)
  const { options, explanation } = question
  const tick = TICKS[question.kind]
  const label = t("editor.quiz.question", { at: number })

  return (
    <Card gap="xs" style={[$card, !!error && { borderColor: colors.danger }]}>
      <Row>
        <Text preset="strong" fill>
          {label}
        </Text>
        <IconButton
          icon="trash-outline"
          tone="dim"
          label={t("editor.quiz.removeQuestion", { at: number })}
          onPress={onRemove}
        />
      </Row>
      <InputBox
        multiline
        autoFocus={props.autoFocus}
        label={label}
        value={question.text}
        onChange={(text) => draft.type(question, "text", text)}
        style={$question}
      />
      <FieldNote hint={t("editor.quiz.tick")} />
      {options.map((option, at) => {
        const name = t("editor.quiz.optionOf", { question: number, at: at + 1 })
        return (
          <InputBox
            key={option.id}
            label={name}
            placeholder={t("editor.quiz.option", { at: at + 1 })}
            value={option.text}
            onChange={(text) => draft.type(option, "text", text)}
            style={$option}
            before={
              <Touchable
                role={tick.role}
                aria-checked={option.correct}
                aria-label={t("editor.quiz.isRight", { option: name })}
                onPress={() => draft.toggleCorrect(question, option)}
                style={$centre}
              >
                <Icon
                  name={option.correct ? tick.on : tick.off}
                  size={22}
                  tone={option.correct ? "text" : "dim"}
                />
              </Touchable>
            }
            after={
              options.length > 2 && (
                <ClearButton
                  label={t("editor.quiz.removeOption", { option: name })}
                  onPress={() => draft.remove(options, option)}
                />
              )
            }
          />
        )
      })}
      <FieldNote error={error} />
      {options.length < LIMITS.optionsPerQuestion && (
        <Button
          preset="quiet"
          icon="add"
          label={t("editor.quiz.addOption")}
          onPress={() => draft.append(options)}
        />
      )}
      <SwitchEntry
        label={t("editor.quiz.several")}
        value={question.kind === "multiple"}
        onChange={(several) => draft.set(question, "kind", several ? "multiple" : "single")}
      />
      {explaining || explanation ? (
        <TextEntry
          multiline
          autoFocus={explaining}
          label={t("editor.quiz.explanation", { at: number })}
          hint={t("editor.quiz.explanationHint")}
          value={explanation ?? ""}
          onChange={(text) => {
            // The field must stay while its last letter is deleted.
            setExplaining(true)
            draft.type(question, "explanation", text || undefined)
          }}
        />
      ) : (
        <Button
          preset="quiet"
          icon="add"
          label={t("editor.quiz.addExplanation")}
          spokenLabel={t("editor.quiz.addExplanationTo", { at: number })}
          onPress={() => setExplaining(true)}
        />
      )}
    </Card>
  )
})

const $card: ViewStyle = { padding: spacing.sm, paddingTop: spacing.xxs }
const $question = { minHeight: 72 }
const $option = { paddingHorizontal: 0 }
