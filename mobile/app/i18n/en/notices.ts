export const notices = {
  channel: "Meetings and submissions",
  refused: "Notifications are off, so reminders will show here while the app is open.",
  inApp: "{{title}} — {{body}}",
  meeting: "Starts at {{time}}.",
  agent: {
    documents_submitted: {
      title: "Documents submitted",
      body: "An agent is waiting for your review.",
    },
  },
  target: {
    submitted: { title: "Target submitted", body: "A result is waiting for your review." },
  },
} as const
