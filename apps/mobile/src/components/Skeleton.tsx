import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAppTheme } from "../lib/theme";
import { Card } from "./Card";
import { layout } from "./layout";

const LINE_WIDTHS = ["60%", "90%", "40%"] as const;

export function Skeleton({ cards = 4 }: { cards?: number }) {
  const { t } = useTranslation();
  const backgroundColor = useAppTheme().colors.surfaceVariant;
  return (
    <View accessible role="progressbar" aria-label={t("common.loading")} style={layout.stack}>
      {Array.from({ length: cards }, (_, index) => (
        <Card key={index} style={{ opacity: 1 - index * 0.18 }}>
          {LINE_WIDTHS.map((width) => (
            <View key={width} style={[styles.line, { width, backgroundColor }]} />
          ))}
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ line: { height: 16, borderRadius: 8 } });
