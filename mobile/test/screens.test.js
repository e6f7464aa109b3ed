import { act, screen, waitFor, within } from "@testing-library/react-native"
import { StyleSheet } from "react-native"

import { FileViewer } from "@/components"
import { ALL_SCREENS } from "@/navigators/routes"
import { AgentRow } from "@/screens/AgentsScreen/AgentRow"

import { linksTo, samplesOf } from "../../e2e/support/links"
import { cache, drawn, follow, launchAs, see, settled, tap } from "./support/app"
import { useServer } from "./support/server"
import { heldApi, scriptedSocket } from "./support/standIns"

const server = useServer()
const TROUBLE = /Something went wrong|Could not load|Could not refresh|File unavailable/
const OVER_THE_KEYBOARD = /^Keyboard(AwareScroll|Avoiding|Sticky)View$/

/** What a browser forgives and a phone does not. */
function faultsIn(node, inText = false, clearOfKeyboard = false) {
  if (typeof node === "string") return inText ? [] : [`"${node}" is outside <Text>`]
  const { type, props, children } = node
  // A search field sits at the top of its screen.
  if (type === "TextInput" && !clearOfKeyboard && props.role !== "searchbox")
    return [`the keyboard can cover "${props["aria-label"]}"`]
  if (props.testID === "screen" && StyleSheet.flatten(props.style).paddingTop !== 47)
    return ["it runs under the status bar"]
  const text = typeof type === "string" ? type === "Text" : inText
  const clear = clearOfKeyboard || OVER_THE_KEYBOARD.test(type)
  return children.flatMap((child) => faultsIn(child, text, clear))
}

const focused = (name) =>
  screen.UNSAFE_root.findAll(
    ({ props }) => props.route?.name === name && props.navigation?.isFocused(),
    { deep: false },
  )[0]

/**
 * A link names a record and not its files or private answers. Review also claims and readies the
 * agent who comes next.
 */
const mayFollow = (link, asked) =>
  asked.startsWith("/files/") ||
  asked.endsWith("/answers") ||
  asked === "/onboarding/claims" ||
  (link.startsWith("review") && /^\/agents\/[^/]+$/.test(asked) && !link.endsWith(asked.slice(-36)))

const spinners = (node) => within(node).queryAllByLabelText("Loading").length

/** A viewer's own spinner does not count, since no file is ever drawn here. */
const isWaiting = (node) =>
  spinners(node) > node.findAllByType(FileViewer).reduce((sum, one) => sum + spinners(one), 0)

const TABS = [...new Set(ALL_SCREENS.map(({ tab }) => tab))]

test.each(TABS)("every screen of %s draws in one round trip, and then in none", async (tab) => {
  const complaints = ["error", "warn"].map((level) => jest.spyOn(console, level))
  const owner = await server.sampleOwner()
  const samples = await samplesOf(owner)
  const api = heldApi(server.address, owner.token)
  // The real socket refreshes everything whenever it happens to open.
  await launchAs(server, owner, { services: { api, socket: scriptedSocket() } })
  await settled()
  // Otherwise a copy that grows old while its screen opens is refreshed, which looks like a late read.
  cache().setQueryDefaults([], { staleTime: Infinity })

  async function open(link, name) {
    const release = api.hold()
    await follow(link)
    await drawn()
    const waiting = isWaiting(focused(name) ?? screen.root)
    const late = release()
    await settled()
    return { waiting, late }
  }

  for (const { name, path } of ALL_SCREENS.filter((one) => one.tab === tab)) {
    const leave = () => name === tab || act(async () => focused(name).props.navigation.goBack())
    const links = linksTo({ name, path }, samples)
    for (const link of links) {
      cache().removeQueries({ type: "inactive" })
      const { late } = await open(link, name)
      const shown = focused(name)
      const faults = [
        ...complaints.flatMap((spy) => spy.mock.calls),
        ...within(shown ?? screen.root)
          .queryAllByText(TROUBLE)
          .map(({ props }) => props.children),
        ...(shown ? faultsIn(shown) : ["it did not open"]),
        ...late.filter((asked) => !mayFollow(link, asked)).map((asked) => `${asked} is asked late`),
      ]
      expect({ link, faults }).toEqual({ link, faults: [] })
      expect(within(shown).getAllByRole("heading")).not.toHaveLength(0)
      await leave()
    }
    const { waiting } = await open(links.at(-1), name)
    expect({ name, waiting }).toEqual({ name, waiting: false })
    await leave()
  }
})

describe("a long list", () => {
  let owner, agents
  beforeAll(async () => {
    owner = await server.newOwner()
    const add = (_, n) =>
      owner.request("POST /agents", {
        name: `Agent ${n + 100}`,
        email: `agent.${n}@example.com`,
        phone: `+254712000${n + 100}`,
        invite: false,
      })
    agents = await Promise.all(Array.from({ length: 55 }, add))
  })

  test("takes a further page without drawing its rows again", async () => {
    await launchAs(server, owner, { at: "agents", services: { socket: scriptedSocket() } })
    await see("Agent 100")
    await settled()
    const list = () => screen.UNSAFE_root.findByProps({ onEndReachedThreshold: 1.5 }).props
    const firstRow = () => screen.UNSAFE_getAllByType(AgentRow)[0].props
    const before = firstRow()
    expect(list().data).toHaveLength(50)

    await act(list().onEndReached)
    await waitFor(() => expect(list().data).toHaveLength(55))
    expect(firstRow()).toBe(before)
  })

  test("of a task's shares is not fetched again after a change that answers with it", async () => {
    const shares = [{ agentId: agents[0].id }]
    const { id } = await owner.request("POST /tasks", { title: "Visit shops", shares })
    const api = heldApi(server.address, owner.token)
    await launchAs(server, owner, {
      at: `tasks/${id}`,
      services: { api, socket: scriptedSocket() },
    })
    await tap(/Actions for Agent 100/i)
    await settled()
    const asked = api.hold()()
    await tap(/Mark (as )?done/)
    await see("Done")
    await settled()
    expect(asked).toContainEqual(expect.stringContaining("/task-shares/"))
    expect(asked).not.toContain(`/tasks/${id}`)
  })
})
