import { api, CalendarDay, type HistoryAction } from "@field-agency/core"
import type { ReactElement } from "react"

import { Caption, Column, PagedRows, Section, Text } from "@/components"
import { type PagesOf, usePages } from "@/hooks"
import { t } from "@/i18n"
import { formatDay, formatMoment } from "@/utils/format"

const PAGE = 10

const noteOf = (action: HistoryAction, note: string): string =>
  (action.startsWith("program.") || action === "target.assigned") &&
  CalendarDay.safeParse(note).success
    ? t("agent.history.due", { day: formatDay(note) })
    : note

export const useHistory = (id: string): PagesOf<typeof api.agents.history> =>
  usePages(api.agents.history, { params: { id }, query: { limit: PAGE } })

export function History({ agentId }: { agentId: string }): ReactElement {
  const history = useHistory(agentId)
  return (
    <Section title={t("agent.history.title")} gap="sm">
      <PagedRows
        pages={history}
        more={t("agent.history.more")}
        renderItem={({ action, subject, note, actor, at }) => (
          <Column gap="none" accessible>
            <Text>{t(`agent.history.${action}`, { subject: subject ?? "" })}</Text>
            {!!note && <Caption tone="secondary">{noteOf(action, note)}</Caption>}
            {action === "agent.deactivated" && !!subject && (
              <Caption tone="secondary">{t("agent.lastDay", { day: formatDay(subject) })}</Caption>
            )}
            <Caption>
              {t("agent.history.by", { name: actor.name, moment: formatMoment(at) })}
            </Caption>
          </Column>
        )}
      />
    </Section>
  )
}
