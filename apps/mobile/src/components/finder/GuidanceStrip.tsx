import type { CategoryContent } from "@ondeixo/contract";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useCategoryText } from "../../hooks/use-language";
import { Card } from "../Card";
import { Icon } from "../Icon";
import { layout } from "../layout";
import { Text } from "../Text";

export function GuidanceStrip({ category }: { category: CategoryContent }) {
  const { t } = useTranslation();
  const { tip } = useCategoryText()(category);
  const tone = category.group;
  return (
    <Card
      tone={tone}
      aria-label={`${t("finder.guidance")}: ${tip}`}
      onPress={() => router.navigate(`/guide/${category.id}`)}
      style={styles.strip}
    >
      <Icon name="book-open-text" tone={tone} />
      <Text strong tone={tone} style={layout.fill}>
        {tip || t("finder.guidance")}
      </Text>
      <Icon name="chevron-right" tone={tone} />
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row", alignItems: "center", paddingHorizontal: 12, paddingVertical: 8 },
});
