/** A browser with no script, on the agent's page: it keeps the cookie and follows the page's redirects. */
export function newVisitor(url) {
  const visitor = {
    cookie: "",
    async open(path, init = {}) {
      const response = await fetch(url + path, {
        ...init,
        redirect: "manual",
        headers: { cookie: visitor.cookie, ...init.headers },
      })
      visitor.cookie = response.headers.get("set-cookie")?.split(";")[0] ?? visitor.cookie
      const markup = await response.text()
      const location = response.headers.get("location")
      if (location?.startsWith("/")) return visitor.open(location)
      const text = markup
        .replace(/^.*<\/head>/s, "")
        .replace(/<[^>]*>/g, " ")
        .replace(/\s+/g, " ")
      return { path, status: response.status, headers: response.headers, location, markup, text }
    },
    post: (path, fields = {}, headers = {}) =>
      visitor.open(path, { method: "POST", body: new URLSearchParams(fields), headers }),
  }
  return visitor
}

/**
 * An agent who has tapped Continue, posting as their own forms do. On the documents page, `upload`
 * posts one fieldset by its own button, and `postForm` posts several as they stand.
 */
export async function visitAs({ url, id, code }, visitor = newVisitor(url)) {
  await visitor.post("/agent/session", { code })
  function postForm(fieldsets, path = "/agent/documents") {
    const body = new FormData()
    for (const [name, value] of fieldsets.flatMap(Object.entries)) body.append(name, value)
    return visitor.open(`${path}?as=${id}`, { method: "POST", body })
  }
  return {
    ...visitor,
    send: (path, fields = {}, headers = {}) => visitor.post(`${path}?as=${id}`, fields, headers),
    upload: (fields) => postForm([{ ...fields, pressed: "1" }]),
    postForm,
  }
}

export const HOSTILE = `"><script>alert(1)</script><img src=x onerror=alert(1)>`

/** The tags and addresses in a page's body that could run or fetch something. */
export const activeContent = (markup) =>
  markup
    .replace(/^.*?<body>/s, "")
    .match(
      /<(?:script|img|iframe|object|style)\b|<[^>]*\s(?:href|action)="\s*(?:javascript|data):/gi,
    ) ?? []
