import { useEffect, useState } from "react"

import { useOnline } from "@/hooks/useOnline"

import type { Parser, UseParser } from "./types"

let loaded: Parser | undefined

/** Home has no Markdown, so the first load does not wait for the parser. */
export const useParser: UseParser = (wanted) => {
  const [parser, setParser] = useState(() => loaded)
  const online = useOnline()
  useEffect(() => {
    if (parser || !wanted) return
    import("./parse").then(
      ({ parseMarkdown }) => setParser(() => (loaded = parseMarkdown)),
      // The text shows as it was typed, and a change of connection tries again.
      () => {},
    )
  }, [parser, wanted, online])
  return parser
}
