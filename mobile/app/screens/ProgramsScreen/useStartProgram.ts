import { api, type Outline, type Program, type ProgramType } from "@field-agency/core"
import { CommonActions } from "@react-navigation/native"
import { useQueryClient } from "@tanstack/react-query"

import { usePrefetch, useToast } from "@/hooks"
import { t } from "@/i18n"
import { contentOf, copyOf, type NewContent, useDevice } from "@/models"
import { useAppNavigation } from "@/navigators"
import type { ScreenName } from "@/navigators/types"
import { keyOf } from "@/services/cache/keys"

/** The screens that lead to a new draft. Back from the editor skips them. */
const START_SCREENS: ScreenName[] = ["StartProgram", "PasteProgram", "CopyProgram"]

interface Start {
  from(content: NewContent, options?: { untouched: boolean }): void
  fromOutline(outline: Outline, type: ProgramType): void
  fromCopy(programId: string): Promise<void>
}

/** Makes a draft on this device and opens it in the editor. */
export function useStartProgram(): Start {
  const navigation = useAppNavigation()
  const device = useDevice()
  const toast = useToast()
  const prefetch = usePrefetch()
  const cache = useQueryClient()

  const from: Start["from"] = (content, options) => {
    const draft = device.personal.drafts.start(content)
    if (options?.untouched) draft.markUntouched()
    const state = navigation.getState()
    const routes = state.routes
      .filter(({ name }) => !START_SCREENS.includes(name))
      // The list that Back leads to should be the one that the new program will be in.
      .map((route) =>
        route.name === "Programs" ? { ...route, params: { type: content.type } } : route,
      )
    const editor = { key: draft.id, name: "ProgramEditor", params: { programId: draft.id } }
    navigation.dispatch(
      CommonActions.reset({ ...state, index: routes.length, routes: [...routes, editor] }),
    )
  }

  return {
    from,
    fromOutline: ({ title, modules }, type) => from({ type, title: title ?? "", modules }),
    async fromCopy(id) {
      const input = { params: { id } }
      await prefetch(api.programs.get, input)
      const program = cache.getQueryData<Program>(keyOf(api.programs.get, input))
      if (program) from(copyOf(contentOf(program), (title) => t("programs.copyOf", { title })))
      else toast(t("common.failure.unreachable"), { failed: true })
    },
  }
}
