import { api } from "@field-agency/core"

import { AREAS } from "./areas"
import { afterChanges, differences, factsOf, only, withoutBlanks } from "./facts"

/**
 * The judge. It reads a record after every write to it, and so knows who made each fact.
 *
 * An intent is one Save on the phone: the `changes` that were meant, and the facts that the person
 * `saw` on the form or in a question. It ends `applied` by the server, or `dropped` knowingly.
 */
export function createLedger(agency, tally) {
  const [records, intents, faults, trace] = [[], [], [], []]
  let turn = Promise.resolve()
  const note = (...parts) =>
    trace.push(parts.map((one) => (typeof one === "string" ? one : JSON.stringify(one))).join(" "))

  function check(holds, intent, fault) {
    if (holds) return
    faults.push(`${intent.title} ${fault}`)
    note("FAULT:", faults.at(-1))
  }

  async function read(record, author) {
    const { area, facts: before } = record
    record.id ??= await AREAS[area].findId(agency, record.body)
    const current =
      record.id &&
      (await agency.colleague
        .request(`GET ${api[area].get.path.replace(":id", record.id)}`)
        .catch((error) => (/not_found/.test(error.message) ? undefined : Promise.reject(error))))
    const apart = withoutBlanks(
      (current && (await AREAS[area].elsewhere?.(agency, record.id))) ?? {},
    )
    if (current) record.elsewhereAt[current.version] ??= apart
    record.current = current
    record.facts = current ? { ...factsOf(area, current), ...apart } : {}
    for (const name of differences(before, record.facts)) record.authors[name] = author
  }

  async function judge(intent, send) {
    const { record } = intent
    const [before, authors] = [record.facts, { ...record.authors }]
    const result = await send()
    await read(record, "phone")
    const applies = result.ok && !intent.applied
    const wrong = differences(record.facts, applies ? afterChanges(before, intent.changes) : before)
    check(wrong.length === 0, intent, `left ${wrong} other than was meant`)
    if (!applies) return result

    intent.applied = true
    tally(`${record.area}.${intent.action}`)
    check(!intent.dropped, intent, `was saved after it was ${intent.dropped}`)
    // A value that this person saw and typed over in an earlier Save is no news to them.
    const earlier = intents.slice(0, intents.indexOf(intent)).filter((one) => one.record === record)
    const typedOver = (name) =>
      name in AREAS[record.area].fields &&
      earlier.some(({ changes, saw }) => name in changes && saw[name] === before[name])
    const unseen = differences(before, intent.saw).filter(
      (name) => authors[name] === "other" && !typedOver(name),
    )
    const lost = differences(only(before, unseen), only(record.facts, unseen))
    check(lost.length === 0, intent, `overwrote someone else's ${lost} without a question`)
    if (unseen.length > 0) tally("merged")
    return result
  }

  /** Writes take turns, so that each difference has one author. */
  const inTurn = (work) => (turn = turn.then(work))

  return {
    ...{ records, intents, faults, trace, note, check, tally },
    addRecord(area, body) {
      records.push({ area, body, id: body.id, facts: {}, authors: {}, elsewhereAt: {} })
      return records.at(-1)
    },
    addIntent(record, { action, changes }, saw) {
      intents.push({ title: `#${intents.length + 1}`, record, action, changes, saw })
      return intents.at(-1)
    },
    phoneWrites: (intent, send) => inTurn(() => judge(intent, send)),
    otherWrites: (record, write) =>
      inTurn(async () => {
        await write()
        await read(record, "other")
      }),

    /** For when the outbox is empty. */
    checkNothingIsLost() {
      for (const intent of intents) {
        const alreadyGone = intent.action === "remove" && !intent.record.current
        check(intent.applied || intent.dropped || alreadyGone, intent, "was queued, and then lost")
      }
    },
  }
}
