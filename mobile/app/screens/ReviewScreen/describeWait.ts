import type { Agent } from "@field-agency/core"

import { t } from "@/i18n"
import { formatAge } from "@/utils/format"

/** "Submitted 3 days ago", for an agent who is in the queue. */
export const describeWait = ({ status, queuedAt }: Agent): string | undefined =>
  queuedAt
    ? t(status === "active" ? "review.renewed" : "review.submitted", { age: formatAge(queuedAt) })
    : undefined
