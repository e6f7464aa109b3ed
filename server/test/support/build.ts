/** The workers, and the tests that start the server as a process, need the built files. */
export default async function setup() {
  await import("../../build.js")
}
