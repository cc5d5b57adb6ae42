import type { DeviceCalendar } from '../../calendar/types';
import { findDefaultCalendar } from '../writableCalendars';

const calendars = [
  { id: 'school', isWritable: false },
  { id: 'archive', isWritable: true, isHiddenBySystem: true },
  { id: 'home', isWritable: true },
  { id: 'work', isWritable: true, isPrimary: true },
] as DeviceCalendar[];

it('returns the first preferred calendar that is writable', () => {
  expect(findDefaultCalendar(calendars, ['school', 'home'])?.id).toBe('home');
});

it.each([null, 'deleted', 'school', 'archive'])(
  'replaces the preference %s with the primary calendar',
  (preferredId) => {
    expect(findDefaultCalendar(calendars, [preferredId])?.id).toBe('work');
  },
);

it('returns any writable calendar if none is primary', () => {
  const otherCalendars = calendars.filter(({ isPrimary }) => !isPrimary);

  expect(findDefaultCalendar(otherCalendars, [])?.id).toBe('home');
});
