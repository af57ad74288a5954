import { firstView, listPoints, suggest } from "../src/lib/listings";

const origin = { lat: -3.73, lon: -38.52 };
const monday = (time) => new Date(`2027-01-11T${time}:00-03:00`);
const point = (name, km, opens, closes) => ({
  name,
  lat: origin.lat - km / 111,
  lon: origin.lon,
  city: "Fortaleza",
  state: "CE",
  hours: opens ? [{ weekday: 1, opens, closes }] : [],
});
const suggestedAt = (time, points) => suggest(listPoints(points, origin, monday(time))).point.name;

test("the suggestion is the nearest point not known to be closed, or else the next to open", () => {
  const points = [point("late", 1, "14:00", "17:00"), point("early", 2, "08:00", "17:00")];
  expect(suggestedAt("15:00", points)).toBe("late");
  expect(suggestedAt("09:00", points)).toBe("early");
  expect(suggestedAt("06:00", points)).toBe("early");
  expect(suggestedAt("06:00", [...points, point("unknown", 9)])).toBe("unknown");
  expect(suggestedAt("06:00", [...points, point("another state", 600)])).toBe("early");
});

test("the first view holds the person, unless every point is over 50 km away", () => {
  const holds = (view, { lat }) => view.south < lat && lat < view.north;
  const near = [1, 2, 3, 4, 30].map((km) => point("near", km));
  expect([origin, ...near].map((p) => holds(firstView(near, origin), p))).toEqual([
    true,
    true,
    true,
    true,
    true,
    false,
  ]);

  const far = [51, 60].map((km) => point("far", km));
  expect([origin, ...far].map((p) => holds(firstView(far, origin), p))).toEqual([
    false,
    true,
    true,
  ]);
});
