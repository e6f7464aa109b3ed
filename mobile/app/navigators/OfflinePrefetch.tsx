import { api } from "@field-agency/core"
import { useIsFetching } from "@tanstack/react-query"

import { useParser } from "@/components/Markdown/useParser"
import { usePages, useRead } from "@/hooks"
import { useFolders } from "@/screens/ToolkitScreen/useFolders"

/** Keeps the chatbot, the FAQ and the toolkit current, so that they open offline unvisited. */
export function OfflinePrefetch(): null {
  const knowledge = useRead(api.chatbot.knowledge)
  const idle = useIsFetching() === 0
  // The chatbot's answers are Markdown. The parser waits, so as not to slow the first screen.
  useParser(idle && !!knowledge.data)
  usePages(api.faq.list)
  usePages(api.toolkit.list, { query: { folderId: "top" } })
  useFolders()
  return null
}
