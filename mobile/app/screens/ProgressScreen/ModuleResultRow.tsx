import type { AssignmentDetail, ModuleResult } from "@field-agency/core"
import type { ReactElement } from "react"

import { Caption, ListRow, type ListRowProps } from "@/components"
import { t } from "@/i18n"
import { formatMoment, joinParts } from "@/utils/format"

const ATTEMPTS_SHOWN = 5

type Result = ModuleResult & Partial<AssignmentDetail["modules"][number]>

function linesOf({ completedAt, score, markedBy, hasQuiz, attempts = [] }: Result): string[] {
  const earlier = attempts.length - ATTEMPTS_SHOWN
  const done = [
    completedAt && formatMoment(completedAt),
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
        when: formatMoment(at),
      }),
    ),
  ].filter((line): line is string => !!line)
}

/** A module with when it was done, its score, its attempts and who marked it. */
export function ModuleResultRow({
  module,
  ...row
}: { module: Result } & Partial<ListRowProps>): ReactElement {
  return (
    <ListRow flush title={module.title} {...row}>
      {linesOf(module).map((line, at) => (
        <Caption key={at}>{line}</Caption>
      ))}
    </ListRow>
  )
}
