export const pt = {
  meters: "{{value, number}} m",
  kilometers: "{{value, number}} km",
  calendarDate: "{{value, datetime(day: numeric; month: short; year: numeric; timeZone: UTC)}}",
};

export const en: typeof pt = {
  meters: "{{value, number}} m",
  kilometers: "{{value, number}} km",
  calendarDate: "{{value, datetime(day: numeric; month: short; year: numeric; timeZone: UTC)}}",
};
