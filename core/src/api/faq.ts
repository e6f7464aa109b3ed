import { pageOf, PageQuery, VersionQuery } from "../schemas/common"
import * as s from "../schemas/faq"
import { manager } from "./endpoint"

export const faq = {
  list: manager("GET /faq", "List the FAQ by question", {
    query: PageQuery,
    answer: pageOf(s.FaqEntry),
  }),
  get: manager("GET /faq/:id", "One entry", { answer: s.FaqEntry }),
  create: manager("POST /faq", "Add a question and its answer", {
    body: s.NewFaqEntry,
    answer: s.FaqEntry,
    status: 201,
  }),
  update: manager("PATCH /faq/:id", "Change an entry", { body: s.FaqChange, answer: s.FaqEntry }),
  remove: manager("DELETE /faq/:id", "Delete an entry", {
    query: VersionQuery,
  }),
}

export const chatbot = {
  knowledge: manager("GET /chatbot", "The whole FAQ and the toolkit's folders, to keep offline", {
    answer: s.Knowledge,
  }),
}
