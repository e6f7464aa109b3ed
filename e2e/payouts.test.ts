import { readFile } from "node:fs/promises"

import { person } from "../server/test/support/samples"
import { batchFor } from "../server/test/support/story"
import { button, field, fill, openAs, pickFile, tap, text } from "./support/app"
import { expect, test } from "./support/test"

test("a statement of 250 lines becomes a finalised batch and a file for accounts", async ({
  page,
  manager,
}) => {
  await manager.checklist.create({
    kind: "bank",
    label: "Bank account",
    type: "text",
    private: true,
  })
  const rows = (rowOf) => Array.from({ length: 250 }, (_, at) => rowOf(at + 100)).join("\n")
  const roster = rows((n) => `Agent ${n},a${n}@example.com,0712000${n},AG${n},00112233${n}`)
  await manager.roster.import({
    file: new File([`Name,Email,Phone,Code,Bank account\n${roster}`], "roster.csv"),
    working: true,
  })
  const statement = `December\nAgent code;Commission\n${rows((n) => `AG${n};KSh 1,${n}.50`)}\nAG100;5\nXX1;9\nTotal;306,264`

  await openAs(page, manager, "payouts")
  await tap(page, "New payout batch")
  await fill(page, { "Company reference": "ACME-031", "Amount received, KES": "306,264" })
  await tap(page, "From a sheet")
  await pickFile(page, "Choose a file", "december.csv", Buffer.from(statement))
  await expect(text(page, "1 row has a problem, and is left out.")).toBeVisible()
  await tap(page, "Add 251 lines")
  await tap(page, "Finalise")
  await expect(page.getByRole("dialog")).toContainText(/in 251 lines, and KES\s9 is not/)
  await expect(page.getByRole("dialog")).toContainText("Paid more than once: Agent 100.")
  await tap(page, "Finalise")
  await tap(page, "Export for accounts")
  await tap(page, /Bank account/, "checkbox")
  const download = page.waitForEvent("download")
  await tap(page, "Download CSV")
  const lines = (await readFile(await (await download).path(), "utf8")).trim().split("\r\n")
  expect(lines).toHaveLength(252)
  expect(lines[2]).toBe(`AG101,Agent 101,"'+254712000101",1101.50,,00112233101,`)
})

test("a draft pays nobody twice by accident, and loses nothing to a slip or a restart", async ({
  page,
  manager,
}) => {
  const add = (name, code) => manager.agents.create({ ...person(name), code, invite: false })
  const [asha, namesake, ben, cara] = [
    await add("Asha Rao", "A1"),
    await add("Asha Rao", "A2"),
    await add("Ben Otieno", "B1"),
    await add("Cara Dias", "C1"),
  ]
  await manager.agents.deactivate({ id: cara.id })
  await manager.groups.create({ name: "Coast", agentIds: [asha.id, ben.id] })
  const { id, lines } = await batchFor(manager, [
    [asha, 1000],
    [namesake, 2000],
  ])
  await openAs(page, manager, `payouts/${id}`)

  await button(page, "Remove Asha Rao (A1)").dblclick()
  await expect(field(page, "Amount for Asha Rao (A2)")).toHaveValue("20")
  await tap(page, "Put back Asha Rao (A1)")

  await tap(page, "Add agents")
  await expect(page.getByRole("checkbox", { name: /A1.*Has a line/ })).toBeVisible()
  await tap(page, /Cara Dias/, "checkbox")
  await tap(page, "Groups", "tab")
  await tap(page, /Coast/, "checkbox")
  await tap(page, "Done")
  await expect(text(page, "1 agent had a line already, and got no second.")).toBeVisible()
  await fill(page, { "Amount for Cara Dias": "7" })

  const stored = () => page.evaluate(() => JSON.stringify(localStorage))
  await expect.poll(stored).toContain(String.raw`\"amount\":\"7\"`)
  page.on("dialog", (dialog) => dialog.accept())
  await page.goto("about:blank")
  await manager.payouts.update({ id, itemChanges: [{ id: lines[1].id, amount: 2500 }] })
  await page.goBack()
  await expect(field(page, "Amount for Cara Dias")).toHaveValue("7")

  await tap(page, "From a sheet")
  await fill(page, { "Pasted columns": "B1\t3.50" })
  await tap(page, "Read these columns")
  await tap(page, "Add 1 line")
  await tap(page, "Save draft")
  await expect(field(page, "Amount for Asha Rao (A2)")).toHaveValue("25")
  const saved = await manager.payouts.get({ id })
  expect(saved.lines.map(({ amount }) => amount).sort()).toEqual([1000, 2500, 350, 700])
})

test("a draft shows a line added during a search, stays as typed offline, and is not left on the device", async ({
  page,
  context,
  manager,
}) => {
  const add = (name) => manager.agents.create({ ...person(name), invite: false })
  const [asha] = [await add("Asha Rao"), await add("Ben Otieno")]
  const lines = Array.from({ length: 21 }, (_, at) => ({
    agentId: asha.id,
    amount: 100,
    note: `Policy ${at}`,
  }))
  const { id } = await batchFor(manager, [], { amountReceived: 1e6, lines })
  await openAs(page, manager, `agents/${asha.id}`)
  await text(page, /^Policy \d+$/)
    .first()
    .click()
  await expect(page).toHaveURL(new RegExp(id))

  await page.getByLabel("Search lines").fill("nobody")
  await expect(text(page, /No line has that name/)).toBeVisible()
  await tap(page, "Add agents")
  await tap(page, /Ben Otieno/, "checkbox")
  await tap(page, "Done")
  await fill(page, { "Amount for Ben Otieno": "77", "Company reference": "ACME-032" })

  await context.setOffline(true)
  await expect(text(page, "Offline")).toBeVisible()
  await tap(page, "Save draft")
  await expect(field(page, "Company reference")).toHaveValue("ACME-032")
  await expect(text(page, /^9,902$/)).toBeVisible()
  await context.setOffline(false)
  await expect.poll(async () => (await manager.payouts.get({ id })).allocated).toBe(9800)

  const inputs = () =>
    page.evaluate(() => Object.keys(localStorage).filter((key) => key.includes("input:")))
  await fill(page, { "Company reference": "Discarded" })
  await expect.poll(inputs).toHaveLength(1)
  for (const name of ["Back", "Discard"]) await tap(page, name)
  await expect.poll(inputs).toEqual([])

  await page.goto(`/app/payouts/${id}`)
  await fill(page, { "Company reference": "Unsaved" })
  await expect.poll(inputs).toHaveLength(1)
  page.on("dialog", (dialog) => dialog.accept())
  await page.goto("/app/settings")
  await expect(button(page, "Sign out")).toBeVisible()
  expect(await inputs()).toHaveLength(1)
  await tap(page, "Sign out")
  await expect(text(page, /1 payout has unsaved changes/)).toBeVisible()
  await tap(page, "Sign out")
  await expect.poll(inputs).toEqual([])
})
