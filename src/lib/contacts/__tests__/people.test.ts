import { buildContact, buildPeople } from '../../../../test/builders/people';
import { parseBirthDate } from '../birthDate';
import { getInitials } from '../names';
import { searchPeople } from '../people';

describe('parseBirthDate', () => {
  it.each([
    ['1950-05-04', { month: 5, day: 4, year: 1950 }],
    ['19500504', { month: 5, day: 4, year: 1950 }],
    ['1950-05-04T00:00:00.000Z', { month: 5, day: 4, year: 1950 }],
    ['--05-04', { month: 5, day: 4, year: null }],
    ['--0504', { month: 5, day: 4, year: null }],
    ['--02-29', { month: 2, day: 29, year: null }],
  ])('parses %s', (text, expected) => {
    expect(parseBirthDate(text)).toEqual(expected);
  });

  it.each(['', 'May', '1950-13-01', '--02-30', '04.05.1950', '1199101120000'])(
    'rejects "%s"',
    (text) => {
      expect(parseBirthDate(text)).toBeNull();
    },
  );
});

describe('listPeople', () => {
  it.each(['1604-08-09', '0001-08-09', '2027-08-09'])(
    'treats the year of %s as unknown',
    (birthDate) => {
      const [person] = buildPeople(buildContact('Ann', birthDate));

      expect(person.birthday).toEqual({ month: 8, day: 9, year: null });
    },
  );

  it('merges one name and birthday from two accounts, keeping the known year', () => {
    const people = buildPeople(
      buildContact('Élodie Marchand', '--05-04', { id: '1' }),
      buildContact('elodie  marchand', '1980-05-04', { id: '2' }),
    );

    expect(people).toMatchObject([{ contactIds: ['1', '2'], birthday: { year: 1980 } }]);
  });

  it('gives a merged person the numbers of both accounts', () => {
    const phoneNumbers = [{ label: 'work', number: '020 7946 0321' }];
    const [person] = buildPeople(
      buildContact('Ann', '--05-04'),
      buildContact('Ann', '--05-04', { id: '2', phoneNumbers }),
    );

    expect(person.phoneNumbers).toEqual(phoneNumbers);
  });

  it.each([
    ['birth years', '1950-05-04', '1980-05-04'],
    ['birthdays', '1980-05-04', '1980-05-05'],
    ['ids and no birthday', '', ''],
  ])('keeps two contacts of one name with different %s', (_difference, first, second) => {
    expect(
      buildPeople(buildContact('Ann', first), buildContact('Ann', second, { id: '2' })),
    ).toHaveLength(2);
  });
});

describe('searchPeople', () => {
  it.each(['ELODIE', 'march élo', ' odie '])('finds a name by "%s"', (searchText) => {
    const people = buildPeople(buildContact('Élodie Marchand'), buildContact('Kenji Sato'));

    expect(searchPeople(people, searchText)).toEqual([people[0]]);
  });
});

describe('getInitials', () => {
  it.each([
    ['élodie de Marchand', 'ÉM'],
    ['Mum ❤️', 'M'],
    ['佐々木 美咲', '佐美'],
    ['020 7946 0321', ''],
  ])('abbreviates "%s" as "%s"', (name, expected) => {
    expect(getInitials(name)).toBe(expected);
  });
});
