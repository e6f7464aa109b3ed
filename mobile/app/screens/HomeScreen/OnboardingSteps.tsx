import type { ReactElement } from "react"

import { Column, MenuCard } from "@/components/basics"
import { t } from "@/i18n"
import { useAppNavigation } from "@/navigators"
import { LinkWarning } from "@/screens/RoundScreen/LinkWarning"

import type { HomeProps } from "./types"

/** A new agency's first steps, and the ways into onboarding that apply just now. */
export function OnboardingSteps({ dashboard, filter: { groupId } }: HomeProps): ReactElement {
  const { agents, expiringDocuments, checklistFiles, programCount } = dashboard
  const navigation = useAppNavigation()
  return (
    <Column gap="xs">
      {agents.total === 0 && !groupId && (
        <>
          <LinkWarning />
          <MenuCard
            icon="person-add-outline"
            label={t("home.noAgents")}
            detail={t("home.noAgentsDetail")}
            onPress={() => navigation.navigate("AddAgent")}
          />
          <MenuCard
            icon="cloud-upload-outline"
            label={t("roster.title")}
            detail={t("home.importDetail")}
            onPress={() => navigation.navigate("ImportAgents")}
          />
        </>
      )}
      {agents.total > 0 && (
        <MenuCard
          icon="hourglass-outline"
          label={t("stuck.title")}
          detail={t(groupId ? "home.opensAll" : "home.stuckDetail")}
          onPress={() => navigation.navigate("Stuck")}
        />
      )}
      {expiringDocuments > 0 && (
        <MenuCard
          icon="warning-outline"
          label={t("home.expiring")}
          detail={t("agents.count", { count: expiringDocuments })}
          onPress={() => navigation.navigate("Agents", { expiring: true, groupId })}
        />
      )}
      {checklistFiles === 0 && (
        <MenuCard
          icon="checkbox-outline"
          label={t("home.noChecklist")}
          detail={t("home.noChecklistDetail")}
          onPress={() => navigation.navigate("Checklist")}
        />
      )}
      {programCount === 0 && (
        <MenuCard
          icon="school-outline"
          label={t("home.noPrograms")}
          detail={t("home.noProgramsDetail")}
          onPress={() => navigation.navigate("StartProgram")}
        />
      )}
    </Column>
  )
}
