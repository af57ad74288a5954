import { completeTime, maskTime } from "../src/lib/time-text";

test.each([
  ["8", "08:00"],
  ["830", "08:30"],
  ["0830", "08:30"],
  ["1:30", "01:30"],
  ["17", "17:00"],
  ["17:45", "17:45"],
  ["24000", "24:00"],
  ["", ""],
])("typing %j gives %j", (keys, time) => {
  expect(completeTime([...keys].reduce((text, key) => maskTime(text + key), ""))).toBe(time);
});
