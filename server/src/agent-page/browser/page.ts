import type { ScriptWords } from "../../shared/languages/en"

/** The script runs before the template is parsed, so it is looked up when it is needed. */
const template = (): HTMLTemplateElement => document.querySelector("template")!

export const wordFor = (name: keyof ScriptWords): string =>
  JSON.parse(template().dataset.words!)[name]

/** Shows the phone's own copy, since an agent's link never opens a stored file. A tap enlarges it. */
export function showPreview(row: HTMLElement, file: File, isFurtherPage: boolean): void {
  const blank = document.importNode(template().content.querySelector("figure")!, true)
  const link = blank.querySelector("a")!
  link.remove()
  // Above the fields, it would push the progress and any failure off the screen.
  const figure = row.querySelector("figure") ?? row.appendChild(blank)
  for (const earlier of figure.querySelectorAll("a")) {
    if (isFurtherPage && !earlier.classList.contains("unsent")) continue
    URL.revokeObjectURL(earlier.href)
    earlier.remove()
  }
  figure.hidden = !figure.querySelector("a")

  // An SVG drawing is a page that can hold script, and is not accepted anyway.
  if (!/^image\/(?!svg)/.test(file.type)) return
  const image = link.querySelector("img")!
  image.onload = () => (figure.hidden = link.hidden = false)
  image.src = link.href = URL.createObjectURL(file)
  link.className = "unsent"
  figure.lastElementChild!.before(link)
}

/** Gives `kept` the siblings that `fresh` has. */
function replaceAround(kept: Element, fresh: Element): void {
  const siblings = [...fresh.parentElement!.children]
  const at = siblings.indexOf(fresh)
  for (const old of [...kept.parentElement!.children]) if (old !== kept) old.remove()
  kept.before(...siblings.slice(0, at))
  kept.after(...siblings.slice(at + 1))
}

/**
 * Shows the page that the server answered with. A row that is in use never leaves the document, or
 * what is typed in it would be lost, and a photo being taken for it would come back to nothing.
 */
export function showPage(page: Document, previews: Map<string, HTMLElement>): void {
  document.title = page.title
  const [list, freshList] = [document.querySelector(".rows"), page.querySelector(".rows")]
  if (!list || !freshList) return document.body.replaceWith(page.body)
  for (const selector of ["main", "#entries"])
    replaceAround(list.closest(selector)!, freshList.closest(selector)!)

  for (const row of list.querySelectorAll("li:not([data-in-use])")) row.remove()
  let previous: Element | undefined
  for (const row of freshList.querySelectorAll("li")) {
    const kept = document.getElementById(row.id)
    if (!kept) {
      const preview = previews.get(row.dataset.document ?? "")
      if (preview) row.append(preview)
      list.insertBefore(row, previous ? previous.nextSibling : list.firstChild)
    }
    previous = kept ?? row
  }
}
