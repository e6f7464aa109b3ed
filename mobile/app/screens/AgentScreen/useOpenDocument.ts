import type { AgentDocument } from "@field-agency/core"

import { useDialogs } from "@/hooks"
import { t } from "@/i18n"
import { useAppNavigation } from "@/navigators"

import { titleOf } from "./submissions"

export const pageTitle = (document: AgentDocument, page: number): string =>
  document.pages.length > 1
    ? t("documents.pageTitle", { label: titleOf(document), at: page + 1 })
    : titleOf(document)

/** Shows a document full screen. If it has several pages, it asks which. */
export function useOpenDocument(): (document: AgentDocument) => void {
  const navigation = useAppNavigation()
  const dialogs = useDialogs()
  return (document) => {
    const { pages } = document
    const actions = pages.map(({ fileKey }, page) => ({
      icon: "document-outline" as const,
      label: t("documents.pageOf", { at: page + 1, count: pages.length }),
      onPress: () => navigation.navigate("File", { fileKey, title: pageTitle(document, page) }),
    }))
    if (actions.length > 1) void dialogs.menu({ title: titleOf(document), actions })
    else actions[0]?.onPress()
  }
}
