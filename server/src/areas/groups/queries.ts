import { COUNT, db, expressionsOn, jsonArray, scalar } from "#database"
import { listerOf, readerOf } from "#records"

const eb = expressionsOn<{ g: "groups"; a: "agents" }>()
const MEMBERS = eb.selectFrom("group_members").whereRef("groupId", "=", "g.id")
const AGENT_COUNT = scalar(MEMBERS.select(COUNT.as("count"))).as("agentCount")
const SUMMARIES = db
  .selectFrom("groups as g")
  .select(["id", "agencyId", "name", "version", AGENT_COUNT])
const GROUPS = SUMMARIES.select(jsonArray(MEMBERS.select("agentId")).as("agentIds"))

export const listGroups = listerOf(SUMMARIES, ["g.name", "g.id"])
export const readGroup = readerOf("groups", GROUPS)

/** On `agents a`: the names of their groups, in order. */
export const GROUP_NAMES = jsonArray(
  eb
    .selectFrom("group_members as m")
    .innerJoin("groups as g", "g.id", "m.groupId")
    .whereRef("m.agentId", "=", "a.id")
    .select("g.name")
    .orderBy("g.name"),
).as("groups")
