import { EMERGENCIES, type EmergencyId } from "@ondeixo/guide";
import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { RowsCard } from "../components/Card";
import { EmergencyCard } from "../components/emergency/EmergencyCard";
import { Row } from "../components/Row";
import { Screen } from "../components/Screen";
import { Section } from "../components/Section";
import { useLanguage } from "../hooks/use-language";

const IDS = Object.keys(EMERGENCIES) as EmergencyId[];

export default function EmergencyRoute() {
  const { t } = useTranslation();
  const language = useLanguage();
  const params = useLocalSearchParams<{ id?: string }>();
  const shown = IDS.find((id) => id === params.id) ?? "other";

  return (
    <Screen key={shown} title={t("guide.emergency")}>
      <EmergencyCard id={shown} />
      <Section title={t("guide.whatHappened")}>
        <RowsCard>
          {IDS.filter((id) => id !== shown).map((id) => (
            <Row
              key={id}
              title={EMERGENCIES[id].title[language]}
              onPress={() => router.setParams({ id })}
            />
          ))}
        </RowsCard>
      </Section>
    </Screen>
  );
}
