import { randomUUID } from "node:crypto"
import { api } from "@field-agency/core"

import { AREAS, email } from "./areas"
import { anyEdit, deletion, newRecord } from "./edits"
import { factsOf, only } from "./facts"
import { answerFor } from "./question"

/** An edit as its screen hands it over. A form gives all its fields, changed or not. */
function submissionOf({ area, id }, { action, params, body, share }, view) {
  if (action === "create") return { input: { body } }
  const input = { params: { id, ...params }, body }
  if (action === "mark") return { input }
  if (action !== "update") return { input, seen: share ?? view }
  const whole = { ...only(view, Object.keys(AREAS[area].fields)), ...body }
  // A program's content never merges: its editor keeps both versions.
  if (area === "programs") return { input: { ...input, body: { ...whole, version: view.version } } }
  return { input: { ...input, body: whole }, seen: view }
}

/** The manager who holds the phone, and believes all that it says. */
export function createManager(agency, ledger, device, random) {
  const { chance, pick } = random
  const unsentOf = (record) =>
    device
      .outbox()
      .list()
      .filter((edit) => device.intentOf(edit).record === record)

  function believe(intent, outcome) {
    const told = outcome.ok ? "saved" : outcome.failure ? "refused" : outcome
    ledger.note(intent.title, "is told:", told, outcome.failure?.detail ?? "")
    ledger.tally(`told ${told}`)
    if (told === "saved") ledger.check(intent.applied, intent, "was called saved, and was not")
    if (told === "unchanged") {
      const meant = Object.keys(intent.changes)
      ledger.check(intent.dropped || meant.length === 0, intent, `was let go without its ${meant}`)
      intent.dropped = "given up"
    }
  }

  /** A correction is newer than the edits that wait behind it, and takes their place. */
  function supersede(edits, names) {
    for (const intent of edits.map(device.intentOf)) {
      for (const name of names) delete intent.changes[name]
      if (Object.keys(intent.changes).length === 0) intent.dropped = "corrected"
    }
  }

  /** Editing a new record that was refused corrects it, and deleting it discards it. */
  function takeOver(intent, [create, ...later]) {
    if (intent.action === "remove") {
      for (const one of [intent, ...[create, ...later].map(device.intentOf)])
        one.dropped = "deleted"
      return
    }
    supersede(later, Object.keys(intent.changes))
    intent.changes = { ...device.intentOf(create).changes, ...intent.changes }
    device.intentOf(create).dropped = "corrected"
  }

  async function save(record, edit, view) {
    // An address that is taken, for the server to refuse.
    if (edit.body?.email && view?.email !== "asha@example.com" && chance(0.3))
      edit.body.email = edit.changes.email = "asha@example.com"
    const saw = view ? { ...factsOf(record.area, view), ...record.elsewhereAt[view.version] } : {}
    await device.letTimePass()

    const intent = ledger.addIntent(record, edit, saw)
    ledger.note(intent.title, record.area, edit.action, record.id, edit.changes, "having seen", saw)
    const unsent = unsentOf(record)
    const corrects = unsent[0]?.action === "create" && unsent[0].refusal
    if (corrects) takeOver(intent, unsent)
    const refused = unsent.find(({ refusal }) => refusal)
    if (edit.action === "remove" && refused?.action === "remove")
      device.intentOf(refused).dropped = "made again"

    const endpoint = api[record.area][edit.action]
    const { input, seen } = submissionOf(record, edit, view)
    const how = {
      key: randomUUID(),
      title: intent.title,
      choose: answerFor(intent, ledger, random),
    }
    const outcome = await device.outbox().submit({ endpoint, input, seen, ...how })
    believe(intent, outcome)
    if (outcome.ok) device.keep(endpoint, input, outcome.data)
    const listed = unsentOf(record).some((one) => device.intentOf(one) === intent)
    if (outcome.failure && !listed) intent.dropped = "refused"
  }

  return {
    async create(area) {
      const edit = await newRecord(agency, area, random)
      await save(ledger.addRecord(area, edit.body), edit)
    },

    async edit() {
      const isDeleted = (record) =>
        unsentOf(record).some(({ action, refusal }) => action === "remove" && !refusal)
      const record = pick(ledger.records.filter((one) => device.view(one) && !isDeleted(one)))
      if (!record) return
      const view = device.view(record)
      await save(
        record,
        chance(0.1) ? deletion() : anyEdit(agency, record.area, view, random),
        view,
      )
    },

    /** Fixes or discards one refused edit, as on Unsent changes. */
    async attend() {
      const outbox = device.outbox()
      const edit = outbox.list().find(({ refusal }) => refusal)
      if (!edit) return
      const intent = device.intentOf(edit)
      ledger.check(!intent.applied, intent, "is listed as refused, and was saved")
      const canBeFixed = edit.clashed || edit.refusal.fields?.email
      if (chance(canBeFixed ? 0.2 : 0.7)) {
        ledger.note(intent.title, "is discarded")
        ledger.tally("discarded")
        intent.dropped = "discarded"
        return outbox.discard(edit.key)
      }
      const changes = edit.refusal.fields?.email && { email: email(random) }
      ledger.note(intent.title, "is sent again", changes ?? "")
      if (changes) {
        ledger.tally("corrected")
        supersede(
          unsentOf(intent.record).filter(({ place }) => place > edit.place),
          ["email"],
        )
        Object.assign(intent.changes, changes)
      }
      const how = { key: randomUUID(), changes, choose: answerFor(intent, ledger, random) }
      believe(intent, await outbox.resend(edit, how))
    },
  }
}
