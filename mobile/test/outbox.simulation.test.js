import { newAgency } from "./support/simulation/agency"
import { AREAS } from "./support/simulation/areas"
import { createDevice, FAULTS } from "./support/simulation/device"
import { createLedger } from "./support/simulation/ledger"
import { createManager } from "./support/simulation/manager"
import { createOthers } from "./support/simulation/others"
import { randomFrom } from "./support/simulation/random"
import { useServer } from "./support/server"

const USUAL_SCHEDULES = 36
const SCHEDULES = Number(process.env.OUTBOX_SCHEDULES ?? USUAL_SCHEDULES)
const FIRST_SEED = Number(process.env.OUTBOX_SEED ?? 1)
const EDITS_EACH = 14
const NAMES = Object.keys(AREAS)
const server = useServer()

/** All of this must have happened, or the run proves less than it says. */
const EXPECTED = [
  ...FAULTS,
  ...NAMES.flatMap((area) => [`${area}.create`, `${area}.update`]),
  ...NAMES.filter((area) => AREAS[area].work).map((area) => `${area}.work`),
  ...["tasks.report", "assignments.mark", "assignments.unmark"],
  ...["merged", "kept mine", "kept theirs", "kept neither", "discarded"],
  ...["told saved", "told queued", "told unchanged", "told refused"],
]

/** Few records, so that people often meet on one. The areas take turns at leading. */
async function runSchedule(agency, seed, ledger) {
  const random = randomFrom(seed)
  const areas = [NAMES[seed % NAMES.length], random.pick(NAMES)]
  const others = createOthers(agency, ledger, random)
  const device = createDevice(agency, ledger, others, random)
  const manager = createManager(agency, ledger, device, random)
  for (const area of areas) await others.create(area)
  ledger.records.forEach(device.refresh)

  for (let at = 0; at < EDITS_EACH; at++) {
    await device.maybeRestart()
    await device.letTimePass()
    if (random.chance(0.5)) await manager.attend()
    await (at === 3 ? manager.create(areas[0]) : manager.edit())
  }

  device.calmDown()
  for (let round = 0; round < 200 && !device.isEmpty(); round++) {
    await device.flush()
    await manager.attend()
  }
  ledger.check(device.isEmpty(), { title: "The outbox" }, "could not be emptied")
  ledger.checkNothingIsLost()

  // An agency's checklist has a limit.
  for (const { area, id, current } of ledger.records)
    if (area === "checklist" && current)
      await agency.owner.request(`DELETE /document-requirements/${id}`)
}

test(
  `in ${SCHEDULES} schedules, nobody's change is lost without a question and each success is true`,
  async () => {
    const warn = jest.spyOn(console, "warn").mockImplementation(() => {})
    const agency = await newAgency(server)
    const happened = new Set()
    for (let seed = FIRST_SEED; seed < FIRST_SEED + SCHEDULES; seed++) {
      const ledger = createLedger(agency, (event) => happened.add(event))
      await runSchedule(agency, seed, ledger).catch((error) => ledger.faults.push(error.stack))
      if (ledger.faults.length > 0)
        throw new Error([`Seed ${seed}:`, ...ledger.faults, "", ...ledger.trace].join("\n"))
    }

    expect(warn.mock.calls.filter(([, error]) => error.message !== "Killed")).toEqual([])
    if (SCHEDULES >= USUAL_SCHEDULES)
      expect(EXPECTED.filter((event) => !happened.has(event))).toEqual([])
  },
  120_000 + SCHEDULES * 10_000,
)
