import type { Group, GroupSummary, Page, PageQuery } from "@field-agency/core"

import type { AgencyContext } from "../../platform/context"
import { COUNT, jsonArray, scalar } from "../../platform/database/fragments"
import { selectPage } from "../../platform/database/paging"
import { db, expressionsOn } from "../../platform/database/query-builder"
import { requireRow } from "../../platform/database/records"

const eb = expressionsOn<{ g: "groups" }>()
const MEMBERS = eb.selectFrom("group_members").whereRef("groupId", "=", "g.id")
const AGENT_COUNT = scalar(MEMBERS.select(COUNT.as("count"))).as("agentCount")
const SUMMARIES = db
  .selectFrom("groups as g")
  .select(["id", "agencyId", "name", "version", AGENT_COUNT])
const GROUPS = SUMMARIES.select(jsonArray(MEMBERS.select("agentId")).as("agentIds"))

export const listGroups = (ctx: AgencyContext, page: PageQuery): Promise<Page<GroupSummary>> =>
  selectPage(ctx, SUMMARIES, page, { order: ["g.name", "g.id"] })

export const readGroup = (ctx: AgencyContext, id: string): Promise<Group> =>
  requireRow(ctx, "groups", id, GROUPS.where("id", "=", id))
