import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAppTheme } from "../../lib/theme";

/** Carries the hero's green behind the clock, and keeps scrolled content out from under it. */
export function HeroStatusBar() {
  const { top } = useSafeAreaInsets();
  const { hero } = useAppTheme().colors;
  const focused = useIsFocused();
  return (
    <View style={{ height: top, backgroundColor: hero }}>
      {focused && <StatusBar style="light" />}
    </View>
  );
}
