import { StyleSheet, View } from "react-native";
import { useCategories } from "../../hooks/use-catalogue";
import { useCategoryText } from "../../hooks/use-language";
import { iconOf } from "../../lib/icons";
import { useAppTheme } from "../../lib/theme";
import { Icon } from "../Icon";
import { layout } from "../layout";
import { Text } from "../Text";

/** The categories that something takes, as small chips that are only read. */
export function CategoryTags({ ids }: { ids: string[] }) {
  const { tones } = useAppTheme();
  const textOf = useCategoryText();
  const categories = useCategories().filter(({ id }) => ids.includes(id));
  return (
    <View style={layout.wrap}>
      {categories.map((category) => (
        <View
          key={category.id}
          style={[styles.tag, { backgroundColor: tones[category.group].soft }]}
        >
          <Icon name={iconOf(category)} size={16} tone={category.group} />
          <Text variant="labelMedium" tone={category.group} style={layout.shrink}>
            {textOf(category).name}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    maxWidth: "100%",
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: 20,
  },
});
