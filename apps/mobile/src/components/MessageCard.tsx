import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { IconName } from "../lib/icons";
import type { Tone } from "../lib/theme";
import { Card } from "./Card";
import { IconDisc } from "./Icon";
import { layout } from "./layout";
import { Heading, Text } from "./Text";

type MessageCardProps = {
  icon: IconName;
  tone?: Tone;
  title: string;
  hint?: string;
  /** Buttons. */ children?: ReactNode;
};

/** Why there is nothing to show, and what to do next. */
export function MessageCard({ icon, tone, title, hint, children }: MessageCardProps) {
  return (
    <Card style={styles.card}>
      <IconDisc name={icon} tone={tone} size={56} />
      <Heading variant="titleMedium" style={layout.centred}>
        {title}
      </Heading>
      {hint && (
        <Text tone="neutral" style={layout.centred}>
          {hint}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", paddingTop: 24 },
  actions: { alignSelf: "stretch", gap: 8, marginTop: 8 },
});
