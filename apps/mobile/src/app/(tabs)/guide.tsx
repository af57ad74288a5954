import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { RowsCard } from "../../components/Card";
import { CategoryGroups, HAZARDOUS_FIRST } from "../../components/category/CategoryGroups";
import { CategoryRow } from "../../components/category/CategoryRow";
import { Screen } from "../../components/Screen";
import { useCategories } from "../../hooks/use-catalogue";

export default function GuideRoute() {
  const { t } = useTranslation();
  const categories = useCategories();
  return (
    <Screen tab title={t("guide.title")}>
      <CategoryGroups categories={categories} order={HAZARDOUS_FIRST}>
        {(members) => (
          <RowsCard>
            {members.map((category) => (
              <CategoryRow
                key={category.id}
                category={category}
                onPress={() => router.push(`/guide/${category.id}`)}
              />
            ))}
          </RowsCard>
        )}
      </CategoryGroups>
    </Screen>
  );
}
