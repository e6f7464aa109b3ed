import { api, type Audience, type Day } from "@field-agency/core"
import { type ReactElement, useState } from "react"

import {
  Button,
  Caption,
  DateEntry,
  ListControls,
  ListRow,
  ListScreen,
  Row,
  SearchField,
  Text,
} from "@/components"
import { useLeaveGuard, useMe, usePages, useRead, useWrite } from "@/hooks"
import { t } from "@/i18n"
import type { ScreenProps } from "@/navigators"
import { countAgents, hasAgent, toggleAgent } from "@/screens/AgentsScreen/audience"
import { GroupChips } from "@/screens/GroupsScreen/GroupChips"
import { joinParts } from "@/utils/format"

/** Marks one module for those who attended a session. */
export function MarkModuleScreen({ navigation, route }: ScreenProps<"MarkModule">): ReactElement {
  const { programId, moduleId, groupId } = route.params
  const [picked, setPicked] = useState<Audience>({})
  const { today } = useMe()
  const [heldOn, setHeldOn] = useState<Day | null>(today)
  const [q, setQ] = useState("")
  const progress = useRead(api.programs.progress, { params: { id: programId }, query: { groupId } })
  const assignments = usePages(
    api.assignments.list,
    { query: { programId, groupId, q: q || undefined, leftOut: false } },
    { keepPrevious: true },
  )
  const module = progress.data?.modules.find(({ id }) => id === moduleId)
  const lacking = module ? progress.data!.figures.assigned - module.completed : 0
  const count = countAgents(picked, lacking)
  const allowLeaving = useLeaveGuard(count > 0, { typed: () => picked, restore: setPicked })
  const mark = useWrite(api.programs.markMany, {
    saved: ({ marked }) => t("progress.mark.marked", { count: marked }),
    onDone() {
      allowLeaving()
      navigation.goBack()
    },
  })
  const { matching, agentIds, exceptIds } = picked
  const attendees = matching ? { all: true, groupId, exceptIds, leftOut: false } : { agentIds }
  const body = { ...attendees, heldOn: heldOn ?? undefined }
  const isFuture = !!heldOn && heldOn > today

  return (
    <ListScreen
      title={t("progress.mark.title")}
      mainAction={{
        label: count > 0 ? t("progress.mark.action", { count }) : t("progress.mark.title"),
        disabled: count <= 0 || isFuture,
        ...mark.button({ params: { id: programId, moduleId }, body }),
      }}
      pages={assignments}
      header={
        <ListControls>
          <Row>
            <Text preset="strong" numberOfLines={2} fill>
              {module?.title}
            </Text>
            <Button
              preset="quiet"
              label={t(count > 0 ? "progress.mark.clear" : "progress.mark.selectAll")}
              disabled={count <= 0 && (lacking === 0 || !!q)}
              onPress={() => setPicked(count > 0 ? {} : { matching: {} })}
            />
          </Row>
          <Caption>
            {joinParts(
              [t("progress.mark.hint"), module?.hasQuiz && t("progress.mark.skipsQuiz")],
              " ",
            )}
          </Caption>
          <DateEntry
            label={t("progress.mark.heldOn")}
            value={heldOn}
            onChange={setHeldOn}
            error={isFuture ? t("progress.mark.future") : undefined}
          />
          <SearchField label={t("agents.search")} onSearch={setQ} />
          <GroupChips
            value={groupId}
            onChange={(next) => {
              // "All" meant all of the group that was on screen.
              if (matching) setPicked({})
              navigation.setParams({ groupId: next })
            }}
          />
        </ListControls>
      }
      empty={{ icon: "people-outline", ...t("progress.noMatch") }}
      renderItem={({ agentId, agentName, agentCodeOrPhone, completedModuleIds }) => {
        const done = completedModuleIds.includes(moduleId)
        return (
          <ListRow
            title={agentName}
            subtitle={agentCodeOrPhone}
            value={done ? t("progress.mark.already") : undefined}
            disabled={done}
            selected={done || hasAgent(picked, agentId)}
            onPress={() => setPicked(toggleAgent(picked, agentId))}
          />
        )
      }}
    />
  )
}
