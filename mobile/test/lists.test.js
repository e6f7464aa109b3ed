// Payouts, meetings, tasks and groups, while someone else changes them too.
import { api } from "@field-agency/core"
import { act, screen, waitFor } from "@testing-library/react-native"

import { fill, follow, gone, launchAs, see, tap } from "./support/app"
import { networkOf } from "./support/network"
import { NO_ANSWER } from "./support/outbox"
import { useServer } from "./support/server"

const server = useServer()
let owner, network, asha, ben, cara

beforeEach(async () => {
  owner = await server.newOwner()
  const add = (name) =>
    owner.request("POST /agents", { name, email: `${name}@example.com`, phone: "+254712000123" })
  ;[asha, ben, cara] = [await add("Asha"), await add("Ben"), await add("Cara")]
})

async function open(at, words) {
  network = networkOf(server, owner)
  await launchAs(server, owner, { at, services: network.services })
  await see(words)
  await network.idle()
}

async function catchUp() {
  await act(async () => network.socket.onOpen())
  await network.idle()
}

/** Comes back online, and opens the list of unsent edits. */
async function reconnect() {
  await network.set(true)
  await follow("unsent")
}

const stored = (path, wanted) =>
  waitFor(async () => expect(await owner.request(`GET /${path}`)).toMatchObject(wanted))
const paying = (...amounts) =>
  amounts.map((amount, at) => ({ agentId: [asha, ben, cara][at].id, amount: amount * 100 }))

describe("a payout", () => {
  const batch = { companyRef: "ACME", amountReceived: 200_000, period: "2027-03" }
  let path
  async function openDraft() {
    path = `payouts/${(await owner.request("POST /payouts", { ...batch, lines: paying(100, 200) })).id}`
    await open(path, "Save draft")
  }
  async function finalise() {
    await tap("Finalise")
    await see("Finalise this batch?")
    await tap("Finalise")
  }

  test("a line changed offline joins a colleague's lines without a question", async () => {
    await openDraft()
    await network.set(false)
    await fill({ "Amount for Asha": "150" })
    await tap("Save draft")
    await owner.request(`PATCH /${path}`, { lines: paying(100, 250, 300) })
    await network.set(true)
    await stored(path, { lines: paying(150, 250, 300) })
  })

  test("one's own edit, sent while the next is typed, raises no question", async () => {
    await openDraft()
    await network.set(false)
    await fill({ "Amount for Asha": "150" })
    await tap("Save draft")
    await see(/Waiting to send/)
    // The form takes no typing until the save has let go.
    await waitFor(() =>
      expect(screen.getByLabelText("Company reference").props.readOnly).toBeFalsy(),
    )
    await fill({ "Amount for Asha": "175" })
    await network.set(true)
    await stored(path, { lines: paying(150, 200) })
    await finalise()
    await stored(path, { status: "finalised", lines: paying(175, 200) })
  })

  test("Keep mine brings back a line that a colleague removed", async () => {
    await openDraft()
    await fill({ "Note for Ben": "Bonus" })
    await owner.request(`PATCH /${path}`, { lines: paying(100) })
    await tap("Save draft")
    await tap("Keep mine")
    await stored(path, { lines: [{}, { agentId: ben.id, amount: 20_000, note: "Bonus" }] })
  })

  test("a delete that a colleague's edit stops shows that edit, though something was typed", async () => {
    await openDraft()
    await fill({ "Amount for Asha": "150" })
    await owner.request(`PATCH /${path}`, { lines: paying(100, 250) })
    const remove = async () => {
      await tap("Delete draft")
      await see("Delete this draft?")
      await tap("Delete draft")
    }
    await remove()
    await screen.findByDisplayValue("250")
    await remove()
    await stored("payouts", { total: 0 })
  })

  test("a draft that is finalised while it is typed in says so, and leads to the batch", async () => {
    await openDraft()
    await fill({ "Amount for Asha": "150", "Company reference": "ACME 2" })
    await owner.request(`POST /${path}/finalise`, {})
    await catchUp()
    await screen.findByRole("button", { name: "Save draft", disabled: true })
    await tap("Show the finalised batch")
    await see(/and locked/)
  })

  test("Fix shows the colleague's lines that leave too little for one's own", async () => {
    await openDraft()
    await network.set(false)
    await fill({ "Amount for Asha": "1500" })
    await tap("Save draft")
    await owner.request(`PATCH /${path}`, { lines: paying(100, 200, 1000) })
    await reconnect()
    await tap("Fix")
    await catchUp()
    await tap("Save draft")
    await network.idle()
    expect(screen.queryByText("Draft saved")).toBeNull()
    await tap("Show a colleague's changes")
    await screen.findByDisplayValue("1500")
    await fill({ "Amount for Cara": "300" })
    await tap("Save draft")
    await stored(path, { lines: paying(1500, 200, 300) })
  })

  test("after a failed Finalise, only the corrected amount can be locked", async () => {
    await openDraft()
    network.answer = (send, endpoint) => (endpoint === api.payouts.finalise ? NO_ANSWER : send())
    await finalise()
    await see("Try again")
    network.answer = (send) => send()
    await fill({ "Amount for Asha": "999" })
    await gone("Try again")
    await finalise()
    await see(/and locked/)
    await stored(path, { status: "finalised", lines: paying(999, 200) })
  })

  test("Finalise never locks a line that was not on screen", async () => {
    await openDraft()
    await fill({ "Amount for Asha": "150" })
    await owner.request(`PATCH /${path}`, { lines: paying(100, 200, 300) })
    await finalise()
    await see(/Saved, but not finalised/)
    await screen.findByLabelText("Amount for Cara")
    await stored(path, { status: "draft", lines: paying(150, 200, 300) })
  })

  test.each(["online", "offline"])(
    "what was typed %s outlives the draft's deletion",
    async (how) => {
      await openDraft()
      await network.set(how === "online")
      await fill({ "Amount for Asha": "150" })
      await owner.request(`DELETE /${path}`)
      await tap("Save draft")
      if (how === "offline") {
        await reconnect()
        await tap("Fix")
      }
      await see(/Someone else deleted this draft/)
      await tap("Save draft")
      await stored("payouts", { items: [{ companyRef: "ACME", allocated: 35_000 }] })
      await gone("Fix")
    },
  )

  test("a queued batch is stopped by a new currency, then by a deleted agent, whom it names", async () => {
    await owner.request("PATCH /agency", { currency: "UGX" })
    await open("payouts/new", "Save draft")
    await tap("Add agents")
    await tap(/Asha/, "checkbox")
    await tap("Done")
    await network.set(false)
    await fill({ "Company reference": "ACME", "Amount received, UGX": "50000" })
    await tap("Save draft")
    await owner.request("PATCH /agency", { currency: "KES" })
    await owner.request(`DELETE /agents/${asha.id}`)
    await reconnect()
    await see(/typed in UGX, but the agency now uses KES/)
    await catchUp()
    await tap("Fix")
    await screen.findByLabelText("Amount received, KES")
    await tap("Save draft")
    await see(/Asha has been deleted/)
    await tap("Remove Asha")
    await tap("Save draft")
    await stored("payouts", { items: [{ amountReceived: 5_000_000, lineCount: 0 }] })
  })

  test("an agent whom it paid is deactivated in place of deleted, and their page says so", async () => {
    const { id } = await owner.request("POST /payouts", { ...batch, lines: paying(100) })
    await owner.request(`POST /payouts/${id}/finalise`, {})
    await open(`agents/${asha.id}`, "Asha")
    await tap("More actions")
    await tap("Delete")
    await see(/can only be deactivated/)
    await network.set(false)
    await screen.findByRole("button", { name: /^Deactivate/, disabled: true })
    await network.set(true)
    await tap("Deactivate")
    await see(/deactivated, not deleted/)
    await see(/Their links open nothing/)
  })
})

describe("a task", () => {
  let task, path
  const report = (doneQty) => owner.request(`PATCH /task-shares/${task.shares[0].id}`, { doneQty })
  beforeEach(async () => {
    const shares = [asha, ben].map(({ id }) => ({ agentId: id, qty: 6 }))
    task = await owner.request("POST /tasks", { title: "Visit shops", totalQty: 12, shares })
    path = `tasks/${task.id}`
  })

  test.each(["online", "offline"])(
    "progress recorded %s asks before it undoes a report",
    async (how) => {
      await open(path, "0 of 12")
      await network.set(how === "online")
      await tap("Actions for Asha")
      await tap("Record progress")
      await fill({ "Done so far, of 6": "2" })
      await report(6)
      await tap("Save")
      if (how === "offline") {
        await reconnect()
        await tap("Compare")
      }
      await tap("Keep theirs")
      await network.idle()
      await stored(path, { doneQty: 6 })
    },
  )

  test("a delete stops at a report that was not seen, and not at one that was heard", async () => {
    await report(1)
    await open(path, "1 of 12")
    await report(2)
    const remove = async () => {
      await tap("Delete task")
      await see("Delete this task?")
      await tap("Delete task")
    }
    await remove()
    await see(/Mira Shah recorded progress/)
    await see("2 of 12")
    await network.idle()

    const {
      version,
      shares: [share],
    } = await report(3)
    network.socket.onEvent({
      type: "task.share_updated",
      taskId: task.id,
      shareId: share.id,
      agentId: asha.id,
      progress: { doneQty: 3, status: share.status },
      versions: { task: version, share: share.version },
    })
    await see("3 of 12")
    await remove()
    await stored("tasks", { total: 0 })
  })

  test("an edit leaves a share with the agent whom a colleague handed it to", async () => {
    await open(path, "0 of 12")
    await tap("Edit task")
    await fill({ "Total quantity (optional)": "14", "Quantity for Asha": "8" })
    await owner.request(`POST /task-shares/${task.shares[1].id}/reassign`, { agentId: cara.id })
    await catchUp()
    await tap("Save")
    await stored(path, {
      shares: [
        { agentName: "Asha", qty: 8 },
        { agentName: "Cara", qty: 6 },
      ],
    })
  })

  test("two splits that do not add up together are shown together", async () => {
    await open(path, "0 of 12")
    await tap("Edit task")
    await fill({ "Total quantity (optional)": "14", "Quantity for Asha": "8" })
    await owner.request(`PATCH /${path}`, {
      totalQty: 14,
      shares: [...task.shares, { agentId: cara.id, qty: 2 }],
    })
    await catchUp()
    await tap("Save")
    await see("Shares must total 14")
    await tap("Show a colleague's changes")
    await see("16 of 14 given out")
    await tap("Remove Cara")
    await tap("Save")
    await stored(path, { shares: [{ qty: 8 }, { qty: 6 }] })
  })

  test("a board that never loaded shows no counts", async () => {
    await open("agents", "Asha")
    await network.set(false)
    await follow("tasks")
    await see("In progress")
    expect(screen.queryByText(/(Open|In progress|Done)\W+0/)).toBeNull()
  })
})

describe("a meeting", () => {
  const meeting = {
    title: "Launch",
    purpose: "briefing",
    startAt: "2199-01-01T09:00:00Z",
    durationMin: 30,
    joinUrl: "https://example.com/a",
  }

  test("an edit keeps the invitee whom a colleague added", async () => {
    const { id } = await owner.request("POST /meetings", {
      ...meeting,
      agentIds: [asha.id, ben.id],
    })
    await open(`meetings/${id}`, "Launch")
    await tap("Edit meeting")
    await tap(/Choose agents or groups/)
    await tap(/Ben/, "checkbox")
    await tap("Done")
    await owner.request(`PATCH /meetings/${id}`, { itemChanges: [{ id: cara.id }] })
    await catchUp()
    await tap("Save")
    await stored(`meetings/${id}`, { invitees: [{ name: "Asha" }, { name: "Cara" }] })
  })

  test("a delete names the version that was on screen", async () => {
    const { id } = await owner.request("POST /meetings", { ...meeting, agentIds: [asha.id] })
    const { version } = await owner.request(`POST /meetings/${id}/cancel`, {})
    await open(`meetings/${id}`, "Launch")
    await tap("Delete meeting")
    await see("Delete this meeting?")
    await tap("Delete meeting")
    await waitFor(() =>
      expect(network.sent(api.meetings.remove)).toMatchObject([{ query: { version } }]),
    )
  })
})

describe("a deleted agent", () => {
  async function tick(...names) {
    for (const name of names) await tap(new RegExp(name), "checkbox")
  }

  test("does not hold up a queued edit of a group", async () => {
    const { id } = await owner.request("POST /groups", { name: "Coast" })
    await open(`groups/${id}`, "Coast")
    await tap("Add agents")
    await tick("Asha", "Ben")
    await network.set(false)
    await tap("Add to group")
    await owner.request(`DELETE /agents/${asha.id}`)
    await network.set(true)
    await stored(`groups/${id}`, { agentIds: [ben.id] })
  })

  test("can be left out of a queued new group", async () => {
    await open(`agents/${asha.id}`, "Asha")
    await network.set(false)
    await tap("Add to a group")
    await tap("New group")
    await fill({ "Group name": "Coast" })
    await tap("Create")
    await owner.request(`DELETE /agents/${asha.id}`)
    await reconnect()
    await tap("Send without them")
    await stored("groups", { items: [{ name: "Coast", agentCount: 0 }] })
  })

  test("is no longer ticked among a group's members", async () => {
    const { id } = await owner.request("POST /groups", { name: "Coast", agentIds: [asha.id] })
    await open(`groups/${id}`, "Asha")
    await tick("Asha")
    await gone("Add agents")
    await owner.request(`DELETE /agents/${asha.id}`)
    await catchUp()
    await see("Add agents")
  })

  test("is unticked in a form that was refused for them", async () => {
    await open("targets/new", "Set target")
    await fill({ "Product or metric": "SIM cards", Unit: "sales", "Goal for each agent": "10" })
    await tap(/Choose agents/)
    await tick("Asha", "Ben")
    await tap("Done")
    await owner.request(`DELETE /agents/${asha.id}`)
    await tap("Set target")
    await see(/is now unticked/)
    await tap("Set target")
    await stored("targets", { items: [{ agentCount: 1 }] })
  })
})
