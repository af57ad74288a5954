import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { version } from "../../../package.json";
import { AccountCard } from "../../components/account/AccountCard";
import { RowsCard } from "../../components/Card";
import { layout } from "../../components/layout";
import { Row } from "../../components/Row";
import { Screen } from "../../components/Screen";
import { Section } from "../../components/Section";
import { LanguageChoice } from "../../components/settings/LanguageChoice";
import { Text } from "../../components/Text";

export default function MoreRoute() {
  const { t } = useTranslation();
  return (
    <Screen tab title={t("settings.title")}>
      <AccountCard />
      <LanguageChoice />
      <Section title={t("settings.about")}>
        <RowsCard>
          <Row
            icon="shield-check"
            title={t("settings.privacy")}
            onPress={() => router.navigate("/privacy")}
          />
          <Row
            icon="info"
            title={t("settings.credits")}
            onPress={() => router.navigate("/credits")}
          />
        </RowsCard>
      </Section>
      <Text variant="bodySmall" tone="neutral" style={layout.centred}>
        {t("settings.version", { version })}
      </Text>
    </Screen>
  );
}
