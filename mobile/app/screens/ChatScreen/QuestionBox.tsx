import { LIMITS } from "@field-agency/core"
import { type ReactElement, useState } from "react"
import { View, type ViewStyle } from "react-native"

import { Icon, InputBox, Touchable } from "@/components"
import { t } from "@/i18n"
import { $centre, radius, spacing, useColors } from "@/theme"

export function QuestionBox({ onAsk }: { onAsk(question: string): void }): ReactElement {
  const colors = useColors()
  const [typed, setTyped] = useState("")
  const question = typed.trim()

  function send(): void {
    if (!question) return
    onAsk(question)
    setTyped("")
  }

  return (
    <InputBox
      label={t("chat.ask")}
      placeholder={t("chat.ask")}
      value={typed}
      onChange={setTyped}
      maxLength={LIMITS.questionLength}
      enterKeyHint="send"
      // The field keeps its focus for the next question. A browser knows only this older prop.
      blurOnSubmit={false}
      onSubmitEditing={send}
      boxStyle={$box}
      after={
        <Touchable
          filled
          aria-label={t("chat.send")}
          disabled={!question}
          onPress={send}
          style={$centre}
        >
          <View
            style={[$centre, $disc, { backgroundColor: question ? colors.text : colors.border }]}
          >
            <Icon name="arrow-up" size={18} tone={question ? "inverse" : "dim"} />
          </View>
        </Touchable>
      }
    />
  )
}

const $box: ViewStyle = {
  marginHorizontal: spacing.md,
  marginBottom: spacing.sm,
  paddingRight: spacing.hair,
  borderRadius: radius.chat,
}
const $disc: ViewStyle = { width: 32, height: 32, borderRadius: 16 }
