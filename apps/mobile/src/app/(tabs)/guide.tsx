import { GENERAL_ARTICLE } from "@ondeixo/guide";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { RowsCard } from "../../components/Card";
import { CategoryGroups, HAZARDOUS_FIRST } from "../../components/category/CategoryGroups";
import { CategoryRow } from "../../components/category/CategoryRow";
import { EmergencyButton } from "../../components/emergency/EmergencyButton";
import { AdviceList } from "../../components/guide/AdviceList";
import { Row } from "../../components/Row";
import { Screen } from "../../components/Screen";
import { Section } from "../../components/Section";
import { useCategories } from "../../hooks/use-catalogue";
import { useLanguage } from "../../hooks/use-language";

export default function GuideRoute() {
  const { t } = useTranslation();
  const language = useLanguage();
  const categories = useCategories();
  return (
    <Screen tab title={t("guide.title")} action={<EmergencyButton />}>
      <RowsCard>
        <Row
          icon="recycle"
          title={GENERAL_ARTICLE.title[language]}
          detail={GENERAL_ARTICLE.tip[language]}
          onPress={() => router.navigate("/basics")}
        />
      </RowsCard>
      <CategoryGroups categories={categories} order={HAZARDOUS_FIRST}>
        {(members) => (
          <RowsCard>
            {members.map((category) => (
              <CategoryRow
                key={category.id}
                category={category}
                onPress={() => router.navigate(`/guide/${category.id}`)}
              />
            ))}
          </RowsCard>
        )}
      </CategoryGroups>
      <Section title={t("guide.specialCases")}>
        <AdviceList />
      </Section>
    </Screen>
  );
}
