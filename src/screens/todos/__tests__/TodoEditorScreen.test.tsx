import { fireEvent, screen } from '@testing-library/react-native';
import {
  answerDialog,
  enterText,
  flushUpdates,
  pickDateTime,
  pressButton,
  selectOption,
} from '../../../../test/actions';
import { buildTodo, TODO_CALENDARS } from '../../../../test/builders/todos';
import { renderApp } from '../../../../test/renderApp';
import { listTodos } from '../../../db/todos';

type RenderOptions = Parameters<typeof renderApp>[0];

const JONAS = { id: 'contact-jonas', displayName: 'Jonas Weber', phoneNumber: '02079460123' };
const TODO = buildTodo({ due: '2026-06-12', contactId: JONAS.id, contactName: JONAS.displayName });
const BASE_OPTIONS: RenderOptions = { link: 'todos', calendars: TODO_CALENDARS, contacts: [JONAS] };
const REMINDER_OPTIONS: RenderOptions = {
  todoSourceKind: 'reminders',
  reminderLists: TODO_CALENDARS,
  reminders: [TODO],
};

async function openNewTodo(options: RenderOptions = {}) {
  const app = await renderApp({ ...BASE_OPTIONS, ...options });
  await pressButton('Add first to-do');
  await enterText('Title', ' Send quote ');
  return app;
}

async function openExistingTodo(options: RenderOptions = {}) {
  const app = await renderApp({ ...BASE_OPTIONS, todos: [TODO], ...options });
  await pressButton(/^Send quote/);
  return app;
}

function setSwitch(label: string, value: boolean) {
  return flushUpdates(() => fireEvent(screen.getByLabelText(label), 'valueChange', value));
}

describe('a new to-do', () => {
  it('is saved with every field', async () => {
    const { database } = await openNewTodo();

    await selectOption('Calendar', 'Home');
    await selectOption('Priority', 'High');
    await pressButton('Tomorrow');
    await setSwitch('Time and alert', true);
    await pickDateTime('Time', '2026-06-11T16:30');
    await pressButton('Choose from contacts');
    await answerDialog('Jonas Weber');
    await enterText('Notes', 'Oak');
    await pressButton('Save');

    expect(await listTodos(database.orm)).toEqual([
      {
        ...TODO,
        id: expect.any(String),
        calendarId: 'home',
        due: Date.parse('2026-06-11T16:30'),
        priority: 'high',
        notes: 'Oak',
      },
    ]);
  });

  it('keeps a picked date without a time', async () => {
    const { database } = await openNewTodo();

    await setSwitch('Due date', true);
    await pickDateTime('Date', '2026-06-12T10:40');
    await pressButton('Save');

    expect(await listTodos(database.orm)).toMatchObject([{ due: '2026-06-12' }]);
  });

  it('starts in the calendar that the list is filtered by', async () => {
    await renderApp({ ...BASE_OPTIONS, todos: [TODO] });

    await pressButton('Home');
    await pressButton('Add first to-do');

    expect(screen.getByRole('button', { name: 'Calendar, Home' })).toBeOnTheScreen();
  });

  it('uses the built-in list and a typed name without calendar and contacts access', async () => {
    await openNewTodo({ deniedPermissions: ['calendar', 'contacts'] });

    await enterText('Contact', 'Ada ');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Send quote, Ada, General' })).toBeOnTheScreen();
  });

  it('is refused with a title of over 200 characters', async () => {
    const { database } = await openNewTodo();

    await enterText('Title', 'a'.repeat(201));
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/200 characters/);
    expect(await listTodos(database.orm)).toEqual([]);
  });

  it('stays in the form if the save fails', async () => {
    await openNewTodo({ failingSqlPattern: 'insert into "todos"' });

    await pressButton('Save');
    await answerDialog('OK');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue(/Send quote/);
  });

  it('needs a writable reminder list', async () => {
    await renderApp({ ...BASE_OPTIONS, todoSourceKind: 'reminders', reminderLists: [] });

    await pressButton('Add first to-do');

    expect(screen.getByText('No list to add to')).toBeOnTheScreen();
  });
});

describe('notification permission', () => {
  it.each([
    ['granted', true],
    ['undetermined', false],
  ])('is %s after a save with the time switch set to %s', async (expectedStatus, hasTime) => {
    const { services } = await openNewTodo({ undeterminedPermissions: ['notifications'] });

    await pressButton('Tomorrow');
    if (hasTime) await setSwitch('Time and alert', true);
    await pressButton('Save');

    expect(await services.notifications.getPermission()).toBe(expectedStatus);
  });

  it('is reported as off beside a due time', async () => {
    await openExistingTodo({ deniedPermissions: ['notifications'] });

    await setSwitch('Time and alert', true);

    expect(screen.getByText(/^Notifications are off/)).toBeOnTheScreen();
  });
});

describe('an existing to-do', () => {
  it('loses only its due date when that is switched off', async () => {
    const { database } = await openExistingTodo();

    await setSwitch('Due date', false);
    await pressButton('Save');

    expect(await listTodos(database.orm)).toEqual([{ ...TODO, due: null }]);
  });

  it('keeps a calendar that cannot be read', async () => {
    const { database } = await openExistingTodo({ deniedPermissions: ['calendar'] });

    await enterText('Title', 'Send invoice');
    await pressButton('Save');

    expect(await listTodos(database.orm)).toEqual([{ ...TODO, title: 'Send invoice' }]);
  });

  it('is deleted after confirmation', async () => {
    await openExistingTodo();

    await pressButton('Delete to-do');
    await answerDialog('Delete');

    expect(screen.getByText('No to-dos yet')).toBeOnTheScreen();
  });

  it('is completed from its editor', async () => {
    await openExistingTodo();

    await pressButton('Mark done');

    expect(screen.getByRole('checkbox', { name: 'Send quote' })).toBeChecked();
  });

  it('keeps unsaved text when it is completed', async () => {
    const { database } = await openExistingTodo();
    await enterText('Notes', 'Sent by post');

    await pressButton('Mark done');
    await pressButton('Save');

    expect(await listTodos(database.orm)).toMatchObject([
      { notes: 'Sent by post', completed: true },
    ]);
  });

  it('is reopened from its editor', async () => {
    const { database } = await openExistingTodo({ todos: [{ ...TODO, completed: true }] });

    await pressButton('Reopen');

    expect(await listTodos(database.orm)).toEqual([TODO]);
  });

  it('opens the page of its contact', async () => {
    await openExistingTodo();

    await pressButton('View contact');

    expect(screen.getByRole('heading', { name: 'Jonas Weber' })).toBeOnTheScreen();
  });

  it('reuses its editor when the contact page opens it again', async () => {
    await openExistingTodo();
    await enterText('Notes', 'Oak');
    await pressButton('View contact');

    await pressButton(/^Send quote/);

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Oak');
  });

  it('dials its contact', async () => {
    const { services } = await openExistingTodo();

    await pressButton('Call');

    expect(services.links.openedUrls).toEqual(['tel:02079460123']);
  });
});

describe('a device reminder', () => {
  it('opens again after moving to another list', async () => {
    await openExistingTodo(REMINDER_OPTIONS);

    await selectOption('Calendar', 'Home');
    await pressButton('Save');
    await answerDialog('Move');
    await pressButton(/^Send quote/);

    expect(screen.getByRole('button', { name: 'Calendar, Home' })).toBeOnTheScreen();
  });

  it('names what a move to another list loses', async () => {
    await openExistingTodo(REMINDER_OPTIONS);

    await selectOption('Calendar', 'Home');
    await pressButton('Save');

    expect(screen.getByText(/subtasks, attachments, tags, flag or priority/)).toBeOnTheScreen();
  });

  it('is unchanged if the move is cancelled', async () => {
    const { reminders } = (await openExistingTodo(REMINDER_OPTIONS)).services.todoSource;
    await selectOption('Calendar', 'Home');
    await pressButton('Save');

    await answerDialog('Cancel');

    expect(await reminders.listReminders()).toEqual([TODO]);
  });

  it('keeps a field that another app changed while the form was open', async () => {
    const { reminders } = (await openExistingTodo(REMINDER_OPTIONS)).services.todoSource;
    await reminders.updateReminder(TODO.id, { notes: 'Oak' });

    await enterText('Title', 'Send invoice');
    await pressButton('Save');

    expect(await reminders.listReminders()).toMatchObject([
      { title: 'Send invoice', notes: 'Oak' },
    ]);
  });

  it('keeps the entered text if a reload fails', async () => {
    const { scenario, enterForeground } = await openExistingTodo(REMINDER_OPTIONS);
    await enterText('Title', 'Send invoice');

    scenario.failingReminderMethods = ['listReminders'];
    await enterForeground();

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Send invoice');
  });
});

describe('a prefilled to-do', () => {
  async function openTodoForEvent(options: RenderOptions) {
    const timing = { allDay: true, start: '2026-06-12', end: '2026-06-13' };
    const events = [{ id: 'survey', calendarId: 'work', title: 'Site survey', ...timing }];
    const app = await renderApp({ ...BASE_OPTIONS, link: 'week', events, ...options });
    await pressButton(/Site survey/);
    await pressButton('Add to-do');
    return app;
  }

  it('can be saved unchanged once access is granted', async () => {
    const { database } = await openTodoForEvent({ undeterminedPermissions: ['reminders'] });

    await pressButton('Continue');
    await pressButton('Save');

    expect(await listTodos(database.orm)).toMatchObject([
      { title: 'Site survey', due: '2026-06-12' },
    ]);
  });

  it('shows the notice if access is denied', async () => {
    await openTodoForEvent({ deniedPermissions: ['reminders'] });

    expect(screen.getByText('Reminders access is off')).toBeOnTheScreen();
  });
});
