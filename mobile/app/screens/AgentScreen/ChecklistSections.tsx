import { api, nextAgentState, type Submission, submissionGaps } from "@field-agency/core"
import type { ReactElement } from "react"

import { Button } from "@/components"
import { useWrite } from "@/hooks"
import { t } from "@/i18n"

import { Answers } from "./Answers"
import { Documents } from "./Documents"
import type { ChecklistSectionProps } from "./SubmissionRows"
import { versionsOf } from "./submissions"
import { useAgentChecklist } from "./useAgentChecklist"

type ChecklistSectionsProps = Omit<ChecklistSectionProps, "checklist"> & { toApprove: Submission[] }

/** An agent's answers and documents, and the way to get them to review. */
export function ChecklistSections({ toApprove, ...given }: ChecklistSectionsProps): ReactElement {
  const { agent } = given.seen
  const { id, status, version } = agent
  const checklist = useAgentChecklist(agent)
  const section = { ...given, checklist }
  const submit = useWrite(api.agents.submit, { saved: t("agent.submitted") })
  const maySubmit = !!nextAgentState({ status, previousStatus: null }, "submit")
  // An agent who has not submitted yet needs no request: their invitation asks for everything.
  const lacking = maySubmit ? [] : checklist.lacking()

  return (
    <>
      {lacking.length > 0 && (
        <Button
          compact
          icon="paper-plane-outline"
          label={t("documents.ask")}
          needsConnection
          onPress={() => given.decisions.request(lacking)}
        />
      )}
      <Answers {...section} />
      <Documents {...section} toApprove={toApprove} />
      {maySubmit && submissionGaps(versionsOf(agent), checklist.entries).length === 0 && (
        <Button
          label={t("agent.submit")}
          guardKey={`${id} ${version}`}
          {...submit.button({ params: { id }, body: { version } })}
        />
      )}
    </>
  )
}
