import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Finder } from "../../hooks/use-finder";
import { useCategoryText } from "../../hooks/use-language";
import { iconOf } from "../../lib/icons";
import { goBack } from "../../lib/links";
import type { FinderView } from "../../lib/preferences";
import { dotted } from "../../lib/wording";
import { IconButton } from "../Button";
import { Card } from "../Card";
import { Chip } from "../Chip";
import { Icon } from "../Icon";
import { layout } from "../layout";
import { Segments } from "../Segments";
import { Text } from "../Text";
import { CategorySheet } from "./CategorySheet";

type FinderControlsProps = {
  finder: Finder;
  view: FinderView;
  onViewChange: (view: FinderView) => void;
};

const ICON_FROM_WIDTH = 340;
const VIEWS = ["map", "list"] as const;

export function FinderControls({ finder, view, onViewChange }: FinderControlsProps) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { category, place, openOnly, setOpenOnly } = finder;
  const { name } = useCategoryText()(category);
  const near =
    place && t("origin.near", { place: place.address ?? place.neighbourhood ?? place.city });
  const { width, fontScale } = useWindowDimensions();
  const roomy = width / fontScale >= ICON_FROM_WIDTH;
  const [choosing, setChoosing] = useState(false);

  return (
    <View style={[styles.controls, layout.floating, { paddingTop: top + 8 }]}>
      <View style={layout.row}>
        <IconButton raised icon="arrow-left" label={t("common.back")} onPress={goBack} />
        <Card
          aria-label={t("finder.changeCategory", { name: dotted(name, near) })}
          onPress={() => setChoosing(true)}
          style={styles.category}
        >
          {roomy && <Icon name={iconOf(category)} tone={category.group} size={22} />}
          <View style={layout.fill}>
            <Text variant="labelLarge" maxFontSizeMultiplier={1.5}>
              {name}
            </Text>
            {near && (
              <Text variant="bodySmall" tone="brand" numberOfLines={1}>
                {near}
              </Text>
            )}
          </View>
          <Icon name="chevron-down" />
        </Card>
        <IconButton
          raised
          icon="map-pin-search"
          label={t("origin.change")}
          onPress={() => router.navigate("/origin")}
        />
      </View>
      <View style={[layout.spread, layout.floating]}>
        <Chip
          icon="clock"
          label={t("finder.openNow")}
          checked={openOnly}
          onPress={() => setOpenOnly(!openOnly)}
        />
        <Segments
          label={t("finder.view")}
          options={VIEWS.map((value) => ({ value, label: t(`finder.${value}`) }))}
          value={view}
          onChange={onViewChange}
        />
      </View>
      {choosing && <CategorySheet chosenId={category.id} onClose={() => setChoosing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { zIndex: 1, gap: 8, paddingHorizontal: 16, paddingBottom: 8 },
  category: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    padding: 4,
    paddingLeft: 16,
    paddingRight: 8,
    borderRadius: 24,
    borderWidth: 1,
  },
});
