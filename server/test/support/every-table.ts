import { pdf } from "./samples"
import {
  activeAgent,
  assignTo,
  newAgency,
  batchFor,
  publishedProgram,
  submittedAgent,
  targetFor,
} from "./story"

/** Makes an agency, through the API, that has a row in every table. `ids` has one of each kind. */
export async function fillEveryTable(url) {
  const manager = await newAgency(url)
  const requirement = await manager.checklist.create({ kind: "national_id", label: "National ID" })
  await manager.checklist.create({
    kind: "account",
    label: "Account",
    type: "text",
    required: false,
  })
  const agent = await activeAgent(manager)
  await manager.onboarding.claim({ agentId: (await submittedAgent(manager)).id })
  const group = await manager.groups.create(
    { name: "Coast", agentIds: [agent.id] },
    { "idempotency-key": "one" },
  )

  const result = await targetFor(manager, agent)
  const achieved = await targetFor(manager, agent)
  await agent.companion.submitTarget({ id: achieved.id, achievedValue: 120 })
  await manager.targetAssignments.approve({ id: achieved.id })
  const batch = await batchFor(manager, [[agent, 100]])

  const folder = await manager.folders.create({ name: "Guides" })
  const item = await manager.toolkit.create({
    folderId: folder.id,
    title: "Site",
    kind: "link",
    url: "https://example.com",
  })
  await agent.companion.recordView({ id: item.id })

  const entry = await manager.faq.create({
    question: "Where?",
    answer: "Here.",
    toolkitItemIds: [item.id],
  })
  const task = await manager.tasks.create({ title: "Visit shops", shares: [{ agentId: agent.id }] })
  const meeting = await manager.meetings.create({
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
  await manager.programs.remind({ id: program.id })
  await agent.companion.completeModule({
    id,
    moduleId,
    answers: { [quiz.questions[0].id]: [quiz.questions[0].options[0].id] },
  })
  const upload = async (uploader) =>
    (await uploader.files.upload({ file: pdf(), purpose: "document" })).fileKey
  const ids = {
    agency: manager.profile.id,
    member: manager.member.uid,
    agent: agent.id,
    document: (await manager.documents.list({ id: agent.id })).items[0].id,
    requirement: requirement.id,
    group: group.id,
    program: program.id,
    module: moduleId,
    assignment: id,
    target: result.targetId,
    result: result.id,
    batch: batch.id,
    file: await upload(manager),
    agentFile: await upload(agent),
    folder: folder.id,
    item: item.id,
    meeting: meeting.id,
    task: task.id,
    share: task.shares[0].id,
    entry: entry.id,
  }
  return { owner: manager, agent, ids }
}
