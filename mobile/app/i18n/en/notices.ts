export const notices = {
  channel: "Meetings and submissions",
  refused: "Notifications are off, so reminders will show here while the app is open.",
  settings: {
    title: "Notifications",
    label: "Notify me on this device",
    hint: {
      phone: "Meeting reminders, and agents' submissions while the app is running.",
      browser: "Meeting reminders and agents' submissions, while this page is open.",
    },
    blocked: {
      phone: "This phone blocks the app's notifications, so they show only inside the app.",
      browser: "This browser blocks the site's notifications, so they show only inside the app.",
    },
  },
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
