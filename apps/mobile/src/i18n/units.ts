const inBothLanguages = {
  meters: "{{value, number}} m",
  kilometers: "{{value, number}} km",
  calendarDate: "{{value, date}}",
  minutes: "{{minutes}} min",
  hours: "{{hours}}\u00a0h",
  hoursAndMinutes: "{{hours}} h {{minutes}} min",
};

export const pt = {
  ...inBothLanguages,
  justNow: "agora mesmo",
  ago: "há {{time}}",
  days_one: "{{count}} dia",
  days_other: "{{count}} dias",
};

export const en: typeof pt = {
  ...inBothLanguages,
  justNow: "just now",
  ago: "{{time}} ago",
  days_one: "{{count}} day",
  days_other: "{{count}} days",
};
