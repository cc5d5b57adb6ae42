import fc from 'fast-check';
import { buildContact, buildPeople } from '../../../../test/builders/people';
import { assertProperty } from '../../../../test/property';
import { addCalendarDays, countDaysBetween } from '../../dates/calendarDate';
import { listBirthdaysInRange, listNextBirthdays } from '../occurrences';

function summarizeOccurrences(occurrences) {
  return occurrences.map(({ person, date, age }) => [person.displayName, date, age]);
}

describe('listNextBirthdays', () => {
  it('starts at today’s birthday and wraps into the next year', () => {
    const people = buildPeople(
      buildContact('Yesterday', '1990-06-09'),
      buildContact('December', '--12-31'),
      buildContact('Today', '1920-06-10'),
    );

    expect(summarizeOccurrences(listNextBirthdays(people, '2026-06-10'))).toEqual([
      ['Today', '2026-06-10', 106],
      ['December', '2026-12-31', null],
      ['Yesterday', '2027-06-09', 37],
    ]);
  });

  it('orders the birthdays of one day by name, ignoring accents', () => {
    const people = buildPeople(
      ...['Zoe', 'Élodie', 'ann'].map((name) => buildContact(name, '--07-01')),
    );

    const names = listNextBirthdays(people, '2026-06-10').map(({ person }) => person.displayName);

    expect(names).toEqual(['ann', 'Élodie', 'Zoe']);
  });

  it.each([
    ['2027-02-28', '2027-02-28'],
    ['2027-03-01', '2028-02-29'],
    ['2100-01-01', '2100-02-28'],
  ] as const)('puts a leap day birthday after %s on %s', (today, expected) => {
    const [next] = listNextBirthdays(buildPeople(buildContact('Ann', '2000-02-29')), today);

    expect(next.date).toBe(expected);
  });

  it('puts every birthday within the next 365 days', () => {
    assertProperty(
      fc.property(fc.nat(365), fc.nat(3000), (birthOffset, todayOffset) => {
        const people = buildPeople(buildContact('Ann', addCalendarDays('2000-01-01', birthOffset)));
        const today = addCalendarDays('2026-01-01', todayOffset);

        const dayCount = countDaysBetween(today, listNextBirthdays(people, today)[0].date);

        expect(dayCount).toBeGreaterThanOrEqual(0);
        expect(dayCount).toBeLessThanOrEqual(365);
      }),
    );
  });
});

describe('listBirthdaysInRange', () => {
  const newYearWeek = { start: '2026-12-28', end: '2027-01-04' } as const;

  it('gives the age at each occurrence across the new year', () => {
    const people = buildPeople(
      buildContact('Ann', '1990-01-03'),
      buildContact('Ben', '1990-12-28'),
    );

    expect(summarizeOccurrences(listBirthdaysInRange(people, newYearWeek))).toEqual([
      ['Ben', '2026-12-28', 36],
      ['Ann', '2027-01-03', 37],
    ]);
  });

  it('excludes the end of the range', () => {
    expect(listBirthdaysInRange(buildPeople(buildContact('Ann', '--01-04')), newYearWeek)).toEqual(
      [],
    );
  });

  it('has no birthday in a year before the birth', () => {
    const people = buildPeople(buildContact('Ann', '2020-05-04'));

    expect(listBirthdaysInRange(people, { start: '2019-05-01', end: '2019-06-01' })).toEqual([]);
  });
});
