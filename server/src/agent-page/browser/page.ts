/** Shows the phone's own copy, since an agent's link never opens a stored file. A tap enlarges it. */
export function showPreview(form: HTMLFormElement, file: File): HTMLElement {
  const row = form.closest("li")!
  const earlier = row.querySelector("figure")
  if (earlier) URL.revokeObjectURL(earlier.querySelector("a")!.href)
  earlier?.remove()

  const figure = document.importNode(
    document.querySelector("template")!.content.querySelector("figure")!,
    true,
  )
  const image = figure.querySelector("img")!
  image.onload = () => (figure.hidden = false)
  // An SVG drawing is a page that can hold script, and is not accepted anyway.
  if (/^image\/(?!svg)/.test(file.type))
    image.src = figure.querySelector("a")!.href = URL.createObjectURL(file)
  // Above the form, it would push the progress and any failure off the screen.
  row.append(figure)
  return figure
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
 * the photo that the agent is taking for it would come back to nothing.
 */
export function showPage(page: Document, previews: Map<string, HTMLElement>): void {
  document.title = page.title
  const [list, freshList] = [document.querySelector(".rows"), page.querySelector(".rows")]
  if (!list || !freshList) return document.body.replaceWith(page.body)
  replaceAround(list.parentElement!, freshList.parentElement!)
  replaceAround(list, freshList)

  for (const row of [...list.children]) if (!row.querySelector("[data-in-use]")) row.remove()
  let previous: Element | undefined
  for (const row of freshList.querySelectorAll("li")) {
    const form = row.querySelector("form")!
    const kept = document.getElementById(form.id)?.closest("li")
    if (!kept) {
      const preview = previews.get(row.dataset.document ?? "")
      if (preview) row.append(preview)
      list.insertBefore(row, previous ? previous.nextSibling : list.firstChild)
    }
    previous = kept ?? row
  }
}
