import { StyleSheet, View } from "react-native";
import type { IconName } from "../lib/icons";
import type { Tone } from "../lib/theme";
import { Icon } from "./Icon";
import { layout } from "./layout";
import { Text } from "./Text";

/** A line of text led by an icon. */
export function Fact({ icon, text, tone }: { icon: IconName; text: string; tone?: Tone }) {
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={18} tone={tone} />
      <Text tone={tone} style={layout.fill}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ fact: { flexDirection: "row", gap: 8 } });
