import { buildAllDayTiming, buildTiming } from '../../../../test/builders/events';
import type { CalendarEvent } from '../../calendar/types';
import { toTodoValues, toTripValues } from '../prefill';

const now = Date.parse('2026-06-13T10:40');
const event: CalendarEvent = {
  ...buildTiming('2026-06-12T14:00', '2026-06-12T16:00'),
  id: 'survey',
  calendarId: 'work',
  title: 'Site survey',
  location: '12 Harbour Road',
  notes: null,
  isRecurring: false,
};

it('takes the date, destination and note of a trip from the event', () => {
  expect(toTripValues(event, now)).toEqual({
    date: event.start,
    toPlace: '12 Harbour Road',
    notes: 'Site survey',
  });
});

it('does not use a URL as a destination', () => {
  expect(toTripValues({ ...event, location: 'https://example.com' }, now).toPlace).toBe('');
});

it('dates the trip to an all-day event on that day, at the current time', () => {
  const allDayEvent = { ...event, ...buildAllDayTiming('2026-06-12') };

  expect(toTripValues(allDayEvent, now).date).toBe(Date.parse('2026-06-12T10:40'));
});

it('makes a to-do due on the day of the event', () => {
  expect(toTodoValues(event)).toEqual({ title: 'Site survey', due: '2026-06-12' });
});
