import { KeyboardAvoidingView, ScrollView } from "react-native";
import { HeroStatusBar } from "../../components/home/HeroStatusBar";
import { HomeSearch } from "../../components/home/HomeSearch";
import { layout } from "../../components/layout";
import { useCategoriesQuery } from "../../hooks/use-catalogue";
import { useFinderPreload } from "../../hooks/use-finder-preload";
import { usePullToRefresh } from "../../hooks/use-pull-to-refresh";
import { useAppTheme } from "../../lib/theme";

export default function HomeRoute() {
  const { colors } = useAppTheme();
  const refreshControl = usePullToRefresh(useCategoriesQuery().refetch);
  useFinderPreload();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[layout.fill, { backgroundColor: colors.background }]}
    >
      <HeroStatusBar />
      <ScrollView keyboardShouldPersistTaps="handled" refreshControl={refreshControl}>
        <HomeSearch />
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
