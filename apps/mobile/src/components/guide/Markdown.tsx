import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useMarkdown } from "react-native-marked";
import { GuidanceRenderer } from "./GuidanceRenderer";

export function Markdown({ source }: { source: string }) {
  const { t } = useTranslation();
  const renderer = useMemo(
    () =>
      new GuidanceRenderer(
        new Map([
          [t("guide.goesHere"), "yes"],
          [t("guide.notHere"), "no"],
        ]),
      ),
    [t],
  );
  return <View style={styles.blocks}>{useMarkdown(source, { renderer })}</View>;
}

const styles = StyleSheet.create({ blocks: { gap: 12 } });
