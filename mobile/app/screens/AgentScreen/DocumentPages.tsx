import { type AgentDocument, fileKindOf } from "@field-agency/core"
import { Fragment, type ReactElement } from "react"
import { View } from "react-native"

import { Button, Caption, Column, FileViewer } from "@/components"
import { t } from "@/i18n"
import { useAppNavigation } from "@/navigators"
import { spacing } from "@/theme"

import { pageTitle } from "./useOpenDocument"
import type { Shown } from "./useShown"

interface DocumentPagesProps {
  document: AgentDocument
  shown: Shown
  /** Drops the side gutters, in a screen that has its own. */
  flush?: boolean
}

/** A document's pages, drawn in place, and a button for those that wait to be opened. */
export function DocumentPages({ document, shown, flush }: DocumentPagesProps): ReactElement {
  const { label, pages } = document
  const navigation = useAppNavigation()
  const closed = pages.filter((_, page) => !shown.isOpen(document, page)).length
  const gutters = !flush && $gutters

  return (
    <>
      {pages.map(
        ({ fileKey, mimeType }, page) =>
          shown.isOpen(document, page) && (
            <Fragment key={page}>
              {pages.length > 1 && (
                <Caption style={gutters}>
                  {t("documents.pageOf", { at: page + 1, count: pages.length })}
                </Caption>
              )}
              <View style={fileKindOf(mimeType) === "photo" ? $photo : $sheets}>
                <FileViewer
                  fileKey={fileKey}
                  onShown={() => shown.onPage(document, page, { drawn: true })}
                  onFailedChange={(failed) => shown.onPage(document, page, { failed })}
                  onExpand={() =>
                    navigation.navigate("File", { fileKey, title: pageTitle(document, page) })
                  }
                />
              </View>
            </Fragment>
          ),
      )}
      {closed > 0 && (
        <Column style={gutters}>
          <Button
            compact
            label={t(closed < pages.length ? "review.showRest" : "review.show", { label })}
            onPress={() => shown.open(document)}
          />
        </Column>
      )}
    </>
  )
}

const $gutters = { paddingHorizontal: spacing.md }
const $photo = { flexGrow: 1, height: 290 }
const $sheets = { flexGrow: 1, height: 360 }
