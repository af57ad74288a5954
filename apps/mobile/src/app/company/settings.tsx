import { useTranslation } from "react-i18next";
import { SignedInOnly } from "../../components/account/SignedInOnly";
import { ReportCard } from "../../components/company/ReportCard";
import { Team } from "../../components/company/Team";
import { Loaded } from "../../components/Loaded";
import { RemoveButton } from "../../components/RemoveButton";
import { Screen } from "../../components/Screen";
import { Heading, Text } from "../../components/Text";
import { useUser } from "../../hooks/use-account";
import { useCompany } from "../../hooks/use-company";
import { useGoBack } from "../../hooks/use-go-back";

export default function CompanySettingsRoute() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const query = useCompany();
  const isManager = useUser()?.company_role === "manager";
  const exit = t(isManager ? "company.deletion" : "company.leaving", { returnObjects: true });

  return (
    <SignedInOnly>
      <Screen title={t("company.settings")} onRefresh={query.refetch}>
        <Loaded query={query}>
          {(company) => (
            <>
              <Heading variant="headlineSmall">{company.name}</Heading>
              {isManager ? (
                <ReportCard company={company} />
              ) : (
                <Text variant="bodyLarge" tone="neutral">
                  {t("company.operatorNote")}
                </Text>
              )}
              {isManager && <Team />}
              <RemoveButton
                {...exit}
                icon={isManager ? "trash-2" : "log-out"}
                path={isManager ? "/company" : "/company/membership"}
                onRemoved={goBack}
              />
            </>
          )}
        </Loaded>
      </Screen>
    </SignedInOnly>
  );
}
