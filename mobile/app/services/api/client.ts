import { answersBytes, type Endpoint, pathOf, type ProblemBody, PROBLEMS } from "@field-agency/core"
import { create } from "apisauce"

import { config } from "@/config"

import type { AnyInput, ApiClient, CallOptions, PreparedCall, Result, Session } from "./types"

function parsed(body: unknown): unknown {
  try {
    const text = body instanceof Uint8Array ? new TextDecoder().decode(body) : body
    return typeof text === "string" ? JSON.parse(text) : text
  } catch {
    return null
  }
}

function parseResponse(endpoint: Endpoint, status: number, body: unknown): Result<unknown> {
  const succeeded = status >= 200 && status < 300
  if (succeeded && endpoint.download) return { ok: true, data: body ?? "" }
  if (status === 204) return { ok: true, data: undefined }

  // A captive portal or a proxy answers with a page of its own, under any status.
  const json = parsed(body)
  if (!json || typeof json !== "object") return { ok: false, failure: { kind: "server" } }
  if (succeeded) return { ok: true, data: json }

  const problem = json as ProblemBody
  if (status >= 500 || !(problem.code in PROBLEMS))
    return { ok: false, failure: { kind: "server" } }
  if (problem.code === "unauthenticated")
    return { ok: false, failure: { kind: "signedOut", reason: problem.reason } }
  return { ok: false, failure: { ...problem, kind: "refused" } }
}

function searchOf(query: object = {}): string {
  const pairs = Object.entries(query)
    .filter(([, value]) => value != null && value !== "")
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
  return pairs.length > 0 ? `?${pairs.join("&")}` : ""
}

export function createApiClient(session: Session, timeout = config.requestTimeoutMs): ApiClient {
  const http = create({ baseURL: undefined, timeout })

  function prepare(
    endpoint: Endpoint,
    input: AnyInput = {},
    options: CallOptions = {},
  ): PreparedCall<unknown> {
    const token = options.address ? options.token : session.token
    const address = options.address ?? session.address
    return {
      url: `${address}${pathOf(endpoint, input.params)}${searchOf(input.query)}`,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(options.idempotencyKey && { "Idempotency-Key": options.idempotencyKey }),
      },
      read(status, body) {
        const result = parseResponse(endpoint, status, body)
        if (token && !result.ok && result.failure.kind === "signedOut")
          session.expire(token, result.failure.reason)
        return result
      },
    }
  }

  async function call(
    endpoint: Endpoint,
    input: AnyInput = {},
    options: CallOptions = {},
  ): Promise<Result<unknown>> {
    const { url, headers, read } = prepare(endpoint, input, options)
    const bytes = answersBytes(endpoint)
    const response = await http.any<ArrayBuffer>({
      url,
      method: endpoint.method,
      // Without a body, axios would still declare a type, which the server refuses.
      headers: { ...headers, "Content-Type": endpoint.body ? "application/json" : false },
      data: endpoint.body ? (input.body ?? {}) : undefined,
      responseType: bytes ? "arraybuffer" : "text",
      timeout: bytes ? config.workbookTimeoutMs : timeout,
      signal: options.signal,
    })
    const { status, data } = response
    if (status) return read(status, bytes && data ? new Uint8Array(data) : data)
    const kind = response.problem === "TIMEOUT_ERROR" ? "timeout" : "unreachable"
    return { ok: false, failure: { kind } }
  }

  return { call, prepare } as ApiClient
}

/** `call` for code that serves every endpoint, and so cannot name one's types. */
export function callAny<Data>(
  client: ApiClient,
  endpoint: Endpoint,
  input?: AnyInput,
  options?: CallOptions,
): Promise<Result<Data>> {
  return client.call(endpoint, input as never, options) as Promise<Result<Data>>
}
