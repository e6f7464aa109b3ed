import type { Outline } from "@field-agency/core"
import { outlineOfLessons, plainTitle, questionLines } from "@field-agency/core/lessons"

import type { Slide } from "../../../shared/readers/office"

const CLOSING_HEADING = /(?:^|\n+)## .*$/

/** Whether each slide holds a question or a key. */
function findQuizSlides(slides: Slide[]): boolean[] {
  const parts = slides.map(({ title, body }) => [`## ${title}`, ...body.split("\n")])
  const taken = questionLines(parts.flat())
  let end = 0
  return parts.map((lines) => {
    const start = end
    end += lines.length
    return lines.some((_, at) => taken.has(start + at))
  })
}

/** Each slide goes under its title, unless it carries on the one before. */
function textOf(slides: Slide[], moduleTitle: string): string {
  const parts = slides.flatMap(({ title, body }, at) => {
    const isNew = title && title !== (slides[at - 1]?.title ?? moduleTitle)
    return [isNew ? `## ${title}` : !title && at > 0 && body ? "---" : "", body]
  })
  return parts.filter(Boolean).join("\n\n")
}

/** A deck is one module, but for its own sections, and that a module ends with its quiz. */
export function outlineOfSlides(slides: Slide[], fileName: string): Outline {
  const asks = findQuizSlides(slides)
  const groups: Slide[][] = []
  slides.forEach((slide, at) => {
    const starts = at === 0 || slide.section !== undefined || (asks[at - 1] && !asks[at])
    if (starts) groups.push([slide])
    else groups.at(-1)!.push(slide)
  })

  const title = (!asks[0] && plainTitle(slides[0]?.title ?? "")) || fileName
  const lessons = groups.flatMap((group, at) => {
    const { section = "", title: heading, number } = group[0]!
    const name = /^(?:default|untitled) section$/i.test(section) ? "" : section
    const body = textOf(group, name || heading)
    const fallback = (at === 0 && title) || `From slide ${number}`
    return body || heading ? { title: name || plainTitle(heading) || fallback, body } : []
  })

  const outline = outlineOfLessons(title, lessons)
  // The title of the slides that became the quiz has nothing left under it.
  for (const one of outline.modules) if (one.quiz) one.body = one.body.replace(CLOSING_HEADING, "")
  return outline
}
