import type { ModuleResult, TrainingRecord } from "@field-agency/core"

import { dayIn, formatDay } from "#platform"
import { html, htmlDocument, inline, type Html } from "../../../platform/http/html"
import { PROGRAM_TYPE_WORDS } from "../../../shared/export-words"

const STYLE = inline(
  "style",
  `@page { margin: 18mm }
  * { box-sizing: border-box; margin: 0 }
  body { max-width: 720px; margin: auto; padding: 24px 16px; background: #fff; color: #000; overflow-wrap: anywhere;
    font: 10pt/1.5 "JetBrains Mono", ui-monospace, Menlo, Consolas, monospace; font-variant-ligatures: none }
  @media print { body { max-width: none; padding: 0 } }
  header { border-bottom: 2px solid; padding-bottom: 16px }
  header div { display: flex; justify-content: space-between; gap: 16px; margin-bottom: 32px }
  header b { white-space: nowrap }
  h1 { font-size: 20pt; line-height: 1.3 }
  h2 { font-size: 12pt; margin-top: 32px }
  h2, h2 + p { break-after: avoid }
  table { width: 100%; margin-top: 8px; border-collapse: collapse; font-size: 9pt; table-layout: fixed }
  th, td { padding: 6px 12px 6px 0; text-align: left; vertical-align: top; border-bottom: 0.5pt solid #bbb }
  th { border-color: #000 }
  th:nth-child(2) { width: 25% }
  th:nth-child(3) { width: 22% }
  th:last-child { width: 6ch }
  tr > :last-child { padding-right: 0; text-align: right }
  tr, footer { break-inside: avoid }
  main > p:first-child, footer { margin-top: 32px }
  footer { font-size: 8pt }`,
)

const POLICY = `default-src 'none'; style-src ${STYLE.hash}`

/** Also sent as a header. The page carries its own copy, since it is saved and printed from a file. */
export const RECORD_POLICY = `${POLICY}; frame-ancestors 'self'`

export function trainingRecordPage(record: TrainingRecord, now: Date): string {
  const { agencyName, agent, completions, timeZone } = record
  const day = (at: string | Date): string => formatDay(dayIn(timeZone, at))
  const row = ({ title, completedAt, markedBy, score }: ModuleResult): Html =>
    html`<tr>
      <td dir="auto">${title}</td>
      <td>${completedAt && day(completedAt)}</td>
      <td>${markedBy ?? "The agent"}</td>
      <td>${score === null ? "–" : `${score}%`}</td>
    </tr>`
  const sections = completions.map(
    ({ title, type, completedAt, modules }) =>
      html`<h2>${title}</h2>
        <p>${PROGRAM_TYPE_WORDS[type]} · completed on ${day(completedAt)}</p>
        <table>
          <thead>
            <tr>
              <th>Module</th>
              <th>Completed</th>
              <th>Marked by</th>
              <th>Score</th>
            </tr>
          </thead>
          <tbody>
            ${modules.map(row)}
          </tbody>
        </table>`,
  )
  const head = html`<meta
      http-equiv="Content-Security-Policy"
      content="${POLICY}"
    />${STYLE.element}`
  const body = html`<header>
      <div><b>Training record</b><span>${agencyName}</span></div>
      <h1>${agent.name}</h1>
      <p>${agent.email}</p>
    </header>
    <main>${sections.length ? sections : html`<p>No program has been completed yet.</p>`}</main>
    <footer>
      Issued on ${day(now)}. Each program is shown as it stood when it was completed. Dates are in
      the ${timeZone} time zone.
    </footer>`
  return htmlDocument(`Training record: ${agent.name}`, head, body).markup
}
