import { buildBackup } from '../../../../test/builders/backup';
import { buildTodo, buildTodoFields } from '../../../../test/builders/todos';
import { transferTodos } from '../transferTodos';
import { createTestPhone } from './testPhone';

const CALENDARS = [{ id: 'work', title: 'Work', accountName: 'Google' }];
const TODOS = [buildTodo({ title: 'First' }), buildTodo({ title: 'Second' })];

async function createIphone(scenario = {}) {
  const phone = await createTestPhone({ todoSourceKind: 'reminders', ...scenario });
  const { reminders } = phone.services.todoSource;
  return {
    ...phone,
    reminders,
    runTransfer: (todos, defaultListId = null) =>
      transferTodos(
        phone.database,
        reminders,
        buildBackup({ todos }, { calendars: CALENDARS }),
        defaultListId,
      ),
    listTitles: async () => (await reminders.listReminders()).map(({ title }) => title),
  };
}

it('keeps every field of a to-do', async () => {
  const phone = await createIphone();
  const fields = buildTodoFields({
    due: '2026-06-12',
    priority: 'high',
    notes: 'Oak',
    contactName: 'Maya Lindqvist',
    completed: true,
    completedAt: 1000,
  });

  await phone.runTransfer([buildTodo(fields)]);

  expect(await phone.todoService.listTodos()).toMatchObject([
    { ...fields, calendarId: 'reminders' },
  ]);
});

it.each([
  ['the list with its calendar’s title', { title: 'work' }, 'other'],
  ['the default list if no title matches', { title: 'Shopping' }, 'default'],
  [
    'the default list if the matching list is read-only',
    { title: 'Work', isWritable: false },
    'default',
  ],
])('puts a to-do in %s', async (_, otherList, expectedId) => {
  const phone = await createIphone({
    reminderLists: [{ id: 'other', ...otherList }, { id: 'default' }],
  });

  await phone.runTransfer([buildTodo({ calendarId: 'work' })], 'default');

  expect(await phone.reminders.listReminders()).toMatchObject([{ calendarId: expectedId }]);
});

it('rejects if no list is writable', async () => {
  const phone = await createIphone({ reminderLists: [] });

  await expect(phone.runTransfer(TODOS)).rejects.toThrow('No writable reminder list');
});

it('creates a reminder for each of two to-dos with the same content', async () => {
  const phone = await createIphone();
  await phone.runTransfer([buildTodo({ id: 'a' })]);

  await phone.runTransfer([buildTodo({ id: 'a' }), buildTodo({ id: 'b' })]);

  expect(await phone.listTitles()).toHaveLength(2);
});

describe('a repeated transfer', () => {
  it('does not recreate a reminder that was renamed or deleted', async () => {
    const phone = await createIphone();
    await phone.runTransfer(TODOS);
    const [first, second] = await phone.reminders.listReminders();
    await phone.todoService.updateTodo(first.id, { title: 'Renamed' });
    await phone.todoService.deleteTodo(second.id);

    await phone.runTransfer(TODOS);

    expect(await phone.listTitles()).toEqual(['Renamed']);
  });

  it('continues after the device refused a reminder', async () => {
    const phone = await createIphone();
    const { createReminder } = phone.reminders;
    jest
      .spyOn(phone.reminders, 'createReminder')
      .mockImplementationOnce(createReminder)
      .mockRejectedValueOnce(new Error('Save failed'));
    await expect(phone.runTransfer(TODOS)).rejects.toThrow();

    await phone.runTransfer(TODOS);

    expect(await phone.listTitles()).toEqual(['First', 'Second']);
  });

  it('reuses a reminder that was created but not recorded', async () => {
    const phone = await createIphone();
    const todos = [buildTodo({ priority: 'high' })];
    const allowInserts = await phone.failInserts('todo_transfers');
    await expect(phone.runTransfer(todos)).rejects.toThrow();
    await allowInserts();

    await phone.runTransfer(todos);

    expect(await phone.todoService.listTodos()).toMatchObject([{ priority: 'high' }]);
  });

  it('reuses the reminders of an earlier installation', async () => {
    const earlierPhone = await createIphone();
    await earlierPhone.runTransfer(TODOS);
    const phone = await createIphone({ reminders: await earlierPhone.reminders.listReminders() });

    await phone.runTransfer(TODOS);

    expect(await phone.listTitles()).toEqual(['First', 'Second']);
  });
});
