import { useTranslation } from "react-i18next";
import { SignInPrompt } from "../../components/account/SignInPrompt";
import { CreateCompany, JoinCompany } from "../../components/company/CompanyStart";
import { Dashboard } from "../../components/company/Dashboard";
import { Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import { useUser } from "../../hooks/use-account";

export default function CompanyRoute() {
  const { t } = useTranslation();
  const user = useUser();
  if (user?.company_id) return <Dashboard isManager={user.company_role === "manager"} />;

  return (
    <Screen tab title={t("common.tabs.company")}>
      {user ? (
        <>
          <Text variant="bodyLarge" tone="neutral">
            {t("company.purpose")}
          </Text>
          <JoinCompany />
          <CreateCompany />
        </>
      ) : (
        <SignInPrompt icon="truck" title={t("company.invitation")} hint={t("company.purpose")} />
      )}
    </Screen>
  );
}
