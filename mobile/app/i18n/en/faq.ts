export const faq = {
  title: "FAQ",
  detail: "What the chatbot answers",
  create: "New question",
  edit: "Edit question",
  empty: {
    title: "No questions yet — add your first answer",
    message: "The chatbot answers from the FAQ, even offline.",
  },
  question: "Question",
  answer: "Answer",
  answerHint: "You can use **bold**, lists and links.",
  keywords: "Keywords",
  keywordsHint: "Separate them with commas. Asking any one brings this answer.",
  needKeyword: "Add a keyword. This question is too short to be found without one.",
  forAgents: "Show to agents",
  forAgentsHint: "Active agents find it under Help on their page.",
  shown: "Shown to agents",
  items: "Toolkit items",
  noItems: "Linked items show as cards under the answer.",
  link: "Link an item",
  unlink: "Unlink {{title}}",
  remove: {
    title: "Delete this question?",
    message: "The chatbot will stop giving its answer.",
    confirm: "Delete question",
  },
} as const

export const chat = {
  title: "Chatbot",
  detail: "Ask at any hour",
  ask: "Ask a question",
  send: "Send",
  asked: "You asked: {{text}}",
  welcome: {
    title: "What do you need to know?",
    message: "Answers come from your agency's FAQ, and work offline.",
  },
  openFaq: "Open the FAQ",
  tryFolders: "I have no answer to that. Try other words, or look in these toolkit folders:",
  noAnswer: "I have no answer to that. Try other words, or add it to the FAQ.",
  clear: {
    title: "Clear this chat?",
    message: "It is kept only on this device.",
    confirm: "Clear chat",
  },
} as const
