import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { ICONS, type IconName } from "../lib/icons";
import { useAppTheme, type Tone } from "../lib/theme";

type IconProps = { name: IconName; size?: number; tone?: Tone; color?: string };

export const Icon = memo(function Icon({ name, size = 20, tone = "neutral", color }: IconProps) {
  const { tones } = useAppTheme();
  const Drawing = ICONS[name];
  return <Drawing aria-hidden size={size} color={color ?? tones[tone].ink} style={styles.icon} />;
});

/** An icon on a tinted disc. `raised` is for a disc that stands on that same tint. */
export function IconDisc({
  name,
  size = 40,
  tone = "brand",
  raised,
}: IconProps & { raised?: boolean }) {
  const { colors, tones } = useAppTheme();
  const backgroundColor = raised ? colors.surface : tones[tone].soft;
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} size={size / 2} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
  disc: { alignItems: "center", justifyContent: "center", borderRadius: 999 },
});
