// Which values of a roster's status column leave a row out.
import { foldText, type RosterOptions, type RosterReport } from "@field-agency/core"

const WORKING = /^(active|working)\b/
const LEFT =
  /^(no|n|false|0)$|निष्क्रिय|\b((in|non|not)[ -]?(active|working)|left|resign|terminat|exit|reject|suspend|dismiss|abscond|former|drop|retire|deceased|died|deactivat|disabled|fired|quit|churn|dormant|closed|relieved|separated|departed|discontinued|removed|blocked|blacklist|cancel|offboard|ex\b)/
const NOT_STARTED = /^(invited|documents submitted|pending|applied)$|\bnot\b/

const MOST_LISTED = 100

interface StatusTally {
  /** Counts a row that has this status. */
  leavesOut(value: string): boolean
  list(): RosterReport["statuses"]
}

/** Counts the values of the status column, whatever their case, and says which are left out. */
export function statusTally({ leaveOut, working, skipLeavers }: RosterOptions): StatusTally {
  const chosen = leaveOut && new Set(leaveOut.map((value) => foldText(value).trim()))
  function isLeftOut(key: string): boolean {
    if (chosen) return chosen.has(key)
    if (WORKING.test(key)) return false
    return LEFT.test(key) ? working || skipLeavers : working && NOT_STARTED.test(key)
  }
  const tally = new Map<string, RosterReport["statuses"][number]>()
  return {
    leavesOut(value) {
      const key = foldText(value)
      const status = tally.get(key) ?? { value, rows: 0, leftOut: isLeftOut(key) }
      status.rows++
      tally.set(key, status)
      return status.leftOut
    },
    list: () =>
      [...tally.values()].sort((one, other) => other.rows - one.rows).slice(0, MOST_LISTED),
  }
}
