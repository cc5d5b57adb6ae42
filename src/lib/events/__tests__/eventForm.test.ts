import { buildAllDayTiming, buildTiming } from '../../../../test/builders/events';
import type { EventDraft } from '../../calendar/types';
import { getChangeScopes } from '../changeScopes';
import { getEventChanges, toDraft, toFormValues, validateEventForm } from '../eventForm';

const mondayTiming = buildTiming('2026-06-08T09:00', '2026-06-08T10:00');
const tuesdayTiming = buildTiming('2026-06-09T09:00', '2026-06-09T10:00');

function buildValues(overrides: Partial<EventDraft> = {}) {
  return toFormValues({ calendarId: 'work', title: 'Survey', timing: mondayTiming, ...overrides });
}

describe('toDraft', () => {
  it('trims text and stores blank fields as null', () => {
    const values = buildValues({ title: ' Survey ', location: ' ', notes: '' });

    expect(toDraft(values)).toMatchObject({ title: 'Survey', location: null, notes: null });
  });

  it('starts a series on the first of its weekdays', () => {
    const values = buildValues({ recurrenceRule: 'FREQ=WEEKLY;BYDAY=TU,TH' });

    expect(toDraft(values).timing).toEqual(tuesdayTiming);
  });
});

describe('getEventChanges', () => {
  it('omits an untouched field that has surrounding spaces', () => {
    const saved = buildValues({ notes: ' Bring the ladder\n' });

    expect(getEventChanges(saved, { ...saved, title: 'Handover' })).toEqual({ title: 'Handover' });
  });

  it('sends null for a cleared field', () => {
    const saved = buildValues({ location: 'Studio' });

    expect(getEventChanges(saved, { ...saved, location: '' })).toEqual({ location: null });
  });

  it.each(['FREQ=WEEKLY;BYDAY=MO', 'FREQ=WEEKLY;BYDAY=MO,WE,FR', 'FREQ=MONTHLY;BYDAY=2MO'])(
    'sends only the timing when an occurrence of %s moves',
    (recurrenceRule) => {
      const saved = buildValues({ recurrenceRule });

      expect(getEventChanges(saved, { ...saved, timing: tuesdayTiming })).toEqual({
        timing: tuesdayTiming,
      });
    },
  );

  it('does not send a rule with an end date when the event becomes all-day', () => {
    const saved = buildValues({ recurrenceRule: 'FREQ=DAILY;UNTIL=20260630T225959Z' });
    const timing = buildAllDayTiming('2026-06-08');

    expect(getEventChanges(saved, { ...saved, timing })).toEqual({ timing });
  });

  it('moves the occurrence to the first weekday of a new rule', () => {
    const saved = buildValues({ recurrenceRule: 'FREQ=WEEKLY' });
    const recurrenceRule = 'FREQ=WEEKLY;BYDAY=TU';

    expect(getEventChanges(saved, buildValues({ recurrenceRule }))).toEqual({
      recurrenceRule,
      timing: tuesdayTiming,
    });
  });
});

describe('validateEventForm', () => {
  it('lets an untitled event stay untitled', () => {
    const saved = buildValues({ title: '' });

    expect(validateEventForm(saved, { ...saved, notes: 'Ladder' })).toEqual([]);
  });

  it('accepts an event of zero length', () => {
    expect(
      validateEventForm(null, buildValues({ timing: buildTiming('2026-06-08T09:00') })),
    ).toEqual([]);
  });

  it('refuses an all-day event whose last day is before its first', () => {
    const values = buildValues({ timing: buildAllDayTiming('2026-06-08', 0) });

    expect(validateEventForm(null, values)).toEqual(['endsBeforeStart']);
  });

  it('refuses a repeat that ends before the first of its weekdays', () => {
    const values = buildValues({ recurrenceRule: 'FREQ=WEEKLY;BYDAY=FR;UNTIL=20260610T225959Z' });

    expect(validateEventForm(null, values)).toEqual(['repeatEndsBeforeStart']);
  });

  it('lets the last occurrence move past the end of its series', () => {
    const saved = buildValues({ recurrenceRule: 'FREQ=WEEKLY;UNTIL=20260608T225959Z' });

    expect(validateEventForm(saved, { ...saved, timing: tuesdayTiming })).toEqual([]);
  });
});

describe('getChangeScopes', () => {
  const weeklyEvent = { ...mondayTiming, recurrenceRule: 'FREQ=WEEKLY;BYDAY=MO,WE;COUNT=8' };

  it.each([{ recurrenceRule: null }, { calendarId: 'home' }])(
    'allows only future events for %j',
    (changes) => {
      expect(getChangeScopes(weeklyEvent, changes).scopes).toEqual(['future']);
    },
  );

  it('returns the weekdays that a moved series would get', () => {
    expect(getChangeScopes(weeklyEvent, { timing: tuesdayTiming }).movedPattern).toBe(
      'FREQ=WEEKLY;BYDAY=TU,TH',
    );
  });

  it('returns the weekday of an occurrence that has already left its pattern', () => {
    const event = { ...tuesdayTiming, recurrenceRule: 'FREQ=WEEKLY;BYDAY=MO' };
    const timing = buildTiming('2026-06-09T11:00', '2026-06-09T12:00');

    expect(getChangeScopes(event, { timing }).movedPattern).toBe('FREQ=WEEKLY;BYDAY=TU');
  });

  it('allows only this event to leave a pattern that cannot move', () => {
    const event = { ...mondayTiming, recurrenceRule: 'FREQ=MONTHLY;BYMONTHDAY=8,22' };

    expect(getChangeScopes(event, { timing: tuesdayTiming }).scopes).toEqual(['this']);
  });
});
