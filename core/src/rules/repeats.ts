import { PERIODS } from "../limits"
import { addDays, addMonths, type Day } from "./days"

/** Those who completed a program on `from` or later, and before the next step, get `dueDate`. */
interface Step {
  from: Day
  dueDate: Day
}

export interface RepeatPlan {
  /** Those who completed the program before this day take it again now. */
  before: Day
  /** In order of their days. */
  steps: Step[]
  /** For those who completed it before the first step, and whose own date has passed. */
  lateDueDate: Day
}

/** Who repeats a program today, and by when. An agent's own date is `months` after their completion. */
export function planRepeat(months: number, today: Day): RepeatPlan {
  const lateDueDate = addDays(today, PERIODS.repeatNoticeDays)
  const steps: Step[] = []
  let from = addMonths(today, -months)
  for (; addMonths(from, months) <= lateDueDate; from = addDays(from, 1)) {
    const dueDate = addMonths(from, months)
    if (dueDate >= today) steps.push({ from, dueDate })
  }
  return { before: from, steps, lateDueDate }
}
