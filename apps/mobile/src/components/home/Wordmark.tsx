import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAppTheme } from "../../lib/theme";
import { Mark } from "../brand/Mark";
import { layout } from "../layout";
import { Heading, Text } from "../Text";

export const Wordmark = memo(function Wordmark() {
  const { t } = useTranslation();
  const { hero, onHero } = useAppTheme().colors;
  return (
    <View style={layout.row}>
      <Mark size={52} color={onHero} ground={hero} />
      <View style={layout.fill}>
        <Heading level={1} variant="headlineMedium" color={onHero}>
          Ondeixo
        </Heading>
        <Text color={onHero}>{t("home.tagline")}</Text>
      </View>
    </View>
  );
});
