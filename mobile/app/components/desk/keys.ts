import { frontLayer } from "./focus"
import { scrollByKey } from "./scrolling"

/** react-native-web presses these with Enter alone. */
const CHOICES = "[role=checkbox], [role=radio], [role=switch], [role=tab]"
/** Enter belongs to a search, and opens a date's picker. */
const SUBMITTING = "input:not([role=searchbox], [type=date], [type=time])"

/** A list reuses its rows, so their order in the page is not the one on show. */
function sortRows(focused: Element): void {
  const rows = [...(frontLayer()?.querySelectorAll<HTMLElement>("[data-testid=row]") ?? [])]
  const sorted = [...rows].sort((one, other) => one.offsetTop - other.offsetTop)
  if (sorted.every((row, at) => row === rows[at])) return
  // A row that is moved loses the focus, so the others go around the one that has it.
  const still = sorted.find((row) => row.contains(focused)) ?? sorted[0]!
  const at = sorted.indexOf(still)
  still.before(...sorted.slice(0, at))
  still.after(...sorted.slice(at + 1))
}

/** A field that handles Enter itself has done so by the time that this looks. */
function submitUnlessHandled(event: KeyboardEvent): void {
  const button = frontLayer()?.querySelector<HTMLElement>("[data-testid=submit]")
  setTimeout(() => event.defaultPrevented || button?.click())
}

export function onKey(event: KeyboardEvent): void {
  const { key, target } = event
  if (!(target instanceof HTMLElement) || event.isComposing) return
  if (event.altKey || event.ctrlKey || event.metaKey) return

  if (key === "Tab") sortRows(target)
  else if (key === "Enter" && target.matches(SUBMITTING)) submitUnlessHandled(event)
  else if (target.matches("input, textarea, video")) return
  else if (key !== " ") scrollByKey(event, key)
  else if (target.matches(CHOICES)) {
    event.preventDefault()
    if (!event.repeat) target.click()
  } else if (!target.matches("button")) scrollByKey(event, event.shiftKey ? "PageUp" : "PageDown")
}
