import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { IconName } from "../lib/icons";
import type { Tone } from "../lib/theme";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { layout } from "./layout";
import { Text } from "./Text";

type NoticeProps = {
  text: string;
  icon?: IconName;
  tone?: Tone;
  /** Buttons. */ children?: ReactNode;
};

export function Notice({ text, icon = "info", tone = "warning", children }: NoticeProps) {
  return (
    <Card tone={tone} role={tone === "danger" ? "alert" : "status"} style={styles.notice}>
      <View style={styles.message}>
        <Icon name={icon} tone={tone} />
        <Text tone={tone} strong style={layout.fill}>
          {text}
        </Text>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { gap: 0, padding: 0 },
  message: { flexDirection: "row", gap: 8, padding: 12 },
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", marginTop: -16 },
});
