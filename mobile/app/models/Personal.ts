import { randomUUID } from "expo-crypto"
import { types } from "mobx-state-tree"

import { Chat } from "./Chat"
import { Drafts } from "./Drafts"
import { FormDrafts } from "./FormDrafts"

/** What the device keeps for one member. It survives an expired token, and is replaced on signing
 * out and when someone else signs in. Drafts stay in storage until their member returns.
 * Every property needs a default.
 */
export const Personal = types
  .model("Personal", {
    uid: types.maybeNull(types.string),
    agencyId: types.maybeNull(types.string),
    chat: types.optional(Chat, {}),
  })
  .volatile(() => ({
    /** Changes when another member signs in, or this one signs out. */
    id: randomUUID(),
    drafts: Drafts.create(),
    formDrafts: new FormDrafts(),
  }))
