export const audit = {
  title: "Auditor's workbook",
  detail: "Who was checked and trained, and by whom",
  contents: "In one xlsx file",
  sheets: {
    agents: { title: "Agents", detail: "Status, who approved them, and if they are ready to work" },
    checklist: { title: "Checklist", detail: "Each verdict, who gave it and when, and expiry" },
    programs: { title: "Programs", detail: "Dates, scores, attempts and who marked them" },
  },
  who: "Whom it covers",
  everyone: "Everyone",
  includePrivate: "Include private answers",
  includePrivateHint: "Such as bank accounts. Whoever has the file can read them.",
  recorded: "The export is noted, with your name, in the history of each agent in it.",
  download: "Download the workbook",
} as const
