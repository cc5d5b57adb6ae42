import fc from 'fast-check';
import { assertProperty } from '../../../../test/property';
import { setTimeZone, TIME_ZONES } from '../../../../test/timeZone';
import { fromWallTime, toWallTime } from '../wallTime';

it.each(TIME_ZONES)('agrees with the local time of a device in %s', (timeZone) => {
  setTimeZone(timeZone);
  assertProperty(
    fc.property(fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2035, 0) }), (instant) => {
      const offset = -new Date(instant).getTimezoneOffset() * 60_000;

      expect(toWallTime(instant, timeZone)).toBe(instant + offset);
    }),
  );
});

it.each([
  ['midnight', 'Europe/Berlin', '2026-06-12T00:00Z', '2026-06-11T22:00Z'],
  ['a skipped time', 'Europe/Berlin', '2026-03-29T02:30Z', '2026-03-29T01:30Z'],
  ['a repeated time', 'Europe/Berlin', '2026-10-25T02:30Z', '2026-10-25T00:30Z'],
  ['a time after a transition', 'America/Los_Angeles', '2026-03-08T09:00Z', '2026-03-08T16:00Z'],
  ['a fixed offset', 'GMT-03:30', '2026-06-12T09:00Z', '2026-06-12T12:30Z'],
  ['an unknown zone as UTC', 'Romance Standard Time', '2026-06-12T09:00Z', '2026-06-12T09:00Z'],
])('resolves %s', (_, timeZone, wallTime, expected) => {
  expect(fromWallTime(Date.parse(wallTime), timeZone)).toBe(Date.parse(expected));
});

// Offsets are cached by time zone, so each case has its own.
it.each([
  ['Etc/GMT', '1/1/1970, 24:00:00', '1/8/1970, 24:00:00', 0],
  ['Etc/GMT0', '1/1/1970, 12:00:00\u202fAM', '1/8/1970, 12:00:00\u202fAM', 0],
  ['Etc/GMT-13', '1/1/1970, 1:00:00\u202fPM', '1/8/1970, 1:00:00\u202fPM', 13],
])('parses the Hermes output for %s, "%s"', (timeZone, text, nextWeekText, expectedHour) => {
  const format = (instant: number) => (instant === 0 ? text : nextWeekText);
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementationOnce(() => ({ format }) as never);

  expect(toWallTime(0, timeZone)).toBe(Date.UTC(1970, 0, 1, expectedHour));
});
