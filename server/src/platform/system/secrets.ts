import { createHash, randomBytes } from "node:crypto"

export const hashOf = (secret: string): Buffer => createHash("sha256").update(secret).digest()

/** A token or a link's code. Only its hash is ever stored. */
export function createSecret(): { secret: string; hash: Buffer } {
  // Letters and digits only, since chat apps and mail readers cut a link at a trailing - or _.
  const secret = randomBytes(16).toString("hex")
  return { secret, hash: hashOf(secret) }
}
