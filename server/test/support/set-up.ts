import { buildIfStale } from "../../../scripts/prepare.js"
import { prepareDatabases } from "./prepared"

/** Runs once before Vitest's or Playwright's files, and returns what to run after them. */
export default async function setUp() {
  buildIfStale("server")
  return prepareDatabases()
}
