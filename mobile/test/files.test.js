import { api, MB } from "@field-agency/core"
import AsyncStorage from "@react-native-async-storage/async-storage"
import { act, screen, waitFor } from "@testing-library/react-native"
import { getDocumentAsync } from "expo-document-picker"
import { disk, File } from "expo-file-system"
import { Image } from "expo-image"
import { printAsync } from "expo-print"
import { shareAsync } from "expo-sharing"
import { useVideoPlayer } from "expo-video"
import { Platform } from "react-native"

import { ahead } from "@/components/FileViewer/ahead"
import { files, objectionTo, uploadRuleOf } from "@/services/files"

import { drawFile, follow, gone, launchAs, see, tap } from "./support/app"
import { modals } from "./support/modal"
import { useServer } from "./support/server"
import { filesOnDevice } from "./support/standIns"

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }))
jest.mock("expo-print", () => ({ printAsync: jest.fn() }))
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }))

const server = useServer()
const PDF = Buffer.from("%PDF-1.5\n%%EOF\n")
const ONE_PIXEL =
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABAQAAAAA3bvkkAAAACklEQVQI12NgAAAAAgAB4iG8MwAAAABJRU5ErkJggg=="
const onIos = Platform.OS === "ios"
const upload = jest.spyOn(File.prototype, "upload")
const copies = () => [...disk.keys()].filter((uri) => uri.startsWith("file:") && disk.get(uri))

let shared
beforeEach(() => {
  disk.clear()
  upload.mockClear()
  shareAsync.mockImplementation(async (uri) => void (shared = { uri, bytes: disk.get(uri) }))
})

/** Opens the toolkit and picks a file. iOS hands over a copy; Android, the original's address. */
async function pick(name, { bytes = PDF, size = bytes.length, services } = {}) {
  const uri = `${onIos ? "file:///tmp/Inbox" : "content://documents"}/${name}`
  disk.set(uri, bytes)
  getDocumentAsync.mockImplementation(async () => {
    // On iOS a picker that was opened over the menu would leave with it.
    expect(modals.shown).toBe(0)
    return { assets: [{ uri, name, size, mimeType: "application/pdf" }] }
  })
  const owner = await server.newOwner()
  await launchAs(server, owner, { at: "toolkit", services })
  await tap("Add an item")
  await tap("Upload a file")
  return { owner, uri }
}

test("a picked file goes up under its own name, opens, and leaves nothing behind", async () => {
  const { uri } = await pick("पैन कार्ड.pdf")
  await see("Added पैन कार्ड")
  expect(getDocumentAsync).toHaveBeenCalledWith(
    expect.objectContaining({ copyToCacheDirectory: false }),
  )
  expect(disk.has(uri)).toBe(!onIos)

  await tap(/^PDF · 1 KB/)
  await tap("Open with…")
  await waitFor(() =>
    expect(shared).toEqual({ uri: "file:///cache/outgoing/पैन कार्ड.pdf", bytes: PDF }),
  )
  expect((await AsyncStorage.getAllKeys()).join()).not.toContain("/files/")

  // Android's other app reads the copy later, so it goes at the next start.
  expect(copies()).toHaveLength(onIos ? 0 : 1)
  screen.unmount()
  await launchAs(server, await server.newOwner())
  expect(copies()).toEqual([])
})

async function show(name, bytes, purpose = "document") {
  const owner = await server.newOwner()
  const form = new FormData()
  form.append("file", new Blob([bytes]), name)
  const { fileKey } = await owner.request(`POST /files?purpose=${purpose}`, form)
  await launchAs(server, owner, { at: `files/${fileKey}` })
  await screen.findByLabelText("Open with…")
}

test("a PDF is drawn by the app's own page, which reports back over the bridge", async () => {
  await show("id.pdf", PDF)
  const { source, incognito, injectedJavaScriptObject } = screen.UNSAFE_getByType("WebView").props
  expect(source.uri).toMatch(/^www\.bundle\//)
  expect(incognito).toBe(true)
  expect(injectedJavaScriptObject.initialProps.props.url).toContain(server.address)

  await drawFile("id.pdf")
  await see("2 pages")
})

test("a photo is cached in memory only", async () => {
  await show("id.png", Buffer.from(ONE_PIXEL, "base64"))
  expect(screen.getByLabelText("id.png")).toHaveProp("cachePolicy", "memory")

  const prefetch = jest.spyOn(Image, "prefetch").mockResolvedValue(true)
  for (const mimeType of ["image/png", "application/pdf"])
    await ahead.load(null, "key", { mimeType, url: mimeType })
  expect(prefetch.mock.calls).toEqual([["image/png", "memory"]])
})

test("a video streams with no cache, and pauses when its screen is covered", async () => {
  const player = { pause: jest.fn(), addListener: () => ({ remove() {} }) }
  useVideoPlayer.mockReturnValue(player)
  await show("demo.mp4", Buffer.from("\0\0\0\x18ftypmp42\0\0\0\0mp42isom"), "toolkit")
  expect(useVideoPlayer).toHaveBeenLastCalledWith(expect.stringContaining(server.address))
  expect(player.pause).not.toHaveBeenCalled()
  await follow("more")
  expect(player.pause).toHaveBeenCalled()
})

test("the copies that an interrupted upload leaves on iOS go at the next wipe", () => {
  for (const folder of ["tmp", "tmp/app-Inbox", "cache/uploads"])
    disk.set(`file:///${folder}`, null)
  for (const file of ["tmp/other", "tmp/app-Inbox/id.pdf", "cache/uploads/1"])
    disk.set(`file:///${file}`, PDF)
  files.wipe()
  expect(copies()).toHaveLength(onIos ? 1 : 3)
  expect(copies()).toContain("file:///tmp/other")
})

test("a roster that was saved to the device can be imported by another agency", async () => {
  const services = { files: filesOnDevice() }
  const app = await launchAs(server, await server.sampleOwner(), { at: "agents", services })
  await tap("More actions")
  await tap(/Export/)
  await waitFor(() =>
    expect([...services.files.kept.keys()]).toEqual([expect.stringMatching(/csv$/)]),
  )
  app.unmount()
  await AsyncStorage.clear()

  await launchAs(server, await server.newOwner(), { at: "agents/import", services })
  await tap(/Choose/)
  await see(/^Add \d+ agents/)
})

test("a file that is too large is refused before it is sent", async () => {
  await pick("manual.pdf", { size: 60 * MB })
  await see(/The limit is 50 MB/)
  expect(upload).not.toHaveBeenCalled()
})

test("the server's refusal is shown, although the transfer itself succeeds", async () => {
  await pick("id.pdf", { bytes: Buffer.from("<!doctype html><p>Not a PDF") })
  await see(/That type of file is not accepted/)
})

test("an upload shows its progress, and cancelling it adds nothing", async () => {
  upload.mockImplementationOnce((_, { signal, onProgress }) => {
    onProgress({ bytesSent: 2, totalBytes: 5 })
    return new Promise((_, reject) => signal.addEventListener("abort", reject))
  })
  const { owner } = await pick("manual.pdf")
  await see("40%")
  await tap("Cancel upload")
  await gone("manual.pdf")
  expect(upload.mock.calls[0][1].signal.aborted).toBe(true)
  expect(await owner.request("GET /toolkit")).toMatchObject({ total: 0 })
  expect(copies()).toEqual([])
})

test("offline, an upload says so, and goes up on a retry without being picked again", async () => {
  let report
  const watch = (_, onChange) => {
    report = onChange
    return () => {}
  }
  getDocumentAsync.mockImplementationOnce(() => {
    report(false)
    return getDocumentAsync()
  })
  await pick("manual.pdf", { services: { connectivity: { watch, recheck() {} } } })
  await see(/You are offline/)
  expect(upload).not.toHaveBeenCalled()

  act(() => report(true))
  await tap("Try again")
  await see("Added manual")
})

test("saved text keeps its byte-order mark, and its name cannot leave the folder", async () => {
  await files.saveText("../Q1/agents.csv", "text/csv", "\ufeffName\r\nआशा")
  expect(shared.uri).toBe("file:///cache/outgoing/.._Q1_agents.csv")
  expect(shared.bytes.toString("hex")).toMatch(/^efbbbf4e/)
  expect(shared.bytes.toString()).toContain("आशा")
})

test("closing the print sheet is no failure, but a printer's is", async () => {
  printAsync.mockRejectedValueOnce({ code: "ERR_PRINT_INCOMPLETE" })
  await files.print("<h1>Record</h1>")
  expect(printAsync).toHaveBeenCalledWith({ html: "<h1>Record</h1>" })
  printAsync.mockRejectedValueOnce(new Error("No printer"))
  await expect(files.print("<h1>Record</h1>")).rejects.toThrow("No printer")
})

const RULES = {
  toolkit: () => uploadRuleOf(api.files.upload),
  document: () => uploadRuleOf(api.files.upload, { purpose: "document" }),
  roster: () => uploadRuleOf(api.roster.import),
  outline: () => uploadRuleOf(api.programs.readOutline),
}

test.each([
  ["toolkit", "manual.pdf", "application/pdf", 50 * MB, undefined],
  ["toolkit", "manual.pdf", "application/pdf", 50 * MB + 1, "too_large"],
  ["toolkit", "demo.MOV", "", 500 * MB, undefined],
  ["toolkit", "demo.mp4", "video/mp4", 501 * MB, "too_large"],
  ["toolkit", "id.jpg", "image/jpeg", 1, "unsupported_type"],
  ["document", "scan.01.03.JPEG", "image/jpeg", 1, undefined],
  ["document", "scan.01.03", "application/octet-stream", 1, undefined],
  ["document", "song.mp3", "audio/mpeg", 1, "unsupported_type"],
  ["roster", "agents", "text/comma-separated-values", 1, undefined],
  ["roster", "agents.csv", "text/csv", 11 * MB, "too_large"],
  ["outline", "induction.pdf", "application/pdf", 1, "unsupported_type"],
])("for a %s, %s (%s, %d bytes) meets the objection: %s", (rule, name, mimeType, size, code) => {
  expect(objectionTo({ name, mimeType, size }, RULES[rule]())?.code).toBe(code)
})
