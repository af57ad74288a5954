import {
  pointInputSchema,
  problem,
  weeklyHoursSchema,
  type CategoryContent,
  type OwnPoint,
} from "@ondeixo/contract";
import {
  formatPhone,
  hoursToSchedules,
  isOfferedIn,
  schedulesToHours,
  type Schedule,
} from "@ondeixo/rules";
import { z } from "zod";
import { withConfirmedPin, type Site } from "./site";
import { completeShift } from "./time-text";

export type PointValues = {
  name: string;
  site: Site;
  category_ids: string[];
  hours: Schedule[];
  phone: string;
  note: string;
};

export function blankPointValues(categoryId: string | undefined): PointValues {
  return {
    name: "",
    site: { address: "" },
    category_ids: categoryId ? [categoryId] : [],
    hours: [],
    phone: "",
    note: "",
  };
}

export function toPointValues({
  name,
  address,
  neighbourhood,
  lat,
  lon,
  city,
  state,
  category_ids,
  hours,
  phone,
  note,
}: OwnPoint): PointValues {
  return {
    name,
    site: { address, pinnedFor: address, neighbourhood, lat, lon, municipality: { city, state } },
    category_ids,
    hours: hoursToSchedules(hours),
    phone: phone ? formatPhone(phone) : "",
    note: note ?? "",
  };
}

const fieldsSchema = pointInputSchema
  .pick({ name: true, category_ids: true, phone: true, note: true })
  .extend({
    site: withConfirmedPin(
      pointInputSchema.pick({ address: true, neighbourhood: true, lat: true, lon: true }).loose(),
    ),
    hours: z
      .custom<Schedule[]>()
      .refine(
        (schedules) => schedules.every(({ weekdays }) => weekdays.length > 0),
        problem("days_required"),
      )
      // On a phone, tapping Save does not leave the field that holds a half-typed "8".
      .transform((all) =>
        schedulesToHours(all.map((each) => ({ ...each, shifts: each.shifts.map(completeShift) }))),
      )
      .pipe(weeklyHoursSchema),
  });

/** The server's rules for a point, over the form's values. */
export function pointFormSchema(categories: CategoryContent[]) {
  function isWithinArea(values: unknown) {
    const {
      site: { municipality },
      category_ids,
    } = values as PointValues;
    return (
      !municipality ||
      categories.every(
        (category) => !category_ids.includes(category.id) || isOfferedIn(municipality, category),
      )
    );
  }
  return (
    fieldsSchema
      // Zod skips a check on the whole while any field is wrong, unless `when` says otherwise.
      .refine(isWithinArea, {
        ...problem("category_outside"),
        path: ["category_ids"],
        when: () => true,
      })
      .transform(({ site: { address, neighbourhood, lat, lon }, ...rest }) => ({
        ...rest,
        address,
        neighbourhood,
        lat,
        lon,
      }))
  );
}
