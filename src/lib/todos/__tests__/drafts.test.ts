import { buildTodoFields } from '../../../../test/builders/todos';
import { getTodoChanges, validateTodoTitle } from '../drafts';

it.each([
  ['whitespace', 'empty', ' \n '],
  ['1 character', null, 'a'],
  ['200 characters between spaces', null, ` ${'a'.repeat(200)} `],
  ['200 emoji', null, '🏡'.repeat(200)],
  ['201 characters', 'tooLong', 'a'.repeat(201)],
])('validates a title of %s with the result %s', (_description, expectedError, title) => {
  expect(validateTodoTitle(title)).toBe(expectedError);
});

it('returns only the changed fields, cleared ones included', () => {
  const initialDraft = buildTodoFields({ due: '2026-06-12', notes: 'Oak' });
  const draft = { ...initialDraft, title: 'Send invoice', due: null };

  expect(getTodoChanges(initialDraft, draft)).toEqual({ title: 'Send invoice', due: null });
});
