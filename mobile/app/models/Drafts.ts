import type { Program } from "@field-agency/core"
import { randomUUID } from "expo-crypto"
import { observable } from "mobx"
import { types } from "mobx-state-tree"

import { contentOf, type NewContent } from "./ProgramContent"
import { ProgramDraft } from "./ProgramDraft"

/**
 * The programs that are open or unsaved here, by id. Each is a tree of its own, outside the
 * device's snapshot, which would grow too large to store; `persistDrafts` keeps them.
 */
export const Drafts = types
  .model("Drafts")
  .volatile(() => ({
    byId: observable.map<string, ProgramDraft>({}, { deep: false }),
    /** The device refused the latest change, most likely because it is full. */
    storageFull: false,
  }))
  .views((self) => ({
    get unsaved(): ProgramDraft[] {
      return [...self.byId.values()].filter((draft) => draft.unsaved)
    },
  }))
  .actions((self) => {
    function add(draft: ProgramDraft): ProgramDraft {
      self.byId.set(draft.id, draft)
      return draft
    }
    return {
      add,
      start: (content: NewContent) => add(ProgramDraft.create({ id: randomUUID(), content })),
      open(program: Program): void {
        const { id } = program
        const known = self.byId.get(id)
        if (known) known.follow(program)
        else add(ProgramDraft.create({ id, content: contentOf(program) })).rebase(program)
      },
      discard(id: string): void {
        self.byId.delete(id)
      },
      setStorageFull(storageFull: boolean): void {
        self.storageFull = storageFull
      },
    }
  })
