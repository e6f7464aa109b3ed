import type { Lesson, OwnAssignment } from "@field-agency/core"

import { html, type Content, type Html } from "../../platform/http/html"
import { actionOf, agentPage } from "../common/layout"
import { announcement, bar, mainLink, state } from "../common/parts"
import type { PageContext } from "../common/reader"
import { lessonContent } from "./lesson-content"
import { lessonPath, programPath } from "./pages"
import { explanations, hasExplanations, quizFields, type Sent } from "./quiz"

export async function lessonPage(
  ctx: PageContext,
  assignment: OwnAssignment,
  lesson: Lesson,
  { banner, sent = {} }: { banner?: Content; sent?: Sent },
): Promise<Html> {
  const { words } = ctx
  const { id, modules, completedModuleIds } = assignment
  const { title, quiz } = lesson
  const path = lessonPath(id, lesson.id)
  const number = modules.indexOf(lesson) + 1
  const done = completedModuleIds.includes(lesson.id)
  const following = modules[number]

  const explained = hasExplanations(lesson)
  const canTake = !done && quiz?.attemptsLeft !== 0
  const label = quiz ? words.quiz[sent.failed ? "tryAgain" : "check"] : words.lesson.markDone
  const onward =
    done && following
      ? mainLink(lessonPath(id, following.id), words.lesson.next)
      : mainLink(programPath(id), words.lesson.backToProgram)
  return agentPage(ctx, {
    title,
    place: { back: programPath(id), heading: assignment.programTitle },
    content: html`${!explained && banner}
      <div>
        <small>${words.lesson.position(number, modules.length)}</small>${bar(assignment.percent)}
      </div>
      <div>
        <h1 dir="auto">${title}</h1>
        ${done && state("done", words.lesson.done)}
      </div>
      ${await lessonContent(ctx, path, lesson)} ${explained && explanations(words, lesson, banner)}
      ${
        !done &&
        html`<form id="take" method="post" action="${actionOf(ctx, path)}">
          ${quiz ? await quizFields(ctx, id, lesson.id, quiz, sent) : sent.refused && announcement("alert", sent.refused.message)}
        </form>`
      }`,
    action: canTake ? html`<button class="button main" form="take">${label}</button>` : onward,
    afterReading: true,
  })
}
