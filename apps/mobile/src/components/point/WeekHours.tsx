import { WEEK_FROM_MONDAY, joinAtMidnight, type HoursEntry } from "@ondeixo/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAppTheme } from "../../lib/theme";
import { dotted, wordWeekday } from "../../lib/wording";
import { Card } from "../Card";
import { layout } from "../layout";
import { Text } from "../Text";

export function WeekHours({ hours, today }: { hours: HoursEntry[]; today?: number }) {
  const { t } = useTranslation();
  const { tones } = useAppTheme();
  const shifts = joinAtMidnight(hours);
  return (
    <Card style={styles.week}>
      {WEEK_FROM_MONDAY.map((weekday) => {
        const isToday = weekday === today;
        const ranges = shifts
          .filter((entry) => entry.weekday === weekday)
          .map(({ opens, closes }) => `${opens}–${closes}`);
        return (
          <View
            key={weekday}
            accessible
            style={[layout.spread, styles.day, isToday && { backgroundColor: tones.brand.soft }]}
          >
            <Text strong={isToday}>
              {dotted(wordWeekday(t, weekday, "long"), isToday && t("hours.today"))}
            </Text>
            <Text
              strong={isToday}
              tone={ranges.length > 0 ? undefined : "neutral"}
              style={layout.shrink}
            >
              {ranges.join(", ") || t("hours.status.closed")}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  week: { gap: 0, padding: 8 },
  day: { padding: 8, borderRadius: 8 },
});
