const LAYERS = "[aria-modal], [data-testid=screen]"

const isShown = (element: Element): boolean =>
  element.getClientRects().length > 0 && getComputedStyle(element).visibility === "visible"

/** The dialog or screen that the user is working in. Dialogs come last in the page. */
export const frontLayer = (): Element | undefined =>
  [...document.querySelectorAll(LAYERS)].findLast(
    (layer) => !layer.closest("[aria-hidden=true]") && isShown(layer),
  )

const lastFocused = new WeakMap<Element, HTMLElement>()

export function rememberFocus({ target }: FocusEvent): void {
  if (!(target instanceof HTMLElement)) return
  const layer = target.closest(LAYERS)
  if (!layer) return
  // Going back to a field would raise a phone's keyboard.
  if (target.matches("input, textarea")) lastFocused.delete(layer)
  else lastFocused.set(layer, target)
}

/** Unless the front layer has the focus, gives it to its last control, or else to its heading. */
export function recoverFocus(): void {
  requestAnimationFrame(() => {
    const layer = frontLayer()
    const hasFocus = (): boolean => !!layer?.contains(document.activeElement)
    if (!layer || hasFocus()) return
    lastFocused.get(layer)?.focus({ preventScroll: true })
    const heading = layer.querySelector("h1")
    if (!heading || hasFocus()) return
    heading.tabIndex = -1
    heading.focus({ preventScroll: true })
  })
}
