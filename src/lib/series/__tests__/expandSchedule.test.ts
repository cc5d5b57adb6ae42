import { buildSchedule, listAllStarts } from '../../../../test/builders/series';
import { toUtcCalendarDate } from '../schedule';

it.each([
  ['FREQ=WEEKLY;UNTIL=20260316', ['2026-03-02', '2026-03-09', '2026-03-16']],
  ['FREQ=WEEKLY;UNTIL=20260316T085959Z', ['2026-03-02', '2026-03-09']],
  ['FREQ=WEEKLY;BYDAY=WE;COUNT=3', ['2026-03-02', '2026-03-04', '2026-03-11']],
  [
    'FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,SU;WKST=MO;COUNT=3',
    ['1997-08-05', '1997-08-10', '1997-08-19'],
  ],
  [
    'FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,SU;WKST=SU;COUNT=3',
    ['1997-08-05', '1997-08-17', '1997-08-19'],
  ],
  ['FREQ=MONTHLY;COUNT=3', ['2026-01-31', '2026-03-31', '2026-05-31']],
  ['FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1;COUNT=2', ['2026-04-30', '2026-05-29']],
  ['FREQ=YEARLY;COUNT=2', ['2024-02-29', '2028-02-29']],
])('expands %s', (rule, expectedDates) => {
  const schedule = buildSchedule(rule, { start: Date.parse(`${expectedDates[0]}T09:00Z`) });

  expect(listAllStarts(schedule).map(toUtcCalendarDate)).toEqual(expectedDates);
});

it('takes weekdays and daylight saving from the time zone of the schedule', () => {
  const start = Date.parse('2026-03-30T09:00+13:00');
  const schedule = buildSchedule('FREQ=WEEKLY;BYDAY=MO;COUNT=2', {
    start,
    timeZone: 'Pacific/Auckland',
  });

  expect(listAllStarts(schedule)).toEqual([start, Date.parse('2026-04-06T09:00+12:00')]);
});
