export const pt = {
  meters: "{{value, number}} m",
  kilometers: "{{value, number}} km",
  calendarDate: "{{value, date}}",
  minutes: "{{minutes}} min",
  hours: "{{hours}} h",
  hoursAndMinutes: "{{hours}} h {{minutes}} min",
};

export const en: typeof pt = {
  meters: "{{value, number}} m",
  kilometers: "{{value, number}} km",
  calendarDate: "{{value, date}}",
  minutes: "{{minutes}} min",
  hours: "{{hours}} h",
  hoursAndMinutes: "{{hours}} h {{minutes}} min",
};
