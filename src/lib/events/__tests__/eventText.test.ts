import { FAKE_REGION } from '../../../../dev/fakeSystem';
import { buildAllDayTiming, buildTiming } from '../../../../test/builders/events';
import { createFormatters } from '../../locale/formatters';
import { toRecurrenceValues } from '../../recurrence/recurrenceValues';
import { convertAlertOffset, describeAlert, listAlertOffsets } from '../alerts';
import { describeRepeat } from '../repeatSummary';
import { describeTiming } from '../timingText';

const formatters = createFormatters(FAKE_REGION);

describe('describeTiming', () => {
  it.each([
    ['14:00–15:30 · 1 hour 30 minutes', buildTiming('2026-06-12T14:00', '2026-06-12T15:30')],
    ['22:00–00:00 · 2 hours', buildTiming('2026-06-12T22:00', '2026-06-13T00:00')],
    ['14:00', buildTiming('2026-06-12T14:00')],
    ['All day', buildAllDayTiming('2026-06-12')],
  ])('summarizes an event within one day as "%s"', (summary, timing) => {
    expect(describeTiming(timing, formatters)).toEqual({
      dateLines: ['Friday, 12 June 2026'],
      summary,
    });
  });

  it('names the last day of an all-day event, not its exclusive end', () => {
    expect(describeTiming(buildAllDayTiming('2026-06-12', 3), formatters)).toEqual({
      dateLines: ['From Friday, 12 June 2026', 'to Sunday, 14 June 2026'],
      summary: 'All day · 3 days',
    });
  });

  it('gives both dates and times of an overnight event', () => {
    expect(describeTiming(buildTiming('2026-06-12T22:00', '2026-06-13T02:00'), formatters)).toEqual(
      {
        dateLines: ['From Friday, 12 June 2026 at 22:00', 'to Saturday, 13 June 2026 at 02:00'],
        summary: '4 hours',
      },
    );
  });
});

describe('alerts', () => {
  it.each([
    [0, 'At the start'],
    [90, '1 hour 30 minutes before'],
    [10_080, '1 week before'],
    [-5, '5 minutes after'],
  ])('describes offset %i of a timed event as "%s"', (offset, expectedText) => {
    expect(describeAlert(offset, false, formatters)).toBe(expectedText);
  });

  it.each([
    [-540, 'On the day at 09:00'],
    [0, 'On the day at 00:00'],
    [30, '1 day before at 23:30'],
    [9540, '1 week before at 09:00'],
  ])('describes offset %i of an all-day event as "%s"', (offset, expectedText) => {
    expect(describeAlert(offset, true, formatters)).toBe(expectedText);
  });

  it('lists an offset that is no preset once, in order', () => {
    expect(listAlertOffsets(true, [420, 420, null])).toEqual([-540, 420, 900, 2340, 9540]);
  });
});

describe('describeRepeat', () => {
  it.each([
    ['FREQ=WEEKLY;BYDAY=TU', '2026-06-12', 'The first is on Tuesday 16 June.'],
    ['FREQ=MONTHLY', '2026-01-31', 'Months without that day are skipped.'],
    ['FREQ=YEARLY', '2028-02-29', 'In leap years only.'],
  ] as const)('adds to %s from %s: "%s"', (rule, date, expectedText) => {
    const timing = buildAllDayTiming(date);
    const values = { timing, recurrence: toRecurrenceValues(rule, timing) };

    expect(describeRepeat(null, values, formatters)).toContain(expectedText);
  });
});

describe('convertAlertOffset', () => {
  it.each([
    [15, 'On the day at 09:00'],
    [2880, '2 days before at 09:00'],
  ])('converts the timed offset %s to "%s"', (offset, expectedText) => {
    expect(describeAlert(convertAlertOffset(offset, true), true, formatters)).toBe(expectedText);
  });

  it.each([
    [-540, '30 minutes before'],
    [900, '1 day before'],
  ])('converts the all-day offset %s to "%s"', (offset, expectedText) => {
    expect(describeAlert(convertAlertOffset(offset, false), false, formatters)).toBe(expectedText);
  });
});
