import { StyleSheet } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import type { IconName } from "../lib/icons";
import { RADIUS, useAppTheme, type Tone } from "../lib/theme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

export type ButtonProps = TouchableProps & {
  label: string;
  icon?: IconName;
  mode?: "filled" | "tinted" | "plain";
  tone?: Tone;
  busy?: boolean;
  /** Shares a row's width with its neighbours, and takes a row of its own when text is large. */
  grow?: boolean;
};

/** Paper's own button cuts its label to one line, which loses words when text is large. */
export function Button({
  label,
  icon,
  mode = "filled",
  tone = "brand",
  busy,
  grow,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const { colors, tones } = useAppTheme();
  const { soft, ink } = disabled ? { soft: tones.neutral.soft, ink: colors.outline } : tones[tone];
  const solid = mode === "filled" && !disabled;
  const color = solid ? colors.onPrimary : ink;
  const ground = mode !== "plain" && { backgroundColor: solid ? ink : soft };

  return (
    <Touchable
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, ground, grow && styles.grow, style]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size={20} color={color} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Text variant="labelLarge" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

type IconButtonProps = TouchableProps & {
  label: string;
  icon: IconName;
  tone?: Tone;
  raised?: boolean;
};

export function IconButton({ label, icon, tone, raised, style, ...props }: IconButtonProps) {
  const { colors, tones } = useAppTheme();
  const ink = tone ? tones[tone].ink : colors.onSurface;
  const ground = raised && {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    borderWidth: 1,
  };
  return (
    <Touchable aria-label={label} style={[styles.round, ground, style]} {...props}>
      <Icon name={icon} size={22} color={props.disabled ? colors.outline : ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    minHeight: 52,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS,
  },
  grow: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1, textAlign: "center" },
  round: { alignItems: "center", justifyContent: "center", borderRadius: 999 },
});
