import { buildCalendarPreferences } from '../../../../test/builders/backup';
import { buildTodo } from '../../../../test/builders/todos';
import { mapCalendarIds, relinkCalendarPreferences, relinkTodos } from '../calendarLinks';

function buildCalendar(id: string, title = 'Work', accountName = 'Google') {
  return { id, title, accountName };
}

describe('mapCalendarIds', () => {
  it.each([
    ['follows the name to another id', [buildCalendar('1', 'Home'), buildCalendar('2')], '2'],
    ['ignores another calendar with the same id', [buildCalendar('1', 'Home')], undefined],
    [
      'ignores the same title in another account',
      [buildCalendar('1', 'Work', 'Outlook')],
      undefined,
    ],
    ['chooses among equal names by id', [buildCalendar('2'), buildCalendar('1')], '1'],
    ['does not guess among equal names', [buildCalendar('2'), buildCalendar('3')], undefined],
  ])('%s', (_, deviceCalendars, expectedId) => {
    expect(mapCalendarIds([buildCalendar('1')], deviceCalendars).get('1')).toBe(expectedId);
  });
});

describe('relinkCalendarPreferences', () => {
  const restored = {
    hiddenCalendarIds: ['1'],
    defaultEventCalendarId: '1',
    defaultTodoCalendarId: '1',
  };
  const emptyIdMaps = { events: new Map(), todos: new Map() };

  it('maps event calendars and to-do calendars separately', () => {
    const idMaps = { events: new Map([['1', 'calendar']]), todos: new Map([['1', 'list']]) };

    expect(relinkCalendarPreferences(restored, buildCalendarPreferences(), idMaps)).toEqual({
      hiddenCalendarIds: ['calendar'],
      defaultEventCalendarId: 'calendar',
      defaultTodoCalendarId: 'list',
    });
  });

  it('drops unmatched ids', () => {
    expect(relinkCalendarPreferences(restored, buildCalendarPreferences(), emptyIdMaps)).toEqual(
      buildCalendarPreferences(),
    );
  });

  it('keeps unmatched ids that this phone already stores', () => {
    expect(relinkCalendarPreferences(restored, restored, emptyIdMaps)).toEqual(restored);
  });
});

describe('relinkTodos', () => {
  const todos = [buildTodo({ calendarId: '1' })];

  it('moves a to-do with an unmatched calendar to the built-in list', () => {
    expect(relinkTodos(todos, [], new Map())).toMatchObject([{ calendarId: 'sennight' }]);
  });

  it('keeps an unmatched calendar that the to-do already has on this phone', () => {
    expect(relinkTodos(todos, todos, new Map())).toEqual(todos);
  });
});
