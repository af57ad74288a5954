import type { CategoryContent } from "@ondeixo/contract";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { useCategoryText } from "../../hooks/use-language";
import { iconOf } from "../../lib/icons";
import { IconDisc } from "../Icon";
import { layout } from "../layout";
import { Section } from "../Section";
import { Text } from "../Text";
import { Touchable } from "../Touchable";

/** What households have most often comes first, so that it shows without scrolling. */
const COMMONEST = ["batteries", "medicines", "lamps"];
const rank = ({ id }: CategoryContent) =>
  COMMONEST.includes(id) ? COMMONEST.indexOf(id) : COMMONEST.length;

export function HazardShortcuts({ categories }: { categories: CategoryContent[] }) {
  const { t } = useTranslation();
  const textOf = useCategoryText();
  const { fontScale } = useWindowDimensions();
  const hazardous = categories
    .filter(({ group }) => group === "hazardous")
    .sort((a, b) => rank(a) - rank(b));

  return (
    <Section title={t("home.shortcuts")}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.bleed}
        contentContainerStyle={styles.row}
      >
        {hazardous.map((category) => (
          <Touchable
            key={category.id}
            onPress={() => router.navigate(`/categories/${category.id}`)}
            style={[styles.shortcut, { width: 76 * fontScale }]}
          >
            <IconDisc name={iconOf(category)} tone="hazardous" size={56} />
            <Text variant="labelMedium" style={layout.centred}>
              {textOf(category).name}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  bleed: { marginHorizontal: -16, marginBottom: -8 },
  row: { paddingHorizontal: 8 },
  shortcut: { alignItems: "center", gap: 4 },
});
