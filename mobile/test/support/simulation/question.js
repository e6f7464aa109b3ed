import { differences, factsOfItem, only } from "./facts"

const namesUnder = (facts, id) => Object.keys(facts).filter((name) => name.startsWith(id))

function answerForField({ saw, changes }, { field, item, mine, theirs }, choice) {
  // A report is about one share, whose fields the question names without their item.
  const name = item
    ? `${item.id} ${field}`
    : Object.keys(changes).find((one) => one.split(" ").at(-1) === field)
  // A change to an item is also meant for the agent whom it named.
  const isMeant = name in changes || field === "agentId"
  const needed = isMeant && saw[name] !== (theirs || undefined)
  saw[name] = theirs || undefined
  if (choice === "theirs") delete changes[name]
  else changes[name] ??= mine
  return needed
}

function answerForItem({ saw, changes, record }, { item, mine, theirs }, choice) {
  const { id } = theirs ?? item
  const shown = theirs ? factsOfItem(theirs) : {}
  const needed = differences(only(saw, namesUnder(saw, id)), shown).length > 0
  // Where their item has another id, the question shows that it has taken the place of this one.
  for (const name of [id, item.id].flatMap((one) => namesUnder(saw, one))) delete saw[name]
  Object.assign(saw, shown)

  for (const name of namesUnder(changes, item.id)) delete changes[name]
  if (choice === "theirs") return needed
  // An agent's share keeps its id and its progress, where a payout line is replaced.
  const goesOn = mine && theirs && record.area === "tasks"
  if (theirs && !goesOn) changes[id] = null
  if (mine) Object.assign(changes, factsOfItem({ ...mine, id: goesOn ? id : mine.id, doneQty: 0 }))
  return needed
}

/** Answers the "both values" question, and notes in the intent what was seen and what is now meant. */
export const answerFor = (intent, ledger, random) => async (conflicts) => {
  const choice = random.pick(["mine", "mine", "theirs", "theirs", null])
  ledger.note(intent.title, "is asked", conflicts, "and keeps", choice)
  ledger.tally(`kept ${choice ?? "neither"}`)
  for (const conflict of choice ? conflicts : []) {
    const needed = (conflict.field ? answerForField : answerForItem)(intent, conflict, choice)
    ledger.check(needed, intent, "was asked about something that the two had not both changed")
  }
  return choice
}
