import { randomUUID } from "node:crypto"
import { readdir, rename, writeFile } from "node:fs/promises"
import { join } from "node:path"
import { sql } from "kysely"
import { beforeAll, expect, test } from "vitest"

import { pdf, person } from "../support/samples"
import { newAgency, signInAgent } from "../support/story"
import { useMailSite } from "./mail-site"

const site = useMailSite()
beforeAll(() => site.restart({ SMTP_URL: "" }))

const filesTo = async (who) => (await readdir(site.mailFolder)).filter((name) => who.test(name))
const storedAnswers = async () =>
  JSON.stringify(await site.query(sql`select answer from idempotency_keys`))

/** Two agents who are in many stored answers and mail files. The first has changed address. */
async function agencyWith(leaver, stayer) {
  const manager = await newAgency(site.url)
  const keyed = () => ({ "idempotency-key": randomUUID() })
  const rows = [leaver, leaver, stayer].map(
    (name) => `${name},${name}@example.com,${name === leaver ? "0712999111" : "0712999222"}`,
  )
  const file = new File([["Name,Email,Phone", ...rows].join("\n")], "roster.csv")
  await manager.roster.import({ file }, keyed())
  await site.deliver()
  const { items } = await manager.agents.list()
  const { id } = items.find(({ name }) => name === leaver)
  await manager.agents.update({ id, email: `${leaver}.new@example.com` }, keyed())
  await manager.tasks.create(
    { title: "Visit", shares: items.map((agent) => ({ agentId: agent.id })) },
    keyed(),
  )
  await manager.meetings.create(
    {
      title: "Briefing",
      purpose: "briefing",
      startAt: "2199-01-01T09:00:00Z",
      durationMin: 30,
      joinUrl: "https://example.com/room",
      agentIds: items.map((agent) => agent.id),
    },
    keyed(),
  )
  const document = pdf(`${leaver}.pdf`)
  await (
    await signInAgent(manager, id)
  ).files.upload({ file: document, purpose: "document" }, keyed())
  await site.deliver()
  expect(await storedAnswers()).toContain(`${leaver}@example.com`)
  expect(await filesTo(new RegExp(leaver))).toHaveLength(4)
  return { manager, id }
}

test("deleting an agent takes their details out of stored answers and mail files", async () => {
  const { manager, id } = await agencyWith("zuleika", "yusuf")
  await manager.agents.remove({ id })
  expect(await storedAnswers()).not.toMatch(/zuleika|712999111/)
  expect(await storedAnswers()).toContain("yusuf@example.com")
  await expect.poll(() => filesTo(/zuleika/)).toEqual([])
  expect(await filesTo(/yusuf/)).toHaveLength(3)
})

test("a retry does not bring the agent back, and another agency's agent at that address keeps their mail", async () => {
  const [manager, other] = [await newAgency(site.url), await newAgency(site.url)]
  const fields = person()
  const create = () => manager.agents.create(fields, { "idempotency-key": "once" })
  const { id } = await create()
  const namesake = await other.agents.create(fields)
  await manager.agents.remove({ id })

  expect(await create()).toMatchObject({ id, name: "Deleted agent", email: "", phone: "" })
  expect((await manager.agents.list()).items).toEqual([])
  await site.deliver()
  await expect
    .poll(() => filesTo(new RegExp(fields.email)))
    .toEqual([expect.stringContaining(namesake.id)])
})

test("what 0.2.0 stored goes too, for agents deleted before the upgrade and after it", async () => {
  const { manager, id } = await agencyWith("xavier", "wanjiru")
  await manager.auth.sendLink({ email: manager.member.email })
  await site.deliver()
  // As that release and the migration leave things.
  await site.query(sql`delete from agents where id = ${id}`)
  await site.query(sql`update idempotency_keys set unchecked = true`)
  await site.stop()
  for (const name of await filesTo(/./))
    await rename(
      join(site.mailFolder, name),
      join(site.mailFolder, name.replace(/\.[\w-]+\.eml$/, ".eml")),
    )

  await site.restart({ SMTP_URL: "" })
  await site.servers[0].jobs.mailFiles.runNow()
  await expect.poll(storedAnswers).not.toMatch(/xavier|712999111/)
  expect(await filesTo(/xavier/)).toEqual([])
  expect(await filesTo(/wanjiru/)).toHaveLength(3)

  const { agents } = site.again(manager)
  await agents.remove({ id: (await agents.list()).items[0].id })
  expect(await storedAnswers()).not.toContain("wanjiru")
  await expect.poll(() => filesTo(/wanjiru/)).toEqual([])
  expect(await filesTo(new RegExp(manager.member.email))).toHaveLength(1)
})

test("mail files go when their links have expired, also once a mail server is set", async () => {
  await (await newAgency(site.url)).agents.create(person())
  await site.deliver()
  await writeFile(join(site.mailFolder, "notes.txt"), "The operator's own")
  await site.restart()
  site.skip(13 * 86_400)
  await site.servers[0].jobs.mailFiles.runNow()
  expect(await filesTo(/eml$/)).not.toEqual([])
  site.skip(86_400)
  await site.servers[0].jobs.mailFiles.runNow()
  expect(await readdir(site.mailFolder)).toEqual(["notes.txt"])
})
