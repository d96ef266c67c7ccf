/** Defined by TimeZoneEnvironment.js. */
declare const setProcessTimeZone: (timeZone: string) => void;

const JANUARY_UTC_OFFSET_HOURS = {
  'America/Los_Angeles': -8,
  'Europe/Berlin': 1,
  'Pacific/Auckland': 13,
};

type TimeZone = keyof typeof JANUARY_UTC_OFFSET_HOURS;

export const TIME_ZONES = Object.keys(JANUARY_UTC_OFFSET_HOURS) as TimeZone[];

/** Sets the zone and asserts that `Date` follows it. The file must use TimeZoneEnvironment.js. */
export function switchTimeZone(timeZone: TimeZone): void {
  setProcessTimeZone(timeZone);
  const utcOffsetHours = -new Date('2027-01-10T12:00Z').getTimezoneOffset() / 60;
  expect(utcOffsetHours).toBe(JANUARY_UTC_OFFSET_HOURS[timeZone]);
}
