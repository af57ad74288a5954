import { formatPhone, sortByName } from "@ondeixo/rules";
import Papa from "papaparse";
import { PUBLIC_COLUMNS } from "../database/columns";
import type { Db } from "../database/schema";
import { FORMULA_START } from "./formulae";
import { formatHours } from "./hours-text";
import { ownIdentity } from "./identity";

// prettier-ignore
const COLUMNS = [
  "source_id", "name", "address", "neighbourhood", "city", "state", "lat", "lon", "coord_precision",
  "category_ids", "hours", "phone", "note", "source_name", "source_url", "source_date",
];

export async function exportPoints(db: Db): Promise<string> {
  const points = await db
    .selectFrom("points")
    .leftJoin("imported_rows", "point_id", "id")
    .select([...PUBLIC_COLUMNS, "identity"])
    .where("status", "=", "approved")
    .orderBy("identity")
    .orderBy("id")
    .execute();

  const data = sortByName(points, ({ name }) => name).map((point) => ({
    ...point,
    source_id: point.identity ?? ownIdentity(point.id),
    category_ids: point.category_ids.join("|"),
    hours: formatHours(point.hours),
    phone: point.phone && formatPhone(point.phone),
  }));
  const csv = Papa.unparse(
    { fields: COLUMNS, data },
    { escapeFormulae: FORMULA_START, newline: "\n" },
  );
  // Without the byte order mark, Excel shows "Ã£" for "ã".
  return `${Papa.BYTE_ORDER_MARK}${csv.trimEnd()}\n`;
}
