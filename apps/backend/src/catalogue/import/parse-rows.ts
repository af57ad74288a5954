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
import { fold, type Municipality } from "@ondeixo/rules";
import { memoize } from "es-toolkit";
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
};

const MAX_ID_LENGTH = 200;

export function parseRows(selected: SelectedRow[], categories: CategoryContent[], atlas: Atlas) {
  const dates = createDateReader(selected.map(({ texts }) => texts.source_date ?? ""));
  const readCategories = createCategoryReader(categories);
  const readHours = memoize((text: string) => weeklyHoursSchema.safeParse(parseHours(text)).data);
  const result = { rows: [] as ParsedRow[], invalid: [] as Remark[], warnings: [] as Remark[] };

  function parseRow({ at, fault, texts }: SelectedRow): ParsedRow {
    if (fault) throw new RowError(fault);
    const hours = readHours(texts.hours ?? "");
    const fields = validate(texts, {
      ...texts,
      address: joinAddress(texts),
      lat: readDegrees(texts, "lat"),
      lon: readDegrees(texts, "lon"),
      category_ids: readCategories(texts.category_ids ?? ""),
      hours,
      coord_precision: fold(texts.coord_precision ?? "") || null,
      source_date: dates.read(texts.source_date ?? ""),
    });
    const point = placePoint({ ...fields, city: texts.city }, categories, atlas);
    const identity = identify(texts, point);
    if (!hours)
      result.warnings.push({
        at,
        text: `hours ${JSON.stringify(texts.hours)} cannot be read, and are left out`,
      });
    return {
      at,
      identity,
      point,
      stated: Object.keys(texts).filter((field) => hours ?? field !== "hours"),
    };
  }

  for (const row of selected) {
    try {
      result.rows.push(parseRow(row));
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

/** An address that already ends in a number is whole, and the "number" column counts the rows. */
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

function identify({ source_id }: FieldTexts, { name, lat, lon }: ImportedFields): string {
  if (!source_id) return `${fold(name)}@${lat.toFixed(5)},${lon.toFixed(5)}`;
  if (optionalText(MAX_ID_LENGTH).safeParse(source_id).success) return source_id;
  throw new RowError(`source_id must be plain text of at most ${MAX_ID_LENGTH} characters`);
}
