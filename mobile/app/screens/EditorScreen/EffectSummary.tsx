import type { EditEffect } from "@field-agency/core"
import type { ReactElement } from "react"

import { Banner, Card, Row, Text } from "@/components"
import { t } from "@/i18n"
import { formatCount } from "@/utils/format"

const OUTCOMES = ["becomeComplete", "reopened", "percentChanges", "unchanged"] as const
const READINESS = ["stopBeingReady", "becomeReady"] as const

/** How many agents' progress changes in each way, and what that does to being ready to work. */
export function EffectSummary({ effect }: { effect: EditEffect }): ReactElement {
  const { assigned, becomeComplete, reopened, percentChanges } = effect
  const counts = { ...effect, unchanged: assigned - becomeComplete - reopened - percentChanges }
  const readiness = READINESS.filter((change) => effect[change] > 0)
  const $number = { minWidth: formatCount(assigned).length * 15, textAlign: "right" } as const
  return (
    <>
      {assigned > 0 && (
        <Card gap="xxs">
          {OUTCOMES.filter((outcome) => counts[outcome] > 0).map((outcome) => {
            const number = formatCount(counts[outcome])
            // "Not affected" would be untrue of those whose readiness changes.
            const name = outcome === "unchanged" && readiness.length ? "sameProgress" : outcome
            const words = t(`editor.effect.${name}`, { count: counts[outcome] })
            const tone = outcome === "unchanged" ? "dim" : "text"
            return (
              <Row key={outcome} accessible role="group" aria-label={`${number} ${words}`} gap="sm">
                <Text preset="heading" tone={tone} style={$number}>
                  {number}
                </Text>
                <Text tone={tone} fill>
                  {words}
                </Text>
              </Row>
            )
          })}
        </Card>
      )}
      {readiness.map((change) => (
        <Banner
          key={change}
          icon="briefcase-outline"
          message={t(`editor.effect.${change}`, { count: effect[change] })}
        />
      ))}
    </>
  )
}
