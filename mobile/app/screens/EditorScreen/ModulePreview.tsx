import { observer } from "mobx-react-lite"

import { Card, Column, Icon, Row, Section, Subheading, Text } from "@/components"
import { t } from "@/i18n"
import type { DraftModule } from "@/models"

import { AttachmentPreview } from "./Attachment"
import { LessonText } from "./LessonText"

/** A module as the agent gets it, so without the right answers. */
export const ModulePreview = observer(function ModulePreview({ module }: { module: DraftModule }) {
  const { title, body, toolkitItemId, quiz } = module
  return (
    <Column>
      <Subheading>{title.trim() || t("editor.module.untitled")}</Subheading>
      {body.trim() ? (
        <LessonText text={body} />
      ) : (
        <Text tone="dim">{t("editor.module.noText")}</Text>
      )}
      {!!toolkitItemId && <AttachmentPreview itemId={toolkitItemId} />}
      {quiz && (
        <Section title={t("editor.quiz.title")}>
          {quiz.questions.map(({ id, text, kind, options }, at) => (
            <Card key={id}>
              <Text preset="strong">
                {at + 1}. {text}
              </Text>
              {options.map((option) => (
                <Row key={option.id} align="flex-start">
                  <Icon
                    name={kind === "single" ? "radio-button-off" : "square-outline"}
                    tone="dim"
                  />
                  <Text tone="secondary" fill>
                    {option.text}
                  </Text>
                </Row>
              ))}
            </Card>
          ))}
        </Section>
      )}
    </Column>
  )
})
