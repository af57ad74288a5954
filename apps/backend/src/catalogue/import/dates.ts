import { format } from "date-fns/format";
import { enGB } from "date-fns/locale/en-GB";
import { ptBR } from "date-fns/locale/pt-BR";
import { parse } from "date-fns/parse";
import { memoize } from "es-toolkit";
import { RowError } from "./remark";

const UNAMBIGUOUS = ["yyyy M d", "yyyyMMdd", "d MMMM yyyy", "d MMMM yy", "MMMM d yyyy"];
const DAY_FIRST = ["d M yyyy", "d M yy"];
const MONTH_FIRST = ["M d yyyy", "M d yy"];
const TIME_OF_DAY = /[T ]\d\d?:\d\d.*$/;

type DateReader = { read(text: string): string | null; assumesDayFirst: boolean };

/** Sees a file's dates together, since one "25/03/2024" settles what "01/02/2024" means. */
export function createDateReader(texts: string[]): DateReader {
  const readings = [...new Set(texts)].map((text) => ({
    dayFirst: toIsoDate(text, DAY_FIRST),
    monthFirst: toIsoDate(text, MONTH_FIRST),
  }));
  const provesDayFirst = readings.some((r) => r.dayFirst && !r.monthFirst);
  const provesMonthFirst = readings.some((r) => r.monthFirst && !r.dayFirst);
  const formats = [
    ...UNAMBIGUOUS,
    ...(provesMonthFirst && !provesDayFirst ? MONTH_FIRST : DAY_FIRST),
  ];

  return {
    assumesDayFirst:
      !provesDayFirst && !provesMonthFirst && readings.some((r) => r.dayFirst !== r.monthFirst),
    read: memoize((text: string) => {
      if (text === "") return null;
      const date = /^(19|20)\d\d([.,]0+)?$/.test(text)
        ? text.slice(0, 4)
        : toIsoDate(text, formats);
      if (!date)
        throw new RowError(`source_date "${text}" is not a date; write it as 2024 or 2024-09-24`);
      return date;
    }),
  };
}

function toIsoDate(text: string, formats: string[]): string | undefined {
  // A spreadsheet that loses a cell's format shows its count of days.
  if (/^[3-5]\d{4}$/.test(text)) return format(new Date(1899, 11, 30 + Number(text)), "yyyy-MM-dd");
  const words = text
    .replace(TIME_OF_DAY, "")
    .replace(/(\bde\b|[\s/.,-])+/g, " ")
    .trim();
  const date = formats
    .flatMap((pattern) =>
      [ptBR, enGB].map((locale) => parse(words, pattern, new Date(), { locale })),
    )
    .find((candidate) => candidate.getFullYear() >= 1900 && candidate.getFullYear() < 2100);
  return date && format(date, "yyyy-MM-dd");
}
