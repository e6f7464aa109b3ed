import { inline } from "../../platform/http/html"

/**
 * The values are those of LOOK.md, in the phone's own faces: one fetched font outweighs a whole page.
 * Other languages than English are set a little larger, for the marks above and below their letters.
 */
export const STYLE = inline(
  "style",
  `:root { color-scheme: light dark; --ground: #fff; --surface: #fafafa; --raised: #f4f4f5; --border: #e4e4e7; --control: #71717a;
    --text: #09090b; --second: #3f3f46; --dim: #52525b; --danger: #b91c1c; --reading: system-ui, Roboto, sans-serif }
  @media (prefers-color-scheme: dark) { :root { --ground: #000; --surface: #09090b; --raised: #18181b; --border: #27272a;
    --text: #f4f4f5; --second: #d4d4d8; --dim: #a1a1aa; --danger: #f87171 } }
  html:not(:lang(en)) { font-size: 112.5% }
  body:not(:lang(en)), .languages button:not(:lang(en)) { font-family: var(--reading) }
  * { box-sizing: border-box; margin: 0; min-width: 0; font-variant-ligatures: none !important }
  html { scroll-padding: 72px 0 120px; -webkit-text-size-adjust: 100% }
  body { display: flex; flex-direction: column; min-height: 100vh; min-height: 100dvh; max-width: 720px; margin: auto;
    background: var(--ground); color: var(--text); font: .875rem/1.5 ui-monospace, monospace; overflow-wrap: anywhere }
  main { flex: 1; padding: 24px 16px }
  main > * + *, .stack > * + * { margin-top: 16px }
  main.alone { display: flex; flex-direction: column; justify-content: center }
  h1 { font-size: 1.25rem; line-height: 1.4 }
  h2, h3, h4, h5, h6 { font-size: 1rem }
  main > h1 + p, main > small + h1 { margin-top: 4px }
  a { color: inherit }
  small { display: block; font-size: .75rem; color: var(--dim) }
  p { color: var(--second) }
  svg { flex: none; width: 1.25rem; height: 1.25rem; fill: none; stroke: currentColor; stroke-width: 1.6; stroke-linecap: round; stroke-linejoin: round }
  main:has(> .empty:only-child) { display: grid; align-content: center }
  .empty { display: grid; justify-items: center; gap: 12px; padding: 24px 16px; color: var(--dim); text-align: center }
  .alone > svg, .empty > svg { width: 3rem; height: 3rem; stroke-width: 1 }
  :focus-visible { outline: 2px solid var(--text); outline-offset: 2px }
  a:active, button:active, summary:active, .choice:active, [type=file]:active { opacity: .6 }
  [role=alert]:focus { outline: 0 }
  ::placeholder { color: var(--dim) }
  .danger { color: var(--danger) }

  header { display: flex; align-items: center; min-height: 56px; padding: 0 16px; border-bottom: 1px solid var(--border) }
  header a { flex: none; display: grid; place-items: center; width: 52px; height: 56px; margin-left: -16px }
  header h1 { font: inherit; font-weight: 700 }
  header h1, header b, header small { display: block; overflow: hidden; white-space: nowrap; text-overflow: ellipsis }
  header > b { font-size: 1rem }
  .languages { flex: none; margin-left: auto }
  .languages button { min-width: 44px; min-height: 44px; padding: 0 0 0 12px; border: 0; background: none; color: inherit; font: inherit; text-align: right; text-decoration: underline; cursor: pointer }
  nav { display: flex; border-bottom: 1px solid var(--border) }
  nav a { flex: auto; padding: 13px 0; text-align: center; text-decoration: none; color: var(--dim) }
  nav [aria-current] { color: var(--text); font-weight: 700; box-shadow: 0 2px 0 var(--text) }
  footer form { display: flex; align-items: center; justify-content: space-between; gap: 16px; padding: 0 16px 8px }
  footer button { flex: none; min-height: 44px; padding: 0; border: 0; background: none; color: var(--second); font: inherit; font-size: .75rem; text-decoration: underline; cursor: pointer }
  .foot { position: sticky; bottom: 0; padding: 12px 16px 16px; background: var(--ground); border-top: 1px solid var(--border) }
  .foot small { text-align: center }
  .foot .name { overflow: hidden; white-space: nowrap; text-overflow: ellipsis }
  .foot small + * { margin-top: 8px }
  .foot.after { position: static; border: 0 }

  .button { display: flex; align-items: center; justify-content: center; width: 100%; min-height: 56px; padding: 8px 16px; border: 1px solid var(--control);
    border-radius: 4px; background: none; color: inherit; font: inherit; font-weight: 700; text-align: center; text-decoration: none; cursor: pointer }
  .main { border-color: var(--text); background: var(--text); color: var(--ground) }
  .button:disabled { border-color: var(--border); background: var(--raised); color: var(--dim); cursor: default }
  .note, .card { display: flex; gap: 12px; padding: 12px; border: 1px solid var(--border); border-radius: 4px; background: var(--surface) }
  .note.danger { border-color: currentColor }
  .card { align-items: center; min-height: 56px; border-color: var(--control); text-decoration: none }
  .state { display: flex; gap: 6px; margin-top: 4px; font-size: .75rem; color: var(--dim) }
  .state.danger { color: var(--danger) }
  .state svg { width: 1rem; height: 1.125rem }
  .rows { padding: 0; list-style: none; border-top: 1px solid var(--border) }
  main > .rows:first-child { margin-top: -24px; border: 0 }
  main > .rows + .rows { margin: 0; border: 0 }
  .rows > li { border-bottom: 1px solid var(--border) }
  .row { display: flex; align-items: center; gap: 12px; min-height: 56px; padding: 12px 0; text-decoration: none }
  .row > div, .card > div { flex: 1 }
  .row > b { flex: none; min-width: 2.75em; text-align: right; white-space: nowrap }
  div.row { color: var(--dim) }
  .row > div > b { display: block }
  .menu { display: grid; grid-template-columns: repeat(auto-fit, minmax(8.5em, 1fr)); gap: 8px; padding: 0; list-style: none }
  main > .apart { margin-top: 32px }
  .menu .card { height: 100% }
  main > .state, .entry .typed { margin-top: 12px }
  .typed { white-space: pre-wrap }
  .entry { position: relative; padding: 16px 0; outline: 0 }
  .entry h2 { padding-right: 72px; font-size: .875rem }
  .entry fieldset { padding: 0 }
  .entry fieldset, .entry .note, .entry .stack > * + *, .offer, .corner .wording, figure { margin-top: 12px }
  .hint { margin-top: 8px; font-size: .75rem }
  .value { margin-top: 8px; font-size: 1rem; color: var(--text) }
  .value + small, .entry .inline + small { margin-top: 4px }
  .wording { padding: 12px; border: 1px solid var(--border); border-radius: 4px; background: var(--surface); line-height: 1.7; white-space: pre-wrap }
  .inline { display: flex !important; align-items: flex-end }
  .inline > :first-child { flex: 1 }
  .inline .button { flex: none; width: auto; min-height: max(48px, 2.5rem); margin-left: 8px; font-size: .875rem; color: var(--text) }
  .button.quiet { width: auto; min-height: 44px; padding: 0; border: 0; font-size: .75rem; font-weight: 400; text-decoration: underline }
  .button.danger { color: var(--danger) }
  .unseen { position: absolute; visibility: hidden }
  [hidden], .offer[open] > summary { display: none !important }
  figure { display: flex; flex-wrap: wrap; gap: 8px }
  figure a { flex: 1 1 40%; border: 1px solid var(--border); border-radius: 4px; background: var(--surface); overflow: hidden }
  figure img { display: block; width: 100%; height: 100%; min-height: 44px; max-height: 320px; object-fit: contain }
  figcaption { width: 100% }
  summary { list-style: none; cursor: pointer }
  summary::-webkit-details-marker { display: none }
  .corner > summary { position: absolute; top: 4px; right: 0; min-width: 44px; padding: 13px 0 13px 12px; font-size: .75rem; text-align: right; text-decoration: underline }
  .figure { display: block; margin-top: 24px; font-size: 2.25rem; line-height: 1.22; text-align: center }
  .figure + small { margin-top: 4px; text-align: center }
  .figure ~ progress { margin: 16px 0 24px }
  progress { display: block; width: 100%; height: 4px; margin-top: 8px; border: 0; background: var(--border); -webkit-appearance: none; appearance: none }
  ::-webkit-progress-bar { background: var(--border) }
  ::-webkit-progress-value { background: var(--text) }
  ::-moz-progress-bar { background: var(--text) }

  .field { display: block; font-size: .75rem; color: var(--second) }
  .field input { display: block; width: 100%; min-height: max(48px, 2.5rem); margin-top: 4px; padding: 0 12px; border: 1px solid var(--control); border-radius: 4px;
    background: var(--surface); color: var(--text); font: inherit; font-size: 1rem; text-align: left }
  .field [aria-invalid] { border-color: var(--danger) }
  .field [type=file] { padding: 0; font-size: .75rem }
  ::file-selector-button { height: 48px; margin-right: 8px; padding: 0 12px; border: 0; background: var(--raised); color: inherit; font: inherit; font-weight: 700 }
  .scripted .pick { position: relative; display: flex; align-items: center; justify-content: center; gap: 8px; min-height: 56px; padding: 8px 16px;
    border: 1px dashed var(--control); border-radius: 4px; font-size: .875rem; color: var(--text) }
  .scripted .pick.quiet { justify-content: flex-start; min-height: 44px; margin: -8px 0; padding: 0; border-color: transparent; font-size: .75rem; text-decoration: underline }
  .scripted .pick:focus-within { border: 1px solid var(--text) }
  .scripted .pick:active { background: var(--raised) }
  .scripted .pick input { position: absolute; top: 0; left: 0; height: 100%; margin: 0; opacity: 0; cursor: pointer }
  .pick svg, .scripted fieldset:not(.chosen) .upload, [role=status]:empty { display: none }
  .scripted .pick svg { display: block }
  .scripted .pick span { overflow: hidden; white-space: nowrap; text-overflow: ellipsis }
  [role=status] { scroll-margin-bottom: 120px }
  fieldset { padding: 8px 0 0; border: 0 }
  legend { float: left; width: 100%; padding: 0 0 8px; font-weight: 700 }
  legend small { font-weight: 400 }
  .choice { clear: both; display: flex; align-items: center; gap: 12px; min-height: 48px; padding: 8px 12px; border: 1px solid var(--border); border-radius: 4px; cursor: pointer }
  .choice + .choice { margin-top: 8px }
  .choice:has(:checked) { border-color: var(--text); background: var(--raised) }
  .choice input { flex: none; width: 20px; height: 20px; accent-color: var(--text) }
  #quiz { margin-top: 32px; padding-top: 24px; border-top: 1px solid var(--border) }
  .study { padding: 12px; border: 1px solid var(--border); border-radius: 4px; background: var(--surface) }
  .study ul { padding-left: 20px }
  .study li { margin-top: 4px }
  .explained { padding: 0; list-style: none }
  .explained li + li { margin-top: 16px }

  article, .wording, #quiz fieldset, #quiz li { font-family: var(--reading); font-size: 1rem }
  article { color: var(--text); line-height: 1.6 }
  article p { color: inherit }
  article h2 { font-size: 1.125rem }
  article ul, article ol { padding-left: 4ch }
  .labelled { list-style: none }
  .labelled > li::before { content: attr(data-label); float: left; min-width: 3.5ch; margin-left: -4ch; padding-right: .5ch; text-align: right }
  article img { max-width: 100%; height: auto; margin: 4px 0; outline: 1px solid var(--border); outline-offset: -1px; background: var(--raised); font-size: .75rem; vertical-align: middle }
  article td img, article th img { max-width: 160px }
  sup, sub { line-height: 0 }
  video { display: block; width: 100%; aspect-ratio: 4 / 3; border-radius: 4px; background: #000 }
  blockquote { padding-left: 12px; border-left: 2px solid var(--control) }
  code { background: var(--raised); font: inherit }
  pre { padding: 12px; background: var(--raised); white-space: pre-wrap; font: inherit }
  hr { border: 0; border-top: 1px solid var(--border) }
  table { display: block; overflow-x: auto; border-collapse: collapse; font-size: .875rem; overflow-wrap: normal }
  th, td { padding: 8px; border: 1px solid var(--border); text-align: start }
  [align=right] { text-align: right }
  [align=center] { text-align: center }`,
)
