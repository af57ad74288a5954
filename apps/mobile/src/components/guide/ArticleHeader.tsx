import { StyleSheet, View } from "react-native";
import type { IconName } from "../../lib/icons";
import type { Tone } from "../../lib/theme";
import { Card } from "../Card";
import { IconDisc } from "../Icon";
import { layout } from "../layout";
import { Heading, Text } from "../Text";

type ArticleHeaderProps = { icon: IconName; tone: Tone; title: string; summary: string };

export function ArticleHeader({ icon, tone, title, summary }: ArticleHeaderProps) {
  return (
    <Card tone={tone}>
      <View style={styles.title}>
        <IconDisc raised name={icon} tone={tone} size={48} />
        <Heading variant="headlineSmall" style={layout.fill}>
          {title}
        </Heading>
      </View>
      {summary !== "" && (
        <Text variant="labelLarge" tone={tone}>
          {summary}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: "row", alignItems: "center", gap: 12 },
});
