import { LIMITS } from "@field-agency/core"
import { observer } from "mobx-react-lite"
import { useState } from "react"

import { Button, FieldNote, Section, TextEntry } from "@/components"
import { t } from "@/i18n"

import { firstErrorIn } from "./errors"
import type { ModuleProps } from "./ModuleEditorScreen"
import { PasteQuestions } from "./PasteQuestions"
import { wholeNumber } from "./ProgramOptions"
import { QuestionEditor } from "./QuestionEditor"

export const QuizEditor = observer(function QuizEditor(props: ModuleProps) {
  const { draft, module, path } = props
  const { quiz } = module
  const { errors } = draft
  // Focusing a question also scrolls to it, as the quiz lies below the fold.
  const [focusedId, setFocusedId] = useState(props.questionId)
  const focusLast = (): void => setFocusedId(module.quiz?.questions.at(-1)?.id)

  if (!quiz) {
    return (
      <Section title={t("editor.quiz.title")}>
        <Button
          compact
          icon="help-circle-outline"
          label={t("editor.quiz.add")}
          onPress={() => {
            draft.addQuiz(module)
            focusLast()
          }}
        />
        <PasteQuestions draft={draft} module={module} />
      </Section>
    )
  }

  const count = quiz.questions.length
  const right = Math.ceil((quiz.passMark * count) / 100)
  return (
    <Section
      title={t("editor.quiz.title")}
      gap="md"
      action={{ label: t("editor.quiz.remove"), onPress: () => draft.set(module, "quiz", null) }}
    >
      {quiz.questions.map((question, at) => (
        <QuestionEditor
          key={question.id}
          draft={draft}
          question={question}
          autoFocus={question.id === focusedId}
          number={at + 1}
          error={firstErrorIn(errors, `${path}.quiz.questions.${at}`)}
          onRemove={() => draft.remove(quiz.questions, question)}
        />
      ))}
      <FieldNote error={errors[`${path}.quiz`]} />
      {count < LIMITS.questionsPerModule && (
        <Button
          compact
          icon="add"
          label={t("editor.quiz.addQuestion")}
          onPress={() => {
            draft.append(quiz.questions)
            focusLast()
          }}
        />
      )}
      <PasteQuestions draft={draft} module={module} />
      <TextEntry
        preset="number"
        maxLength={3}
        label={t("editor.quiz.passMark")}
        hint={right > 0 && right <= count ? t("editor.quiz.needs", { right, count }) : undefined}
        error={errors[`${path}.quiz.passMark`]}
        value={String(quiz.passMark || "")}
        onChange={(typed) => draft.type(quiz, "passMark", wholeNumber(typed) ?? 0)}
      />
      <TextEntry
        preset="number"
        maxLength={2}
        label={t("editor.quiz.maxAttempts")}
        hint={t(quiz.maxAttempts ? "editor.quiz.limited" : "editor.quiz.unlimited")}
        error={errors[`${path}.quiz.maxAttempts`]}
        value={String(quiz.maxAttempts ?? "")}
        onChange={(typed) => draft.type(quiz, "maxAttempts", wholeNumber(typed) ?? undefined)}
      />
    </Section>
  )
})
