// What would keep someone from using the page on show.
import { AxeBuilder } from "@axe-core/playwright"

/** Every default rule, best practices included. */
async function axeFaults(page) {
  // Loading axe takes longer than running it, so a page that has it keeps it.
  const axeSource = (await page.evaluate(() => "axe" in window)) ? ";" : undefined
  const { violations } = await new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze()
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style|dir)="[^"]*"/g, "")}`),
  )
}

/** Runs in the page. */
function layoutFaults() {
  const CONTROLS = `a[href], button, input, select, textarea, summary, [role=button], [role=link],
    [role=checkbox], [role=radio], [role=switch], [role=tab]`
  const nameOf = (element) => element.ariaLabel || element.textContent.trim() || element.outerHTML
  const isInProse = (element) =>
    getComputedStyle(element).display === "inline" &&
    element.parentElement.textContent.trim() !== element.textContent.trim()
  const isCutOnPurpose = (element) => {
    if (!element) return false
    const { overflowX, textOverflow } = getComputedStyle(element)
    const isCut = /auto|scroll/.test(overflowX) || textOverflow === "ellipsis"
    return isCut || isCutOnPurpose(element.parentElement)
  }
  const sticksOut = ({ left, right }) => left < -0.5 || right > innerWidth + 0.5

  const faults = []
  const words = document.createRange()
  for (const element of document.body.querySelectorAll("*")) {
    if (!element.checkVisibility({ visibilityProperty: true })) continue
    if (element.matches(CONTROLS) && !isInProse(element)) {
      const { width, height } = (element.closest("label") ?? element).getBoundingClientRect()
      if (Math.min(width, height) < 44) faults.push(`${width} × ${height}: ${nameOf(element)}`)
    }
    if (element.childElementCount > 0 && !element.matches(CONTROLS)) continue
    words.selectNodeContents(element)
    const boxes = [element, words].map((one) => one.getBoundingClientRect())
    if (boxes.some(sticksOut) && !isCutOnPurpose(element))
      faults.push(`sticks out: ${nameOf(element)}`)
  }
  return faults
}

export const faultsOn = async (page) => [
  ...(await axeFaults(page)),
  ...(await page.evaluate(layoutFaults)),
]
