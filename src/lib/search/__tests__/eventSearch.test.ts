import { buildVisibleEvent } from '../../../../test/builders/visibleEvents';
import { setTimeZone, TIME_ZONES } from '../../../../test/timeZone';
import { createSearchIndex, parseSearchTerms, searchEvents } from '../eventSearch';

function isMatch(query, fields) {
  const event = buildVisibleEvent('', '2026-06-10', '2026-06-11', fields);
  return searchEvents(createSearchIndex([event], 2026), parseSearchTerms(query)).length > 0;
}

describe('searchEvents', () => {
  it.each(['title', 'location', 'notes'])('matches part of the %s', (field) => {
    expect(isMatch('ntis', { [field]: 'Dentist' })).toBe(true);
  });

  it.each([
    ['DENT', 'dentist'],
    ['cafe', 'Café'],
    ['café', 'Cafe'],
    ['strasse', 'Hauptstraße'],
    ["parents'", 'Parents’ evening'],
    ['東京', '東京都'],
  ])('matches %p in %p', (query, title) => {
    expect(isMatch(query, { title })).toBe(true);
  });

  it('matches words in any order and field', () => {
    expect(isMatch('mill dent', { title: 'Dentist', location: 'Mill Lane' })).toBe(true);
  });

  it('requires every word', () => {
    expect(isMatch('mill dent', { title: 'Dentist' })).toBe(false);
  });

  it('treats pattern characters as text', () => {
    expect(isMatch('d.*', { title: 'Dentist' })).toBe(false);
  });

  it.each(['', 'd', ' d ', '   ', '🦷'])('matches nothing for the short query %p', (query) => {
    expect(isMatch(query, { title: 'Dentist 🦷' })).toBe(false);
  });
});

describe.each(TIME_ZONES)('createSearchIndex in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  it('excludes an event that ends at the first midnight of the year', () => {
    const event = buildVisibleEvent('Party', '2026-12-31T20:00', '2027-01-01T00:00');

    expect(createSearchIndex([event], 2027)).toEqual([]);
  });

  it('puts an event that started in the previous year under January', () => {
    const event = buildVisibleEvent('Holiday', '2026-12-28', '2027-01-03');

    expect(createSearchIndex([event], 2027)).toMatchObject([{ month: 1 }]);
  });

  it('orders all-day and timed events by start', () => {
    const events = [
      buildVisibleEvent('Third', '2026-07-01T00:30', '2026-07-01T01:00'),
      buildVisibleEvent('Second', '2026-07-01', '2026-07-02'),
      buildVisibleEvent('First', '2026-06-30T23:30', '2026-07-01T00:00'),
    ];

    expect(createSearchIndex(events, 2026)).toMatchObject([
      { event: { title: 'First' }, month: 6 },
      { event: { title: 'Second' }, month: 7 },
      { event: { title: 'Third' }, month: 7 },
    ]);
  });
});
