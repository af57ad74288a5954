import type { Category } from "@ondeixo/contract";
import { router } from "expo-router";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import { useCategoriesQuery } from "../../hooks/use-catalogue";
import { useCategoryText } from "../../hooks/use-language";
import { iconOf } from "../../lib/icons";
import { Card } from "../Card";
import { CategoryGroups } from "../category/CategoryGroups";
import { Icon } from "../Icon";
import { SavedDataNotice } from "../OfflineNotice";
import { RetryCard } from "../RetryCard";
import { Skeleton } from "../Skeleton";
import { Text } from "../Text";
import { HazardShortcuts } from "./HazardShortcuts";

/** Two tiles abreast need this much width for "Eletrodomésticos", at the usual text size. */
const TWO_COLUMN_WIDTH = 320;

export const CategoryGrid = memo(function CategoryGrid() {
  const { t } = useTranslation();
  const query = useCategoriesQuery();
  if (query.isPending) return <Skeleton />;
  if (!query.data?.length)
    return <RetryCard title={t("home.empty")} hint={t("home.emptyHint")} onRetry={query.refetch} />;

  return (
    <>
      <SavedDataNotice query={query} />
      <HazardShortcuts categories={query.data} />
      <CategoryGroups categories={query.data}>
        {(members) => (
          <View style={styles.grid}>
            {members.map((category) => (
              <Tile key={category.id} category={category} />
            ))}
          </View>
        )}
      </CategoryGroups>
    </>
  );
});

function Tile({ category }: { category: Category }) {
  const { t } = useTranslation();
  const { name } = useCategoryText()(category);
  const { width, fontScale } = useWindowDimensions();
  const flexBasis = width / fontScale < TWO_COLUMN_WIDTH ? "100%" : "40%";
  const count = t("finder.points", { count: category.point_count });

  return (
    <Card
      tone={category.group}
      aria-label={`${name}, ${count}`}
      onPress={() => router.navigate(`/categories/${category.id}`)}
      style={[styles.tile, { flexBasis }]}
    >
      <Icon name={iconOf(category)} size={28} tone={category.group} />
      <View>
        <Text variant="labelLarge" style={styles.name}>
          {name}
        </Text>
        <Text variant="bodySmall" tone={category.group}>
          {count}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  tile: { flexGrow: 1, padding: 12 },
  name: { marginRight: -8 },
});
