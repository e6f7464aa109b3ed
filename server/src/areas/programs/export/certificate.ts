import type { Words } from "#words"
import { html, htmlDocument, inline, type Html } from "../../../platform/http/html"
import type { Certificate } from "../queries/certificate"

const STYLE = inline(
  "style",
  `@page { margin: 16mm }
  * { box-sizing: border-box; margin: 0; min-width: 0 }
  body { max-width: 720px; margin: auto; padding: 16px; background: #fff; color: #09090b; overflow-wrap: anywhere;
    font: 1rem/1.5 system-ui, Roboto, sans-serif }
  nav { display: flex; justify-content: space-between; align-items: center; gap: 16px; margin-bottom: 16px }
  nav > * { display: flex; align-items: center; min-height: 48px; color: inherit; font: inherit }
  nav > :active { opacity: .6 }
  button { padding: 0 20px; border: 0; border-radius: 4px; background: #09090b; color: #fff; font-weight: 700; cursor: pointer }
  main { padding: 40px 20px; border: 6px double; text-align: center }
  h1 { margin: 4px 0 40px; font-size: 1.125rem; font-weight: 400 }
  main > b { display: block; font-size: 1.125rem }
  h2 { margin: 8px 0 24px; font-size: 2rem; line-height: 1.25 }
  h2 ~ h2 { font-size: 1.375rem }
  p, h2 { text-wrap: balance }
  p, li { color: #3f3f46 }
  ul { max-width: 480px; margin: 40px auto 0; padding: 0; border-top: 1px solid #d4d4d8; font-size: .875rem; text-align: start }
  li { display: flex; justify-content: space-between; gap: 16px; padding: 6px 0; border-bottom: 1px solid #d4d4d8; break-inside: avoid }
  li > b { flex: none }
  @media print { html { font-size: 14pt } body { max-width: none; padding: 0 } nav { display: none }
    main { min-height: 240mm; padding: 36mm 20mm 20mm } }`,
)

const PRINT_SCRIPT = inline("script", `document.querySelector("button").onclick = () => print()`)

const POLICY = `default-src 'none'; style-src ${STYLE.hash}; script-src ${PRINT_SCRIPT.hash}`

/** Also sent as a header. The page carries its own copy, since an app prints it from a file. */
export const CERTIFICATE_POLICY = `${POLICY}; frame-ancestors 'none'`

/** With `backTo`, the page has its own way back and a Print button. An app brings its own. */
export function certificatePage(words: Words, certificate: Certificate, backTo?: string): Html {
  const { agencyName, agentName, title, completedOn, dueAgainOn, modules } = certificate
  const says = words.certificate
  const head = html`<meta
      http-equiv="Content-Security-Policy"
      content="${POLICY}"
    />${STYLE.element}`
  const controls =
    backTo &&
    html`<nav><a href="${backTo}">${words.layout.back}</a><button>${says.print}</button></nav>
      ${PRINT_SCRIPT.element}`
  const rows = modules.map(
    ({ title, score }) =>
      html`<li><span dir="auto">${title}</span>${score !== null && html`<b>${score}%</b>`}</li>`,
  )
  const body = html`${controls}
    <main>
      <b dir="auto">${agencyName}</b>
      <h1>${says.title}</h1>
      <p>${says.awardedTo}</p>
      <h2 dir="auto">${agentName}</h2>
      <p>${says.forCompleting}</p>
      <h2 dir="auto">${title}</h2>
      <p>${words.programs.completedOn(words.day(completedOn))}</p>
      ${dueAgainOn && html`<p>${says.dueAgain(words.day(dueAgainOn))}</p>`}
      <ul>
        ${rows}
      </ul>
    </main>`
  return htmlDocument(`${says.title}: ${title}`, head, body, words.language)
}
