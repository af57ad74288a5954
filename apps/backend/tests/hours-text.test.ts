import { hoursOverlap, sortHours, toClock } from "@ondeixo/rules";
import fc from "fast-check";
import { expect, test } from "vitest";
import { formatHours, parseHours } from "../src/catalogue/hours-text";

test.each([
  ["Mo-Sa 08:00-12:00,14:00-17:00", "Mo-Sa 08:00-12:00,14:00-17:00"],
  ["seg-sab 8h00 as 17h00", "Mo-Sa 08:00-17:00"],
  ["Segunda a sexta-feira, das 8h às 12h e das 13h30 às 17h", "Mo-Fr 08:00-12:00,13:30-17:00"],
  ["qua.-sáb. 09:00–20:00\ndom. 10:00–16:00", "We-Sa 09:00-20:00; Su 10:00-16:00"],
  ["2ª a 6ª - 7:30-18h sáb: 8 às 12 h", "Mo-Fr 07:30-18:00; Sa 08:00-12:00"],
  ["seg, qua e sex 9h-11h", "Mo 09:00-11:00; We 09:00-11:00; Fr 09:00-11:00"],
  [
    "Mo-Su 08:00-18:00; We 08:00-12:00; Su off",
    "Mo-Tu 08:00-18:00; We 08:00-12:00; Th-Sa 08:00-18:00",
  ],
  ["seg a sex 8h-12h; seg a sex 14h-17h", "Mo-Fr 08:00-12:00,14:00-17:00"],
  ["Fr 18:00-02:00", "Fr 18:00-24:00; Sa 00:00-02:00"],
  ["todos os dias, 24 horas", "Mo-Su 00:00-24:00"],
  ["domingo fechado; todos os dias 8h às 18h", "Mo-Sa 08:00-18:00"],
  ["Mo-Sa 08:00-12:00; Sa 14:00-18:00", "Mo-Fr 08:00-12:00; Sa 14:00-18:00"],
  ["2a a 6a, 8h30min às 17h", "Mo-Fr 08:30-17:00"],
  ["24/7", "Mo-Su 00:00-24:00"],
  ["", ""],
])("%j reads as %s", (text, expected) => {
  expect(formatHours(sortHours(parseHours(text)))).toBe(expected);
});

test.each([
  "horário comercial",
  "8h às 17h",
  "2ª 6ª 8h-17h",
  "seg a sex à tarde",
  "Mo-Fr 8-17 (menos quinta)",
  "Mo-Fr 9-5",
  "seg a sex 9h às 6h",
  "seg a sex 8h às 12h e 2h às 5h",
  "seg/sex 8h às 17h",
  "Mo 08:75-10:00",
])("%j is not guessed at", (text) => expect(parseHours(text)).toBeNull());

test("written hours read back the same", () => {
  const entry = fc
    .tuple(fc.nat(6), fc.nat(1380), fc.integer({ min: 1, max: 900 }))
    .map(([weekday, from, length]) => ({
      weekday,
      opens: toClock(from),
      closes: toClock(Math.min(1440, from + length)),
    }));
  fc.assert(
    fc.property(fc.array(entry, { maxLength: 8 }), (hours) => {
      fc.pre(!hoursOverlap(hours));
      expect(sortHours(parseHours(formatHours(sortHours(hours))))).toEqual(sortHours(hours));
    }),
    { seed: 5, numRuns: 300 },
  );
});
