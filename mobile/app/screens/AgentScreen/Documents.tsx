import { type AgentDocument, api, nextAgentState, submissionGaps } from "@field-agency/core"
import { Fragment, type ReactElement, useState } from "react"

import { Button, Column, ListRow, Section, Text } from "@/components"
import { useChecklist, useDialogs, useWrite } from "@/hooks"
import { t } from "@/i18n"
import { useAppNavigation } from "@/navigators"
import { formatDay } from "@/utils/format"

import { AddDocumentDialog } from "./AddDocumentDialog"
import { DocumentFile } from "./DocumentFile"
import { DocumentFlags } from "./DocumentFlags"
import type { Decisions } from "./useDecisions"
import { currentDocuments, type SeenAgent } from "./useSeenAgent"
import type { ShownDocuments } from "./useShownDocuments"

interface DocumentsProps {
  seen: SeenAgent
  decisions: Decisions
  files: ShownDocuments
  /** The documents that Approve would accept, whose files are drawn under their rows. */
  toApprove: AgentDocument[]
}

export function Documents({ seen, decisions, files, toApprove }: DocumentsProps): ReactElement {
  const { agent } = seen
  const navigation = useAppNavigation()
  const dialogs = useDialogs()
  const [adding, setAdding] = useState<{ kind?: string }>()
  const [showEarlier, setShowEarlier] = useState(false)
  const submit = useWrite(api.agents.submit, { saved: t("agent.submitted") })
  const checklist = useChecklist().data ?? []

  const current = currentDocuments(agent)
  const earlier = agent.documents.filter(({ replacedAt }) => replacedAt).reverse()
  const absent = checklist.filter(({ kind }) => !current.some((one) => one.kind === kind))
  const unlisted = current.filter(({ kind }) => !checklist.some((one) => one.kind === kind))
  const editable = agent.status !== "inactive"
  const submittable =
    nextAgentState({ status: agent.status, previousStatus: null }, "submit") &&
    submissionGaps(agent.documents, checklist).length === 0

  const openMenu = (document: AgentDocument): unknown =>
    dialogs.menu({
      title: document.label,
      message: document.fileName,
      actions: [
        document.review !== "accepted" &&
          !files.canAccept(document) && {
            icon: "eye-outline",
            label: t("documents.lookFirst"),
            onPress: () => navigation.push("Review", { id: agent.id }),
          },
        files.canAccept(document) && {
          icon: "checkmark",
          label: t("documents.accept"),
          needsConnection: true,
          onPress: () => decisions.accept(document),
        },
        document.review !== "sent_back" && {
          icon: "arrow-undo-outline",
          label: t("documents.sendBack"),
          needsConnection: true,
          onPress: () => decisions.sendBack(document),
        },
        {
          icon: "cloud-upload-outline",
          label: t("documents.replace"),
          needsConnection: true,
          onPress: () => setAdding({ kind: document.kind }),
        },
      ],
    })

  function rowOf(document: AgentDocument): ReactElement {
    const { id, fileKey, label, replacedAt, uploadedAt } = document
    const title = replacedAt ? t("documents.version", { label, day: formatDay(uploadedAt) }) : label
    const menu = {
      icon: "ellipsis-horizontal",
      label: t("documents.actions", { label }),
      disabled: decisions.busy,
      onPress: () => openMenu(document),
    } as const
    return (
      <ListRow
        key={id}
        flush
        icon={replacedAt ? "time-outline" : "document-text-outline"}
        title={title}
        onPress={() => navigation.navigate("File", { fileKey, title })}
        action={editable && !replacedAt ? menu : undefined}
      >
        <DocumentFlags document={document} />
      </ListRow>
    )
  }

  return (
    <Section
      title={t("documents.title")}
      action={
        editable && {
          icon: "add",
          label: t("documents.add"),
          spokenLabel: t("documents.addTitle"),
          onPress: () => setAdding({ kind: absent[0]?.kind }),
        }
      }
    >
      {current.length + absent.length === 0 && <Text tone="dim">{t("documents.none")}</Text>}
      <Column gap="none">
        {current.map((document) => (
          <Fragment key={document.id}>
            {rowOf(document)}
            {toApprove.includes(document) && <DocumentFile document={document} files={files} />}
          </Fragment>
        ))}
        {absent.map(({ kind, label, required }) => (
          <ListRow
            key={kind}
            flush
            icon="add-circle-outline"
            title={label}
            subtitle={t(required ? "documents.missing" : "documents.optional")}
            onPress={editable ? () => setAdding({ kind }) : undefined}
          />
        ))}
        {showEarlier && earlier.map(rowOf)}
      </Column>
      {earlier.length > 0 && (
        <Button
          preset="quiet"
          label={
            showEarlier
              ? t("documents.hideEarlier")
              : t("documents.earlier", { count: earlier.length })
          }
          onPress={() => setShowEarlier(!showEarlier)}
        />
      )}
      {submittable && (
        <Button
          label={t("agent.submit")}
          guardKey={`${agent.id} ${agent.version}`}
          {...submit.button({ params: { id: agent.id }, body: { version: agent.version } })}
        />
      )}
      {adding && (
        <AddDocumentDialog
          agent={agent}
          choices={[...checklist, ...unlisted.map((one) => ({ ...one, expires: !!one.expiry }))]}
          initialKind={adding.kind}
          onAdded={seen.see}
          onClose={() => setAdding(undefined)}
        />
      )}
    </Section>
  )
}
