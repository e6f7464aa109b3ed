export const isShown = (element: Element): boolean =>
  !element.closest("[aria-hidden=true], [hidden]") &&
  getComputedStyle(element).visibility === "visible"

/** The form of the dialog or screen that the user is working in. Dialogs come last in the page. */
export const frontForm = (): HTMLFormElement | undefined => [...document.forms].findLast(isShown)

const lastFocused = new WeakMap<Element, HTMLElement>()

export function rememberFocus({ target }: FocusEvent): void {
  if (!(target instanceof HTMLElement)) return
  const form = target.closest("form")
  if (!form) return
  // Going back to a field would raise a phone's keyboard.
  if (target.matches("input, textarea")) lastFocused.delete(form)
  else lastFocused.set(form, target)
}

/** Unless the front form has the focus, gives it to its last control, or else to its heading. */
export function restoreFocus(): void {
  requestAnimationFrame(() => {
    const form = frontForm()
    const hasFocus = (): boolean => !!form?.contains(document.activeElement)
    if (!form || hasFocus()) return
    lastFocused.get(form)?.focus({ preventScroll: true })
    const heading = form.querySelector("h1")
    if (!heading || hasFocus()) return
    heading.tabIndex = -1
    heading.focus({ preventScroll: true })
  })
}
