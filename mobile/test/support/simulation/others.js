import { api } from "@field-agency/core"

import { AREAS } from "./areas"
import { anyEdit, deletion, newRecord } from "./edits"

/** The second manager and the agents, who are online and always see the present record. */
export function createOthers(agency, ledger, random) {
  function send({ area, id }, { action, params, body }) {
    const { method, path } = api[area][action]
    const at = path.replace(/:(\w+)/g, (_, name) => ({ id, ...params })[name])
    ledger.note("colleague:", method, at, body)
    return agency.colleague.request(`${method} ${at}`, body)
  }

  return {
    async create(area) {
      const edit = await newRecord(agency, area, random)
      const record = ledger.addRecord(area, edit.body)
      await ledger.otherWrites(record, () => send(record, edit))
    },

    act: (record = random.pick(ledger.records)) =>
      ledger.otherWrites(record, async () => {
        const { area, current } = record
        if (!current) return
        if (AREAS[area].work && random.chance(0.5)) {
          ledger.note("an agent works on", area, record.id)
          ledger.tally(`${area}.work`)
          return AREAS[area].work(agency, current, random)
        }
        await send(
          record,
          random.chance(0.04) ? deletion() : anyEdit(agency, area, current, random),
        )
      }),
  }
}
