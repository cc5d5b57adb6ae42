import { buildTodo } from '../../../../test/builders/todos';
import { setTimeZone, TIME_ZONES } from '../../../../test/timeZone';
import { getDueStatus, suggestDueTime } from '../due';

describe.each(['America/New_York', ...TIME_ZONES])('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  it.each([
    ['upcoming', '2026-06-11T23:59'],
    ['today', '2026-06-12T00:00'],
    ['today', '2026-06-12T23:59'],
    ['overdue', '2026-06-13T00:00'],
  ])('reports a to-do due on 12 June as %s at %s', (expectedStatus, now) => {
    expect(getDueStatus(buildTodo({ due: '2026-06-12' }), Date.parse(now))).toBe(expectedStatus);
  });

  it.each([
    ['upcoming', '2026-06-11T23:59'],
    ['today', '2026-06-12T16:00'],
    ['overdue', '2026-06-12T16:01'],
  ])('reports a to-do due at 16:00 on 12 June as %s at %s', (expectedStatus, now) => {
    const todo = buildTodo({ due: Date.parse('2026-06-12T16:00') });

    expect(getDueStatus(todo, Date.parse(now))).toBe(expectedStatus);
  });

  it.each([
    ['2026-06-12T09:00', '2026-06-10T10:40'],
    ['2026-06-12T11:00', '2026-06-12T10:40'],
    ['2026-06-12T23:59', '2026-06-12T23:10'],
  ])('suggests %s as the due time at %s', (expectedTime, now) => {
    expect(suggestDueTime('2026-06-12', Date.parse(now))).toBe(Date.parse(expectedTime));
  });
});

it('never reports a completed to-do as overdue', () => {
  const todo = buildTodo({ due: '2026-06-01', completed: true });

  expect(getDueStatus(todo, Date.parse('2026-06-12T10:00'))).toBe('none');
});
