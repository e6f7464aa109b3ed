import { createHmac, randomBytes, timingSafeEqual } from "node:crypto"
import { PERIODS } from "@field-agency/core"
import { sql } from "kysely"

import type { Database } from "../../platform/database/database"
import { afterMinutes } from "../../platform/system/time"

/** Makes and checks the URLs that open one file for a while, with no token. */
export class UrlSigner {
  constructor(private readonly secret: Buffer) {}

  /** The secret is made once and kept in the database, so URLs outlive a restart. */
  static async open(database: Database): Promise<UrlSigner> {
    // Read first, so that a server can start on a full disk.
    const { value } = await database.asOwner(
      async (tx) =>
        (await tx.find<{ value: Buffer }>(
          sql`select value from private.secrets where name = 'file urls'`,
        )) ??
        tx.one<{ value: Buffer }>(sql`
        insert into private.secrets values ('file urls', ${randomBytes(32)})
        on conflict (name) do update set name = excluded.name returning value`),
    )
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
