import { buildContact, buildPeople } from '../../../../test/builders/people';
import { listAliases } from '../aliases';

const CURRENT_REFERENCE = { contactId: '1', name: 'Maya Holm' };
const FORMER_REFERENCE = { contactId: '1', name: 'Maya Lindqvist' };
const LOGGED_NUMBER = { ...FORMER_REFERENCE, number: '020 7946 0142' };
const CONTACT = buildContact('Maya Holm', '', {
  id: '1',
  phoneNumbers: [{ label: 'mobile', number: '+442079460142' }],
});

it.each([CURRENT_REFERENCE, FORMER_REFERENCE])('finds both names from "$name"', (reference) => {
  expect(listAliases(reference, buildPeople(CONTACT), [LOGGED_NUMBER], 'GB')).toEqual([
    CURRENT_REFERENCE,
    FORMER_REFERENCE,
  ]);
});

it.each([
  ['number', { number: '020 7946 0999' }],
  ['contact id', { contactId: '2' }],
])('ignores a logged name with another %s', (_field, overrides) => {
  const loggedNumbers = [{ ...LOGGED_NUMBER, ...overrides }];

  expect(listAliases(CURRENT_REFERENCE, buildPeople(CONTACT), loggedNumbers, 'GB')).toEqual([
    CURRENT_REFERENCE,
  ]);
});

it('ignores a logged name that another contact has', () => {
  const people = buildPeople(CONTACT, buildContact('Maya Lindqvist'));

  expect(listAliases(CURRENT_REFERENCE, people, [LOGGED_NUMBER], 'GB')).toEqual([
    CURRENT_REFERENCE,
  ]);
});

it('does not follow a stale id under a name that was never logged', () => {
  const reference = { contactId: '1', name: 'Tunde Okafor' };

  expect(listAliases(reference, buildPeople(CONTACT), [LOGGED_NUMBER], 'GB')).toEqual([reference]);
});
