import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { CategoryGrid } from "../../components/home/CategoryGrid";
import { HeroStatusBar } from "../../components/home/HeroStatusBar";
import { HomeHero } from "../../components/home/HomeHero";
import { SearchResults } from "../../components/home/SearchResults";
import { layout } from "../../components/layout";
import { SearchBox } from "../../components/SearchBox";
import { useCategoriesQuery } from "../../hooks/use-catalogue";
import { useFinderPreload } from "../../hooks/use-finder-preload";
import { usePullToRefresh } from "../../hooks/use-pull-to-refresh";
import { useAppTheme } from "../../lib/theme";

export default function HomeRoute() {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [query, setQuery] = useState("");
  const refreshControl = usePullToRefresh(useCategoriesQuery().refetch);
  useFinderPreload();

  return (
    <View style={[layout.fill, { backgroundColor: colors.background }]}>
      <HeroStatusBar />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        refreshControl={refreshControl}
      >
        <HomeHero>
          <SearchBox label={t("home.search")} value={query} onChangeText={setQuery} />
        </HomeHero>
        <View style={styles.content}>
          {query.trim() ? <SearchResults query={query} /> : <CategoryGrid />}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({ content: { gap: 16, padding: 16 } });
