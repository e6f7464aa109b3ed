export const config = {
  /** Where the server serves the browser build. It matches `baseUrl` in app.config.js. */
  webBase: "/app",
  linkPrefix: "fieldagency://",
  requestTimeoutMs: 20_000,
  searchDelayMs: 250,
}
