import { buildIfStale, prepare } from "./prepare.js"

if (process.argv[2] === "server") buildIfStale("server")
else prepare("server", "app")
