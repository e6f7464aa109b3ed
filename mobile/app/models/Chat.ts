import { bestAnswer, type Knowledge } from "@field-agency/core"
import { randomUUID } from "expo-crypto"
import { types } from "mobx-state-tree"

import { t } from "@/i18n"

export interface ChatMessage {
  id: string
  from: "user" | "bot"
  text: string
  itemIds: string[]
  /** Offered in place of an answer. */
  folderIds: string[]
  at: string
}

/** Even with the longest answers, this many stay well under what Android can read back. */
export const MESSAGES_KEPT = 100

type Content = Pick<ChatMessage, "text"> & Partial<Pick<ChatMessage, "itemIds" | "folderIds">>

function replyTo(question: string, { entries, folders }: Knowledge): Content {
  const entry = bestAnswer(question, entries)
  if (entry) return { text: entry.answer, itemIds: entry.toolkitItems.map(({ id }) => id) }
  const text = t(folders.length > 0 ? "chat.tryFolders" : "chat.noAnswer")
  return { text, folderIds: folders.map(({ id }) => id) }
}

const message = (from: ChatMessage["from"], content: Content): ChatMessage => ({
  id: randomUUID(),
  from,
  itemIds: [],
  folderIds: [],
  at: new Date().toISOString(),
  ...content,
})

export const Chat = types
  .model("Chat", { messages: types.frozen<ChatMessage[]>([]) })
  .actions((self) => ({
    ask(question: string, knowledge: Knowledge): void {
      self.messages = [
        ...self.messages,
        message("user", { text: question }),
        message("bot", replyTo(question, knowledge)),
      ].slice(-MESSAGES_KEPT)
    },
    clear(): void {
      self.messages = []
    },
  }))
