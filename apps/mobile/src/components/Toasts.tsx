import { StyleSheet, View } from "react-native";
import FlashMessage, { type MessageComponentProps } from "react-native-flash-message";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, useAppTheme } from "../lib/theme";
import { Icon } from "./Icon";
import { layout } from "./layout";
import { Text } from "./Text";

const BELOW_HEADER = 64;

export function Toasts() {
  return (
    <View style={styles.layer}>
      {/* When animated, it drops a message that arrives while the last one is leaving. */}
      <FlashMessage position="top" animated={false} MessageComponent={Toast} />
    </View>
  );
}

function Toast({ message: { message, type } }: MessageComponentProps) {
  const { colors, tones } = useAppTheme();
  const { top } = useSafeAreaInsets();
  const failed = type === "danger";
  return (
    <View
      role="alert"
      style={[
        styles.toast,
        { marginTop: top + BELOW_HEADER, backgroundColor: tones[failed ? "danger" : "brand"].ink },
      ]}
    >
      <Icon name={failed ? "circle-alert" : "circle-check"} color={colors.onPrimary} />
      <Text variant="labelLarge" color={colors.onPrimary} style={layout.fill}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, pointerEvents: "none" },
  toast: { flexDirection: "row", gap: 8, marginHorizontal: 16, padding: 16, borderRadius: RADIUS },
});
