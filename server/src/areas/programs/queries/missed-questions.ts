import type { MissedQuestion, Program } from "@field-agency/core"
import { sql } from "kysely"

import type { Condition } from "#database"
import type { AgencyContext } from "#platform"
import { questionHash } from "./quiz-hashes"

const MOST_LISTED = 20
/** Progress reads this again whenever an agent moves on. Ids are random, so the first are a fair sample. */
const MOST_AGENTS = 1000

/** Each agent's first answer counts, since later ones say more about guessing than the lesson. */
export async function readMissedQuestions(
  ctx: AgencyContext,
  { modules }: Pick<Program, "modules">,
  where: Condition,
): Promise<MissedQuestion[]> {
  if (!modules.some(({ quiz }) => quiz)) return []
  type Tally = { moduleId: string; hash: string; answered: number; missed: number }
  // Most attempts ask the same questions, so equal lists are counted before they are unnested.
  const tallies = await ctx.rows(sql<Tally>`
    with sample as (
      select s.id from assignments s
      where ${where} and exists (select from quiz_attempts q where q.assignment_id = s.id)
      order by s.id limit ${sql.lit(MOST_AGENTS)}),
    attempts as materialized (
      select module_id, first_asked, missed from quiz_attempts
      where assignment_id = any(array(select id from sample)) and first_asked <> '{}'),
    counts as (
      select module_id, unnest(first_asked) as hash, count(*) as answered, 0 as missed
      from attempts group by module_id, first_asked
      union all
      select module_id, hash, 0, count(*) from attempts, unnest(missed) hash
      where hash = any(first_asked) group by module_id, hash)
    select module_id, hash, sum(answered)::int as answered, sum(missed)::int as missed
    from counts group by module_id, hash having sum(missed) > 0`)
  const byQuestion = new Map(tallies.map((one) => [one.moduleId + one.hash, one]))
  return modules
    .flatMap(({ id: moduleId, title: moduleTitle, quiz }) =>
      (quiz?.questions ?? []).flatMap((question) => {
        const tally = byQuestion.get(moduleId + questionHash(question))
        if (!tally) return []
        const { answered, missed } = tally
        return { id: question.id, text: question.text, moduleId, moduleTitle, answered, missed }
      }),
    )
    .sort((one, other) => other.missed - one.missed || one.answered - other.answered)
    .slice(0, MOST_LISTED)
}
