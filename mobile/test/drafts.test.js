import AsyncStorage from "@react-native-async-storage/async-storage"
import { randomUUID } from "node:crypto"

import { starters } from "@/i18n/en/starters"
import { Device } from "@/models"
import { persistDrafts } from "@/models/persistDrafts"
import { FORMATS } from "@/screens/EditorScreen/formatting"

const written = () => new Promise((resolve) => setTimeout(resolve))
beforeEach(() => AsyncStorage.clear())

async function openDevice(uid = "mira") {
  const device = Device.create({ personal: { uid } })
  await persistDrafts(device, AsyncStorage)
  return { device, drafts: device.personal.drafts }
}

async function openProgram() {
  const { drafts } = await openDevice()
  const { id, snapshot } = drafts.start({ type: "training", title: "Saved", modules: [{}] })
  drafts.discard(id)
  const program = { ...snapshot, id, version: 1 }
  drafts.open(program)
  return { drafts, program, draft: drafts.byId.get(id) }
}

test("every starter can be published as it is", async () => {
  const { drafts } = await openDevice()
  for (const { content } of starters) expect(drafts.start(content).check("finished")).toBe(true)
})

test("a run of typing is one step, and undoing every step leaves nothing unsaved", async () => {
  const { draft } = await openProgram()
  for (const title of ["S", "So", "Sol"]) draft.type(draft.content, "title", title)
  draft.addModule()
  draft.undo()
  expect(draft.snapshot).toMatchObject({ title: "Sol", modules: [{}] })
  draft.undo()
  expect(draft).toMatchObject({ unsaved: false, canUndo: false, canRedo: true })
})

test("after a restart, a change of status is no conflict, and a change of content is", async () => {
  const { draft, program } = await openProgram()
  draft.type(draft.content, "title", "Mine")
  await written()
  const { drafts } = await openDevice()
  drafts.open({ ...program, version: 2, status: "published" })
  drafts.open({ ...program, version: 3, title: "Theirs" })
  expect(drafts.unsaved).toMatchObject([{ version: 2, content: { title: "Mine" } }])
})

test("what is typed while a save is on its way stays unsaved", async () => {
  const { draft, program } = await openProgram()
  draft.type(draft.content, "title", "Sent")
  const sent = draft.snapshot
  draft.type(draft.content, "title", "Sent, and more")
  draft.markSaved({ ...program, title: "Sent", version: 2 }, sent)
  expect(draft).toMatchObject({ unsaved: true, version: 2, content: { title: "Sent, and more" } })
})

test("several full-size drafts are kept in values under 1 MB, until signing out", async () => {
  const { device, drafts } = await openDevice()
  for (let count = 0; count < 4; count++)
    drafts.start({ type: "training", modules: [{ body: "क".repeat(170_000) }] })
  await written()
  for (const [, value] of await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))
    expect(Buffer.byteLength(value)).toBeLessThan(1_000_000)
  expect((await openDevice()).drafts.unsaved).toHaveLength(4)

  device.signOut()
  await written()
  expect(await AsyncStorage.getAllKeys()).toEqual([])
})

test("drafts that were left on a device wait for their member, and no other gets them", async () => {
  const { device, drafts } = await openDevice()
  drafts.start({ type: "training", title: "Private" })
  device.identify({ uid: randomUUID(), agencyId: null })
  await written()
  expect(device.personal.drafts.unsaved).toEqual([])
  device.signOut()
  device.identify({ uid: "mira", agencyId: null })
  await written()
  expect(device.personal.drafts.unsaved).toMatchObject([{ content: { title: "Private" } }])
})

test("a full device is reported, and the next change stores all that was missed", async () => {
  const { drafts, draft } = await openProgram()
  await written()
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("The disk is full."))
  draft.type(draft.content.modules[0], "body", "Missed")
  await written()
  expect(drafts.storageFull).toBe(true)
  draft.type(draft.content, "title", "Later")
  await written()
  expect(drafts.storageFull).toBe(false)
  expect((await openDevice()).drafts.unsaved[0].snapshot).toEqual(draft.snapshot)
})

test.each([
  ["bold", "say ‹this ›now", "say **‹this›** now"],
  ["bold", "**‹this›**", "‹this›"],
  ["heading", "one\n- tw‹›o", "one\n## two‹›"],
  ["numbers", "‹a\nb\n›c", "1. a\n2. b‹›\nc"],
  ["bullets", "‹- a\n- b›", "a\nb‹›"],
  ["link", "‹prices›", "[prices](https://‹›)"],
])("%s turns %j into %j", (format, before, after) => {
  const read = (marked) => ({
    text: marked.replace(/[‹›]/g, ""),
    selection: { start: marked.indexOf("‹"), end: marked.indexOf("›") - 1 },
  })
  const { text, selection } = read(before)
  expect(FORMATS[format](text, selection)).toEqual(read(after))
})

test("a draft that release 0.2.0 stored opens for everyone, and still follows its program", async () => {
  const saved = {
    type: "induction",
    title: "First week",
    sequential: false,
    assignOnApproval: true,
    dueInDays: 7,
    modules: [],
  }
  const id = randomUUID()
  const stored = {
    id,
    version: 1,
    fingerprint: "111:429840149",
    content: { ...saved, title: "Mine" },
  }
  await AsyncStorage.setItem(`draft:mira:${id}`, JSON.stringify(stored))
  const { drafts } = await openDevice()
  drafts.open({ ...saved, id, version: 2, status: "published", groupIds: [] })
  drafts.open({ ...saved, id, version: 3, groupIds: [randomUUID()] })
  expect(drafts.unsaved).toMatchObject([{ version: 2, content: { title: "Mine", groupIds: [] } }])
})
