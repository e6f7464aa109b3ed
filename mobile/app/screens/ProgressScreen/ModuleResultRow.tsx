import type { AssignmentDetail, ModuleResult } from "@field-agency/core"
import type { ReactElement } from "react"

import { Caption, ListRow, type ListRowProps } from "@/components"
import { useMe } from "@/hooks"
import { t } from "@/i18n"
import { formatMoment, inZone, joinParts } from "@/utils/format"

const ATTEMPTS_SHOWN = 5

type Result = ModuleResult & Partial<AssignmentDetail["modules"][number]>

/** Times are the agency's, as on the printed record. */
function linesOf(result: Result, timeZone: string): string[] {
  const { completedAt, score, markedBy, hasQuiz, attempts = [] } = result
  const earlier = attempts.length - ATTEMPTS_SHOWN
  const done = [
    completedAt && formatMoment(inZone(completedAt, timeZone)),
    score !== null && t("progress.module.score", { score }),
  ]
  return [
    joinParts(done),
    markedBy && t("progress.module.markedBy", { name: markedBy }),
    hasQuiz && !completedAt && attempts.length === 0 && t("progress.module.quizWaiting"),
    earlier > 0 && t("progress.module.earlier", { count: earlier }),
    ...attempts.slice(-ATTEMPTS_SHOWN).map(({ at, score, passed }) =>
      t(passed ? "progress.module.passed" : "progress.module.failed", {
        score,
        when: formatMoment(inZone(at, timeZone)),
      }),
    ),
  ].filter((line): line is string => !!line)
}

/** A module with when it was done, its score, its attempts and who marked it. */
export function ModuleResultRow({
  module,
  ...row
}: { module: Result } & Partial<ListRowProps>): ReactElement {
  const { timeZone } = useMe().agency
  return (
    <ListRow flush title={module.title} {...row}>
      {linesOf(module, timeZone).map((line, at) => (
        <Caption key={at}>{line}</Caption>
      ))}
    </ListRow>
  )
}
