import { setTimeout as sleep } from "node:timers/promises"
import { expect } from "vitest"

import { person } from "../support/samples"
import { importAgents, listen, newAgency } from "../support/story"
import { MAILING, QUICK } from "./sizes"

async function time(step) {
  const startedAt = performance.now()
  await step()
  return Math.round(performance.now() - startedAt)
}

function medianAndWorst(samples, name) {
  const times = samples.map((one) => one[name]).sort((one, other) => one - other)
  return [times[times.length >> 1], times.at(-1)]
}

/** Invites many agents at once, and measures what another agency meets meanwhile. */
export async function mailMany({ smtp, server: { url } }) {
  const [sender, other] = [await newAgency(url), await newAgency(url)]
  await smtp.confirm(sender)
  const socket = await listen(url, sender)
  const mailLink = async ({ email } = person()) => {
    await other.auth.sendLink({ email })
    await smtp.firstTo(email)
  }
  const sample = async () => ({
    listMs: await time(other.agents.list),
    linkMs: await time(mailLink),
  })

  const [idle, busy] = [[], []]
  while (idle.length < (QUICK ? 1 : 30)) idle.push(await sample())
  const waiting = new Set((await importAgents(sender, MAILING)).map(({ email }) => email))
  const mailingMs = await time(async () => {
    for (let seen = 0; waiting.size; await sleep(200)) {
      busy.push(await sample())
      while (seen < smtp.received.length) waiting.delete(smtp.received[seen++].to[0])
    }
  })
  const events = socket.heard.length
  expect(events).toBeLessThan(5 + mailingMs / 3000)

  const both = (name) => ({ idle: medianAndWorst(idle, name), busy: medianAndWorst(busy, name) })
  return { notices: MAILING, mailingMs, events, listMs: both("listMs"), linkMs: both("linkMs") }
}
