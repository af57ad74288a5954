import { StyleSheet, View } from "react-native";
import type { IconName } from "../lib/icons";
import { useAppTheme, type Tone } from "../lib/theme";
import { Icon } from "./Icon";
import { layout } from "./layout";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

type ChipProps = TouchableProps & {
  label: string;
  icon?: IconName;
  tone?: Tone;
  /** Makes the chip a switch. Without it, the chip is a tinted button. */
  checked?: boolean;
};

export function Chip({ label, icon, tone = "brand", checked, style, ...props }: ChipProps) {
  const { colors, tones } = useAppTheme();
  const { soft, ink } = tones[tone];
  const color = checked === false ? colors.onSurface : ink;
  const ground =
    checked === false
      ? { backgroundColor: colors.surface, borderColor: colors.outlineVariant }
      : { backgroundColor: soft, borderColor: checked ? ink : soft };
  const shownIcon = checked ? "check" : icon;

  return (
    <Touchable
      role={checked === undefined ? "button" : "checkbox"}
      aria-checked={checked}
      style={[styles.chip, ground, style]}
      {...props}
    >
      {shownIcon && <Icon name={shownIcon} size={18} color={color} />}
      <Text strong color={color} style={layout.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A status, as a word on its colour. */
export function Badge({ label, tone }: { label: string; tone: Tone }) {
  const { soft, ink } = useAppTheme().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: soft }]}>
      <View testID="badge-dot" style={[styles.dot, { backgroundColor: ink }]} />
      <Text variant="labelMedium" tone={tone} style={layout.shrink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    maxWidth: "100%",
    paddingHorizontal: 12,
    borderRadius: 24,
    borderWidth: 1,
  },
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    maxWidth: "100%",
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 16,
  },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
