import { activeAgent, assignTo, newAgency, batchFor, publishedProgram, targetFor } from "./story"

/** Makes an agency, through the API, that has a row in every table. Returns its id. */
export async function fillEveryTable(url) {
  const manager = await newAgency(url)
  await manager.checklist.create({ kind: "national_id", label: "National ID" })
  const agent = await activeAgent(manager)
  await manager.groups.create({ name: "Coast", agentIds: [agent.id] }, { "idempotency-key": "one" })

  await targetFor(manager, agent)
  await batchFor(manager, [[agent, 100]])

  const folder = await manager.folders.create({ name: "Guides" })
  const item = await manager.toolkit.create({
    folderId: folder.id,
    title: "Site",
    kind: "link",
    url: "https://example.com",
  })
  await agent.companion.recordView({ id: item.id })

  await manager.faq.create({ question: "Where?", answer: "Here.", toolkitItemIds: [item.id] })
  await manager.tasks.create({ title: "Visit shops", shares: [{ agentId: agent.id }] })
  await manager.meetings.create({
    title: "Briefing",
    purpose: "briefing",
    startAt: "2199-01-01T09:00:00Z",
    durationMin: 30,
    joinUrl: "https://example.com/room",
    agentIds: [agent.id],
  })

  const options = [
    { text: "Yes", correct: true },
    { text: "No", correct: false },
  ]
  const program = await publishedProgram(manager, [
    {
      title: "A",
      quiz: { passMark: 50, questions: [{ text: "Ready?", kind: "single", options }] },
    },
  ])
  const [{ id: moduleId, quiz }] = program.modules
  const { id } = await assignTo(manager, program, agent)
  await agent.companion.completeModule({
    id,
    moduleId,
    answers: { [quiz.questions[0].id]: [quiz.questions[0].options[0].id] },
  })
  return manager.profile.id
}
