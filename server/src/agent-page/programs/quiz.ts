import type { Answers, Lesson } from "@field-agency/core"

import type { Words } from "#words"
import { readAttemptState, type AttemptState } from "../../areas/programs/queries/attempts"
import { html, type Content, type Html } from "../../platform/http/html"
import { announcement, hiddenField, note } from "../common/parts"
import type { PageContext } from "../common/reader"
import { shuffledQuestions } from "./shuffle"

type OwnQuiz = NonNullable<Lesson["quiz"]>

/** What came of the form that was just sent. */
export interface Sent {
  /** Answers that were not graded, and so are still the agent's present attempt. */
  refused?: { answers: Answers; message: string }
  /** `again`: the form had been sent before, by a second tap or the Back button. */
  failed?: "now" | "again"
}

export const hasExplanations = ({ quiz }: Lesson): boolean =>
  !!quiz?.questions.some(({ explanation }) => explanation)

/** For a module that is done. The lesson has explanations only if the agent passed its quiz. */
export function explanations(words: Words, { quiz }: Lesson, banner: Content): Html {
  const items = quiz?.questions.map(
    ({ text, explanation }) =>
      explanation &&
      html`<li dir="auto">
        <b>${text}</b>
        <p class="typed">${explanation}</p>
      </li>`,
  )
  return html`<section id="quiz" class="stack">
    ${banner}
    <h2>${words.quiz.explanations}</h2>
    <ul class="explained">
      ${items}
    </ul>
  </section>`
}

function questionFields(
  words: Words,
  questions: OwnQuiz["questions"],
  picked: Answers = {},
): Html[] {
  return questions.map(({ id, text, kind, options }, at) => {
    const single = kind === "single"
    const choices = options.map(
      (option) =>
        html`<label class="choice"
          ><input
            type="${single ? "radio" : "checkbox"}"
            name="${id}"
            value="${option.id}"
            ${single && "required"}
            ${picked[id]?.includes(option.id) && "checked"}
          />${option.text}</label
        >`,
    )
    return html`<fieldset>
      <legend>
        ${at + 1}. ${text}<small>${single ? words.quiz.chooseOne : words.quiz.chooseAll}</small>
      </legend>
      ${choices}
    </fieldset>`
  })
}

function outcome(
  words: Words,
  quiz: OwnQuiz,
  { failure }: AttemptState,
  { refused, failed }: Sent,
): Content {
  if (refused) return announcement("alert", refused.message)
  if (!failure || !failed) return undefined
  const total = quiz.questions.length
  const right = Math.ceil((failure.score * total) / 100)
  const result = words.quiz.notPassed(right, total, failure.score, quiz.passMark)
  return announcement("alert", failed === "again" ? `${words.quiz.sentTwice} ${result}` : result)
}

function studyList(words: Words, { questions }: OwnQuiz, { failure }: AttemptState): Content {
  const missed = questions.filter(({ id }) => failure?.missedQuestionIds.includes(id))
  return (
    missed.length > 0 &&
    html`<div class="study">
      <b>${words.quiz.study}</b>
      <ul>
        ${missed.map(({ text }) => html`<li dir="auto">${text}</li>`)}
      </ul>
    </div>`
  )
}

/** The inside of the lesson's form. Each attempt is blank, and in an order of its own. */
export async function quizFields(
  ctx: PageContext,
  assignmentId: string,
  moduleId: string,
  quiz: OwnQuiz,
  sent: Sent,
): Promise<Html> {
  const { words } = ctx
  const { passMark, attemptsLeft, revision } = quiz
  const state = await readAttemptState(ctx, assignmentId, moduleId)
  const questions = shuffledQuestions(quiz.questions, `${assignmentId} ${state.made}`)
  const closed = attemptsLeft === 0
  const allowance =
    attemptsLeft === null ? words.quiz.noLimit : !closed && words.quiz.attemptsLeft(attemptsLeft)
  return html`<section id="quiz" class="stack">
    <div>
      <h2>${words.quiz.title}</h2>
      <small>${words.quiz.passMark(passMark)} ${allowance}</small>
    </div>
    ${outcome(words, quiz, state, sent)} ${studyList(words, quiz, state)}
    ${
      closed
        ? !sent.refused && note("locked", words.refusalsByCode.no_attempts_left)
        : html`${hiddenField("revision", revision)} ${hiddenField("attempt", state.made)}
          ${questionFields(words, questions, sent.refused?.answers)}`
    }
  </section>`
}
