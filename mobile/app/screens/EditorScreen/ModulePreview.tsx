import { observer } from "mobx-react-lite"

import { Card, Column, Icon, Markdown, Row, Section, Subheading, Text } from "@/components"
import { t } from "@/i18n"
import type { DraftModule } from "@/models"

import { AttachedItem } from "./Attachment"

/** A module as the agent gets it, so without the right answers. */
export const ModulePreview = observer(function ModulePreview({ module }: { module: DraftModule }) {
  const { title, body, toolkitItemId, quiz } = module
  return (
    <Column>
      <Subheading>{title.trim() || t("editor.module.untitled")}</Subheading>
      {body.trim() ? <Markdown text={body} /> : <Text tone="dim">{t("editor.module.noText")}</Text>}
      {!!toolkitItemId && <AttachedItem itemId={toolkitItemId} />}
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
