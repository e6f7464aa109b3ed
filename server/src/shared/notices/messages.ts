import { PERIODS } from "@field-agency/core"
import { sql, type InferResult } from "kysely"

import { anyId, anyOf, db, expressionsOn, type Queries } from "#database"
import { afterDays, afterMinutes, createSecret, type Services } from "#platform"
import { wordsIn } from "#words"
import { agentLinkPath, LANDING } from "./landing"

const FIRST_OWNER = expressionsOn<{ n: "notices" }>()
  .selectFrom("members as m")
  .whereRef("m.agencyId", "=", "n.agencyId")
  .where("m.role", "=", "owner")
  .where("m.joinedAt", "is not", null)
  .orderBy("m.joinedAt")
  .orderBy("m.id")
  .limit(1)

const SENDABLE = db
  .selectFrom("notices as n")
  .leftJoin("agents as a", "a.id", "n.agentId")
  .leftJoin("agencies as g", "g.id", "n.agencyId")
  .select(["n.id", "n.kind", "n.title", "n.body", "n.attempts", "n.agencyId", "n.agentId"])
  .select(["g.name as agencyName", "a.name", "a.inviteState", LANDING.as("landing")])
  .select(({ fn }) => fn.coalesce("a.email", "n.email").$notNull().as("email"))
  .select(({ fn }) => fn.coalesce("a.language", "g.language").as("language"))
  .select(FIRST_OWNER.select("m.email").as("replyTo"))
  .where("n.dueAt", "is not", null)
  .where("a.status", "is distinct from", "inactive")
  .orderBy("n.position")

/** A notice that is ready to go: who gets it, and the path of the link created for them. */
export type Delivery = InferResult<typeof SENDABLE>[0] & {
  linkPath: string | null
  linkHash: Buffer
}

/**
 * Creates each claimed notice's link. The agents are locked meanwhile, so that no link is made for an
 * address that a manager has just corrected. An agent whose links were revoked gets none until they
 * are invited again, and an inactive agent gets no mail.
 */
export async function prepareDeliveries(
  tx: Queries,
  now: Date,
  ids: string[],
): Promise<Delivery[]> {
  const agentIds = db.selectFrom("notices").select("agentId").where("id", "=", anyId(ids))
  await tx.run(db.selectFrom("agents").where("id", "=", anyOf(agentIds)).orderBy("id").forShare())

  const agentLinks: { hash: Buffer; agentId: string; expiresAt: Date }[] = []
  const deliveries: Delivery[] = []
  const invitationExpiry = afterDays(now, PERIODS.invitationDays)
  for (const notice of await tx.rows(SENDABLE.where("n.id", "=", anyId(ids)))) {
    const { agencyId, agentId, email } = notice
    const { secret, hash } = createSecret()
    let linkPath = null
    if (!agentId) {
      const expiresAt = agencyId ? invitationExpiry : afterMinutes(now, PERIODS.signInLinkMinutes)
      await tx.run(
        db.insertInto("private.sign_in_links").values({ hash, email, agencyId, expiresAt }),
      )
      linkPath = `/app/link?code=${secret}`
    } else if (notice.inviteState !== "revoked") {
      agentLinks.push({ hash, agentId, expiresAt: invitationExpiry })
      linkPath = agentLinkPath(secret, notice.landing)
    }
    deliveries.push({ ...notice, linkHash: hash, linkPath })
  }
  if (agentLinks.length) await tx.run(db.insertInto("private.agent_links").values(agentLinks))
  return deliveries
}

/** For mail that was not accepted. The next try creates its own links, so these would only pile up. */
export async function deleteLinks(tx: Queries, hashes: Buffer[]): Promise<void> {
  if (hashes.length === 0) return
  for (const table of ["private.agent_links", "private.sign_in_links"] as const)
    await tx.run(db.deleteFrom(table).where("hash", "=", sql<Buffer>`any(${hashes}::bytea[])`))
}

/** Throws if the mail server did not accept it. */
export async function mailNotice(services: Services, delivery: Delivery): Promise<void> {
  const { mailer, mailFrom, publicUrl } = services
  const { title, body, agencyName, agentId, name, email, replyTo, linkPath } = delivery
  // Managers read English, whatever their agents do.
  const words = wordsIn(agentId && delivery.language)
  const paragraphs = [
    words.mail.greeting(name),
    body,
    linkPath && `${agentId ? `${words.mail.openPage}\n` : ""}${publicUrl()}${linkPath}`,
    linkPath && agentId && words.mail.yourLink(PERIODS.invitationDays),
  ]
  const sender = agencyName ?? "Field Agency"
  const mail = {
    from: { name: sender, address: mailFrom ?? `no-reply@${new URL(publicUrl()).hostname}` },
    to: { name: name ?? "", address: email },
    replyTo: replyTo ? { name: sender, address: replyTo } : undefined,
    subject: title,
    text: `${paragraphs.filter(Boolean).join("\n\n")}\n`,
  }
  await mailer.send(mail, agentId)
}
