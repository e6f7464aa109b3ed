import type { ReactElement, ReactNode } from "react"

import type { ConnectionProps } from "@/hooks/useOnline"
import type { FormStatus } from "@/hooks/useSchemaForm"
import { t } from "@/i18n"

import { Banner } from "./Banner"
import { Button } from "./Button"
import { Screen, type ScreenProps } from "./Screen"

interface FormScreenProps extends Omit<ScreenProps, "footer">, ConnectionProps {
  form: FormStatus
  submitLabel?: string
  onSubmit(): void
  /** Further buttons, under the main one. */
  secondary?: ReactNode
}

/** A form's fields over its submit button. A failure that belongs to no field shows above it. */
export function FormScreen({
  form,
  submitLabel = t("common.save"),
  onSubmit,
  secondary,
  needsConnection,
  ...screen
}: FormScreenProps): ReactElement {
  return (
    <Screen
      snug
      {...screen}
      footer={
        <>
          {!!form.problem && <Banner preset="error" message={form.problem} />}
          <Button
            submits
            preset="primary"
            label={submitLabel}
            loading={form.submitting}
            needsConnection={needsConnection}
            onPress={onSubmit}
          />
          {secondary}
        </>
      }
    />
  )
}
