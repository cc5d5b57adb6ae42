// The choices and texts that the Settings screen shares with the iOS Settings.bundle.
import { createRange } from '../collections';
import { MAX_BIRTHDAY_LEAD_DAYS, type Settings } from './settings';

type SettingOptions<Key extends keyof Settings> = { value: Settings[Key]; label: string }[];

export const SETTING_LABELS: Record<keyof Settings, string> = {
  weekStart: 'Week starts on',
  hourFrom: 'Day starts',
  hourTo: 'Day ends',
  unit: 'Distance',
  volumeUnit: 'Fuel volume',
  currency: 'Currency',
  birthdayLeadDays: 'Remind me',
};

export const BIRTHDAY_ADD_ON_NOTE = 'Reminders come with the Birthdays add-on.';
export const HOUR_RANGE_PURPOSE = 'The hours you see with your phone turned sideways.';
export const HOUR_RANGE_NOTE = 'The day has to start before it ends.';
export const CURRENCY_NOTE =
  'Changing the currency relabels your amounts. It doesn’t convert them.';

export const START_HOURS = createRange(0, 24);
export const END_HOURS = START_HOURS.map((hour) => hour + 1);
export const LEAD_DAY_COUNTS = createRange(0, MAX_BIRTHDAY_LEAD_DAYS + 1);

export const WEEK_START_OPTIONS: SettingOptions<'weekStart'> = [
  { value: 'mon', label: 'Monday' },
  { value: 'sun', label: 'Sunday' },
  { value: 'sat', label: 'Saturday' },
];

export const DISTANCE_UNIT_OPTIONS: SettingOptions<'unit'> = [
  { value: 'km', label: 'Kilometres' },
  { value: 'mi', label: 'Miles' },
];

export const VOLUME_UNIT_OPTIONS: SettingOptions<'volumeUnit'> = [
  { value: 'litres', label: 'Litres' },
  { value: 'usGallons', label: 'US gallons' },
];

export function formatLeadDays(dayCount: number): string {
  if (dayCount === 0) return 'On the day';
  return dayCount === 1 ? '1 day before' : `${dayCount} days before`;
}
