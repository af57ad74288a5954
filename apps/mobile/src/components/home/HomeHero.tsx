import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAppTheme } from "../../lib/theme";
import { Mark } from "../brand/Mark";
import { layout } from "../layout";
import { Heading, Text } from "../Text";

export function HomeHero({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { hero, onHero } = useAppTheme().colors;
  return (
    <View style={[styles.hero, { backgroundColor: hero }]}>
      <View style={layout.row}>
        <Mark size={52} color={onHero} ground={hero} />
        <View style={layout.fill}>
          <Heading level={1} variant="headlineMedium" color={onHero}>
            Ondeixo
          </Heading>
          <Text color={onHero}>{t("home.tagline")}</Text>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: 16,
    padding: 16,
    paddingTop: 24,
    borderBottomLeftRadius: 32,
    borderBottomRightRadius: 32,
  },
});
