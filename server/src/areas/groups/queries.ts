import { COUNT, db, expressionsOn, jsonArray, scalar } from "#database"
import { listerOf, readerOf } from "#records"

const eb = expressionsOn<{ g: "groups" }>()
const MEMBERS = eb.selectFrom("group_members").whereRef("groupId", "=", "g.id")
const AGENT_COUNT = scalar(MEMBERS.select(COUNT.as("count"))).as("agentCount")
const SUMMARIES = db
  .selectFrom("groups as g")
  .select(["id", "agencyId", "name", "version", AGENT_COUNT])
const GROUPS = SUMMARIES.select(jsonArray(MEMBERS.select("agentId")).as("agentIds"))

export const listGroups = listerOf(SUMMARIES, ["g.name", "g.id"])
export const readGroup = readerOf("groups", GROUPS)
