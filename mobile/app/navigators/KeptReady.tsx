import { api } from "@field-agency/core"

import { usePages, useRead } from "@/hooks"
import { useFolders } from "@/screens/ToolkitScreen/useFolders"

/** Keeps the chatbot, the FAQ and the toolkit current, so that they open offline unvisited. */
export function KeptReady(): null {
  useRead(api.chatbot.knowledge)
  usePages(api.faq.list)
  usePages(api.toolkit.list, { query: { folderId: "top" } })
  useFolders()
  return null
}
