import type { BottomTabBarProps } from "expo-router/js-tabs";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAppTheme } from "../lib/theme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const TABS = [
  { route: "index", label: "find", icon: "search" },
  { route: "guide", label: "guide", icon: "book-open-text" },
  { route: "my-points", label: "myPoints", icon: "map-pinned" },
  { route: "company", label: "company", icon: "truck" },
  { route: "more", label: "more", icon: "ellipsis" },
] as const;

// As in the platforms' own tab bars, labels grow only a little, so that all of them fit.
const LABEL_MAX_SCALE = 1.15;

/** The stock bar gives each tab the same width, which cuts "Meus pontos" on a small phone. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors, tones } = useAppTheme();
  const ground = {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    paddingBottom: insets.bottom,
  };

  return (
    <View role="tablist" style={[styles.bar, ground]}>
      {TABS.map(({ route, label, icon }) => {
        const selected = state.routes[state.index]?.name === route;
        const tone = selected ? "brand" : "neutral";
        return (
          <Touchable
            key={route}
            role="tab"
            aria-selected={selected}
            onPress={() => navigation.navigate(route)}
            style={styles.tab}
          >
            <View
              style={[
                styles.pill,
                { backgroundColor: selected ? tones.brand.soft : colors.surface },
              ]}
            >
              <Icon name={icon} size={22} tone={tone} />
            </View>
            <Text
              strong={selected}
              tone={tone}
              maxFontSizeMultiplier={LABEL_MAX_SCALE}
              style={styles.label}
            >
              {t(`common.tabs.${label}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flexGrow: 1, alignItems: "center", gap: 2, paddingVertical: 8 },
  pill: { alignItems: "center", justifyContent: "center", width: 52, height: 30, borderRadius: 16 },
  label: { fontSize: 12, lineHeight: 16 },
});
