import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useCategories } from "../../hooks/use-catalogue";
import { CategoryChip } from "../category/CategoryChip";
import { CategoryGroups, HAZARDOUS_FIRST } from "../category/CategoryGroups";
import { layout } from "../layout";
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
      <CategoryGroups categories={categories} order={HAZARDOUS_FIRST}>
        {(members) => (
          <View style={layout.wrap}>
            {members.map((category) => (
              <CategoryChip
                key={category.id}
                role="radio"
                category={category}
                checked={category.id === chosenId}
                onPress={() => choose(category.id)}
              />
            ))}
          </View>
        )}
      </CategoryGroups>
    </Sheet>
  );
}
