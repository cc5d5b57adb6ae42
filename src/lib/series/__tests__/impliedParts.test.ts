import { buildSchedule } from '../../../../test/builders/series';
import { addImpliedParts } from '../impliedParts';

it.each([
  ['FREQ=DAILY', 'FREQ=DAILY'],
  ['FREQ=WEEKLY;COUNT=4', 'FREQ=WEEKLY;COUNT=4;BYDAY=MO'],
  ['FREQ=MONTHLY', 'FREQ=MONTHLY;BYMONTHDAY=2'],
  ['FREQ=MONTHLY;BYDAY=1MO', 'FREQ=MONTHLY;BYDAY=1MO'],
  ['FREQ=YEARLY', 'FREQ=YEARLY;BYMONTH=3;BYMONTHDAY=2'],
])('completes %s from Monday 2 March as %s', (rule, expectedRule) => {
  expect(addImpliedParts(rule, buildSchedule(rule))).toBe(expectedRule);
});
