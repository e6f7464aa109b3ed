// Runs the server and the browser app from their sources, and reloads each when a file is saved.
// The app calls the address that it came from, so a proxy gives the two one address.
import { createServer } from "node:http"

import { prepare } from "./prepare.js"
import { runBeside } from "./run.js"

const port = Number(process.env.PORT || 3000)
const url = `http://localhost:${port}`
const ports = { server: port + 1, metro: port + 2 }

/** The app's page, and Metro's bundles, assets and sockets. */
const FOR_METRO = /^\/(app|mobile|node_modules|assets|_expo|hot|message|symbolicate)([/?]|$)/

/** @param {import("node:http").IncomingMessage} request */
const towards = ({ url: path = "" }) => ({
  target: `http://localhost:${FOR_METRO.test(path) ? ports.metro : ports.server}`,
})

prepare("server")
const proxy = (await import("httpxy")).createProxyServer()

createServer((request, response) => {
  proxy.web(request, response, towards(request)).catch(() => {
    if (!response.headersSent) response.writeHead(503, { refresh: "1" })
    response.end("Still starting.")
  })
})
  .on("upgrade", (request, socket, head) => {
    proxy
      .ws(request, /** @type {import("node:net").Socket} */ (socket), towards(request), head)
      .catch(() => socket.destroy())
  })
  .listen(port, "localhost")

runBeside(
  "tsx/dist/cli.mjs",
  "watch --clear-screen=false --include server/migrations server/src/commands/cli.ts serve",
  {
    settings: {
      // A half-written migration must not reach the records that `npm start` keeps.
      DATA_DIR: process.env.DATA_DIR || ".cache/dev-data",
      HOST: "localhost",
      PORT: String(ports.server),
      PUBLIC_URL: url,
    },
  },
)
runBeside("expo/bin/cli", `start --localhost --port ${ports.metro}`, { folder: "mobile" })
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => process.exit())
