// What a provider's database and storage do, and those that the other tests start do not.
import { execFileSync } from "node:child_process"
import { once } from "node:events"
import { readFileSync } from "node:fs"
import { createServer as createHttpServer } from "node:http"
import { createServer } from "node:net"
import { join } from "node:path"
import { buffer } from "node:stream/consumers"
import { TLSSocket } from "node:tls"
import { describe, expect, onTestFinished, test } from "vitest"

import { runCommand } from "../support/process"
import { uploadInto } from "./load"
import { useSite } from "./site"

async function portOf(server) {
  await once(server.listen(0, "127.0.0.1"), "listening")
  return server.address().port
}

/** A bucket in memory that answers its next `refusals` requests with 429, as a gateway would. */
const storage = { objects: new Map(), refusals: 0, headers: {}, askedAt: [] }
const storageServer = createHttpServer(async (request, response) => {
  const [key, body] = [request.url.split("?")[0], await buffer(request)]
  storage.askedAt.push(Date.now())
  if (storage.refusals-- > 0)
    return response.writeHead(429, storage.headers).end("Too Many Requests")
  if (request.method === "PUT") return (storage.objects.set(key, body), response.end())
  response.end(storage.objects.get(key) ?? "<ListBucketResult></ListBucketResult>")
})
const throttle = (refusals, headers = {}) =>
  Object.assign(storage, { refusals, headers, askedAt: [] })

const site = useSite(async () => {
  site.cleanUp = () => storageServer.close()
  throttle(2)
  return {
    S3_ENDPOINT: `http://127.0.0.1:${await portOf(storageServer)}`,
    S3_BUCKET: "files",
    S3_ACCESS_KEY_ID: "any",
    S3_SECRET_ACCESS_KEY: "any",
  }
})

describe("storage that answers 429", () => {
  test("is asked again until an upload and a download succeed", async () => {
    throttle(3)
    await uploadInto(site.ledger, site.manager)
    throttle(3)
    await site.expectNothingLost()
    expect(storage.askedAt).toHaveLength(4)
  })

  test("is left alone for as long as its Retry-After says", async () => {
    throttle(1, { "retry-after": "1" })
    await uploadInto(site.ledger, site.manager)
    expect(storage.askedAt[1] - storage.askedAt[0]).toBeGreaterThanOrEqual(1000)
  })

  test("gives a 503 that says so, if that is longer than a person would wait", async () => {
    throttle(Infinity, { "retry-after": "60" })
    await expect(uploadInto(site.ledger, site.manager)).rejects.toThrow(/503 .* storage is busy/)
    throttle(0)
  })
})

test("a database with its own certificate authority is trusted through sslrootcert, and only so", async () => {
  const at = (name) => join(site.folder, name)
  function certify(name, ...signer) {
    const key = ["-newkey", "ec", "-pkeyopt", "ec_paramgen_curve:prime256v1", "-nodes"]
    const files = ["-keyout", at(`${name}.key`), "-out", at(`${name}.pem`)]
    const args = ["req", "-x509", "-subj", `/CN=${name}`, ...key, ...files, ...signer]
    execFileSync("openssl", args, { stdio: "pipe" })
  }
  certify("provider")
  certify("stranger")
  // Like many a managed database's, it does not name the address that is dialled.
  certify("instance", "-CA", at("provider.pem"), "-CAkey", at("provider.key"))

  // It agrees to TLS as PostgreSQL does, and answers a login with an error that shows it got there.
  const database = createServer((socket) =>
    socket
      .on("error", () => {})
      .once("data", () => {
        socket.write("S")
        const [key, cert] = ["key", "pem"].map((kind) => readFileSync(at(`instance.${kind}`)))
        const secure = new TLSSocket(socket, { isServer: true, key, cert }).on("error", () => {})
        const fields = "SFATAL\0Mreached over TLS\0\0"
        secure.once("data", () =>
          secure.end(`E\0\0\0${String.fromCharCode(fields.length + 4)}${fields}`),
        )
      }),
  )
  onTestFinished(() => void database.close())
  const url = `postgres://agency@127.0.0.1:${await portOf(database)}/agency?sslmode=require`
  const startWith = async (more) =>
    (await runCommand({ DATA_DIR: at("tls"), DATABASE_URL: url + more }, "serve")).output

  const refused = /^Cannot connect .*certificate[^]*sslrootcert=/
  expect(await startWith("")).toMatch(refused)
  expect(await startWith(`&sslrootcert=${at("stranger.pem")}`)).toMatch(refused)
  expect(await startWith(`&sslrootcert=${at("provider.pem")}`)).toMatch(
    /^Cannot .*reached over TLS/,
  )
})
