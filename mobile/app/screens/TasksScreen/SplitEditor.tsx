import { LIMITS, splitEvenly, sumOfShares, withWholeShare } from "@field-agency/core"
import { randomUUID } from "expo-crypto"
import { type ReactElement, useState } from "react"
import { View } from "react-native"

import {
  Banner,
  Button,
  Caption,
  ClearButton,
  Column,
  InputBox,
  Row,
  Section,
  StatusText,
  Text,
} from "@/components"
import { useToast } from "@/hooks"
import { t } from "@/i18n"
import { AudienceSheet } from "@/screens/AgentsScreen/AudienceSheet"

import { quantityError, readShares, type TypedShare } from "./typedTask"
import { useAssignees } from "./useAssignees"

interface SplitEditorProps {
  total: number | null
  shares: TypedShare[]
  onChange(shares: TypedShare[]): void
  invalid: boolean
}

export function SplitEditor({ total, shares, onChange, invalid }: SplitEditorProps): ReactElement {
  const toast = useToast()
  const [shown, setShown] = useState<number>(LIMITS.pageSize)
  const picking = useAssignees((agents) => {
    const existing = new Map(shares.map((share) => [share.agentId, share]))
    onChange([
      ...shares.filter(({ agentId }) => !agentId),
      ...agents.map(
        ({ id, ...names }) =>
          existing.get(id) ?? { id: randomUUID(), agentId: id, ...names, qty: "" },
      ),
    ])
  })
  const given = sumOfShares(withWholeShare(total, readShares(shares)).filter(({ qty }) => qty))

  function even(whole: number): void {
    if (whole < shares.length)
      return void toast(t("tasks.tooFew", { count: shares.length }), {
        icon: "alert-circle-outline",
      })
    const parts = splitEvenly(whole, shares.length)
    onChange(shares.map((share, at) => ({ ...share, qty: String(parts[at]) })))
  }

  return (
    <Section
      title={t("tasks.assignTo")}
      action={{
        icon: "people-outline",
        label: t("tasks.pick"),
        loading: picking.pending,
        onPress: () => picking.open(shares.flatMap(({ agentId }) => agentId ?? [])),
      }}
    >
      {shares.length === 0 && <Text tone="dim">{t("tasks.noShares")}</Text>}
      {picking.leftOut > 0 && (
        <Banner message={t("agents.picker.leftOut", { count: picking.leftOut })} />
      )}
      {!!total && shares.length > 0 && (
        <Row>
          <StatusText tone="dim" fill>
            {t("tasks.given", { given, total })}
          </StatusText>
          {shares.length > 1 && (
            <Button compact label={t("tasks.splitEvenly")} onPress={() => even(total)} />
          )}
        </Row>
      )}
      {shares.slice(0, shown).map((share) => (
        <Row key={share.id}>
          <Column fill gap="none">
            <Text numberOfLines={2}>{share.name}</Text>
            {!!share.codeOrPhone && <Caption>{share.codeOrPhone}</Caption>}
          </Column>
          <View style={$quantity}>
            <InputBox
              label={t("tasks.field.qty", { name: share.name })}
              inputMode="numeric"
              placeholder={t(total && shares.length === 1 ? "common.all" : "tasks.quantity")}
              value={share.qty}
              invalid={invalid && (!!quantityError(share) || (!!total && !share.qty))}
              onChange={(qty) =>
                onChange(shares.map((one) => (one === share ? { ...one, qty } : one)))
              }
            />
          </View>
          <ClearButton
            label={t("payouts.removeLine", { name: share.name })}
            onPress={() => onChange(shares.filter((one) => one !== share))}
          />
        </Row>
      ))}
      {shown < shares.length && (
        <Button preset="quiet" label={t("tasks.more")} onPress={() => setShown(shown * 2)} />
      )}
      {picking.sheet && <AudienceSheet {...picking.sheet} />}
    </Section>
  )
}

const $quantity = { width: 112 }
