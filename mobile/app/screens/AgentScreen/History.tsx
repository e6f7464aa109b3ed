import { api, CalendarDay } from "@field-agency/core"
import type { ReactElement } from "react"

import { Column, Loaded, LoadMore, Section, Text } from "@/components"
import { type PagesOf, usePages } from "@/hooks"
import { t } from "@/i18n"
import { formatDay, formatMoment } from "@/utils/format"

const PAGE = 10

const noteOf = (note: string): string =>
  CalendarDay.safeParse(note).success ? t("agent.history.due", { day: formatDay(note) }) : note

export const useHistory = (id: string): PagesOf<typeof api.agents.history> =>
  usePages(api.agents.history, { params: { id }, query: { limit: PAGE } })

export function History({ agentId }: { agentId: string }): ReactElement {
  const history = useHistory(agentId)
  return (
    <Section title={t("agent.history.title")} gap="sm">
      <Loaded read={history}>
        {(entries) =>
          entries.map(({ id, action, subject, note, actor, at }) => (
            <Column key={id} gap="none" accessible>
              <Text>{t(`agent.history.${action}`, { subject: subject ?? "" })}</Text>
              {!!note && (
                <Text preset="caption" tone="secondary">
                  {noteOf(note)}
                </Text>
              )}
              <Text preset="caption" tone="dim">
                {t("agent.history.by", { name: actor.name, moment: formatMoment(at) })}
              </Text>
            </Column>
          ))
        }
      </Loaded>
      <LoadMore pages={history} label={t("agent.history.more")} />
    </Section>
  )
}
