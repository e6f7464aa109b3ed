import { prepare } from "./prepare.js"

prepare("server", "app")
