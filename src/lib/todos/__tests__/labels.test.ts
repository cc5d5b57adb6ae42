import { FAKE_REGION } from '../../../../dev/fakeSystem';
import { buildTodo } from '../../../../test/builders/todos';
import { createDateFormatters } from '../../locale/dateFormatters';
import { getDueStatus } from '../due';
import { formatDueInWeek, formatTodoStatus } from '../labels';

const formatters = createDateFormatters(FAKE_REGION);

it.each([
  [null, { due: null }],
  ['Tomorrow', { due: '2026-06-11' }],
  ['Today 16:00', { due: Date.parse('2026-06-10T16:00') }],
  ['Overdue · Mon 1 Jun', { due: '2026-06-01' }],
  ['Done · Yesterday', { completed: true, completedAt: Date.parse('2026-06-09T12:00') }],
  ['Done', { completed: true, completedAt: null }],
] as const)('formats the status as %p', (expectedText, fields) => {
  const todo = buildTodo(fields);
  const status = getDueStatus(todo, Date.parse('2026-06-10T10:40'));

  expect(formatTodoStatus(todo, status, '2026-06-10', formatters)).toBe(expectedText);
});

it.each([
  ['overdue', 'Overdue'],
  ['today', 'Today'],
  ['upcoming', 'Fri'],
] as const)('formats the status %s within a week as %p', (status, expectedText) => {
  expect(formatDueInWeek('2026-06-12', status, formatters)).toBe(expectedText);
});
