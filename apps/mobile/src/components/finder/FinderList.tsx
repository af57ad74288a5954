import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Finder } from "../../hooks/use-finder";
import { usePullToRefresh } from "../../hooks/use-pull-to-refresh";
import { dotted } from "../../lib/wording";
import { AddPointButton } from "../contribute/AddPointButton";
import { layout } from "../layout";
import { PointCard } from "../point/PointCard";
import { Text } from "../Text";
import { FinderNotices } from "./FinderNotices";
import { GuidanceStrip } from "./GuidanceStrip";
import { LookAlikes } from "./LookAlikes";
import { NoPoints } from "./NoPoints";
import { OtherOptions } from "./OtherOptions";

const SCREENFUL = 4;

export function FinderList({ finder }: { finder: Finder }) {
  const { bottom } = useSafeAreaInsets();
  const { category, listings, query, focused } = finder;
  const refreshControl = usePullToRefresh(query.refetch);
  const list = useRef<FlatList>(null);
  // The footer is Markdown, and would slow the first paint of a list whose end is out of sight.
  const [endReachedIn, setEndReachedIn] = useState<string>();
  const atEnd = listings.length <= SCREENFUL || endReachedIn === category.id;

  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [category.id]);

  return (
    <FlatList
      ref={list}
      data={listings}
      keyExtractor={({ point }) => point.id}
      renderItem={({ item }) => <PointCard listing={item} group={category.group} />}
      initialNumToRender={SCREENFUL}
      maxToRenderPerBatch={SCREENFUL}
      windowSize={focused ? 7 : 1}
      ListHeaderComponent={<ListHeader finder={finder} />}
      ListFooterComponent={atEnd ? <ListFooter finder={finder} /> : null}
      onEndReached={() => setEndReachedIn(category.id)}
      onEndReachedThreshold={2}
      ListEmptyComponent={<NoPoints finder={finder} />}
      onScrollBeginDrag={finder.sorting.hold}
      onScrollEndDrag={finder.sorting.release}
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, { paddingBottom: bottom + 24 }]}
    />
  );
}

/** Most points for furniture and appliances are disposal, so a donor reads that before the list. */
const optionsComeFirst = ({ far, category }: Finder) =>
  far || category.id === "furniture" || category.id === "appliances";

function ListHeader({ finder }: { finder: Finder }) {
  const { t } = useTranslation();
  const count = finder.listings.length;
  const byDistance =
    finder.listings[0]?.trip?.method === "road" ? "finder.quickestFirst" : "finder.nearestFirst";
  return (
    <View style={layout.stack}>
      <FinderNotices finder={finder} />
      {optionsComeFirst(finder) && <OtherOptions category={finder.category} far={finder.far} />}
      <GuidanceStrip category={finder.category} />
      <LookAlikes categoryId={finder.category.id} />
      {count > 0 && (
        <Text variant="labelMedium" tone="neutral" style={styles.count}>
          {dotted(t("finder.points", { count }), t(finder.origin ? byDistance : "finder.byName"))}
        </Text>
      )}
    </View>
  );
}

function ListFooter({ finder }: { finder: Finder }) {
  return (
    <View style={layout.stack}>
      {!optionsComeFirst(finder) && <OtherOptions category={finder.category} />}
      <AddPointButton mode="tinted" categoryId={finder.category.id} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: 8, paddingHorizontal: 16 },
  count: { marginTop: 8 },
});
