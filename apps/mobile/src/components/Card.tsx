import { Children, Fragment, type ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { Divider } from "react-native-paper";
import { RADIUS, useAppTheme, type Tone } from "../lib/theme";
import { Touchable } from "./Touchable";

type CardProps = ViewProps & { tone?: Tone; onPress?: () => void };

export function Card({ tone, onPress, style, ...props }: CardProps) {
  const { colors, tones } = useAppTheme();
  const ground = tone
    ? { backgroundColor: tones[tone].soft, borderColor: tones[tone].soft }
    : { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  const look = [styles.card, ground, style];
  return onPress ? (
    <Touchable onPress={onPress} style={look} {...props} />
  ) : (
    <View style={look} {...props} />
  );
}

/** A card of rows with a hairline between each. */
export function RowsCard({ children, ...props }: ViewProps & { children: ReactNode }) {
  return (
    <Card style={styles.rows} {...props}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, padding: 16, borderRadius: RADIUS, borderWidth: StyleSheet.hairlineWidth },
  rows: { gap: 0, padding: 0, overflow: "hidden" },
});
