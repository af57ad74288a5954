import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Finder } from "../../hooks/use-finder";
import { useMapFocus } from "../../hooks/use-map-focus";
import { firstView, suggest, type Listing } from "../../lib/listings";
import { TOUCH_TARGET, useAppTheme } from "../../lib/theme";
import { showFailure } from "../../lib/toast";
import { IconButton } from "../Button";
import { AddPointButton } from "../contribute/AddPointButton";
import { layout } from "../layout";
import { PointsMap } from "../map/PointsMap";
import { PointCard } from "../point/PointCard";
import { FinderNotices } from "./FinderNotices";
import { GuidanceStrip } from "./GuidanceStrip";
import { LookAlikes } from "./LookAlikes";
import { NoPoints } from "./NoPoints";
import { OtherOptions } from "./OtherOptions";

/** The map lies behind the whole screen. The space between the controls and the foot shows it. */
export function FinderMap({ finder }: { finder: Finder }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const safeBottom = useSafeAreaInsets().bottom;
  const { category, points, listings, origin, locate } = finder;
  const [top, setTop] = useState(0);
  const [bottom, setBottom] = useState(0);
  // The screen is built ahead of the first tap, but a map is too costly to start on a guess.
  const [seen, setSeen] = useState(finder.focused);
  if (finder.focused && !seen) setSeen(true);
  const inset = useMemo(() => ({ top, bottom, right: TOUCH_TARGET }), [top, bottom]);
  const { focus, setFocus, noteTouch, refit } = useMapFocus(points, origin);

  function measureFoot({ nativeEvent: { layout: foot } }: LayoutChangeEvent) {
    // A screen that another one covers measures as nothing.
    if (foot.height === 0 || foot.height === bottom) return;
    setBottom(foot.height);
    refit();
  }

  async function goToMe() {
    const found = await locate();
    if (found) setFocus(firstView(points, found));
    else showFailure(t("finder.locationOff"));
  }

  return (
    <>
      {seen && bottom > 0 && (
        <PointsMap
          listings={listings}
          group={category.group}
          origin={origin}
          inset={inset}
          focus={focus}
          onFocus={setFocus}
          onTouch={noteTouch}
        />
      )}
      <View
        style={[styles.clearing, layout.floating]}
        onLayout={({ nativeEvent }) => setTop(nativeEvent.layout.y)}
      >
        <IconButton
          raised
          icon="locate-fixed"
          tone="brand"
          label={t("finder.myLocation")}
          onPress={goToMe}
        />
        <AddPointButton round categoryId={category.id} />
      </View>
      <ScrollView
        style={[
          styles.foot,
          { backgroundColor: colors.background, borderColor: colors.outlineVariant },
        ]}
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.cards, { paddingBottom: safeBottom + 8 }]}
        onLayout={measureFoot}
      >
        <FinderNotices finder={finder} />
        {finder.far && <OtherOptions category={category} far />}
        <GuidanceStrip category={category} />
        <LookAlikes categoryId={category.id} />
        <Suggestion finder={finder} />
      </ScrollView>
    </>
  );
}

function Suggestion({ finder }: { finder: Finder }) {
  const { t } = useTranslation();
  const listing = suggest(finder.listings);
  if (!listing) return <NoPoints finder={finder} skeletonCards={1} />;

  const caption = t(`finder.${whySuggested(listing, finder)}`);
  return <PointCard listing={listing} group={finder.category.group} caption={caption} />;
}

function whySuggested(listing: Listing, { listings, origin }: Finder) {
  if (listing.state.status === "closed") return "nextToOpen";
  if (!origin) return "suggested";
  return listing === listings[0] ? "nearest" : "nearerClosed";
}

const styles = StyleSheet.create({
  clearing: {
    flex: 1,
    alignItems: "flex-end",
    justifyContent: "flex-end",
    gap: 8,
    paddingHorizontal: 8,
    paddingBottom: 8,
  },
  foot: {
    flexGrow: 0,
    maxHeight: "55%",
    margin: -1,
    borderWidth: 1,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
  },
  cards: { gap: 8, padding: 8 },
});
