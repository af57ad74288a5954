import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAppTheme } from "../lib/theme";

/** Holds a screen's or sheet's main action below whatever scrolls. */
export function Footer({ children }: { children: ReactNode }) {
  const borderColor = useAppTheme().colors.outlineVariant;
  return <View style={[styles.footer, { borderColor }]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: {
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
