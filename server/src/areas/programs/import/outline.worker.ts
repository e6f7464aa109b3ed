// Splits what was read from a file into modules and quizzes, or says why it makes no program.
import type { Outline } from "@field-agency/core"
import { outlineProblem, splitDocument } from "@field-agency/core/lessons"

import { workerMain } from "../../../platform/system/worker-main"
import type { Slide } from "../../../shared/readers/office"
import { outlineOfPages, type Page } from "./pages"
import { outlineOfSlides } from "./slides"

/** `name` is the file's, without its extension. */
export type Source =
  { markdown: string } | { name: string; slides: Slide[] } | { name: string; pages: Page[] }

function outlineOf(source: Source): Outline {
  if ("markdown" in source) return splitDocument(source.markdown)
  const name = source.name.replace(/[\s_\p{Cc}]+/gu, " ").trim()
  return "slides" in source
    ? outlineOfSlides(source.slides, name)
    : outlineOfPages(source.pages, name)
}

await workerMain(async (source: Source) => {
  const outline = outlineOf(source)
  const problem = outlineProblem(outline)
  if (problem) throw problem
  return outline
})
