import {
  api,
  type GroupSummary,
  LIMITS,
  type MailStatus,
  type Requirement,
} from "@field-agency/core"

import { t } from "@/i18n"

import { type Pages, usePages } from "./usePages"
import { useRead } from "./useRead"

/** The groups to choose from. Every screen uses this query, so Home's copy serves them all. */
export const useGroupList = (): Pages<GroupSummary> =>
  usePages(api.groups.list, { query: { limit: LIMITS.largestPage } })

export const useAllGroups = (): GroupSummary[] | undefined => useGroupList().data

/** The agency's whole document checklist, which fits in one page. */
export const useChecklist = (): Pages<Requirement> =>
  usePages(api.checklist.list, { query: { limit: LIMITS.documentKinds } })

export const useMailStatus = (): MailStatus | undefined => useRead(api.mail.status).data

/** Undefined until it is known. A server with none writes each e-mail to a file. */
export function useHasMailServer(): boolean | undefined {
  const mail = useMailStatus()
  return mail && mail.state !== "no_server"
}

/** Why e-mail is not going out, if it is not. */
export function useMailWarning(): string | undefined {
  const state = useMailStatus()?.state
  return state && state !== "sending" ? t(`mail.why.${state}`) : undefined
}
