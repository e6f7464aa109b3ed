export const config = {
  /** Where the server serves the browser build. It matches `baseUrl` in app.config.js. */
  webBase: "/app",
  linkPrefix: "fieldagency://",
  requestTimeoutMs: 20_000,
  /** How long Save waits for an answer before it leaves the edit to the outbox. */
  saveTimeoutMs: 5000,
  searchDelayMs: 250,
}
