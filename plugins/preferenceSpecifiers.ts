import { padWithZeros } from '../src/lib/dates/calendarDate';
import { listCurrencies } from '../src/lib/settings/currencies';
import {
  BIRTHDAY_ADD_ON_NOTE,
  CURRENCY_NOTE,
  DISTANCE_UNIT_OPTIONS,
  END_HOURS,
  formatLeadDays,
  HOUR_RANGE_NOTE,
  HOUR_RANGE_PURPOSE,
  LEAD_DAY_COUNTS,
  SETTING_LABELS,
  START_HOURS,
  VOLUME_UNIT_OPTIONS,
  WEEK_START_OPTIONS,
} from '../src/lib/settings/options';
import type { Settings } from '../src/lib/settings/settings';

type Option = { value: string | number; label: string };
type Specifier = Record<string, string | string[]>;

function createGroup(title: string, footerText: string): Specifier {
  return { Type: 'PSGroupSpecifier', Title: title, FooterText: footerText };
}

/** iOS shows `defaultValue` until the app's first launch writes the regional defaults. */
function createChoice<Key extends keyof Settings>(
  key: Key,
  options: Option[],
  defaultValue: Settings[Key],
): Specifier {
  return {
    Type: 'PSMultiValueSpecifier',
    Key: key,
    Title: SETTING_LABELS[key],
    DefaultValue: String(defaultValue),
    Values: options.map(({ value }) => String(value)),
    Titles: options.map(({ label }) => label),
  };
}

function toHourOption(hour: number): Option {
  return { value: hour, label: `${padWithZeros(hour)}:00` };
}

/** Returns the rows of Settings.bundle. */
export function createPreferenceSpecifiers(): Specifier[] {
  const currencyOptions = listCurrencies().map(({ code, name }) => ({ value: code, label: name }));
  const leadDayOptions = LEAD_DAY_COUNTS.map((value) => ({ value, label: formatLeadDays(value) }));
  return [
    createGroup('Week', `${HOUR_RANGE_PURPOSE} ${HOUR_RANGE_NOTE}`),
    createChoice('weekStart', WEEK_START_OPTIONS, 'mon'),
    createChoice('hourFrom', START_HOURS.map(toHourOption), 0),
    createChoice('hourTo', END_HOURS.map(toHourOption), 24),
    createGroup('Units', CURRENCY_NOTE),
    createChoice('unit', DISTANCE_UNIT_OPTIONS, 'km'),
    createChoice('volumeUnit', VOLUME_UNIT_OPTIONS, 'litres'),
    createChoice('currency', currencyOptions, 'USD'),
    createGroup('Birthdays', BIRTHDAY_ADD_ON_NOTE),
    createChoice('birthdayLeadDays', leadDayOptions, 1),
  ];
}
