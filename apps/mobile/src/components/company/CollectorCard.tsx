import type { Collector } from "@ondeixo/contract";
import { router } from "expo-router";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { STATUS_TONES } from "../../lib/status-look";
import { useAppTheme } from "../../lib/theme";
import { wordAge } from "../../lib/wording";
import { Card } from "../Card";
import { Icon } from "../Icon";
import { layout } from "../layout";
import { Text } from "../Text";
import { FillGauge } from "./FillGauge";

export const CollectorCard = memo(function CollectorCard({
  collector,
  now,
}: {
  collector: Collector;
  now: Date;
}) {
  const { t } = useTranslation();
  const { id, label, status, status_updated_at } = collector;
  const { ink } = useAppTheme().tones[STATUS_TONES[status]];
  return (
    <Card
      testID="collector"
      onPress={() => router.navigate(`/collectors/${id}`)}
      style={styles.card}
    >
      <FillGauge status={status} color={ink} />
      <View style={layout.fill}>
        <Text variant="titleMedium">{label}</Text>
        <Text tone="neutral">
          <Text strong color={ink}>
            {t(`collector.status.${status}`)}
          </Text>
          {` · ${wordAge(t, status_updated_at, now)}`}
        </Text>
      </View>
      <Icon name="chevron-right" />
    </Card>
  );
});

const styles = StyleSheet.create({ card: { flexDirection: "row", alignItems: "center", gap: 16 } });
