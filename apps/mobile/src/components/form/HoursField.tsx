import { WEEK_FROM_MONDAY, type Schedule } from "@ondeixo/rules";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useField } from "../../contexts/form-context";
import { Chip } from "../Chip";
import { layout } from "../layout";
import { FieldFrame } from "./FieldFrame";
import { ScheduleCard } from "./ScheduleCard";

const WORKING_WEEK: Schedule = {
  weekdays: [1, 2, 3, 4, 5],
  shifts: [{ opens: "08:00", closes: "17:00" }],
};

export function HoursField({ label }: { label: string }) {
  const { t } = useTranslation();
  const { value: schedules, error, change, leave } = useField<Schedule[]>();

  function add() {
    const freeDays = WEEK_FROM_MONDAY.filter(
      (day) => !schedules.some(({ weekdays }) => weekdays.includes(day)),
    );
    const morning = {
      weekdays: freeDays.slice(0, 1),
      shifts: [{ opens: "08:00", closes: "12:00" }],
    };
    change([...schedules, schedules.length === 0 ? WORKING_WEEK : morning]);
  }

  /** A schedule goes when its last shift does. */
  function replace(index: number, schedule: Schedule) {
    change(
      schedules
        .map((old, at) => (at === index ? schedule : old))
        .filter(({ shifts }) => shifts.length > 0),
    );
  }

  return (
    <FieldFrame
      label={label}
      error={error}
      hint={schedules.length === 0 ? t("form.hoursHint") : undefined}
    >
      {schedules.map((schedule, index) => (
        <ScheduleCard
          key={index}
          schedule={schedule}
          onChange={(next) => replace(index, next)}
          onLeave={leave}
        />
      ))}
      <View style={layout.wrap}>
        <Chip
          icon="plus"
          label={t(schedules.length === 0 ? "form.addHours" : "form.addDays")}
          onPress={add}
        />
      </View>
    </FieldFrame>
  );
}
