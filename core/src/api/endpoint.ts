import type * as z from "zod"

import { pageOf, PageQuery, VersionQuery } from "../schemas/common"

/**
 * Who may call: anyone; any signed-in account, with or without an agency; a manager (owners are
 * managers too); an owner; an agent; or either a manager or an agent.
 */
export type Access = "public" | "account" | "manager" | "owner" | "agent" | "agency"

/** One route of the API. The server, the app's client and /openapi.json are all driven by these. */
export interface Endpoint {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE"
  /** Each `:name` stands for a UUID. */
  path: string
  summary: string
  access: Access
  query?: z.ZodType
  body?: z.ZodType
  /** The list in the record that the body's `itemChanges` apply to. */
  list?: string
  /** Takes one multipart field, `file`, in place of a JSON body. */
  upload?: true
  /** Text that may go beside the file, as more multipart fields. */
  fields?: z.ZodObject
  /** The JSON answer. An endpoint with neither this nor `download` answers 204. */
  answer?: z.ZodType
  /** Answers a document of this media type in place of JSON. */
  download?: string
  status?: 201 | 202
  /** The answer contains a secret, so it is never stored with an Idempotency-Key. */
  secret?: true
  /** The body's `value` may be private, so only its mask is hashed with an Idempotency-Key. */
  privateValue?: true
}

type Details = Omit<Endpoint, "method" | "path" | "summary" | "access">
type Address = `${Endpoint["method"]} /${string}`

/** Starts the definitions of endpoints that share an access level. */
const endpointsFor =
  <const Level extends Access>(access: Level) =>
  <const At extends Address, const More extends Details = Record<never, never>>(
    at: At,
    summary: string,
    more?: More,
  ) => {
    const [method, path] = at.split(" ")
    return { method, path, summary, access, ...more } as More & {
      method: At extends `${infer Method extends Endpoint["method"]} ${string}` ? Method : never
      path: At extends `${string} ${infer Path}` ? Path : never
      summary: string
      access: Level
    }
  }

type ParamNames<Path> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParamNames<Tail>
    : Rest
  : never

export type ParamsOf<E extends Endpoint> = Record<ParamNames<E["path"]>, string>
export type AnswerOf<E extends Endpoint> = E extends { answer: infer Schema }
  ? z.output<Schema>
  : E extends { download: `text/${string}` }
    ? string
    : E extends { download: string }
      ? Uint8Array<ArrayBuffer>
      : void

/** A workbook's media type, for `download`. */
export const XLSX = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"

/** Whether an endpoint's document is bytes, as a workbook is, and not text. */
export const answersBytes = ({ download }: Endpoint): boolean =>
  !!download && !download.startsWith("text/")

/** A part of a request as the caller gives it. */
export type Sent<E, Part extends "query" | "body" | "fields"> =
  E extends Record<Part, infer Schema> ? z.input<Schema> : undefined

/** A part of a request once checked, with defaults filled in. */
export type Checked<E, Part extends "query" | "body"> =
  E extends Record<Part, infer Schema> ? z.output<Schema> : undefined

export function pathOf({ path }: Endpoint, params: Record<string, string> = {}): string {
  return path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ""))
}

export const anyone = endpointsFor("public")
export const account = endpointsFor("account")
export const manager = endpointsFor("manager")
export const owner = endpointsFor("owner")
export const agent = endpointsFor("agent")
export const agency = endpointsFor("agency")

/** A list, which takes a page's `limit` and `cursor` and perhaps filters. */
export const paged = <Item extends z.ZodType, Query extends z.ZodType = typeof PageQuery>(
  item: Item,
  query?: Query,
) => ({ query: (query ?? PageQuery) as NoInfer<Query>, answer: pageOf(item) })

export const creation = <Body extends z.ZodType, Answer extends z.ZodType>(
  body: Body,
  answer: Answer,
) => ({ body, answer, status: 201 as const })

export const deletion = { query: VersionQuery }
