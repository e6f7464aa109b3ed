import { prepare } from "./prepare.js"

if (process.argv[2] === "server") prepare("server")
else prepare("server", "app")
