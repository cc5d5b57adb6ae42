import { buildContact, buildPeople } from '../../../../test/builders/people';
import { setTimeZone, TIME_ZONES } from '../../../../test/timeZone';
import { createRange } from '../../collections';
import { addCalendarDays } from '../../dates/calendarDate';
import { listBirthdayReminders } from '../reminders';

function listReminders(contacts, leadDays: number, now: string) {
  return listBirthdayReminders(buildPeople(...contacts), leadDays, Date.parse(now));
}

it.each(TIME_ZONES)(
  'reminds at 09:00 local time across a daylight-saving change in %s',
  (timeZone) => {
    setTimeZone(timeZone);

    const [reminder] = listReminders([buildContact('Ann', '--04-06')], 30, '2026-01-01T12:00');

    expect(reminder.at).toBe(Date.parse('2026-03-07T09:00'));
  },
);

it.each([
  ['2027-01-01T12:00', '2027-02-28', '2027-02-25T09:00'],
  ['2028-01-01T12:00', '2028-02-29', '2028-02-26T09:00'],
])(
  'counts lead days from the day that a leap day birthday has after %s',
  (now, date, expectedTime) => {
    const reminders = listReminders([buildContact('Ann', '2000-02-29')], 3, now);

    expect(reminders).toMatchObject([{ date, at: Date.parse(expectedTime) }]);
  },
);

it('gives next year’s age in a reminder before the new year', () => {
  const reminders = listReminders([buildContact('Ann', '1990-01-05')], 10, '2026-12-20T12:00');

  expect(reminders).toMatchObject([
    { at: Date.parse('2026-12-26T09:00'), title: 'Birthday in 10 days', body: 'Ann turns 37' },
  ]);
});

it.each([
  ['2026-06-10T08:59', '2026-06-10T09:00'],
  ['2026-06-10T09:00', '2027-06-10T09:00'],
])('at %s schedules tomorrow’s birthday for %s', (now, expectedTime) => {
  const [reminder] = listReminders([buildContact('Ann', '--06-11')], 1, now);

  expect(reminder.at).toBe(Date.parse(expectedTime));
});

it('groups the birthdays of one day', () => {
  const contacts = [buildContact('Ben', '--07-01'), buildContact('Ann', '1990-07-01')];

  expect(listReminders(contacts, 0, '2026-06-10T12:00')).toMatchObject([
    { title: '2 birthdays today', body: 'Ann turns 36 · Ben’s birthday' },
  ]);
});

it('counts the names that do not fit', () => {
  const contacts = createRange(0, 6).map((index) => buildContact(`Person ${index}`, '--07-01'));

  expect(listReminders(contacts, 1, '2026-06-10T12:00')[0].body).toMatch(
    /Person 3’s birthday · 2 more$/,
  );
});

it('keeps the nearest 60 reminders', () => {
  const dates = createRange(0, 200).map((index) => addCalendarDays('2026-06-11', index));
  const contacts = dates.map((date) => buildContact(date, date)).reverse();

  const reminders = listReminders(contacts, 0, '2026-06-10T12:00');

  expect(reminders.map(({ date }) => date)).toEqual(dates.slice(0, 60));
});
