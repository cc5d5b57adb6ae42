import { buildCall } from '../../../../test/builders/calls';
import { buildTodo, TODO_CALENDARS } from '../../../../test/builders/todos';
import { buildCost, buildVehicle } from '../../../../test/builders/vehicles';
import { createTestPhone } from './testPhone';

const EXTRAS = { priority: 'high', contactId: '7', contactName: 'Maya Lindqvist' };

async function createFile(scenario) {
  return (await createTestPhone(scenario)).createFile();
}

function createIphone(reminderId: string, scenario = {}) {
  const reminders = [buildTodo({ id: reminderId, calendarId: 'reminders' })];
  return createTestPhone({ todoSourceKind: 'reminders', reminders, ...scenario });
}

async function createIphoneFile(reminderId: string) {
  const phone = await createIphone(reminderId);
  await phone.todoService.updateTodo(reminderId, EXTRAS);
  return phone.createFile();
}

it('changes nothing if the last insert fails', async () => {
  const file = await createFile({ vehicles: [buildVehicle()], costs: [buildCost()] });
  const phone = await createTestPhone({ calls: [buildCall()], todos: [buildTodo()] });
  const originalRecords = await phone.readRecords();
  await phone.failInserts('costs');

  await expect(phone.restoreFile(file)).rejects.toThrow();

  expect(await phone.readRecords()).toEqual(originalRecords);
});

it('backs up the records although the calendars cannot be read', async () => {
  const phone = await createTestPhone({ calls: [buildCall()] });
  jest.spyOn(phone.services.calendar, 'listCalendars').mockRejectedValue(new Error('No provider'));

  expect(JSON.parse(await phone.createFile()).data.records.calls).toHaveLength(1);
});

it('names only the calendars that the backup refers to', async () => {
  const file = await createFile({ calendars: TODO_CALENDARS, todos: [buildTodo()] });

  expect(JSON.parse(file).data.calendars).toMatchObject([{ title: 'Work' }]);
});

it('moves a to-do to the calendar of the same name on a phone with other ids', async () => {
  const file = await createFile({
    calendars: [{ id: '1', title: 'Work' }],
    todos: [buildTodo({ calendarId: '1' })],
  });
  const phone = await createTestPhone({
    calendars: [
      { id: '1', title: 'Family' },
      { id: '2', title: 'Work' },
    ],
  });

  await phone.restoreFile(file);

  expect(await phone.todoService.listTodos()).toMatchObject([{ calendarId: '2' }]);
});

describe('an iPhone backup', () => {
  it('restores the extras of a reminder that was renamed since', async () => {
    const phone = await createIphone('same-id');
    await phone.todoService.updateTodo('same-id', { title: 'Renamed' });

    await phone.restoreFile(await createIphoneFile('same-id'));

    expect(await phone.todoService.listTodos()).toMatchObject([{ title: 'Renamed', ...EXTRAS }]);
  });

  it('restores the extras of a reminder that has another id on this phone', async () => {
    const phone = await createIphone('new-id');

    await phone.restoreFile(await createIphoneFile('old-id'));

    expect(await phone.todoService.listTodos()).toMatchObject([{ id: 'new-id', ...EXTRAS }]);
  });

  it('restores extras by id while reminders access is denied', async () => {
    const phone = await createIphone('same-id', { deniedPermissions: ['reminders'] });

    await phone.restoreFile(await createIphoneFile('same-id'));
    phone.services.todoSource.permission.setPermission('granted');

    expect(await phone.todoService.listTodos()).toMatchObject([EXTRAS]);
  });

  it('keeps the extras of reminders that it does not mention', async () => {
    const phone = await createIphone('newer');
    await phone.todoService.updateTodo('newer', EXTRAS);

    await phone.restoreFile(await createFile({ todoSourceKind: 'reminders' }));

    expect(await phone.todoService.listTodos()).toMatchObject([EXTRAS]);
  });

  it('keeps the to-dos of an Android phone', async () => {
    const phone = await createTestPhone({ todos: [buildTodo()] });

    await phone.restoreFile(await createIphoneFile('reminder'));

    expect(await phone.todoService.listTodos()).toEqual([buildTodo()]);
  });
});
