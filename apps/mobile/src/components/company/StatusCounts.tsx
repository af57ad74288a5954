import { COLLECTOR_STATUSES, type Collector, type CollectorStatus } from "@ondeixo/contract";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { STATUS_TONES } from "../../lib/status-look";
import { useAppTheme } from "../../lib/theme";
import { Card } from "../Card";
import { layout } from "../layout";
import { Text } from "../Text";

const FULLEST_FIRST = [...COLLECTOR_STATUSES].reverse();

type StatusCountsProps = {
  collectors: Collector[];
  filter?: CollectorStatus;
  onFilter: (status: CollectorStatus | undefined) => void;
};

/** The three counts, which are also the filter. */
export function StatusCounts({ collectors, filter, onFilter }: StatusCountsProps) {
  const { t } = useTranslation();
  const { colors, tones } = useAppTheme();
  return (
    <View style={layout.wrap}>
      {FULLEST_FIRST.map((status) => {
        const count = collectors.filter((collector) => collector.status === status).length;
        const chosen = status === filter;
        const { soft, ink } = tones[STATUS_TONES[status]];
        const color = chosen ? colors.onPrimary : ink;
        return (
          <Card
            key={status}
            role="checkbox"
            aria-checked={chosen}
            onPress={() => onFilter(chosen ? undefined : status)}
            style={[styles.count, { backgroundColor: chosen ? ink : soft }]}
          >
            <Text variant="headlineMedium" color={color}>
              {count}
            </Text>
            <Text strong color={color}>
              {t(`collector.counts.${status}.${count === 1 ? "one" : "many"}`)}
            </Text>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  count: {
    flexGrow: 1,
    minWidth: "30%",
    alignItems: "center",
    gap: 0,
    paddingHorizontal: 4,
    paddingVertical: 12,
    borderWidth: 0,
  },
});
