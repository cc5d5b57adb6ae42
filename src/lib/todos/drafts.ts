import { MAX_TODO_TITLE_LENGTH, type TodoDraft } from './types';

export type TodoTitleError = 'empty' | 'tooLong';

/** Counts code points, as the schema's length check does. */
export function validateTodoTitle(title: string): TodoTitleError | null {
  const { length } = [...title.trim()];
  if (length === 0) return 'empty';
  return length > MAX_TODO_TITLE_LENGTH ? 'tooLong' : null;
}

/** Returns the fields of `draft` that differ from `initialDraft`. */
export function getTodoChanges(initialDraft: TodoDraft, draft: TodoDraft): Partial<TodoDraft> {
  return Object.fromEntries(
    Object.entries(draft).filter(
      ([name, value]) => value !== initialDraft[name as keyof TodoDraft],
    ),
  );
}
