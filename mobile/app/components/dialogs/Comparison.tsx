import { type ReactElement, useState } from "react"
import type { TextStyle } from "react-native"

import { useChangeLabels } from "@/hooks/useChangeLabels"
import { t } from "@/i18n"
import type { Choice, Conflict } from "@/services/outbox/conflicts"
import type { Fields } from "@/services/outbox/edits"
import { joinParts } from "@/utils/format"

import { Button } from "../Button"
import { Card, Column, Row } from "../Layout"
import { Caption, Text } from "../Text"

const FIRST_SHOWN = 20

interface ComparisonProps {
  conflicts: Conflict[]
  onAnswer(choice: Choice | null): void
}

/** A dialog's content: both values of all that two people changed, and the choice between them. */
export function Comparison({ conflicts, onAnswer }: ComparisonProps): ReactElement {
  const words = useChangeLabels()
  const [shown, setShown] = useState(FIRST_SHOWN)

  return (
    <>
      {conflicts.slice(0, shown).map(({ field, item, ...values }, at) => (
        <Card key={at} gap="xs">
          <Text preset="strong">
            {joinParts([item && words.itemName(item), field && (words.label(field) ?? field)])}
          </Text>
          {(["mine", "theirs"] as const).map((whose) => (
            <Row key={whose} align="baseline" accessible>
              <Caption style={$whose}>{t(`changes.${whose}`)}</Caption>
              <Text fill>
                {field
                  ? words.value(field, values[whose])
                  : words.item(values[whose] as Fields | null)}
              </Text>
            </Row>
          ))}
        </Card>
      ))}
      {conflicts.length > shown && (
        <Button
          preset="quiet"
          label={t("common.showAll", { count: conflicts.length })}
          onPress={() => setShown(conflicts.length)}
        />
      )}
      <Column gap="xs">
        <Button guardKey="mine" label={t("changes.keepMine")} onPress={() => onAnswer("mine")} />
        <Button
          guardKey="theirs"
          label={t("changes.keepTheirs")}
          onPress={() => onAnswer("theirs")}
        />
        <Button preset="quiet" label={t("common.cancel")} onPress={() => onAnswer(null)} />
      </Column>
    </>
  )
}

const $whose: TextStyle = { minWidth: 48 }
