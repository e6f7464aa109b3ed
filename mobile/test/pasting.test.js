import { act, screen, waitFor } from "@testing-library/react-native"
import { getStringAsync } from "expo-clipboard"
import { getDocumentAsync } from "expo-document-picker"
import { disk } from "expo-file-system"

import { fill, launchAs, see, tap } from "./support/app"
import { PDF } from "./support/files"
import { useServer } from "./support/server"

jest.mock("expo-clipboard", () => ({
  getStringAsync: jest.fn(),
  StringFormat: { PLAIN_TEXT: "plainText", HTML: "html" },
}))
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }))

const server = useServer()

const copy = (plainText, html = plainText) =>
  getStringAsync.mockImplementation(
    async ({ preferredFormat }) => ({ plainText, html })[preferredFormat],
  )

async function openModule() {
  await launchAs(server, await server.newOwner(), { at: "programs/new" })
  await tap(/Blank program/)
  await tap("Add module")
  await fill({ "Module title": "Fees" })
}

test("a phone reads its clipboard after a paste, and never after typing", async () => {
  await openModule()
  copy("Fans\nTable", '<ul><li>Fans<ul><li>Table</li></ul></li></ul><img src="fan.png">')
  await fill({ Text: "We sell:" })
  await fill({ Text: "We sell:\n" })
  expect(getStringAsync).not.toHaveBeenCalled()

  await fill({ Text: "We sell:\nFans\nTable" })
  await waitFor(() =>
    expect(screen.getByLabelText("Text")).toHaveDisplayValue("We sell:\n\n- Fans\n  - Table"),
  )
  await see(/1 picture could not be pasted/)
})

test("pasted questions that a quiz has no room for go into a module of their own", async () => {
  await openModule()
  copy("")
  const questions = Array.from({ length: 21 }, (_, at) => `Q${at + 1}. Fee?\na) 1\nb) 2`)
  await tap("Paste questions")
  await fill({ Questions: questions.join("\nAnswer: b\n") })
  await see("Add 21 questions")
  await tap("Add 21 questions")
  await see(/21 questions were added.*new module.*the one that had none/)
  await tap("Done")
  await see("2. Fees (2)")
})

test("a file that the server is still reading says so, and outlasts an ordinary upload's wait", async () => {
  const uri = "content://documents/Deck.pdf"
  disk.set(uri, PDF)
  getDocumentAsync.mockResolvedValue({ assets: [{ uri, name: "Deck.pdf", size: PDF.length }] })
  const append = jest.spyOn(FormData.prototype, "append").mockImplementation(() => {})
  const request = { upload: {}, open() {}, setRequestHeader() {} }
  request.abort = jest.fn(() => request.onabort())
  request.send = () => request.upload.onprogress({ loaded: 1, total: 1 })
  globalThis.XMLHttpRequest = jest.fn(() => request)
  const interval = jest.spyOn(globalThis, "setInterval")
  await launchAs(server, await server.newOwner(), { at: "programs/new" })
  await tap(/Word, PowerPoint or PDF/)
  await see("Reading Deck.pdf")

  const [tick, ms] = interval.mock.calls.findLast(([, every]) => every === 5000)
  act(() => {
    for (let waited = 0; waited < 600_000; waited += ms) tick()
  })
  expect(append).toHaveBeenCalledWith("file", expect.objectContaining({ uri, name: "Deck.pdf" }))
  expect(request.timeout).toBeGreaterThan(600_000)
  expect(request.abort).not.toHaveBeenCalled()
  await tap("Cancel")
  expect(request.abort).toHaveBeenCalled()
})
