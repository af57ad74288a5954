import type { HoursEntry } from "./hours";

type PointStatus = "pending" | "approved" | "rejected";

/** Public words and places that a moderator has to see first. Hours and phone go straight through. */
const REVIEWED = ["name", "address", "neighbourhood", "lat", "lon", "note"] as const;

type Details = Record<(typeof REVIEWED)[number] | "phone", string | number | null> & {
  category_ids: string[];
  hours: HoursEntry[];
};

const reviewedPart = (point: Details) =>
  JSON.stringify([REVIEWED.map((field) => point[field]), [...point.category_ids].sort()]);

const unreviewedPart = ({ phone, hours }: Details) =>
  JSON.stringify([
    phone,
    hours.map(({ weekday, opens, closes }) => `${weekday} ${opens} ${closes}`).sort(),
  ]);

export function isUnchanged(before: Details, after: Details): boolean {
  return (
    reviewedPart(before) === reviewedPart(after) && unreviewedPart(before) === unreviewedPart(after)
  );
}

export function statusAfterEdit(
  before: Details & { status: PointStatus },
  after: Details,
  editor: "owner" | "moderator",
): PointStatus {
  if (editor === "moderator" || isUnchanged(before, after)) return before.status;
  return before.status === "approved" && reviewedPart(before) === reviewedPart(after)
    ? "approved"
    : "pending";
}
