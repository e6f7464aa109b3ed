import { Problem } from "@field-agency/core"
import pg from "pg"

import { isDenied } from "../system/folder-access"

/** The last is a read-only transaction, which is how the embedded database is kept off a full disk. */
const NO_ROOM = /^(ENOSPC|EDQUOT|EFBIG|53100|25006)$/
/** The socket's codes, then PostgreSQL's for a broken connection, a lack of resources and a shutdown. */
const DATABASE_AWAY = /^(ECONNRESET|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|08...|53...|57P0.)$/
/** `pg` gives these no code. */
const CONNECTION_LOST = /^(Connection terminated|Client .* is not queryable)/

/** A failure of something that the server stands on, after which the same request may well succeed. */
export function problemOfOutage(error: unknown): Problem | undefined {
  const { code = "", message, path } = error as NodeJS.ErrnoException
  if (NO_ROOM.test(code))
    return new Problem(
      "unavailable",
      "The server cannot save just now: its disk is full or read-only. Tell whoever runs it.",
    )
  if (path && isDenied(error))
    return new Problem(
      "unavailable",
      "The server lacks permission to use its data folder. Tell whoever runs it: its log names the path.",
    )
  const lost = !(error instanceof pg.DatabaseError) && CONNECTION_LOST.test(message)
  return lost || DATABASE_AWAY.test(code) ? new Problem("unavailable") : undefined
}
