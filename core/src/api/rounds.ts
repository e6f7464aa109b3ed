import * as s from "../schemas/rounds"
import { manager, paged } from "./endpoint"

export const rounds = {
  list: manager(
    "GET /round",
    "The agents who have recent notices that are still true, newest first, and who has been told",
    paged(s.RoundPerson, s.RoundQuery),
  ),
  summary: manager("GET /round/summary", "How many of them have not been told, and who is next", {
    query: s.RoundFilter,
    answer: s.RoundSummary,
  }),
  message: manager(
    "POST /agents/:id/message",
    "Write a chat message with an agent's untold notices and a new link; nothing is sent",
    { body: s.ChatMessageRequest, answer: s.ChatMessage, secret: true },
  ),
  tick: manager("POST /agents/:id/told", "Record how an agent's notices were passed on", {
    body: s.Telling,
  }),
}
