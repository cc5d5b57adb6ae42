import { buildContact, buildPeople } from '../../../../test/builders/people';
import { createPersonMatcher, findPerson } from '../references';

const PEOPLE = buildPeople(
  buildContact('Maya Lindqvist', '', { id: '1' }),
  buildContact('John Smith', '', { id: '2' }),
  buildContact('John Smith', '', { id: '3' }),
);

describe('findPerson', () => {
  it('finds a typed name that only one contact has', () => {
    expect(findPerson(PEOPLE, { contactId: null, name: 'maya lindqvist ' })?.id).toBe('1');
  });

  it('chooses by id among contacts of one name', () => {
    expect(findPerson(PEOPLE, { contactId: '3', name: 'John Smith' })?.id).toBe('3');
  });

  it('ignores an id that now belongs to someone else', () => {
    expect(findPerson(PEOPLE, { contactId: '1', name: 'Tunde Okafor' })).toBeNull();
  });

  it('follows the name when the id has changed', () => {
    expect(findPerson(PEOPLE, { contactId: '2', name: 'Maya Lindqvist' })?.id).toBe('1');
  });

  it.each([null, 'stale'])('finds nobody for an ambiguous name with id %s', (contactId) => {
    expect(findPerson(PEOPLE, { contactId, name: 'John Smith' })).toBeNull();
  });
});

describe('createPersonMatcher', () => {
  it.each([
    ['1', 'Maya Lindqvist', true],
    [null, 'MAYA LINDQVIST', true],
    ['stale', 'Maya Lindqvist', true],
    ['1', 'Tunde Okafor', false],
  ])('compares a unique contact with id %s and name %s: %s', (contactId, name, expected) => {
    const matchesPerson = createPersonMatcher(PEOPLE, { contactId: '1', name: 'Maya Lindqvist' });

    expect(matchesPerson({ contactId, name })).toBe(expected);
  });

  it.each([
    ['2', true],
    ['3', false],
    [null, false],
  ])('compares one of two contacts of the same name with id %s: %s', (contactId, expected) => {
    const matchesPerson = createPersonMatcher(PEOPLE, { contactId: '2', name: 'John Smith' });

    expect(matchesPerson({ contactId, name: 'John Smith' })).toBe(expected);
  });

  it.each([
    ['2', true],
    ['3', false],
    [null, true],
  ])('compares with id %s when no contact is readable: %s', (contactId, expected) => {
    const matchesPerson = createPersonMatcher([], { contactId: '2', name: 'John Smith' });

    expect(matchesPerson({ contactId, name: 'John Smith' })).toBe(expected);
  });
});
