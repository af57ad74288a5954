import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { FONTS, TYPE_SCALE, useAppTheme, type Tone } from "../lib/theme";

type TextProps = NativeTextProps & {
  variant?: keyof typeof TYPE_SCALE;
  tone?: Tone;
  color?: string;
  strong?: boolean;
};

/** Paper's type scale as static styles. Paper's own Text builds them anew for each line of a list. */
export function Text({ variant = "bodyMedium", tone, color, strong, style, ...props }: TextProps) {
  const { colors, tones } = useAppTheme();
  const ink = color ?? (tone ? tones[tone].ink : colors.onSurface);
  return (
    <NativeText
      style={[styles[variant], { color: ink }, strong && styles.strong, style]}
      {...props}
    />
  );
}

export function Heading({ level = 2, ...props }: TextProps & { level?: 1 | 2 }) {
  return <Text role="heading" aria-level={level} variant="titleLarge" {...props} />;
}

const styles = StyleSheet.create({ ...TYPE_SCALE, strong: { fontFamily: FONTS.semibold } });
