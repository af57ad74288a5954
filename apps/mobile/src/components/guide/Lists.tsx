import { createContext, use, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAppTheme, type Tone } from "../../lib/theme";
import { Card } from "../Card";
import { Icon } from "../Icon";
import { layout } from "../layout";
import { Text } from "../Text";

const MARKERS = {
  dot: { name: "dot", tone: "neutral" },
  yes: { name: "check", tone: "success" },
  no: { name: "x", tone: "danger" },
  never: { name: "ban", tone: "danger" },
} as const;

export type Marker = keyof typeof MARKERS;

const InNeverBox = createContext(false);

export function Steps({ items, tone = "brand" }: { items: ReactNode[]; tone?: Tone }) {
  const { colors, tones } = useAppTheme();
  return (
    <Card role="list" style={layout.loose}>
      {items.map((item, index) => (
        <View key={index} role="listitem" style={styles.item}>
          <View style={[styles.number, { backgroundColor: tones[tone].ink }]}>
            <Text strong color={colors.onPrimary}>
              {index + 1}
            </Text>
          </View>
          <View style={layout.fill}>{item}</View>
        </View>
      ))}
    </Card>
  );
}

export function Bullets({ items, marker }: { items: ReactNode[]; marker: Marker }) {
  const icon = MARKERS[use(InNeverBox) ? "never" : marker];
  return (
    <View role="list" style={layout.stack}>
      {items.map((item, index) => (
        <View key={index} role="listitem" style={styles.item}>
          <View style={styles.marker}>
            <Icon {...icon} />
          </View>
          <View style={layout.fill}>{item}</View>
        </View>
      ))}
    </View>
  );
}

export function NeverBox({ children }: { children: ReactNode }) {
  const borderColor = useAppTheme().tones.danger.ink;
  return (
    <Card tone="danger" style={[styles.never, { borderColor }]}>
      <InNeverBox value>{children}</InNeverBox>
    </Card>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: "row", alignItems: "flex-start", gap: 10 },
  number: {
    alignItems: "center",
    justifyContent: "center",
    minWidth: 26,
    minHeight: 26,
    borderRadius: 999,
  },
  marker: { paddingTop: 2 },
  never: { marginTop: 12, borderWidth: 1 },
});
