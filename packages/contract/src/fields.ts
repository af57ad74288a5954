import { parsePhone } from "@ondeixo/rules";
import { z } from "zod";

/** What can be wrong with one field. The app words each in the person's language. */
export const FIELD_PROBLEMS = {
  required: "is missing",
  invalid: "is not valid",
  too_long: "is too long",
  bad_characters: "has characters that cannot be stored",
  name_length: "must have 3 to 80 characters",
  email_invalid: "must be an e-mail address",
  password_length: "must have 8 to 128 characters",
  choice_required: "must be one of the listed values",
  phone_invalid: "must have 10 or 11 digits, with the area code",
  position_required: "must be a position on the map",
  pin_in_doubt: "has changed since its pin was placed",
  categories_required: "must name at least one category",
  category_unknown: "names a category that does not exist",
  category_outside: "may only be lamps outside Fortaleza",
  days_required: "must name at least one day",
  time_invalid: "must be a time such as 08:30",
  closes_before_opens: "must close later than it opens",
  hours_overlap: "has overlapping ranges on one day",
} as const;

export type FieldProblem = keyof typeof FIELD_PROBLEMS;

export const problem = (error: FieldProblem) => ({ error });

export function toFieldProblem(message: string): FieldProblem {
  return Object.hasOwn(FIELD_PROBLEMS, message) ? (message as FieldProblem) : "invalid";
}

/** The first problem of each top-level field. */
export function fieldProblems(error: z.ZodError): Record<string, FieldProblem> {
  const problems: Record<string, FieldProblem> = {};
  for (const { path, message } of error.issues) {
    problems[String(path[0] ?? "body")] ??= toFieldProblem(message);
  }
  return problems;
}

// Control characters, and half of a surrogate pair. PostgreSQL refuses some, and a screen shows none.
const UNSTORABLE = /(?![\t\n\r])[\p{Cc}\p{Cs}]/u;

export function paragraphs(max: number, tooLong: FieldProblem = "too_long") {
  return z
    .string(problem("required"))
    .overwrite((value) => value.replace(/[\u200b\u202a-\u202e\u2060]/g, ""))
    .trim()
    .max(max, problem(tooLong))
    .refine((value) => !UNSTORABLE.test(value), problem("bad_characters"));
}

/** One line of text. */
export const text = (max: number, tooLong?: FieldProblem) =>
  paragraphs(max, tooLong).overwrite((value) => value.replace(/\s+/g, " "));

export const requiredText = (max: number) => text(max).min(1, problem("required"));

export const optionalText = (max: number) =>
  paragraphs(max)
    .nullish()
    .transform((value) => value || null);

const coordinate = (limit: number) => z.number(problem("position_required")).min(-limit).max(limit);
export const latitude = coordinate(90);
export const longitude = coordinate(180);

const decimalText = z
  .string()
  .regex(/^-?\d+(\.\d+)?$/)
  .transform(Number);

export const positionQuerySchema = z.object({
  lat: decimalText.pipe(latitude),
  lon: decimalText.pipe(longitude),
});

export const optionalPhone = z
  .string(problem("phone_invalid"))
  .trim()
  .refine((value) => value === "" || parsePhone(value) !== null, problem("phone_invalid"))
  .nullish()
  .transform((value) => parsePhone(value ?? ""));

export const timestamp = z.string().meta({ format: "date-time" });

export const idParamSchema = z.object({ id: z.guid() });
