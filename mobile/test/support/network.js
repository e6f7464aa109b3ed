import { act, waitFor } from "@testing-library/react-native"

import { createApiClient } from "@/services/api"

import { NO_ANSWER } from "./outbox"

/** A network that can be cut, whose requests are counted and whose live events are scripted. */
export function networkOf(server, { token }) {
  const client = createApiClient({ address: server.address, token, expire() {} })
  const inputs = []
  let report
  const network = {
    online: true,
    calls: [],
    pending: 0,
    answer: (send) => send(),
    sent: (endpoint) => inputs.filter((_, at) => network.calls[at] === endpoint),
    count: (endpoint) => network.calls.filter((one) => one === endpoint).length,
    idle: () => waitFor(() => expect(network.pending).toBe(0)),
    set: (online) => act(async () => report((network.online = online))),
    services: {
      api: {
        ...client,
        async call(endpoint, ...rest) {
          inputs[network.calls.length] = rest[0]
          network.calls.push(endpoint)
          if (!network.online) return NO_ANSWER
          network.pending++
          const result = await network.answer(() => client.call(endpoint, ...rest), endpoint)
          network.pending--
          return result
        },
      },
      connectivity: { watch: (_, onChange) => (report = onChange)(network.online), recheck() {} },
      socket: {
        listen(listener) {
          network.socket = listener
          return () => {}
        },
      },
    },
  }
  return network
}
