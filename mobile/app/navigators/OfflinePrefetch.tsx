import { api } from "@field-agency/core"
import { useIsFetching, useQueryClient } from "@tanstack/react-query"
import { useEffect } from "react"

import { useParser } from "@/components/Markdown/useParser"
import { useChecklist, usePages, useRead } from "@/hooks"
import { useFolders } from "@/screens/ToolkitScreen/useFolders"
import { maskCachedAnswers } from "@/services/cache/privateAnswers"

/**
 * Keeps the chatbot, the FAQ and the toolkit current, so that they open offline unvisited. It also
 * follows the checklist, so that the device forgets what has become private.
 */
export function OfflinePrefetch(): null {
  const knowledge = useRead(api.chatbot.knowledge)
  const idle = useIsFetching() === 0
  // The chatbot's answers are Markdown. The parser waits, so as not to slow the first screen.
  useParser(idle && !!knowledge.data)
  usePages(api.faq.list)
  usePages(api.toolkit.list, { query: { folderId: "top" } })
  useFolders()

  const client = useQueryClient()
  const checklist = useChecklist().data
  useEffect(() => checklist && maskCachedAnswers(client, checklist), [client, checklist])
  return null
}
