// Addresses that open each screen on the sample agency. The phone's tests use them too.

/** For each parameter of a path, the values to try. `id` goes by the path's first word. */
export async function samplesOf({ request }) {
  const list = async (path) => (await request(`GET ${path}`)).items
  const oneOfEach = async (path, field) => [
    ...new Map((await list(path)).map((one) => [one[field], one.id])).values(),
  ]
  const first = async (path) => [(await list(path))[0].id]
  const [{ id: assignmentId, programId, agentId }] = await list("/assignments")
  const [{ id: moduleId }] = (await request(`GET /programs/${programId}`)).modules
  return {
    agents: await oneOfEach("/agents", "status"),
    agentId: [agentId],
    assignmentId: [assignmentId],
    faq: await first("/faq"),
    fileKey: [(await list("/toolkit")).find((item) => item.fileKey).fileKey],
    folderId: await first("/toolkit/folders"),
    groupId: await first("/groups"),
    itemId: await oneOfEach("/toolkit", "kind"),
    meetings: await oneOfEach("/meetings", "status"),
    moduleId: [moduleId],
    payouts: await oneOfEach("/payouts", "status"),
    programId: [programId],
    stage: ["invited", "approved"],
    "target-assignments": await oneOfEach("/target-assignments", "status"),
    targetId: await first("/targets"),
    tasks: await first("/tasks"),
    waitingId: await first("/onboarding/queue"),
  }
}

function fill(path, samples) {
  const [token, name] = path.match(/:(\w+)/) ?? []
  if (!token) return [path]
  const values = samples[name === "id" ? path.split("/")[0] : name]
  if (!values?.length) throw new Error(`Add a sample for ${token} in ${path}.`)
  return values.flatMap((value) => fill(path.replace(token, value), samples))
}

export const linksTo = ({ name, path }, samples) =>
  fill(name === "Review" ? `${path}?id=:waitingId` : path, samples)
