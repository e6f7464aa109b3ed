import type { Outline } from "@field-agency/core"
import { outlineOfLessons, plainTitle, questionLines } from "@field-agency/core/lessons"

import type { Slide } from "../../../shared/readers/office"

const CLOSING_HEADING = /(?:^|\n+)## .*$/

interface ReadSlide extends Slide {
  /** It holds a question or a key. */
  asks: boolean
  titleAsks: boolean
}

function findQuizSlides(slides: Slide[]): ReadSlide[] {
  const parts = slides.map(({ title, body }) => [`## ${title}`, ...body.split("\n")])
  const taken = questionLines(parts.flat())
  let end = 0
  return parts.map((lines, index) => {
    const start = end
    end += lines.length
    const asks = lines.some((_, at) => taken.has(start + at))
    return { ...slides[index]!, asks, titleAsks: taken.has(start) }
  })
}

/** Each slide goes under its title, unless it carries on the one before. */
function textOf(slides: ReadSlide[], moduleTitle: string): string {
  const parts = slides.flatMap(({ title, body, titleAsks }, at) => {
    const isNew =
      title && (title !== (slides[at - 1]?.title ?? moduleTitle) || (titleAsks && at > 0))
    return [isNew ? `## ${title}` : !title && at > 0 && body ? "---" : "", body]
  })
  return parts.filter(Boolean).join("\n\n")
}

/** A deck is one module, but for its own sections, and that a module ends with its quiz. */
export function outlineOfSlides(deck: Slide[], fileName: string): Outline {
  const slides = findQuizSlides(deck)
  const groups: ReadSlide[][] = []
  slides.forEach((slide, at) => {
    const starts = at === 0 || slide.section !== undefined || (slides[at - 1]!.asks && !slide.asks)
    if (starts) groups.push([slide])
    else groups.at(-1)!.push(slide)
  })

  const title = (!slides[0]?.asks && plainTitle(slides[0]?.title ?? "")) || fileName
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
