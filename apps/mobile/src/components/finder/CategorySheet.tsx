import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useCategories } from "../../hooks/use-catalogue";
import { CategoryChoices } from "../category/CategoryChoices";
import { Sheet } from "../Sheet";

export function CategorySheet({ chosenId, onClose }: { chosenId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const categories = useCategories();

  function choose(id: string) {
    router.setParams({ id });
    onClose();
  }

  return (
    <Sheet title={t("finder.chooseCategory")} onClose={onClose}>
      <CategoryChoices
        role="radio"
        categories={categories}
        chosenIds={[chosenId]}
        onPress={choose}
      />
    </Sheet>
  );
}
