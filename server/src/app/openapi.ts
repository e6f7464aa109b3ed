import {
  answersBytes,
  Id,
  LastChange,
  PROBLEMS,
  type Access,
  type Endpoint,
} from "@field-agency/core"
import * as z from "zod"

import { OPERATION_IDS } from "#platform"

const CALLERS: Record<Access, string> = {
  public: "Needs no token.",
  account: "For any signed-in account.",
  manager: "For managers and owners.",
  owner: "For owners.",
  agent: "For agents.",
  agency: "For managers, owners and agents.",
}

const ProblemBody = z.object({
  status: z.int(),
  code: z.enum(Object.keys(PROBLEMS)),
  detail: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  reason: z.string().optional().describe("`removed`, for the token of a manager who was removed."),
  lastChange: LastChange.optional(),
  missingIds: z.array(Id).optional(),
})

function describe(schema: z.ZodType, io: "input" | "output"): z.core.JSONSchema.BaseSchema {
  const { $schema, ...described } = z.toJSONSchema(schema, {
    io,
    override({ jsonSchema }) {
      // A format says what its long pattern would, and answers may gain fields.
      if (jsonSchema.format) delete jsonSchema.pattern
      if (jsonSchema.additionalProperties === false) delete jsonSchema.additionalProperties
    },
  })
  return described
}

function parameters({ method, path, query, access, secret }: Endpoint): object[] {
  const inPath = [...path.matchAll(/:(\w+)/g)].map(([, name]) => ({
    name,
    in: "path",
    required: true,
    schema: { type: "string", format: "uuid" },
  }))
  const filters = Object.entries((query && describe(query, "input").properties) ?? {})
  const repeatable = method !== "GET" && access !== "public" && !secret
  return [
    ...inPath,
    ...filters.map(([name, schema]) => ({ name, in: "query", schema })),
    ...(repeatable ? [{ name: "Idempotency-Key", in: "header", schema: { type: "string" } }] : []),
  ]
}

function requestBody({ body, upload, fields }: Endpoint): object | undefined {
  if (upload) {
    const schema = {
      type: "object",
      required: ["file"],
      properties: {
        file: { type: "string", format: "binary" },
        ...(fields && z.toJSONSchema(fields).properties),
      },
    }
    return { required: true, content: { "multipart/form-data": { schema } } }
  }
  return (
    body && {
      required: !body.safeParse({}).success,
      content: { "application/json": { schema: describe(body, "input") } },
    }
  )
}

function responses(endpoint: Endpoint): object {
  const { answer, download, status } = endpoint
  const format = answersBytes(endpoint) ? "binary" : undefined
  const content = answer
    ? { "application/json": { schema: describe(answer, "output") } }
    : download && { [download]: { schema: { type: "string", format } } }
  return {
    [content ? (status ?? 200) : 204]: { description: "Done", content },
    default: { $ref: "#/components/responses/Problem" },
  }
}

/** The OpenAPI document, from the same table and schemas that serve and check each request. */
export function describeApi(): object {
  const paths: Record<string, Record<string, object>> = {}
  for (const [endpoint, operationId] of OPERATION_IDS) {
    const operations = (paths[endpoint.path.replace(/:(\w+)/g, "{$1}")] ??= {})
    operations[endpoint.method.toLowerCase()] = {
      operationId,
      tags: [operationId.split(".")[0]],
      summary: endpoint.summary,
      description: CALLERS[endpoint.access],
      security: endpoint.access === "public" ? [] : [{ token: [] }],
      parameters: parameters(endpoint),
      requestBody: requestBody(endpoint),
      responses: responses(endpoint),
    }
  }
  const problem = { "application/problem+json": { schema: describe(ProblemBody, "output") } }
  return {
    openapi: "3.1.0",
    info: { title: "Field Agency", version: "1" },
    paths,
    components: {
      securitySchemes: { token: { type: "http", scheme: "bearer" } },
      responses: { Problem: { description: "A refusal or a failure", content: problem } },
    },
  }
}
