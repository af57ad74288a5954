import { WEEK_FROM_MONDAY, type Schedule, type Shift } from "@ondeixo/rules";
import { xor } from "es-toolkit/array";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { completeShift, completeTime, maskTime } from "../../lib/time-text";
import { wordWeekday } from "../../lib/wording";
import { Button, IconButton } from "../Button";
import { Card } from "../Card";
import { Chip } from "../Chip";
import { layout } from "../layout";
import { Text } from "../Text";
import { Input } from "./Input";

const LUNCH = { starts: "12:00", ends: "14:00" };

type ScheduleCardProps = {
  schedule: Schedule;
  onChange: (schedule: Schedule) => void;
  onLeave: () => void;
};

export function ScheduleCard({
  schedule: { weekdays, shifts },
  onChange,
  onLeave,
}: ScheduleCardProps) {
  const { t } = useTranslation();
  const replace = (shift: Shift, ...by: Shift[]) =>
    onChange({ weekdays, shifts: shifts.flatMap((old) => (old === shift ? by : old)) });
  const overLunch = shifts.find(
    ({ opens, closes }) => completeTime(opens) < LUNCH.starts && completeTime(closes) > LUNCH.ends,
  );

  function addShift() {
    if (overLunch)
      replace(
        overLunch,
        { ...overLunch, closes: LUNCH.starts },
        { ...overLunch, opens: LUNCH.ends },
      );
    else onChange({ weekdays, shifts: [...shifts, { opens: "", closes: "" }] });
  }

  return (
    <Card style={styles.card}>
      <View style={[layout.wrap, layout.tight]}>
        {WEEK_FROM_MONDAY.map((day) => (
          <Chip
            key={day}
            style={styles.day}
            label={wordWeekday(t, day, "short")}
            checked={weekdays.includes(day)}
            onPress={() => onChange({ shifts, weekdays: xor(weekdays, [day]) })}
          />
        ))}
      </View>
      {shifts.map((shift, index) => (
        <ShiftRow
          key={index}
          shift={shift}
          onChange={(...by) => replace(shift, ...by)}
          onLeave={onLeave}
        />
      ))}
      <Button
        mode="plain"
        icon="plus"
        label={t(overLunch ? "form.addLunch" : "form.addShift")}
        onPress={addShift}
      />
    </Card>
  );
}

function ShiftRow({
  shift,
  onChange,
  onLeave,
}: {
  shift: Shift;
  onChange: (...by: Shift[]) => void;
  onLeave: () => void;
}) {
  const { t } = useTranslation();
  const { opens, closes } = completeShift(shift);
  const endsNextDay = closes !== "" && closes < opens;

  function finish(edge: keyof Shift) {
    onChange({ ...shift, [edge]: completeTime(shift[edge]) });
    onLeave();
  }

  return (
    <>
      <View style={styles.shift}>
        {(["opens", "closes"] as const).map((edge) => (
          <View key={edge} style={layout.fill}>
            <Text variant="labelMedium" tone="neutral">
              {t(`form.${edge}`)}
            </Text>
            <Input
              label={t(`form.${edge}`)}
              inputMode="numeric"
              selectTextOnFocus
              value={shift[edge]}
              onChangeText={(text) => onChange({ ...shift, [edge]: maskTime(text) })}
              onBlur={() => finish(edge)}
            />
          </View>
        ))}
        <IconButton
          icon="trash-2"
          tone="neutral"
          label={t("form.removeShift")}
          onPress={() => onChange()}
        />
      </View>
      {endsNextDay && (
        <Text variant="bodySmall" tone="warning">
          {t("form.endsNextDay")}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12, paddingBottom: 0 },
  day: { minWidth: "23.5%", gap: 2, paddingHorizontal: 2 },
  shift: { flexDirection: "row", alignItems: "flex-end", gap: 8 },
});
