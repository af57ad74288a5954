import { expect, test } from "vitest";
import { FORTALEZA, specialDay } from "../src";

const sobral = { city: "Sobral", state: "CE" };
const recife = { city: "Recife", state: "PE" };

test.each([
  ["2027-03-24T23:59", FORTALEZA, null],
  ["2027-03-25T00:00", FORTALEZA, "holiday"],
  ["2027-03-25T12:00", sobral, "holiday"],
  ["2027-03-25T12:00", recife, null],
  ["2027-03-26T23:59", recife, "holiday"],
  ["2027-03-27T00:00", FORTALEZA, null],
  ["2028-04-14T12:00", FORTALEZA, "holiday"],
  ["2049-04-16T12:00", FORTALEZA, "holiday"],
  ["2027-05-27T12:00", FORTALEZA, "holiday"],
  ["2028-06-15T12:00", FORTALEZA, "holiday"],
  ["2027-08-15T12:00", FORTALEZA, "holiday"],
  ["2027-08-15T12:00", sobral, null],
  ["2027-11-20T12:00", recife, "holiday"],
  ["2027-02-08T12:00", FORTALEZA, "carnival"],
  ["2028-02-29T12:00", FORTALEZA, "carnival"],
])("%s in %o is %s", (time, place, expected) => {
  expect(specialDay(place, new Date(`${time}:00-03:00`))).toBe(expected);
});
