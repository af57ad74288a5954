import type { ComponentProps } from "react";
import { Text as PaperText } from "react-native-paper";
import { FONTS, useAppTheme, type Tone } from "../lib/theme";

type TextProps = ComponentProps<typeof PaperText> & {
  tone?: Tone;
  color?: string;
  strong?: boolean;
};

const STRONG = { fontFamily: FONTS.semibold };

export function Text({ variant = "bodyMedium", tone, color, strong, style, ...props }: TextProps) {
  const { colors, tones } = useAppTheme();
  const ink = color ?? (tone ? tones[tone].ink : colors.onSurface);
  return (
    <PaperText variant={variant} style={[{ color: ink }, strong && STRONG, style]} {...props} />
  );
}

export function Heading({ level = 2, ...props }: TextProps & { level?: 1 | 2 }) {
  return <Text role="heading" aria-level={level} variant="titleLarge" {...props} />;
}
