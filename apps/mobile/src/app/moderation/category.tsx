import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { WithRecord } from "../../components/form/WithRecord";
import { CategoryForm } from "../../components/moderation/CategoryForm";
import { useCategoriesQuery } from "../../hooks/use-catalogue";

export default function CategoryEditorRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id?: string }>();
  return (
    <WithRecord title={t("moderation.editCategory")} query={useCategoriesQuery()}>
      {(categories) => (
        <CategoryForm category={categories.find((category) => category.id === id)} />
      )}
    </WithRecord>
  );
}
