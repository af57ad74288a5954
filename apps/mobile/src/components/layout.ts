import { StyleSheet } from "react-native";

/** Arrangements that many components share. */
export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  hidden: { display: "none" },
  shrink: { flexShrink: 1 },
  centred: { textAlign: "center" },
  row: { flexDirection: "row", alignItems: "center", gap: 8 },
  snug: { flexDirection: "row", alignItems: "center" },
  wrap: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 8 },
  spread: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 8,
    rowGap: 4,
  },
  tight: { gap: 4 },
  stack: { gap: 8 },
  loose: { gap: 16 },
  /** Lets touches through to the map beneath. */
  floating: { pointerEvents: "box-none" },
});
