import type { LeftOut } from "@field-agency/core"
import { type ReactElement, useState } from "react"

import { Button, Caption, Card, Column, Section, Text } from "@/components"
import { t } from "@/i18n"
import { joinParts } from "@/utils/format"

const AT_FIRST = 3

/** All that the source had and the modules lack. A long list starts folded. */
export function LeftOutList({ items }: { items: LeftOut[] }): ReactElement | null {
  const [folded, setFolded] = useState(items.length > AT_FIRST + 1)
  if (items.length === 0) return null
  return (
    <Section title={t("outline.leftOut", { count: items.length })}>
      <Card>
        {(folded ? items.slice(0, AT_FIRST) : items).map(({ what, where, why }, at) => (
          <Column key={at} gap="hair">
            <Text>{what}</Text>
            <Caption>{joinParts([where, why])}</Caption>
          </Column>
        ))}
        {folded && (
          <Button
            preset="quiet"
            label={t("common.showAll", { count: items.length })}
            onPress={() => setFolded(false)}
          />
        )}
      </Card>
    </Section>
  )
}
