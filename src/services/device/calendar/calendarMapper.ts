import type { ExpoCalendar } from 'expo-calendar';
import type { DeviceCalendar } from '../../../lib/calendar/types';

const FALLBACK_CALENDAR_COLOR = '#8E8E93';

/** Converts an event calendar or a reminder list. Only Android reports `isPrimary`. */
export function toDeviceCalendar(calendar: ExpoCalendar): DeviceCalendar {
  const source: Partial<ExpoCalendar['source']> = calendar.source ?? {};
  const isLocalAccount = source.isLocalAccount || source.type === 'local';
  return {
    id: calendar.id,
    title: calendar.title || calendar.name || 'Calendar',
    color: calendar.color ?? FALLBACK_CALENDAR_COLOR,
    accountName: isLocalAccount || !source.name ? 'On this phone' : source.name,
    isWritable: calendar.allowsModifications,
    isPrimary: calendar.isPrimary ?? false,
    isBirthdayCalendar:
      calendar.type === 'birthdays' ||
      Boolean(calendar.ownerAccount?.endsWith('#contacts@group.v.calendar.google.com')),
    isHiddenBySystem: calendar.isVisible === false,
  };
}
