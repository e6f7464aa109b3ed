import { createHmac, randomBytes, timingSafeEqual } from "node:crypto"
import { PERIODS } from "@field-agency/core"

import type { Database } from "../database/database"
import { db } from "../database/query-builder"
import { afterMinutes } from "../system/time"

/** Makes and checks the URLs that open one file for a while, with no token. */
export class UrlSigner {
  constructor(private readonly secret: Buffer) {}

  /** The secret is made once and kept in the database, so URLs outlive a restart. */
  static async open(database: Database): Promise<UrlSigner> {
    const name = "file urls"
    const read = db.selectFrom("private.secrets").select("value").where("name", "=", name)
    const create = db
      .insertInto("private.secrets")
      .values({ name, value: randomBytes(32) })
      .onConflict((conflict) => conflict.column("name").doUpdateSet({ name }))
      .returning("value")
    // Read first, so that a server can start on a full disk.
    const { value } = await database.asOwner(async (tx) => (await tx.find(read)) ?? tx.one(create))
    return new UrlSigner(value)
  }

  sign(
    origin: string,
    agencyId: string,
    key: string,
    now: Date,
  ): { url: string; expiresAt: string } {
    const expiresAt = afterMinutes(now, PERIODS.signedUrlMinutes)
    const grant = `${agencyId}.${expiresAt.getTime()}`
    return {
      url: `${origin}/files/${key}/content?grant=${grant}.${this.signature(key, grant)}`,
      expiresAt: expiresAt.toISOString(),
    }
  }

  /** The agency whose file this grant opens, if it is genuine and in time. */
  agencyOf(key: string, signedGrant: string, now: Date): string | undefined {
    const [agencyId, expires] = signedGrant.split(".")
    const grant = `${agencyId}.${expires}`
    const [given, wanted] = [
      Buffer.from(signedGrant),
      Buffer.from(`${grant}.${this.signature(key, grant)}`),
    ]
    const genuine = given.length === wanted.length && timingSafeEqual(given, wanted)
    return genuine && Number(expires) > now.getTime() ? agencyId : undefined
  }

  private signature(key: string, grant: string): string {
    return createHmac("sha256", this.secret).update(`${key}.${grant}`).digest("base64url")
  }
}
