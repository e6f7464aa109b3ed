import { randomBytes } from "node:crypto"
import { MB, pictureMarkdown } from "@field-agency/core"

import { backUp } from "../../src/backup/back-up"
import { startDemo } from "../../src/commands/demo/demo"
import { readSettings } from "../../src/platform/settings"
import { fillEveryTable } from "../support/every-table"
import { MP4_START, photo } from "../support/samples"
import {
  invitedAgent,
  newAgency,
  publishedProgram,
  sendDocument,
  uploadPages,
} from "../support/story"
import { everythingIn } from "./support"

/** Backs up a fresh demo, with a row in every table and values that are easy to get wrong. Returns all that it held. */
export async function backUpDemo(archive) {
  const { server, close } = await startDemo(readSettings({ PORT: "0", LOG_LEVEL: "error" }))
  await fillEveryTable(server.url)
  const awkward = 'आशा 🙂 "quoted", \\N \\u0000 {a,b} \t\u2028\r\nNULL '
  const manager = await newAgency(server.url)
  const file = new File([await photo().png().toBuffer()], "shop.png")
  const { fileKey } = await manager.files.upload({ file, purpose: "picture" })
  const body = awkward.repeat(300) + pictureMarkdown(fileKey, awkward)
  await publishedProgram(manager, [{ title: "null", body }])
  const agent = await invitedAgent(manager)
  await sendDocument(agent, "id", { moreFileKeys: await uploadPages(agent, 2) })
  await manager.checklist.create({
    kind: "terms",
    label: "Terms",
    type: "agreement",
    wording: awkward,
  })
  await agent.companion.answer({ kind: "terms", value: awkward })
  const video = new File([MP4_START, randomBytes(3 * MB)], "Large.mp4")
  await manager.files.upload({ file: video, purpose: "toolkit" })
  await server.jobs.filePages.runNow()
  await Promise.all(Object.values(server.jobs).map((job) => job.stop()))

  const client = await server.services.database.connection.pool.connect()
  await client.query(`
    insert into idempotency_keys (agency_id, caller_id, key, request_hash, answer, created_at)
    select id, id, key, '\\x00ff', answer::json, '2027-01-01 00:00:00.123456+05:30' from agencies,
      (values ('', null), ('json null', 'null'), ('spacing', '{"b": 1.10,  "a": "\\u0000"}')) as odd (key, answer)`)
  const original = await everythingIn(client, server.services.files)
  await backUp(client, server.services.files, archive, { progress() {} })
  client.release()
  await close()
  return original
}
