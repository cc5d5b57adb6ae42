import fc from 'fast-check';
import { buildTodo } from '../../../../test/builders/todos';
import { assertProperty } from '../../../../test/property';
import { setTimeZone, TIME_ZONES } from '../../../../test/timeZone';
import { createRange } from '../../collections';
import { addCalendarDays, type DateRange, listDates } from '../../dates/calendarDate';
import { getWeekRange } from '../../dates/ranges';
import {
  countOverdueBeforeWeek,
  getTodoId,
  listTodosDueOn,
  listWeekTodos,
  sortByCompletion,
  sortByDue,
} from '../lists';

const WEEK_OF_8_JUNE: DateRange = { start: '2026-06-08', end: '2026-06-15' };
const WEEK_OF_15_JUNE: DateRange = { start: '2026-06-15', end: '2026-06-22' };

describe('sortByDue', () => {
  it.each([
    ['an earlier date', { due: '2026-06-11' }, { due: Date.parse('2026-06-12T08:00') }],
    ['a dated to-do', { due: '2030-01-01' }, { due: null, priority: 'high' }],
    [
      'a timed to-do of the same day',
      { due: Date.parse('2026-06-12T23:00') },
      { due: '2026-06-12' },
    ],
    ['a higher priority', { priority: 'high' }, { priority: 'low' }],
    ['an earlier title, ignoring case,', { title: 'apples' }, { title: 'Bread' }],
  ] as const)('puts %s first', (_description, firstFields, secondFields) => {
    const first = buildTodo(firstFields);
    const second = buildTodo(secondFields);

    expect(sortByDue([second, first])).toEqual([first, second]);
  });
});

it('sorts the most recently completed to-do first', () => {
  const todos = [
    buildTodo({ id: 'unknown', completedAt: null }),
    buildTodo({ id: 'earlier', completedAt: 1 }),
    buildTodo({ id: 'later', completedAt: 2 }),
  ];

  expect(sortByCompletion(todos).map(getTodoId)).toEqual(['later', 'earlier', 'unknown']);
});

it('lists the to-dos that are due in the week or undated', () => {
  const todos = [
    buildTodo({ id: 'before', due: '2026-06-07' }),
    buildTodo({ id: 'monday', due: '2026-06-08' }),
    buildTodo({ id: 'sunday', due: Date.parse('2026-06-14T23:59') }),
    buildTodo({ id: 'after', due: '2026-06-15' }),
    buildTodo({ id: 'undated' }),
  ];

  expect(listWeekTodos(todos, WEEK_OF_8_JUNE).map(getTodoId)).toEqual([
    'monday',
    'sunday',
    'undated',
  ]);
});

describe('countOverdueBeforeWeek', () => {
  it('is 0 for a week other than the current one', () => {
    const todos = [buildTodo({ due: '2026-06-01' })];

    expect(countOverdueBeforeWeek(todos, WEEK_OF_15_JUNE, '2026-06-10')).toBe(0);
  });

  it.each([
    ['completed', { due: '2026-06-01', completed: true }],
    ['undated', { due: null }],
    ['listed in the week', { due: '2026-06-08' }],
  ] as const)('omits a to-do that is %s', (_description, fields) => {
    expect(countOverdueBeforeWeek([buildTodo(fields)], WEEK_OF_8_JUNE, '2026-06-10')).toBe(0);
  });
});

describe.each(['America/New_York', ...TIME_ZONES])('in %s', (timeZone) => {
  const dateOnlyTodos = [buildTodo({ due: '2026-06-12' })];

  beforeEach(() => setTimeZone(timeZone));

  it('lists a date-only to-do on its date alone', () => {
    const dates = listDates(WEEK_OF_8_JUNE).filter(
      (date) => listTodosDueOn(dateOnlyTodos, date).length > 0,
    );

    expect(dates).toEqual(['2026-06-12']);
  });

  it('counts a date-only to-do as overdue in the following week', () => {
    expect(countOverdueBeforeWeek(dateOnlyTodos, WEEK_OF_15_JUNE, '2026-06-15')).toBe(1);
  });

  it('lists a timed to-do in exactly one week of the year', () => {
    const weeks = createRange(0, 53).map((index) =>
      getWeekRange(addCalendarDays('2026-01-01', index * 7), 'mon'),
    );
    const instants = fc.integer({ min: Date.parse('2026-01-01'), max: Date.parse('2026-12-31') });

    assertProperty(
      fc.property(instants, (due) => {
        const todos = [buildTodo({ due })];
        expect(weeks.flatMap((week) => listWeekTodos(todos, week))).toEqual(todos);
      }),
    );
  });
});
