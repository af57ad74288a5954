import type { CategoryContent } from "@ondeixo/contract";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useCategoriesQuery } from "../../hooks/use-catalogue";
import { useChange } from "../../hooks/use-change";
import { useCategoryText } from "../../hooks/use-language";
import { nothing } from "../../lib/api/client";
import { Button, IconButton } from "../Button";
import { RowsCard } from "../Card";
import { CategoryGroups } from "../category/CategoryGroups";
import { layout } from "../layout";
import { Loaded } from "../Loaded";
import { Row } from "../Row";

export function CategoryManager() {
  const { t } = useTranslation();
  const textOf = useCategoryText();
  const query = useCategoriesQuery();

  const swap = useChange((api, [a, b]: [string, string]) => {
    const ids = query.data?.map(({ id }) => ({ [a]: b, [b]: a })[id] ?? id);
    return api.put("/category-order", nothing, { ids }).then(() => query.refetch());
  });

  function moveButton(
    category: CategoryContent,
    neighbour: CategoryContent | undefined,
    way: "up" | "down",
  ) {
    const label = t(`moderation.move.${way}`, { name: textOf(category).name });
    return (
      <IconButton
        icon={`arrow-${way}`}
        label={label}
        disabled={!neighbour || swap.isPending}
        onPress={() => neighbour && swap.mutate([category.id, neighbour.id])}
      />
    );
  }

  const rows = (members: CategoryContent[]) => (
    <RowsCard>
      {members.map((category, index) => (
        <View key={category.id} style={layout.snug}>
          {moveButton(category, members[index - 1], "up")}
          {moveButton(category, members[index + 1], "down")}
          <View style={layout.fill}>
            <Row
              title={textOf(category).name}
              onPress={() => router.navigate(`/moderation/category?id=${category.id}`)}
            />
          </View>
        </View>
      ))}
    </RowsCard>
  );

  return (
    <>
      <Button
        mode="tinted"
        icon="plus"
        label={t("moderation.addCategory")}
        onPress={() => router.navigate("/moderation/category")}
      />
      <Loaded query={query}>
        {(categories) => <CategoryGroups categories={categories}>{rows}</CategoryGroups>}
      </Loaded>
    </>
  );
}
