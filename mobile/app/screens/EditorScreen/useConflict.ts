import { api, type Program } from "@field-agency/core"

import { useDialogs, useWrite } from "@/hooks"
import { t } from "@/i18n"
import { type Content, contentOf, copyOf, type ProgramDraft } from "@/models"
import { formatMoment } from "@/utils/format"

/** Asks which of two versions to keep, and saves the other as a separate draft. */
export function useConflict(
  draft: ProgramDraft,
  saveMine: () => void,
): (theirs: Program) => Promise<void> {
  const dialogs = useDialogs()
  const create = useWrite(api.programs.create, {
    saved: ({ title }) => t("editor.conflict.copied", { title }),
  })

  async function setAside(content: Content, whose: "mine" | "theirs"): Promise<boolean> {
    const body = copyOf(content, (title) => t(`editor.conflict.${whose}`, { title }))
    return (await create.run({ body })).ok
  }

  return (theirs) =>
    dialogs.menu({
      title: t("editor.conflict.title"),
      message: t("editor.conflict.message", {
        when: formatMoment(theirs.updatedAt),
        modules: t("programs.modules", { count: theirs.moduleCount }),
      }),
      actions: [
        {
          icon: "people-outline",
          label: t("editor.conflict.keepTheirs"),
          async onPress() {
            const mine = draft.snapshot
            // Anything typed while the copy was on its way would be in neither version.
            if ((await setAside(mine, "mine")) && draft.snapshot === mine) draft.adopt(theirs)
          },
        },
        {
          icon: "person-outline",
          label: t("editor.conflict.keepMine"),
          async onPress() {
            if (!(await setAside(contentOf(theirs), "theirs"))) return
            draft.rebase(theirs)
            saveMine()
          },
        },
      ],
    })
}
