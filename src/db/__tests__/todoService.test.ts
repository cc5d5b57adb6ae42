import { createFakeTodoSource } from '../../../dev/fakeTodoSource';
import type { DevScenario } from '../../../dev/scenario';
import { buildTodoFields, TODO_CALENDARS } from '../../../test/builders/todos';
import { createTestDatabase } from '../../../test/database';
import { getExtrasByReminderId } from '../todoExtras';
import { createTodoService } from '../todoService';

const FULL_FIELDS = buildTodoFields({
  due: Date.parse('2026-06-12T16:00'),
  priority: 'high',
  notes: 'Oak instead of ash',
  contactId: 'contact-jonas',
  contactName: 'Jonas Weber',
});

async function createService(todoSourceKind: DevScenario['todoSourceKind']) {
  const scenario: DevScenario = { todoSourceKind, reminderLists: TODO_CALENDARS };
  const database = await createTestDatabase();
  const source = createFakeTodoSource({ scenario });
  let idCount = 0;
  const service = createTodoService(source, database, () => `id-${++idCount}`);
  return { service, scenario, database, source };
}

describe.each(['database', 'reminders'] as const)('the %s implementation', (kind) => {
  it.each([
    ['only a title', buildTodoFields()],
    ['every field', FULL_FIELDS],
    ['a date-only due value', buildTodoFields({ due: '2026-06-12' })],
    ['a completion time', buildTodoFields({ completed: true, completedAt: 1_780_000_000_000 })],
    ['quotes, wildcards and non-Latin text', buildTodoFields({ title: `O'Neil "50%_" 展示会 🏡` })],
  ])('lists a created to-do with %s', async (_description, fields) => {
    const { service } = await createService(kind);

    const { id } = await service.createTodo(fields);

    expect(await service.listTodos()).toEqual([{ ...fields, id }]);
  });

  it.each([
    {},
    { title: 'Send invoice' },
    { calendarId: 'home' },
    { calendarId: 'home', title: 'Send invoice', priority: 'low' },
    { due: '2026-07-01' },
    { due: null },
    { notes: null },
    { priority: 'none' },
    { contactId: null, contactName: null },
    { completed: true, completedAt: 1_780_000_000_000 },
  ] as const)('applies %j and keeps the other fields', async (changes) => {
    const { service } = await createService(kind);
    const { id } = await service.createTodo(FULL_FIELDS);

    await service.updateTodo(id, changes);

    expect(await service.listTodos()).toMatchObject([{ ...FULL_FIELDS, ...changes }]);
  });

  it('resolves an update to the stored to-do', async () => {
    const { service } = await createService(kind);
    const { id } = await service.createTodo(FULL_FIELDS);

    const updatedTodo = await service.updateTodo(id, { calendarId: 'home' });

    expect(await service.listTodos()).toEqual([updatedTodo]);
  });

  it('keeps both of two concurrent updates', async () => {
    const { service } = await createService(kind);
    const { id } = await service.createTodo(buildTodoFields());

    await Promise.all([
      service.updateTodo(id, { priority: 'low' }),
      service.updateTodo(id, { contactName: 'Maya' }),
    ]);

    expect(await service.listTodos()).toMatchObject([{ priority: 'low', contactName: 'Maya' }]);
  });

  it('rejects an update of an unknown id', async () => {
    const { service } = await createService(kind);

    await expect(service.updateTodo('unknown', { priority: 'low' })).rejects.toThrow('"unknown"');
  });

  it('deletes only the given to-do', async () => {
    const { service } = await createService(kind);
    const deletedTodo = await service.createTodo(FULL_FIELDS);
    const remainingTodo = await service.createTodo(FULL_FIELDS);

    await service.deleteTodo(deletedTodo.id);

    expect(await service.listTodos()).toEqual([remainingTodo]);
  });
});

describe('reminders and their extras', () => {
  it('gives a reminder from another app no priority and no contact', async () => {
    const { service, source } = await createService('reminders');
    await source.reminders.createReminder({ calendarId: 'work', title: 'Buy milk' });

    expect(await service.listTodos()).toMatchObject([{ priority: 'none', contactName: null }]);
  });

  it('keeps the extras of a reminder that is absent', async () => {
    const { service, source, database } = await createService('reminders');
    const { id } = await service.createTodo(FULL_FIELDS);
    await source.reminders.deleteReminder(id);

    await service.listTodos();

    expect((await getExtrasByReminderId(database.orm)).has(id)).toBe(true);
  });

  it('moves the extras to the new id when the calendar changes', async () => {
    const { service, database } = await createService('reminders');
    const { id } = await service.createTodo(FULL_FIELDS);

    const movedTodo = await service.updateTodo(id, { calendarId: 'home' });

    expect([...(await getExtrasByReminderId(database.orm)).keys()]).toEqual([movedTodo.id]);
  });

  it('leaves no reminder if its extras cannot be written', async () => {
    const { service, database } = await createService('reminders');
    await database.orm.run(
      "CREATE TRIGGER fail_insert BEFORE INSERT ON todo_extras BEGIN SELECT RAISE(FAIL, 'disk full'); END",
    );

    await expect(service.createTodo(FULL_FIELDS)).rejects.toThrow();

    expect(await service.listTodos()).toEqual([]);
  });

  it.each(['copyReminder', 'updateReminder'] as const)(
    'keeps only the original if %s fails during a calendar change',
    async (method) => {
      const { service, scenario } = await createService('reminders');
      const todo = await service.createTodo(FULL_FIELDS);
      scenario.failingReminderMethods = [method];

      await expect(service.updateTodo(todo.id, { calendarId: 'home' })).rejects.toThrow(method);

      expect(await service.listTodos()).toEqual([todo]);
    },
  );
});
