import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { loadItemSearch } from "../../hooks/use-item-search";
import { useAppTheme } from "../../lib/theme";
import { SearchBox } from "../SearchBox";
import { SearchResults } from "./SearchResults";
import { Wordmark } from "./Wordmark";

export function HomeSearch() {
  const { t } = useTranslation();
  const { hero } = useAppTheme().colors;
  const [query, setQuery] = useState("");
  return (
    <>
      <View style={[styles.hero, { backgroundColor: hero }]}>
        <Wordmark />
        <SearchBox
          label={t("home.search")}
          value={query}
          onChangeText={setQuery}
          onFocus={loadItemSearch}
        />
      </View>
      <View style={styles.content}>
        <SearchResults query={query.trim()} />
      </View>
    </>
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
  content: { gap: 16, padding: 16 },
});
