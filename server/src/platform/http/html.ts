import { createHash } from "node:crypto"
import escapeHtml from "escape-html"

/** Markup that is safe to send as it stands. */
export class Html {
  constructor(readonly markup: string) {}
}

export type Content = Html | string | number | false | null | undefined | Content[]

function render(content: Content): string {
  if (content instanceof Html) return content.markup
  if (Array.isArray(content)) return content.map(render).join("")
  return content === false || content == null ? "" : escapeHtml(String(content))
}

/** Escapes every value that is not itself `Html`. Attribute values must be in quotes. */
export function html(parts: TemplateStringsArray, ...values: Content[]): Html {
  return new Html(parts.map((part, at) => part.replace(/\s+/g, " ") + render(values[at])).join(""))
}

/** A style sheet or script of our own, with the hash by which a content security policy allows it. */
export function inline(tag: "style" | "script", source: string): { element: Html; hash: string } {
  const text = source.replace(/^\s+/gm, "")
  return {
    element: new Html(`<${tag}>${text}</${tag}>`),
    hash: `'sha256-${createHash("sha256").update(text).digest("base64")}'`,
  }
}

export const htmlDocument = (title: string, head: Html, body: Html, language = "en"): Html =>
  html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${head}
      </head>
      <body>
        ${body}
      </body>
    </html>`
