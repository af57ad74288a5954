import { COLLECTOR_STATUSES, type Collector } from "@ondeixo/contract";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStatusChange } from "../../hooks/use-company";
import { useNow } from "../../hooks/use-now";
import { useOnline } from "../../hooks/use-online";
import { STATUS_TONES } from "../../lib/status-look";
import { RADIUS, useAppTheme } from "../../lib/theme";
import { wordAge } from "../../lib/wording";
import { Badge } from "../Chip";
import { Icon } from "../Icon";
import { layout } from "../layout";
import { OfflineNotice } from "../OfflineNotice";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import { FillGauge } from "./FillGauge";

export function StatusButtons({ collector }: { collector: Collector }) {
  const { t } = useTranslation();
  const { colors, tones } = useAppTheme();
  const now = useNow();
  const online = useOnline();
  const { status: current, change } = useStatusChange(collector);

  return (
    <View style={layout.stack}>
      <View style={layout.wrap}>
        <Badge tone={STATUS_TONES[current]} label={t(`collector.status.${current}`)} />
        <Text tone="neutral">
          {current === collector.status
            ? wordAge(t, collector.status_updated_at, now)
            : t("collector.saving")}
        </Text>
      </View>
      <OfflineNotice />
      <View
        role="radiogroup"
        aria-label={t("collector.howIsIt")}
        style={[layout.stack, !online && styles.disabled]}
      >
        {COLLECTOR_STATUSES.map((status) => {
          const chosen = status === current;
          const { soft, ink } = tones[STATUS_TONES[status]];
          const color = chosen ? colors.onPrimary : ink;
          return (
            <Touchable
              key={status}
              role="radio"
              aria-checked={chosen}
              disabled={!online}
              onPress={() => change(status)}
              style={[styles.button, { backgroundColor: chosen ? ink : soft, borderColor: ink }]}
            >
              <FillGauge status={status} color={color} />
              <Text variant="titleLarge" color={color} style={layout.fill}>
                {t(`collector.status.${status}`)}
              </Text>
              {chosen && <Icon name="circle-check" size={28} color={color} />}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: 16,
    minHeight: 76,
    padding: 16,
    borderRadius: RADIUS,
    borderWidth: 2,
  },
  disabled: { opacity: 0.5 },
});
