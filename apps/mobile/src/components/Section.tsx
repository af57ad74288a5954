import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Heading } from "./Text";

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <Heading variant="titleMedium">{title}</Heading>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 8, marginTop: 8 } });
