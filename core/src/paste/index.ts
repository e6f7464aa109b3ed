// Only the app pastes, so the server never loads an HTML parser.
export * from "./html"
export * from "./plain"
