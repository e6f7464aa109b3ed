import type { ReactElement, ReactNode } from "react"

import { type Space, spacing } from "@/theme"

import { Button, type ButtonProps } from "./Button"
import { Column, Row } from "./Layout"
import { Subheading } from "./Text"

interface SectionProps {
  title: string
  action?: ButtonProps | false
  /** Between the children; rows want `none`. */
  gap?: Space
  children: ReactNode
}

export function Section({ title, action, gap = "xs", children }: SectionProps): ReactElement {
  return (
    <Column gap={action ? "none" : "xs"}>
      <Row style={action && $flush}>
        <Subheading preset="overline" tone="dim" fill>
          {title}
        </Subheading>
        {action && <Button preset="quiet" {...action} />}
      </Row>
      <Column gap={gap}>{children}</Column>
    </Column>
  )
}

// Cancels the button's padding, so that its label lines up with the gutter.
const $flush = { marginRight: -spacing.sm }
