import { api, type Outline } from "@field-agency/core"
import { type ReactElement, useState } from "react"

import { MenuCard, Screen, Section, UploadProgress } from "@/components"
import { useLeaveGuard, useUpload } from "@/hooks"
import { t } from "@/i18n"
import { starters } from "@/i18n/en/starters"
import { shortened } from "@/models"
import type { ScreenProps } from "@/navigators"

import { OutlinePreview } from "./outline/OutlinePreview"
import { isLocked, ReadingFile } from "./outline/ReadingFile"
import { useStartProgram } from "./useStartProgram"

export function StartProgramScreen({
  navigation,
  route,
}: ScreenProps<"StartProgram">): ReactElement {
  const type = route.params?.type ?? "training"
  const start = useStartProgram()
  const [outline, setOutline] = useState<Outline>()
  const file = useUpload(api.programs.readOutline, { onDone: setOutline, slow: true })
  const allowLeaving = useLeaveGuard(!!outline)
  const words = (way: "blank" | "paste" | "file" | "copy") => t(`programs.start.${way}`)

  if (file.pending || isLocked(file)) return <ReadingFile upload={file} />
  if (outline) {
    // A file with no title of its own goes by its name.
    const name = file.fileName?.replace(/\.\w+$/, "").replaceAll("_", " ") ?? null
    return (
      <OutlinePreview
        outline={{ ...outline, title: outline.title ?? (name && shortened(name)) }}
        onBack={() => setOutline(undefined)}
        onContinue={(checked) => {
          allowLeaving()
          start.fromOutline(checked, type)
        }}
      />
    )
  }

  return (
    <Screen title={t("programs.start.title")}>
      <UploadProgress upload={file} />
      <Section title={t("programs.start.own")}>
        <MenuCard
          icon="create-outline"
          {...words("blank")}
          onPress={() => start.from({ type }, { untouched: true })}
        />
        <MenuCard
          icon="clipboard-outline"
          {...words("paste")}
          onPress={() => navigation.navigate("PasteProgram", { type })}
        />
        <MenuCard
          icon="document-text-outline"
          {...words("file")}
          needsConnection
          onPress={file.choose}
        />
        <MenuCard
          icon="copy-outline"
          {...words("copy")}
          onPress={() => navigation.navigate("CopyProgram")}
        />
      </Section>
      <Section title={t("programs.start.starters")}>
        {starters.map(({ icon, detail, content }) => (
          <MenuCard
            key={content.title}
            icon={icon}
            label={content.title}
            detail={detail}
            onPress={() => start.from(content, { untouched: true })}
          />
        ))}
      </Section>
    </Screen>
  )
}
