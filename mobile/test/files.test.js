import { api, MB } from "@field-agency/core"
import AsyncStorage from "@react-native-async-storage/async-storage"
import { act, screen, waitFor } from "@testing-library/react-native"
import { getDocumentAsync } from "expo-document-picker"
import { disk, File } from "expo-file-system"
import { Image } from "expo-image"
import { ImageManipulator } from "expo-image-manipulator"
import * as ImagePicker from "expo-image-picker"
import { startActivityAsync } from "expo-intent-launcher"
import { printAsync } from "expo-print"
import { shareAsync } from "expo-sharing"
import { unzipSync } from "fflate"
import { AppState, Linking, Platform } from "react-native"

import { files, validateFile, uploadRuleOf } from "@/services/files"

import { fill, gone, launchAs, see, tap } from "./support/app"
import { agencyWithAgent, MP4, PDF, PNG, store } from "./support/files"
import { modals } from "./support/modal"
import { useServer } from "./support/server"
import { filesOnDevice, scriptedSocket } from "./support/standIns"

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }))
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg", WEBP: "webp" },
}))
jest.mock("expo-image-picker", () => ({
  ...jest.requireActual("expo-image-picker"),
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}))
jest.mock("expo-print", () => ({ printAsync: jest.fn() }))
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }))

const server = useServer()
const onIos = Platform.OS === "ios"
const upload = jest.spyOn(File.prototype, "upload")
const copies = () => [...disk.keys()].filter((uri) => uri.startsWith("file:") && disk.get(uri))

let shared
beforeEach(() => {
  disk.clear()
  upload.mockClear()
  shared = undefined
  startActivityAsync.mockRejectedValue(new Error("No app shows this type."))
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
  await tap("Add item")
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

test("the copies that an interrupted upload leaves go at the next wipe", () => {
  for (const folder of ["tmp", "tmp/app-Inbox", "cache/uploads"])
    disk.set(`file:///${folder}`, null)
  for (const file of ["tmp/other", "tmp/app-Inbox/id.pdf", "cache/uploads/1"])
    disk.set(`file:///${file}`, PDF)
  files.wipe()
  expect(copies()).toHaveLength(onIos ? 1 : 2)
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

test("the auditor's workbook is saved as bytes, and a refusal of it is put in words", async () => {
  const owner = await server.newOwner()
  const { id } = await owner.request("POST /groups", { name: "North" })
  const services = { files: filesOnDevice(), socket: scriptedSocket() }
  await launchAs(server, owner, { at: "audit", services })
  await tap("Download the workbook")
  await waitFor(() => expect(services.files.kept.size).toBe(1))
  const [[name, file]] = services.files.kept
  expect(name).toMatch(/^audit-[\d-]+\.xlsx$/)
  expect(Object.keys(unzipSync(new Uint8Array(await file.arrayBuffer())))).toContain(
    "xl/workbook.xml",
  )

  await tap("North", "radio")
  await owner.request(`DELETE /groups/${id}`)
  await tap("Download the workbook")
  await see(/That group does not exist/)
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

/** Puts a file where expo-image-picker would, and has `launch` answer with it. */
function answerWith(launch, name, bytes, asset) {
  const uri = `file:///cache/ImagePicker/${name}`
  launch.mockImplementationOnce(async () => {
    disk.set(uri, bytes)
    return { assets: [{ uri, ...asset }] }
  })
}

/** Decoders for a photo of this size, which is small enough only at the second quality. */
function decodeAs(width, height) {
  const decoded = []
  jest.spyOn(Image, "loadAsync").mockImplementation(async (_, { maxWidth, maxHeight }) => {
    const scale = Math.min(1, maxWidth / width, maxHeight / height)
    decoded.push({ width: Math.round(width * scale), height: Math.round(height * scale) })
    return { ...decoded.at(-1), release() {} }
  })
  async function saveAsync({ format, compress }) {
    const uri = `file:///cache/ImageManipulator/${compress}.${format}`
    disk.set(uri, compress > 0.7 ? Buffer.alloc(MB) : PNG)
    return { uri }
  }
  const renderAsync = async () => ({ saveAsync, release() {} })
  ImageManipulator.manipulate.mockReturnValue({ renderAsync, release() {} })
  return decoded
}

test("the camera says when it is refused; its photo is shrunk, and retried without a new one", async () => {
  const { owner, agent } = await agencyWithAgent(server)
  await launchAs(server, owner, { at: `agents/${agent.id}` })
  await tap("Add a document")
  await fill({ "Document name": "Licence" })
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false })
  await tap("Camera")
  await see(/not allowed to use the camera/)
  await tap("Open settings")
  expect(Linking.openSettings).toHaveBeenCalled()

  const decoded = decodeAs(9000, 12000)
  answerWith(ImagePicker.launchCameraAsync, "1.jpeg", Buffer.alloc(MB), { mimeType: "image/jpeg" })
  upload.mockRejectedValueOnce(new Error("The connection was lost."))
  await tap("Camera")
  await tap("Try again")
  await see("Licence added")
  expect(decoded).toEqual([
    { width: 384, height: 512 },
    { width: 1500, height: 2000 },
  ])
  expect(ImagePicker.launchCameraAsync).toHaveBeenCalledTimes(1)
  const [first, retry] = upload.mock.calls.map(([, { headers }]) => headers["Idempotency-Key"])
  expect([first, retry]).toEqual([expect.any(String), first])
  expect(upload.mock.contexts[1].name).toMatch(/^Photo [\d-]+\.jpg$/)
  expect(copies()).toEqual([])
})

test("a long screenshot is shrunk by area, into a format that keeps transparency", async () => {
  const decoded = decodeAs(1080, 8640)
  const small = await files.shrinkPhoto({
    uri: "content://1",
    name: "a.png",
    mimeType: "image/png",
  })
  expect(decoded.at(-1)).toEqual({ width: 612, height: 4898 })
  expect(small).toMatchObject({ name: "a.webp", mimeType: "image/webp" })
})

test("the toolkit takes a video from the photo library", async () => {
  const asset = { fileName: "Pitch.mp4", mimeType: "video/mp4" }
  answerWith(ImagePicker.launchImageLibraryAsync, "1.mp4", MP4, asset)
  await launchAs(server, await server.newOwner(), { at: "toolkit" })
  await tap("Add item")
  await tap("Video from Photos")
  await see("Added Pitch")
  expect(ImagePicker.launchImageLibraryAsync.mock.lastCall[0]).toEqual({
    mediaTypes: ["videos"],
    preferredAssetRepresentationMode: "compatible",
  })
  expect(copies()).toEqual([])
})

test("an upload outlasts a locked phone, and fails after a minute of silence in the open app", async () => {
  upload.mockImplementationOnce(
    (_, { signal }) => new Promise((_, reject) => signal.addEventListener("abort", reject)),
  )
  const failed = jest.fn()
  const { currentState } = AppState
  jest.useFakeTimers()
  try {
    files.send({ uri: "file:///tmp/a.mp4" }, { url: server.address }).catch(failed)
    const [, { sessionType, onProgress }] = upload.mock.lastCall
    expect(sessionType).toBe("background")
    AppState.currentState = "background"
    await jest.advanceTimersByTimeAsync(600_000)
    AppState.currentState = "active"
    await jest.advanceTimersByTimeAsync(50_000)
    onProgress({ bytesSent: 1, totalBytes: 2 })
    await jest.advanceTimersByTimeAsync(50_000)
    expect(failed).not.toHaveBeenCalled()
    await jest.advanceTimersByTimeAsync(10_000)
    expect(failed).toHaveBeenCalled()
  } finally {
    jest.useRealTimers()
    AppState.currentState = currentState
  }
})

test("Open with asks Android for a viewer, and iOS for its share sheet", async () => {
  const owner = await server.newOwner()
  const file = await owner.request(`GET /files/${await store(owner, "ID [front].pdf", PDF)}`)
  startActivityAsync.mockReset().mockResolvedValue({})
  await files.openWith(file)
  const data = "content://app/cache/outgoing/ID _front_.pdf"
  expect(startActivityAsync.mock.calls).toEqual(
    onIos ? [] : [["android.intent.action.VIEW", { data, type: "application/pdf", flags: 1 }]],
  )
  expect(shared?.bytes).toEqual(onIos ? PDF : undefined)
})

test("saved text keeps its byte-order mark, and its name cannot leave the folder", async () => {
  await files.save("../Q1/agents.csv", "text/csv", "\ufeffName\r\nआशा")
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
  ["outline", "induction.pdf", "application/pdf", 1, undefined],
  ["outline", "induction.ppt", "application/vnd.ms-powerpoint", 1, "unsupported_type"],
])("for a %s, %s (%s, %d bytes) meets the objection: %s", (rule, name, mimeType, size, code) => {
  expect(validateFile({ name, mimeType, size }, RULES[rule]())?.code).toBe(code)
})
