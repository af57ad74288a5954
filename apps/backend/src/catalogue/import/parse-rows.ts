import {
  COORD_PRECISIONS,
  FIELD_PROBLEMS,
  fieldProblems,
  optionalText,
  pointInputSchema,
  weeklyHoursSchema,
  type CategoryContent,
  type PointInput,
  type Provenance,
} from "@ondeixo/contract";
import { fold, parsePhone, type Municipality } from "@ondeixo/rules";
import { difference, memoize } from "es-toolkit";
import { z } from "zod";
import { parseDecimal } from "../../files/decimal";
import type { Atlas } from "../../geo/atlas";
import { ApiError } from "../../http/api-error";
import { parseHours } from "../hours-text";
import { placePoint } from "../write-point";
import { createCategoryReader } from "./categories";
import type { Field } from "./columns";
import { createDateReader } from "./dates";
import { RowError, type Remark } from "./remark";
import type { FieldTexts, SelectedRow } from "./select-rows";

const importedPointSchema = pointInputSchema.extend({
  coord_precision: z.enum(COORD_PRECISIONS).nullable(),
  source_name: optionalText(200),
  source_url: optionalText(2000),
  source_date: z.string().nullable(),
});

export type ImportedFields = PointInput & Provenance;

export type ParsedRow = {
  at: string;
  identity: string;
  point: ImportedFields & Municipality;
  /** The fields that the file speaks of. On a later import, the others keep their values. */
  stated: string[];
  /** Optional fields whose text could not be understood. */
  unread: Field[];
};

const MAX_ID_LENGTH = 200;
const sourceIdSchema = optionalText(MAX_ID_LENGTH);
const SOUTH_OF_BRAZIL = -34;

export function parseRows(selected: SelectedRow[], categories: CategoryContent[], atlas: Atlas) {
  const dates = createDateReader(selected.map(({ texts }) => texts.source_date ?? ""));
  const readCategories = createCategoryReader(categories);
  const readHours = memoize((text: string) => weeklyHoursSchema.safeParse(parseHours(text)).data);
  const result = { rows: [] as ParsedRow[], invalid: [] as Remark[], warnings: [] as Remark[] };

  function parseRow({ at, fault, texts }: SelectedRow): ParsedRow {
    if (fault) throw new RowError(fault);
    const hours = readHours(texts.hours ?? "");
    const phone = parsePhone(texts.phone?.split(/[/;|]| (?:e|ou) /)[0] ?? "");
    const fields = validate(texts, {
      ...texts,
      address: joinAddress(texts),
      lat: readDegrees(texts, "lat"),
      lon: readDegrees(texts, "lon"),
      category_ids: readCategories(texts.category_ids ?? ""),
      hours,
      phone,
      coord_precision: fold(texts.coord_precision ?? "") || null,
      source_date: dates.read(texts.source_date ?? ""),
    });
    if (fields.lat < SOUTH_OF_BRAZIL && fields.lon > SOUTH_OF_BRAZIL) {
      throw new RowError("the position is outside Brazil; lat and lon look swapped");
    }
    const point = placePoint({ ...fields, city: texts.city }, categories, atlas);
    const unread = (["hours", "phone"] as const).filter(
      (field) => texts[field] && !{ hours, phone }[field],
    );
    return {
      at,
      identity: identityOf(texts, point),
      point,
      unread,
      stated: difference(Object.keys(texts), unread),
    };
  }

  for (const row of selected) {
    try {
      const parsed = parseRow(row);
      result.rows.push(parsed);
      for (const field of parsed.unread) {
        result.warnings.push({
          at: row.at,
          text: `${field} ${JSON.stringify(row.texts[field])} cannot be read, so the cell is ignored`,
        });
      }
    } catch (error) {
      if (!(error instanceof RowError || error instanceof ApiError)) throw error;
      result.invalid.push({ at: row.at, text: error.message });
    }
  }
  if (dates.assumesDayFirst) {
    result.warnings.push({
      at: "source_date",
      text: "dates such as 01/02/2024 were read with the day first",
    });
  }
  return result;
}

function validate(texts: FieldTexts, values: unknown): ImportedFields {
  const parsed = importedPointSchema.safeParse(values);
  if (parsed.success) return parsed.data;
  const causes = Object.entries(fieldProblems(parsed.error)).map(([field, problem]) => {
    const text = texts[field as Field];
    return text
      ? `${field} ${JSON.stringify(text.slice(0, 90))} ${FIELD_PROBLEMS[problem]}`
      : `${field} is missing`;
  });
  throw new RowError(causes.join("; "));
}

function joinAddress({ address, number }: FieldTexts): string | undefined {
  return address && number && !/,\s*(\d|s\/?n)/i.test(address) ? `${address}, ${number}` : address;
}

function readDegrees(texts: FieldTexts, field: "lat" | "lon"): number | undefined {
  const text = texts[field];
  if (!text) return undefined;
  const degrees = parseDecimal(text);
  if (Math.abs(degrees) <= 180) return degrees;
  throw new RowError(`${field} "${text}" is not in decimal degrees, such as -3.7275`);
}

function identityOf({ source_id }: FieldTexts, { name, lat, lon }: ImportedFields): string {
  if (!source_id) return `${fold(name)}@${lat.toFixed(5)},${lon.toFixed(5)}`;
  if (sourceIdSchema.safeParse(source_id).success) return source_id;
  throw new RowError(`source_id must be plain text of at most ${MAX_ID_LENGTH} characters`);
}
