import * as z from 'zod/v3';
import type { ContactReference } from '../../lib/contacts/types';
import { trimToNull } from '../../lib/text';
import { getTodoContact } from '../../lib/todos/contact';
import { type TodoTitleError, validateTodoTitle } from '../../lib/todos/drafts';
import { MAX_TODO_TITLE_LENGTH, TODO_PRIORITIES, type TodoDraft } from '../../lib/todos/types';

const TITLE_MESSAGES: Record<TodoTitleError, string> = {
  empty: 'Give the to-do a title.',
  tooLong: `Keep the title to ${MAX_TODO_TITLE_LENGTH} characters. Notes can hold the rest.`,
};

export const todoFormSchema = z.object({
  title: z.string().superRefine((title, context) => {
    const error = validateTodoTitle(title);
    if (error) context.addIssue({ code: 'custom', message: TITLE_MESSAGES[error] });
  }),
  calendarId: z.string(),
  due: z.custom<TodoDraft['due']>(),
  priority: z.enum(TODO_PRIORITIES),
  notes: z.string(),
  contact: z.custom<ContactReference | null>(),
});

export type TodoFormValues = z.infer<typeof todoFormSchema>;

export type InitialTodoValues = Partial<TodoDraft> & { calendarId: string };

export function toFormValues(initialValues: InitialTodoValues): TodoFormValues {
  const { title = '', calendarId, due = null, priority = 'none', notes } = initialValues;
  const contact = getTodoContact(initialValues);
  return { title, calendarId, due, priority, notes: notes ?? '', contact };
}

export function toTodoDraft({ title, notes, contact, ...values }: TodoFormValues): TodoDraft {
  return {
    ...values,
    title: title.trim(),
    notes: trimToNull(notes),
    contactId: contact?.contactId ?? null,
    contactName: trimToNull(contact?.name),
  };
}
