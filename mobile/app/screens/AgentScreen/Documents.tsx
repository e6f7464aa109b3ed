import { type AgentDocument, isSameKind, LIMITS, type Submission } from "@field-agency/core"
import { type ReactElement, useState } from "react"

import { ListRow, Section, SignAhead, StatusLabel, Text } from "@/components"
import { t } from "@/i18n"

import { AddDocumentDialog, type Adding } from "./AddDocumentDialog"
import { DocumentPages } from "./DocumentPages"
import { ReviewFlags } from "./ReviewFlags"
import { absentFrom, type ChecklistSectionProps, SubmissionRows } from "./SubmissionRows"
import { current, titleOf } from "./submissions"
import { useOnBehalf } from "./useOnBehalf"
import { useOpenDocument } from "./useOpenDocument"
import { useSubmissionMenu } from "./useSubmissionMenu"

interface DocumentsProps extends ChecklistSectionProps {
  /** What Approve would accept. Its pages are drawn under its rows. */
  toApprove: Submission[]
}

export function Documents({ toApprove, ...section }: DocumentsProps): ReactElement {
  const { seen, checklist, shown } = section
  const { agent } = seen
  const [adding, setAdding] = useState<Adding>()
  const open = useOpenDocument()
  const menuOf = useSubmissionMenu(section)
  const onBehalf = useOnBehalf(seen)

  const entries = checklist.entries.filter(({ type }) => type === "file")
  const entryOf = (document: AgentDocument) => entries.find((one) => isSameKind(one, document))
  const unlisted = current(agent.documents).filter((document) => !entryOf(document))

  function renderRow(document: AgentDocument): ReactElement {
    const { kind, pages, replacedAt, expiresOn } = document
    const undated = !replacedAt && !expiresOn && !!entryOf(document)?.expires
    const menu = menuOf(document, [
      undated && {
        icon: "calendar-outline",
        label: t("documents.giveExpiry"),
        needsConnection: true,
        onPress: () => onBehalf.giveExpiry(document),
      },
      pages.length < LIMITS.pagesPerDocument && {
        icon: "duplicate-outline",
        label: t("documents.addPage"),
        needsConnection: true,
        onPress: () => setAdding({ kind, append: true }),
      },
      {
        icon: "cloud-upload-outline",
        label: t("documents.replace"),
        needsConnection: true,
        onPress: () => setAdding({ kind, append: false }),
      },
    ])
    return (
      <>
        <ListRow
          flush
          icon={replacedAt ? "time-outline" : "document-text-outline"}
          title={titleOf(document)}
          subtitle={pages.length > 1 ? t("files.pages", { count: pages.length }) : undefined}
          onPress={() => open(document)}
          action={menu}
        >
          <ReviewFlags submission={document} withReviewer />
          {undated && <StatusLabel icon="warning-outline" label={t("documents.undated")} />}
          {pages.map(({ fileKey }) => (
            <SignAhead key={fileKey} fileKey={fileKey} />
          ))}
        </ListRow>
        {toApprove.includes(document) && <DocumentPages flush {...{ document, shown }} />}
      </>
    )
  }

  return (
    <Section
      title={t("documents.title")}
      action={
        agent.status !== "inactive" && {
          icon: "add",
          label: t("documents.add"),
          spokenLabel: t("documents.addTitle"),
          onPress: () => setAdding({ kind: absentFrom(agent.documents, entries)[0]?.kind }),
        }
      }
    >
      {entries.length + unlisted.length === 0 && <Text tone="dim">{t("documents.none")}</Text>}
      <SubmissionRows
        {...{ ...section, entries, renderRow }}
        versions={agent.documents}
        onAdd={({ kind }) => setAdding({ kind })}
      />
      {adding && (
        <AddDocumentDialog
          agent={agent}
          choices={[...entries, ...unlisted.map((one) => ({ ...one, expires: !!one.expiry }))]}
          initial={adding}
          onAdded={seen.see}
          onClose={() => setAdding(undefined)}
        />
      )}
    </Section>
  )
}
