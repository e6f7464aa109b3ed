import {
  LogController,
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
} from "fastify"
import pg from "pg"

export const LOG_LEVELS = ["error", "warn", "info", "debug"] as const
export type LogLevel = (typeof LOG_LEVELS)[number]

const SLOW_MS = 1000
/** A wrong password or token, a reach into another agency, and guessing. */
const NOTABLE_REFUSALS = new Set([401, 403, 429])

/** Logs the route's pattern, because the URL can contain a link's code, a token or a search. */
class RequestLog extends LogController {
  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const { statusCode: status, elapsedTime } = reply
    const { log } = request
    const notable = NOTABLE_REFUSALS.has(status)
    if (!error && !notable && elapsedTime < SLOW_MS && log.level !== "debug") return

    const { method, routeOptions, ip } = request
    const facts = { method, route: routeOptions.url, status, ms: Math.round(elapsedTime), ip }
    if (error) log.warn({ ...facts, err: error }, "An answer was cut short")
    else if (notable) log.info(facts, "A request was refused")
    else if (elapsedTime >= SLOW_MS) log.info(facts, "A request was slow")
    else log.debug(facts, "A request was answered")
  }

  override streamError(error: Error, request: FastifyRequest): void {
    // A viewer that has seen enough of a file hangs up, which is no fault.
    if ((error as NodeJS.ErrnoException).code === "ERR_STREAM_PREMATURE_CLOSE") return
    request.log.error({ route: request.routeOptions.url, err: error }, "An answer was cut short")
  }

  override serverListening(): void {}
}

/** What a library's message may quote: a query, a token or link code, a password, an e-mail address. */
const SECRETS = /(?<=\?)[^\s"]+|[0-9a-f]{32,}|(?<=^|[\s<"/])[^\s<"/]+(?=@)/g
const withoutSecrets = (text: unknown): string => String(text).replace(SECRETS, "…")

interface LoggedError {
  [field: string]: unknown
  type: string
  message: string
  stack: string
}

/** Only these fields: libraries hang rows, statements, recipients and requests on their errors. */
export function describeError(thrown: unknown, depth = 0): LoggedError {
  const error: NodeJS.ErrnoException = thrown instanceof Error ? thrown : new Error("Not an error")
  const fromDatabase = error instanceof pg.DatabaseError
  // These quote the value that they could not read.
  const quotesInput = error instanceof SyntaxError || (fromDatabase && /^22/.test(error.code ?? ""))
  return {
    type: error.constructor.name,
    message: withoutSecrets(quotesInput ? error.message.replace(/["'].*/s, "…") : error.message),
    code: error.code,
    ...(fromDatabase && { table: error.table, constraint: error.constraint }),
    stack: (
      error.stack
        ?.split(error.message)
        .at(-1)
        ?.match(/^ +at .*/gm) ?? []
    ).join("\n"),
    ...(!!error.cause && depth < 3 && { cause: describeError(error.cause, depth + 1) }),
  }
}

/** One JSON object a line, on standard error. */
export const logging = (level: LogLevel): FastifyServerOptions => ({
  logController: new RequestLog({ disableRequestLogging: true }),
  // A line needs nothing from the others of its request, so none pays for a logger of its own.
  childLoggerFactory: (logger) => logger,
  logger: {
    level,
    formatters: { level: (label) => ({ level: label }) },
    timestamp: () => `,"time":"${new Date().toISOString()}"`,
    serializers: {
      err: (error) => describeError(error),
      msg: withoutSecrets,
      // The WebSocket plugin logs a whole URL under this name.
      path: () => undefined,
    },
    stream: process.stderr,
  },
})
