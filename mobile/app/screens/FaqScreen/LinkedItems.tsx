import { LIMITS, type LinkedItem } from "@field-agency/core"
import { type ReactElement, useState } from "react"

import { addAction, ListRow, removeAction, Section, Text } from "@/components"
import { t } from "@/i18n"
import { ITEM_ICONS } from "@/screens/ToolkitScreen/ItemRow"
import { ToolkitPicker } from "@/screens/ToolkitScreen/ToolkitPicker"

interface LinkedItemsProps {
  items: LinkedItem[]
  onChange(items: LinkedItem[]): void
}

export function LinkedItems({ items, onChange }: LinkedItemsProps): ReactElement {
  const [picking, setPicking] = useState(false)
  const without = (id: string): LinkedItem[] => items.filter((item) => item.id !== id)
  return (
    <Section
      title={t("faq.items")}
      gap="none"
      action={
        items.length < LIMITS.itemsPerAnswer && addAction(t("faq.link"), () => setPicking(true))
      }
    >
      {items.length === 0 && <Text tone="dim">{t("faq.noItems")}</Text>}
      {items.map(({ id, title, kind }) => (
        <ListRow
          key={id}
          flush
          icon={ITEM_ICONS[kind]}
          title={title}
          action={removeAction(t("faq.unlink", { title }), () => onChange(without(id)))}
        />
      ))}
      {picking && (
        <ToolkitPicker
          onClose={() => setPicking(false)}
          onPick={({ id, title, kind }) => {
            onChange([...without(id), { id, title, kind }])
            setPicking(false)
          }}
        />
      )}
    </Section>
  )
}
