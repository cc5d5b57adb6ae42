import { buildTodo } from '../../../../test/builders/todos';
import { createRange } from '../../collections';
import { listTodoAlerts } from '../alerts';

const NOW = Date.parse('2026-06-10T10:40');

it('alerts at the due time with the title and contact', () => {
  const todo = buildTodo({ id: 'quote', due: NOW + 1, contactName: 'Jonas Weber' });

  expect(listTodoAlerts([todo], NOW)).toEqual([
    { id: 'quote', at: NOW + 1, title: 'Send quote', body: 'To-do due now · Jonas Weber' },
  ]);
});

it.each([
  ['undated', { due: null }],
  ['date-only', { due: '2026-06-12' }],
  ['completed', { due: NOW + 1, completed: true }],
  ['past', { due: NOW - 1 }],
] as const)('has no alert for a to-do that is %s', (_description, fields) => {
  expect(listTodoAlerts([buildTodo(fields)], NOW)).toEqual([]);
});

it('keeps the nearest 200 alerts', () => {
  const dueTimes = createRange(NOW + 1, NOW + 600);
  const todos = dueTimes.map((due) => buildTodo({ due })).reverse();

  expect(listTodoAlerts(todos, NOW).map(({ at }) => at)).toEqual(dueTimes.slice(0, 200));
});
