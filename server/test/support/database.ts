import { randomUUID } from "node:crypto"
import pg from "pg"

/** Given a login that may create databases, the tests run on that PostgreSQL server. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL

async function administer(statement) {
  const client = new pg.Client(POSTGRES_URL)
  await client.connect()
  await client.query(statement).finally(() => client.end())
}

/** A new database on the PostgreSQL server, empty by default, or nothing where the tests run embedded. */
export async function scratchDatabase(template = "template1") {
  if (!POSTGRES_URL) return { url: undefined, drop: async () => {} }
  const name = `test_${randomUUID().replaceAll("-", "")}`
  await administer(`create database ${name} template ${template}`)
  const url = Object.assign(new URL(POSTGRES_URL), { pathname: name }).href
  return { name, url, drop: () => administer(`drop database ${name}`) }
}
