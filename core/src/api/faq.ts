import * as s from "../schemas/faq"
import { creation, deletion, manager, paged } from "./endpoint"

export const faq = {
  list: manager("GET /faq", "List the FAQ by question", paged(s.FaqEntry)),
  get: manager("GET /faq/:id", "One entry", { answer: s.FaqEntry }),
  create: manager(
    "POST /faq",
    "Add a question and its answer",
    creation(s.NewFaqEntry, s.FaqEntry),
  ),
  update: manager("PATCH /faq/:id", "Change an entry", { body: s.FaqChange, answer: s.FaqEntry }),
  remove: manager("DELETE /faq/:id", "Delete an entry", deletion),
}

export const chatbot = {
  knowledge: manager("GET /chatbot", "The whole FAQ and the toolkit's folders, to keep offline", {
    answer: s.Knowledge,
  }),
}
