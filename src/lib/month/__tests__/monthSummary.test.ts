import { buildVisibleEvent } from '../../../../test/builders/visibleEvents';
import { setTimeZone, TIME_ZONES } from '../../../../test/timeZone';
import { getMonthGrid } from '../../dates/monthGrid';
import { summarizeMonth } from '../monthSummary';

function summarizeJune(events, { today = '2026-06-10', birthdays = [] } = {}) {
  return summarizeMonth(events, birthdays, getMonthGrid('2026-06-01', 'mon'), today);
}

function listMarkedDates({ markersByDate }) {
  return [...markersByDate.keys()].filter((date) => markersByDate.get(date).eventCount > 0);
}

describe.each(TIME_ZONES)('markers in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  it('marks each day of a multi-day event, in the adjacent month too', () => {
    const summary = summarizeJune([buildVisibleEvent('Fair', '2026-06-29', '2026-07-02')]);

    expect(listMarkedDates(summary)).toEqual(['2026-06-29', '2026-06-30', '2026-07-01']);
  });

  it('does not mark the day after an event that ends at midnight', () => {
    const event = buildVisibleEvent('Concert', '2026-06-12T22:00', '2026-06-13T00:00');

    expect(listMarkedDates(summarizeJune([event]))).toEqual(['2026-06-12']);
  });
});

describe('dots', () => {
  it('keeps every calendar colour among the four dots of a day with more events', () => {
    const events = ['blue', 'blue', 'blue', 'blue', 'green'].map((color) =>
      buildVisibleEvent('Event', '2026-06-12', '2026-06-13', { color }),
    );

    expect(summarizeJune(events).markersByDate.get('2026-06-12')).toEqual({
      eventCount: 5,
      birthdayCount: 0,
      dotColors: ['blue', 'green', 'blue', 'blue'],
    });
  });
});

describe('agenda', () => {
  const pastEvent = buildVisibleEvent('Survey', '2026-06-09T09:00', '2026-06-09T10:00');
  const todayEvent = buildVisibleEvent('Dentist', '2026-06-10T08:00', '2026-06-10T09:00');

  it('starts today in the current month', () => {
    expect(summarizeJune([pastEvent, todayEvent]).agendaItems).toEqual([todayEvent]);
  });

  it('lists all of another month in order of time', () => {
    const summary = summarizeJune([todayEvent, pastEvent], { today: '2026-08-01' });

    expect(summary.agendaItems).toEqual([pastEvent, todayEvent]);
  });

  it('lists a multi-day event that is in progress once', () => {
    const event = buildVisibleEvent('Fair', '2026-06-05', '2026-06-21');

    expect(summarizeJune([event]).agendaItems).toEqual([event]);
  });

  it('excludes the grid’s days of the next month', () => {
    const event = buildVisibleEvent('Holiday', '2026-07-01', '2026-07-02');

    expect(summarizeJune([event]).agendaItems).toEqual([]);
  });
});

describe('birthdays', () => {
  const birthday = { person: { id: 'maya' }, date: '2026-06-12', age: 34, color: 'pink' };
  const event = buildVisibleEvent('Fair', '2026-06-12', '2026-06-13', { color: 'blue' });

  it('gives a birthday the first dot of its day', () => {
    const { markersByDate } = summarizeJune([event], { birthdays: [birthday] });

    expect(markersByDate.get('2026-06-12').dotColors).toEqual(['pink', 'blue']);
  });

  it('lists a birthday after earlier days and before the events of its own', () => {
    const earlierEvent = buildVisibleEvent('Survey', '2026-06-11', '2026-06-12');

    const { agendaItems } = summarizeJune([event, earlierEvent], { birthdays: [birthday] });

    expect(agendaItems).toEqual([earlierEvent, birthday, event]);
  });

  it('does not list a past birthday of the current month', () => {
    const { agendaItems } = summarizeJune([], { birthdays: [birthday], today: '2026-06-13' });

    expect(agendaItems).toEqual([]);
  });
});
