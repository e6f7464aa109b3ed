import { api } from "@field-agency/core"
import type { ReactElement } from "react"

import { MenuCard, Screen, Section, UploadProgress } from "@/components"
import { useUpload } from "@/hooks"
import { t } from "@/i18n"
import { starters } from "@/i18n/en/starters"
import type { ScreenProps } from "@/navigators"

import { useStartProgram } from "./useStartProgram"

export function StartProgramScreen({
  navigation,
  route,
}: ScreenProps<"StartProgram">): ReactElement {
  const type = route.params?.type ?? "training"
  const start = useStartProgram()
  const word = useUpload(api.programs.readOutline, {
    onDone: (outline) => start.fromOutline(outline, type),
  })
  const words = (way: "blank" | "paste" | "word" | "copy") => t(`programs.start.${way}`)

  return (
    <Screen title={t("programs.start.title")}>
      <UploadProgress upload={word} />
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
          {...words("word")}
          needsConnection
          onPress={word.choose}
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
