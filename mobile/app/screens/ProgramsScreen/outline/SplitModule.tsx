import type { FoundQuestion } from "@field-agency/core/lessons"
import { FlashList } from "@shopify/flash-list"
import { type ReactElement, useState } from "react"
import { View, type ViewStyle } from "react-native"

import {
  Caption,
  Card,
  Icon,
  Row,
  Screen,
  Section,
  smoothScrolling,
  Text,
  Touchable,
} from "@/components"
import { t } from "@/i18n"
import { LessonText } from "@/screens/EditorScreen/LessonText"
import { spacing, useColors } from "@/theme"
import { toggled } from "@/utils/lists"

function Cut(props: { at: number; made: boolean; onPress(): void }): ReactElement {
  const { at, made, onPress } = props
  const colors = useColors()
  const $line: ViewStyle = {
    flex: 1,
    height: 1,
    backgroundColor: made ? colors.text : colors.border,
  }
  return (
    <Touchable
      role="checkbox"
      aria-checked={made}
      aria-label={t("outline.split.before", { at: at + 1 })}
      onPress={onPress}
      style={$cut}
    >
      <View style={$line} />
      <Icon
        name={made ? "checkmark-circle" : "cut-outline"}
        size={18}
        tone={made ? "text" : "dim"}
      />
      <Text preset="caption" tone={made ? "text" : "dim"}>
        {t(made ? "outline.split.made" : "outline.split.here")}
      </Text>
    </Touchable>
  )
}

function Questions({ questions }: { questions: FoundQuestion[] }): ReactElement {
  return (
    <View style={$quiz}>
      <Section title={t("editor.quiz.title")}>
        {questions.map(({ text, options, explanation }, at) => (
          <Card key={at}>
            <Text preset="strong">
              {at + 1}. {text}
            </Text>
            {options.map(({ text, correct }, index) => (
              <Row
                key={index}
                align="flex-start"
                accessible
                aria-label={correct ? t("editor.quiz.isRight", { option: text }) : undefined}
              >
                <Icon
                  name={correct ? "checkmark-circle" : "ellipse-outline"}
                  tone={correct ? "text" : "dim"}
                />
                <Text tone={correct ? "text" : "secondary"} fill>
                  {text}
                </Text>
              </Row>
            ))}
            {!!explanation && <Caption>{explanation}</Caption>}
          </Card>
        ))}
      </Section>
    </View>
  )
}

interface SplitModuleProps {
  title: string
  parts: string[]
  questions: FoundQuestion[]
  /** Gives the parts at which new modules start. */
  onDone(starts: number[]): void
}

/** A module to read through, with places to split it. A heading stays with its text. */
export function SplitModule({ title, parts, questions, onDone }: SplitModuleProps): ReactElement {
  const [starts, setStarts] = useState<number[]>([])
  const label =
    starts.length > 0 ? t("outline.split.into", { count: starts.length + 1 }) : t("common.done")

  return (
    <Screen
      preset="fixed"
      title={title}
      onBack={() => onDone(starts)}
      mainAction={{ label, onPress: () => onDone(starts) }}
    >
      <FlashList
        {...smoothScrolling}
        data={parts}
        extraData={starts}
        contentContainerStyle={$list}
        renderItem={({ item, index }) => (
          <View style={item.startsWith("#") && $heading}>
            {index > 0 && !parts[index - 1]!.startsWith("#") && (
              <Cut
                at={index}
                made={starts.includes(index)}
                onPress={() => setStarts(toggled(starts, index))}
              />
            )}
            <LessonText key={index} text={item} />
          </View>
        )}
        ListFooterComponent={questions.length > 0 ? <Questions questions={questions} /> : null}
      />
    </Screen>
  )
}

const $list: ViewStyle = { padding: spacing.md }
const $cut: ViewStyle = { flexDirection: "row", alignItems: "center", gap: spacing.xs }
const $heading: ViewStyle = { paddingBottom: spacing.xs }
const $quiz: ViewStyle = { paddingTop: spacing.md }
