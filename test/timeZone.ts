import { runInThisContext } from 'node:vm';

// Jest gives each test file a copy of process.env; only the real one resets Node's time zone.
const hostEnvironment = runInThisContext('process').env;
const defaultTimeZone = hostEnvironment.TZ;

/** West and east of UTC, a half-hour offset, and a daylight-saving change at midnight. */
export const TIME_ZONES = [
  'America/Los_Angeles',
  'America/Santiago',
  'Europe/Berlin',
  'Asia/Kolkata',
  'Pacific/Auckland',
];

/** Sets the local time zone until the current test ends. */
export function setTimeZone(timeZone: string) {
  hostEnvironment.TZ = timeZone;
}

export function getTimeZone(): string {
  return hostEnvironment.TZ;
}

afterEach(() => setTimeZone(defaultTimeZone));
