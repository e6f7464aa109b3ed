import type {
  AnswerOf,
  Endpoint,
  ParamsOf,
  ProblemBody,
  Sent,
  SignOutReason,
} from "@field-agency/core"

export type Failure =
  /** The request failed while the device is known to be offline. */
  | { kind: "offline" }
  | { kind: "unreachable" }
  | { kind: "timeout" }
  /** A 5xx, or an answer that is not this API's. */
  | { kind: "server" }
  /** It must follow an edit that is still in the outbox. */
  | { kind: "unsent" }
  /** It could be neither sent nor stored. */
  | { kind: "storageFull" }
  /** The token is no longer valid. */
  | { kind: "signedOut"; reason?: SignOutReason }
  /** A 4xx with one of the API's problem codes. */
  | ({ kind: "refused" } & ProblemBody)

export type Result<Data> = { ok: true; data: Data } | { ok: false; failure: Failure }

type Part<Name extends string, Value> = [Value] extends [undefined]
  ? { [Key in Name]?: undefined }
  : Record<never, never> extends Value
    ? { [Key in Name]?: Value }
    : { [Key in Name]: Value }

/** The parts of a request. Each is required only if the endpoint needs something in it. */
export type Input<E extends Endpoint> = Part<"params", ParamsOf<E>> &
  Part<"query", Sent<E, "query">> &
  Part<"body", Sent<E, "body">> &
  Part<"fields", Sent<E, "fields">>

/** Arguments that start with an input, which may be left out when nothing in it is required. */
export type InputArgs<In, Rest extends unknown[] = []> =
  Record<never, never> extends In ? [input?: In, ...Rest] : [input: In, ...Rest]

/** An input as code that serves every endpoint sees it. */
export interface AnyInput {
  params?: Record<string, string>
  query?: object
  body?: object
  /** Sent beside an uploaded file. */
  fields?: Record<string, string>
}

export interface CallOptions {
  idempotencyKey?: string
  signal?: AbortSignal
  /** Another server than the one in use. It gets no token but the one given here. */
  address?: string
  token?: string
}

/** A request for a transport of its own, such as a streaming upload. */
export interface PreparedCall<Data> {
  url: string
  headers: Record<string, string>
  /** Parses the response as `call` does. `body` is parsed JSON or the raw text. */
  read(status: number, body: unknown): Result<Data>
}

export interface ApiClient {
  call<E extends Endpoint>(
    endpoint: E,
    ...args: InputArgs<Input<E>, [options?: CallOptions]>
  ): Promise<Result<AnswerOf<E>>>
  prepare<E extends Endpoint>(
    endpoint: E,
    ...args: InputArgs<Input<E>, [options?: CallOptions]>
  ): PreparedCall<AnswerOf<E>>
}

/** What the services need to know of the signed-in device. */
export interface Session {
  readonly address: string | null
  readonly token: string | null
  /** The server no longer accepts `token`. */
  expire(token: string, reason?: SignOutReason): void
}
