import type { ProgramProgress } from "@field-agency/core"
import { type ReactElement, useState } from "react"

import {
  Caption,
  Column,
  Icon,
  ProgressBar,
  Row,
  Section,
  StatusLabel,
  Text,
  Touchable,
} from "@/components"
import { t } from "@/i18n"
import { spacing } from "@/theme"

/** Few enough that the agents stay within a thumb's scroll. */
const AT_FIRST = 5

/** The module that loses the most people from the one before it, if any does. */
function steepestDrop({ modules, figures }: ProgramProgress): number | undefined {
  const started = figures.assigned - figures.notStarted
  const drops = modules.map(
    ({ completed }, at) => (modules[at - 1]?.completed ?? started) - completed,
  )
  const steepest = Math.max(0, ...drops)
  return steepest > 0 ? drops.indexOf(steepest) : undefined
}

interface ModuleBarsProps {
  progress: ProgramProgress
  onOpen(moduleId: string): void
}

export function ModuleBars({ progress, onOpen }: ModuleBarsProps): ReactElement {
  const [all, setAll] = useState(false)
  const { modules, figures } = progress
  const { assigned } = figures
  const drop = steepestDrop(progress)
  const label = all ? t("common.showFewer") : t("common.showAll", { count: modules.length })

  return (
    <Section
      title={t("progress.byModule")}
      gap="none"
      action={modules.length > AT_FIRST && { label, onPress: () => setAll(!all) }}
    >
      {modules.map(
        ({ id, title, completed }, at) =>
          (all || at < AT_FIRST || at === drop) && (
            <Touchable
              key={id}
              accessibilityHint={t("progress.mark.many")}
              onPress={() => onOpen(id)}
            >
              <Column gap="xxs" style={$bar}>
                <Row>
                  <Text preset="caption" numberOfLines={1} fill>
                    {at + 1}. {title}
                  </Text>
                  <Caption>{t("progress.doneBy", { completed, assigned })}</Caption>
                  <Icon name="chevron-forward" size={14} tone="dim" />
                </Row>
                <ProgressBar percent={assigned && (completed * 100) / assigned} label={title} />
                {at === drop && (
                  <StatusLabel attention icon="trending-down" label={t("progress.stopHere")} />
                )}
              </Column>
            </Touchable>
          ),
      )}
    </Section>
  )
}

const $bar = { paddingVertical: spacing.xs }
