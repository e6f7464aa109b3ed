import { frontForm, isShown } from "./focus"
import { scrollByKey } from "./scrolling"

/** react-native-web presses these roles with Enter, but not with Space. */
const CHOICES = "[role=checkbox], [role=radio], [role=switch], [role=tab]"
const TAB_STOPS =
  ":is(a[href], button, input, textarea, [tabindex]):not(:disabled, [tabindex='-1'])"

const rowOf = (control: Element): number =>
  Number(control.closest<HTMLElement>("[data-row]")!.dataset.row)

/** FlashList reuses its rows, so after scrolling the browser's tab order is not the one on screen. */
function tabInRowOrder(event: KeyboardEvent, from: HTMLElement): void {
  const form = frontForm()
  const isInRow = (stop: Element): boolean => !!form?.contains(stop.closest("[data-row]"))
  const inPage = [...document.querySelectorAll<HTMLElement>(`${TAB_STOPS}, :focus`)].filter(isShown)
  const byRow = inPage.filter(isInRow).sort((one, other) => rowOf(one) - rowOf(other))
  const onScreen = inPage.map((stop) => (isInRow(stop) ? byRow.shift()! : stop))
  const nextIn = (stops: HTMLElement[]): HTMLElement | undefined =>
    stops.at((stops.indexOf(from) + (event.shiftKey ? -1 : 1)) % stops.length)
  if (nextIn(onScreen) === nextIn(inPage)) return
  event.preventDefault()
  nextIn(onScreen)?.focus()
}

export function onKey(event: KeyboardEvent): void {
  const { key, target } = event
  if (!(target instanceof HTMLElement) || event.isComposing) return
  if (event.altKey || event.ctrlKey || event.metaKey) return

  if (key === "Tab") tabInRowOrder(event, target)
  else if (target.matches("input, textarea, video")) return
  else if (key !== " ") scrollByKey(event, key)
  else if (target.matches(CHOICES)) {
    event.preventDefault()
    if (!event.repeat) target.click()
  } else if (!target.matches("button")) scrollByKey(event, event.shiftKey ? "PageUp" : "PageDown")
}
