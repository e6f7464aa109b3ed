import { api, type Audience, formatMoney, LANGUAGE_NAMES, type Sent } from "@field-agency/core"
import { useQueryClient } from "@tanstack/react-query"

import { t } from "@/i18n"
import { keyOf } from "@/services/cache/keys"
import type { Item } from "@/services/outbox/conflicts"
import type { Fields } from "@/services/outbox/edits"
import type { QueuedArea } from "@/services/outbox/queuedAreas"
import { indexRecords } from "@/services/outbox/recordIndex"
import { formatDay, formatMoment, formatMonth, formatQuantity } from "@/utils/format"

import type { Manager } from "./useMe"
import { useUnsent } from "./useOutbox"

interface ChangeLabels {
  /** Undefined for a part of a body that is no field of the record. */
  label(field: string): string | undefined
  value(field: string, value: unknown): string
  /** The agent whom a line, a share, an invitee or a member stands for. */
  itemName(item: Item): string
  /** An item's own values, or that it is in the list or out of it. */
  item(item: Fields | null): string
}

/** A program's editor describes its own changes. */
type LabelledArea = Exclude<QueuedArea, "programs">
type UpdateField = { [Name in LabelledArea]: keyof Sent<(typeof api)[Name]["update"], "body"> }
type ListField = "lines" | "shares" | "inviteeAgentIds" | "addAgentIds" | "removeAgentIds"
type Unlabelled = ListField | keyof Audience | "add" | "itemChanges" | "kind" | "version"
/** Every field that an update can set needs a label. Lists are described by their items. */
type Labels = Record<Exclude<UpdateField[LabelledArea], Unlabelled>, string>

const ITEM_FIELDS = ["amount", "note", "qty", "doneQty", "status"]

/** Puts the fields and values of an edit into words, as their own screens show them. */
export function useChangeLabels(): ChangeLabels {
  const client = useQueryClient()
  // Dialogs render outside `MeContext`, so this reads the cache.
  const currency = client.getQueryData<Manager>(keyOf(api.me.get))?.agency.currency
  const index = indexRecords(client, useUnsent())
  const labels: Record<string, string> = t("changes.field") satisfies Labels
  const choices: Record<string, string> = {
    ...t("tasks.status"),
    ...t("meetings.purposes"),
    ...t("checklist.types"),
    ...LANGUAGE_NAMES,
  }

  function nameOf(
    area: QueuedArea & ("agents" | "groups" | "folders" | "toolkit"),
    id: unknown,
  ): string {
    const record = index.latest(area).get(id as string)
    return (record?.name ?? record?.title ?? t(`changes.unnamed.${area}`)) as string
  }

  function value(field: string, given: unknown): string {
    if (field === "folderId" || field === "parentId")
      return given ? nameOf("folders", given) : t("toolkit.title")
    if (Array.isArray(given))
      return given.map((one) => value(field, one)).join(", ") || t("changes.none")
    if (given == null || given === "") return t("changes.none")
    if (typeof given === "boolean") return t(given ? "changes.yes" : "changes.no")
    if (typeof given === "number")
      return currency && field.startsWith("amount")
        ? t("payouts.money", { currency, amount: formatMoney(given, currency) })
        : formatQuantity(given)
    const text = String(given)
    if (field === "agentId") return nameOf("agents", text)
    if (field === "groupIds") return nameOf("groups", text)
    if (field === "toolkitItemIds") return nameOf("toolkit", text)
    if (field === "startAt") return formatMoment(text)
    if (field === "period") return formatMonth(text)
    if (["dueDate", "periodStart", "periodEnd"].includes(field)) return formatDay(text)
    return ["status", "purpose", "type", "language"].includes(field)
      ? (choices[text] ?? text)
      : text
  }

  return {
    label: (field) => labels[field],
    value,
    itemName: ({ id, agentId, agentName }) =>
      (agentName as string | undefined) || nameOf("agents", agentId ?? id),
    item(item) {
      if (!item) return t("changes.removed")
      const parts = ITEM_FIELDS.filter((field) => item[field] != null && item[field] !== "").map(
        (field) => t("changes.pair", { label: labels[field]!, value: value(field, item[field]) }),
      )
      return parts.join(", ") || t("changes.included")
    },
  }
}
