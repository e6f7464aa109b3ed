import { type AgentDetail, lastAccepted, type Submission } from "@field-agency/core"

import { t } from "@/i18n"
import { formatDay } from "@/utils/format"

/** Each open page costs memory that a cheap phone lacks, so later ones wait for a tap. */
export const OPEN_AT_ONCE = 5

/** Every version of an agent's documents and answers. */
export const versionsOf = ({ documents, answers }: AgentDetail): Submission[] => [
  ...documents,
  ...answers,
]

export const current = <One extends Submission>(versions: One[]): One[] =>
  versions.filter(({ replacedAt }) => !replacedAt)

/** What Approve would accept. */
export const pendingOf = (agent: AgentDetail): Submission[] =>
  current(versionsOf(agent)).filter(({ review }) => review === "pending")

/** The accepted or imported version that a change would take the place of. */
export function changedFrom<One extends Submission>(versions: One[], change: One): One | undefined {
  const settled = lastAccepted(versions, change)
  return change.replacedAt || settled?.id === change.id ? undefined : settled
}

export const labelsOf = (submissions: Submission[]): string =>
  submissions.map(({ label }) => label).join(", ")

/** An earlier version is told from the current one by its day. */
export const titleOf = ({ label, replacedAt, uploadedAt }: Submission): string =>
  replacedAt ? t("documents.version", { label, day: formatDay(uploadedAt) }) : label
