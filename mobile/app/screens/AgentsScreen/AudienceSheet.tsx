import { type Agent, ASSIGNABLE_STATUSES } from "@field-agency/core"
import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs"
import { type ReactElement, useContext } from "react"
import { Modal } from "react-native"

import { CoveredContext, Screen } from "@/components"
import { t } from "@/i18n"

import type { PickerProps } from "./AgentPicker"
import { AudiencePicker } from "./AudiencePicker"

/** Why an agent cannot be given new work, if they cannot. */
export const whyUnassignable = ({ status }: Agent): string | undefined =>
  ASSIGNABLE_STATUSES.includes(status) ? undefined : t(`agents.status.${status}`)

export interface AudienceSheetProps extends PickerProps {
  title: string
  /** Done and Back alike, so that no pick is lost. */
  onClose(): void
}

/** The picker over a form, for as long as it is rendered. */
export function AudienceSheet({ title, onClose, ...picker }: AudienceSheetProps): ReactElement {
  const covered = useContext(CoveredContext)
  return (
    <Modal
      visible={!covered}
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      {/* It covers the tab bar, so it must keep clear of the home bar itself. */}
      <BottomTabBarHeightContext value={undefined}>
        <Screen
          preset="fixed"
          title={title}
          onBack={onClose}
          mainAction={{ label: t("common.done"), onPress: onClose }}
        >
          <AudiencePicker unavailable={whyUnassignable} {...picker} />
        </Screen>
      </BottomTabBarHeightContext>
    </Modal>
  )
}
