import { type ReactElement, useMemo } from "react"

import { Markdown } from "@/components"
import { t } from "@/i18n"
import { useAppNavigation } from "@/navigators"

/** A module's text as the agent gets it. */
export function LessonText({ text }: { text: string }): ReactElement {
  const navigation = useAppNavigation()
  const lesson = useMemo(
    () => ({
      onEnlarge: (fileKey: string) =>
        navigation.navigate("File", { fileKey, title: t("files.picture.title") }),
    }),
    [navigation],
  )
  return <Markdown text={text} lesson={lesson} />
}
