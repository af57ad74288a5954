export const pt = {
  meters: "{{value, number}} m",
  kilometers: "{{value, number}} km",
  calendarDate: "{{value, date}}",
};

export const en: typeof pt = {
  meters: "{{value, number}} m",
  kilometers: "{{value, number}} km",
  calendarDate: "{{value, date}}",
};
