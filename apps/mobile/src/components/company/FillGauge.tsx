import type { CollectorStatus } from "@ondeixo/contract";
import { StyleSheet, View } from "react-native";

const LEVELS = { available: "12%", partial: "50%", full: "100%" } as const;

/** A bin filled to its status, which reads in sunlight when a colour does not. */
export function FillGauge({ status, color }: { status: CollectorStatus; color: string }) {
  return (
    <View style={[styles.bin, { borderColor: color }]}>
      <View style={[styles.contents, { height: LEVELS[status], backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bin: {
    justifyContent: "flex-end",
    width: 28,
    height: 36,
    padding: 2,
    borderWidth: 2,
    borderRadius: 7,
  },
  contents: { borderRadius: 3 },
});
