import { buildContact, buildPeople } from '../../../../test/builders/people';
import { getDayRange } from '../../dates/ranges';
import { removeDuplicateBirthdayEvents } from '../duplicateEvents';

const CALENDARS = [
  { id: 'birthdays', isBirthdayCalendar: true },
  { id: 'family', isBirthdayCalendar: false },
];
const PEOPLE = buildPeople(buildContact('Zoë', '1980-05-04'), buildContact('Ann', '2000-02-29'));

function isEventKept(title: string, date, calendarId = 'birthdays', people = PEOPLE) {
  const event = { title, calendarId, allDay: true, ...getDayRange(date) };
  return removeDuplicateBirthdayEvents([event], CALENDARS, people).includes(event);
}

it.each(['Zoë’s 46th Birthday', 'Zoes Geburtstag', 'Anniversaire de Zoë', 'Zoëさんの誕生日'])(
  'drops "%s" on that birthday',
  (title) => {
    expect(isEventKept(title, '2026-05-04')).toBe(false);
  },
);

it.each(['2026-02-28', '2026-03-01'])(
  'drops a leap day birthday that the system shows on %s',
  (date) => {
    expect(isEventKept('Ann’s Birthday', date)).toBe(false);
  },
);

it('keeps an event of an ordinary calendar', () => {
  expect(isEventKept('Zoë’s birthday party', '2026-05-04', 'family')).toBe(true);
});

it('keeps the same person’s event on another day', () => {
  expect(isEventKept('Zoë’s anniversary', '2026-09-12')).toBe(true);
});

it.each(['Anna’s Birthday', 'Joann’s Birthday'])(
  'keeps "%s", which only contains a known name',
  (title) => {
    expect(isEventKept(title, '2026-02-28')).toBe(true);
  },
);

it('keeps every birthday event while no contact is readable', () => {
  expect(isEventKept('Zoë’s Birthday', '2026-05-04', 'birthdays', [])).toBe(true);
});
