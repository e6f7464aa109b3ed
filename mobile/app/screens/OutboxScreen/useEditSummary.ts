import { useChangeLabels } from "@/hooks/useChangeLabels"
import { t } from "@/i18n"
import { changesIn } from "@/services/outbox/changes"
import { itemsIn } from "@/services/outbox/conflicts"
import { bodyOf, type Edit, endpointOf } from "@/services/outbox/edits"
import { joinParts } from "@/utils/format"

const MAX_LINES = 4

/** What an edit changes, a line for each field or item, so that two edits never read alike. */
export function useEditSummary(edit: Edit): string[] {
  const words = useChangeLabels()
  if (edit.action === "create") return []
  const endpoint = endpointOf(edit)
  const body = changesIn(endpoint, bodyOf(edit))
  if (body.modules) return [t("programs.modules", { count: itemsIn(body, "modules").length })]

  const fields = Object.entries(body).flatMap(([field, value]) => {
    // A checklist entry has groups of its own. Any other edit names groups to add their agents.
    const label = (field !== "groupIds" || edit.area === "checklist") && words.label(field)
    if (label) return t("changes.pair", { label, value: words.value(field, value) })
    if (field === "removeAgentIds") return t("changes.removesAgents")
    const adds = ["add", "addAgentIds", "agentIds", "groupIds", "matching"].includes(field)
    return adds ? t("changes.addsAgents") : []
  })
  const seen = itemsIn(edit.seen ?? null, endpoint.list)
  const changes = itemsIn(body, "itemChanges")
  const items = changes
    .slice(0, MAX_LINES)
    .map((change) =>
      joinParts([
        words.itemName({ ...seen.find(({ id }) => id === change.id), ...change }),
        words.item(change.remove ? null : change),
      ]),
    )
  const more = changes.length - items.length
  return [...new Set(fields), ...items, ...(more > 0 ? [t("changes.more", { count: more })] : [])]
}
