import { FAKE_REGION } from '../../../../dev/fakeSystem';
import { buildTiming } from '../../../../test/builders/events';
import { createFormatters } from '../../locale/formatters';
import { describeRule } from '../describeRule';

const formatters = createFormatters(FAKE_REGION);
const FRIDAY_12_JUNE = '2026-06-12T09:00';

it.each([
  ['FREQ=DAILY', 'Every day'],
  ['FREQ=DAILY;INTERVAL=3', 'Every 3 days'],
  ['FREQ=WEEKLY', 'Every week on Friday'],
  ['FREQ=WEEKLY;INTERVAL=2;BYDAY=MO;WKST=SU', 'Every 2 weeks on Monday'],
  ['FREQ=WEEKLY;BYDAY=SU,MO,FR', 'Every week on Monday, Friday and Sunday'],
  ['FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR', 'Every weekday'],
  ['FREQ=DAILY;BYDAY=MO,TU,WE,TH,FR', 'Every weekday'],
  ['FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,TU,WE,TH,FR', 'Every 2 weeks on weekdays'],
  ['FREQ=MONTHLY', 'Every month on the 12th'],
  ['FREQ=MONTHLY;BYMONTHDAY=1,22,-1', 'Every month on the 1st, 22nd and last day'],
  ['FREQ=MONTHLY;BYDAY=2FR', 'Every month on the second Friday'],
  ['FREQ=MONTHLY;BYDAY=-2FR', 'Every month on the second to last Friday'],
  ['FREQ=MONTHLY;BYDAY=FR;BYSETPOS=2,4', 'Every month on the second and fourth Friday'],
  ['FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1', 'Every month on the last weekday'],
  ['FREQ=YEARLY', 'Every year on the 12th of June'],
  ['FREQ=YEARLY;BYMONTH=11;BYDAY=4TH', 'Every year on the fourth Thursday of November'],
  ['FREQ=DAILY;COUNT=1', 'Every day, once'],
  ['FREQ=DAILY;COUNT=12', 'Every day, 12 times'],
  ['FREQ=DAILY;UNTIL=20260630T225959Z', 'Every day, until 30 June 2026'],
  ['FREQ=MONTHLY;BYDAY=FR;BYMONTHDAY=13', 'Every month on a custom schedule'],
  ['FREQ=YEARLY;BYWEEKNO=20;BYDAY=MO', 'Every year on a custom schedule'],
  ['FREQ=HOURLY;COUNT=3', 'On a custom schedule, 3 times'],
  ['not a rule', 'On a custom schedule'],
])('describes %s as "%s"', (rule, expectedText) => {
  expect(describeRule(rule, buildTiming(FRIDAY_12_JUNE), formatters)).toBe(expectedText);
});
