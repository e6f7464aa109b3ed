import type { OutlineModule } from "@field-agency/core"
import { hasKey, keepAsText, questionsOf, toggleAnswer } from "@field-agency/core/lessons"
import type { ReactElement } from "react"

import { Button, Caption, Card, ListRow, Section, Text } from "@/components"
import { t } from "@/i18n"

interface MissingKeysProps {
  /** The modules as they were read. A question stays listed after its answer is ticked. */
  original: OutlineModule[]
  modules: OutlineModule[]
  onChange(at: number, module: OutlineModule): void
}

/** Asks for the right answer to each question that came without one. */
export function MissingKeys({
  original,
  modules,
  onChange,
}: MissingKeysProps): ReactElement | null {
  const keyless = original.flatMap(questionsOf).filter((question) => !hasKey(question))
  const texts = new Set(keyless.map(({ text }) => text))
  const asked = modules.flatMap((module, at) =>
    questionsOf(module).flatMap((question, index) =>
      texts.has(question.text) ? { module, at, question, index } : [],
    ),
  )
  if (asked.length === 0) return null
  const count = asked.filter(({ question }) => !hasKey(question)).length

  return (
    <Section title={count > 0 ? t("outline.keys.missing", { count }) : t("outline.keys.given")}>
      <Caption>{t("outline.keys.hint")}</Caption>
      {asked.map(({ module, at, question, index }) => (
        <Card key={`${at}.${index}`} gap="none" role="group" aria-label={question.text}>
          <Caption numberOfLines={1}>{module.title}</Caption>
          <Text preset="strong">{question.text}</Text>
          {question.options.map(({ text, correct }, option) => (
            <ListRow
              key={option}
              flush
              title={text}
              selected={correct}
              onPress={() => onChange(at, toggleAnswer(module, index, option))}
            />
          ))}
          <Button
            preset="quiet"
            label={t("outline.keys.keepAsText")}
            onPress={() => onChange(at, keepAsText(module, index))}
          />
        </Card>
      ))}
    </Section>
  )
}
