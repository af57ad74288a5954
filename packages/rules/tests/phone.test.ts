import fc from "fast-check";
import { expect, test } from "vitest";
import { formatPhone, parsePhone } from "../src";

test.each([
  ["85987654321", "(85) 98765-4321"],
  ["+55 (85) 3252-1234", "(85) 3252-1234"],
  ["5585987654321", "(85) 98765-4321"],
  ["(55) 98765.4321", "(55) 98765-4321"],
  ["(085) 3252 1234", "(85) 3252-1234"],
  ["0800-275-4400", "0800 275 4400"],
])("%s shows as %s", (typed, shown) => {
  expect(formatPhone(parsePhone(typed))).toBe(shown);
});

test.each(["12345", "3252-1234", "859876543210", "85 9876A4321", "+1 415 555 0100", ""])(
  "%j is not a phone",
  (typed) => expect(parsePhone(typed)).toBeNull(),
);

test("a shown number reads back the same", () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[1-9]{2}[0-9]{8,9}$/), (digits) => {
      expect(parsePhone(formatPhone(digits))).toBe(digits);
    }),
    { seed: 3 },
  );
});
