import { Problem, type Access } from "@field-agency/core"
import type { FastifyRequest } from "fastify"

import type { Caller } from "../callers"

const ADMITTED: Record<Exclude<Access, "public">, Caller["role"][]> = {
  account: ["owner", "manager", null],
  manager: ["owner", "manager"],
  owner: ["owner"],
  agent: ["agent"],
  agency: ["owner", "manager", "agent"],
}

export function bearerToken(request: FastifyRequest): string | undefined {
  return request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1]
}

export function authorize(caller: Caller, access: Exclude<Access, "public">): Caller {
  if (ADMITTED[access].includes(caller.role)) return caller
  throw new Problem(caller.role === null && access !== "agent" ? "no_agency" : "forbidden")
}
