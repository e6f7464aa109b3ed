import type { Answers, Lesson, OwnAssignment } from "@field-agency/core"

import type { Words } from "#words"
import { readAssignment } from "../areas/programs/queries/assignments"
import { html, type Content, type Html } from "../platform/http/html"
import { actionOf, agentPage } from "./layout"
import { lessonContent } from "./lesson-content"
import { announcement, bar, mainLink, state } from "./parts"
import { lessonPath, programPath } from "./programs"
import type { PageContext } from "./reader"

/** Answers that did not complete the module, and why not. */
interface Attempt {
  answers: Answers
  message: string
}

/** A digit for each option, 1 where it was picked: short enough to travel in an address. */
export const packAnswers = ({ quiz }: Lesson, answers: Answers): string =>
  (quiz?.questions ?? [])
    .map(({ id, options }) =>
      options.map((one) => Number(!!answers[id]?.includes(one.id))).join(""),
    )
    .join("-")

/** Shows the stored score. Grading the URL's answers would allow attempts that are not recorded. */
export async function failedAttempt(
  ctx: PageContext,
  assignmentId: string,
  { id: moduleId, quiz }: Lesson,
  packed: string | null,
): Promise<Attempt | undefined> {
  if (packed === null || !quiz) return undefined
  const { modules } = await readAssignment(ctx, assignmentId)
  const last = modules.find(({ id }) => id === moduleId)?.attempts.at(-1)
  if (!last || last.passed) return undefined

  const digits = packed.split("-")
  const total = quiz.questions.length
  const right = Math.ceil((last.score * total) / 100)
  return {
    answers: Object.fromEntries(
      quiz.questions.map(({ id, options }, at) => [
        id,
        options.filter((_, place) => digits[at]?.[place] === "1").map((one) => one.id),
      ]),
    ),
    message: ctx.words.lesson.notPassed(right, total, last.score, quiz.passMark),
  }
}

function quizFields(
  words: Words,
  { passMark, questions }: NonNullable<Lesson["quiz"]>,
  attempt?: Attempt,
): Html {
  const fieldsets = questions.map(({ id, text, kind, options }, at) => {
    const single = kind === "single"
    const choices = options.map(
      (option) =>
        html`<label class="choice"
          ><input
            type="${single ? "radio" : "checkbox"}"
            name="${id}"
            value="${option.id}"
            ${single && "required"}
            ${attempt?.answers[id]?.includes(option.id) && "checked"}
          />${option.text}</label
        >`,
    )
    return html`<fieldset>
      <legend>
        ${at + 1}. ${text}<small>${single ? words.lesson.chooseOne : words.lesson.chooseAll}</small>
      </legend>
      ${choices}
    </fieldset>`
  })
  return html`<section id="quiz" class="stack">
    <div>
      <h2>${words.lesson.quiz}</h2>
      <small>${words.lesson.passMark(passMark)}</small>
    </div>
    ${attempt && announcement("alert", attempt.message)} ${fieldsets}
  </section>`
}

export async function lessonPage(
  ctx: PageContext,
  assignment: OwnAssignment,
  lesson: Lesson,
  { banner, attempt }: { banner?: Content; attempt?: Attempt },
): Promise<Html> {
  const { words } = ctx
  const { id, modules, completedModuleIds } = assignment
  const { title, quiz } = lesson
  const path = lessonPath(id, lesson.id)
  const number = modules.indexOf(lesson) + 1
  const done = completedModuleIds.includes(lesson.id)
  const following = modules[number]

  const label = words.lesson[quiz ? (attempt ? "tryAgain" : "check") : "markDone"]
  const onward = following
    ? mainLink(lessonPath(id, following.id), words.lesson.next)
    : mainLink(programPath(id), words.lesson.backToProgram)
  return agentPage(ctx, {
    title,
    place: { back: programPath(id), heading: assignment.programTitle },
    content: html`${banner}
      <div>
        <small>${words.lesson.position(number, modules.length)}</small>${bar(assignment.percent)}
      </div>
      <div>
        <h1 dir="auto">${title}</h1>
        ${done && state("done", words.lesson.done)}
      </div>
      ${await lessonContent(ctx, path, lesson)}
      ${
        !done &&
        html`<form id="take" method="post" action="${actionOf(ctx, path)}">
          ${quiz ? quizFields(words, quiz, attempt) : attempt && announcement("alert", attempt.message)}
        </form>`
      }`,
    action: done ? onward : html`<button class="button main" form="take">${label}</button>`,
    afterReading: true,
  })
}
