import { html, type Content, type Html } from "../../platform/http/html"

const RING = "M3 12a9 9 0 1 0 18 0 9 9 0 1 0-18 0"
const ICONS = {
  open: RING,
  done: `${RING}m5 .5 3 3 5-6.5`,
  waiting: `${RING}m9-5v5.5h4`,
  alert: `${RING}m9-4.5v5m0 3.5v.1`,
  locked: "M5 11h14v10H5zm3 0V7a4 4 0 0 1 8 0v4",
  back: "m15 5-7 7 7 7",
  onward: "m9 5 7 7-7 7",
  file: "M6 3h7l6 6v12H6zm7 0v6h6",
  camera: "M3 7h4l2-3h6l2 3h4v12H3zm6 6a3 3 0 1 0 6 0 3 3 0 1 0-6 0",
  add: "M12 5v14M5 12h14",
  flag: "M5 21V4h14l-3 4.5 3 4.5H5",
  calendar: "M4 6h16v14H4zm0 5h16M8 3v5m8-5v5",
  folder: "M3 5h7l2 3h9v11H3z",
  help: `${RING}m6.5-2.5a2.5 2.5 0 1 1 4 2c-1 .7-1.5 1-1.5 2m0 3v.1`,
  ribbon: "M6 9a6 6 0 1 0 12 0A6 6 0 1 0 6 9m2.5 5L7 21l5-2.5 5 2.5-1.5-7",
  mail: "M3 5h18v14H3zm0 1 9 7 9-7",
}
export type IconName = keyof typeof ICONS

export const icon = (name: IconName): Html =>
  html`<svg viewBox="0 0 24 24" aria-hidden="true"><path d="${ICONS[name]}" /></svg>`

const toneOf = (name: IconName): string => (name === "alert" ? "danger" : "")

/** A status is a word with an icon. */
export const state = (name: IconName, text: Content): Html =>
  html`<div class="state ${toneOf(name)}">${icon(name)}<span>${text}</span></div>`

export const note = (name: IconName, text: Content): Html =>
  html`<div class="note ${toneOf(name)}">${icon(name)}<span>${text}</span></div>`

/** What just happened. It takes the focus, so that it is scrolled to and read out. */
export const announcement = (name: IconName, text: Content): Html =>
  html`<div role="alert" tabindex="-1" autofocus>${note(name, text)}</div>`

export const mainLink = (href: string, label: string): Html =>
  html`<a class="button main" href="${href}">${label}</a>`

export const mainForm = (action: string, label: string, fields?: Content): Html =>
  html`<form method="post" action="${action}">
    ${fields}<button class="button main">${label}</button>
  </form>`

export const bar = (percent: number): Html =>
  html`<progress max="100" value="${percent}" aria-hidden="true"></progress>`

/** The one large number of a page. */
export const figure = (value: string, label: string, progress?: Html): Html =>
  html`<div><b class="figure">${value}</b><small>${label}</small>${progress}</div>`

export const hiddenField = (name: string, value: string | number | null): Html =>
  html`<input type="hidden" name="${name}" value="${value}" />`
