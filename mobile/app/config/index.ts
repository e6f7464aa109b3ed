export const config = {
  /** Where the server serves the browser build. It matches `baseUrl` in app.config.js. */
  webBase: "/app",
  linkPrefix: "fieldagency://",
  requestTimeoutMs: 20_000,
  /** A large agency's workbook takes seconds to write, and is megabytes long. */
  workbookTimeoutMs: 600_000,
  /** How long Save waits for the server before it reports the edit as queued. */
  saveTimeoutMs: 5000,
  searchDelayMs: 250,
}
