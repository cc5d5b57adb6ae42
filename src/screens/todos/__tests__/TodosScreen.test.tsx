import { fireEvent, screen } from '@testing-library/react-native';
import {
  answerDialog,
  flushUpdates,
  openTab,
  pressButton,
  pressByRole,
} from '../../../../test/actions';
import { buildTimedEvent } from '../../../../test/builders/events';
import { buildTodo, TODO_CALENDARS } from '../../../../test/builders/todos';
import { renderApp } from '../../../../test/renderApp';
import * as labels from '../../../lib/todos/labels';

const DUE_TIME = Date.parse('2026-06-10T16:00');
const WORK_TODO = buildTodo({ title: 'Send quote', due: DUE_TIME });
const HOME_TODO = buildTodo({ title: 'Book tyres', calendarId: 'home', due: '2026-06-12' });

function renderTodos(options: Parameters<typeof renderApp>[0] = {}) {
  const todos = [WORK_TODO, HOME_TODO];
  return renderApp({ link: 'todos', calendars: TODO_CALENDARS, todos, ...options });
}

function getListedTitles() {
  return screen.queryAllByRole('checkbox').map(({ props }) => props.accessibilityLabel);
}

function requestDeletion() {
  const row = screen.getByRole('button', { name: /^Send quote/ });
  return flushUpdates(() =>
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } }),
  );
}

describe('states', () => {
  it('reads no to-dos without the add-on', async () => {
    const { executeSql } = await renderTodos({ ownedProductIds: [] });

    expect(executeSql.mock.calls.join()).not.toContain('from "todos"');
  });

  it('shows the list after access is granted', async () => {
    await renderTodos({ undeterminedPermissions: ['reminders'] });

    await pressButton('Continue');

    expect(getListedTitles()).toEqual(['Send quote', 'Book tyres']);
  });

  it('offers the system settings if access is denied', async () => {
    const { services } = await renderTodos({ deniedPermissions: ['reminders'] });

    await pressButton('Open Settings');

    expect(screen.getByText('Reminders access is off')).toBeOnTheScreen();
    expect(services.links.openedUrls).toEqual(['app-settings:']);
  });

  it('recovers from a failed read', async () => {
    const { scenario } = await renderTodos({ failingSqlPattern: 'from "todos"' });
    scenario.failingSqlPattern = undefined;

    await pressButton('Try again');

    expect(getListedTitles()).toEqual(['Send quote', 'Book tyres']);
  });

  it('says when everything is done', async () => {
    await renderTodos({ todos: [buildTodo({ completed: true })] });

    expect(screen.getByText('All done')).toBeOnTheScreen();
  });

  it('shows a to-do whose calendar and contact no longer exist', async () => {
    const todo = buildTodo({ calendarId: 'deleted', contactId: 'deleted', contactName: 'Ada' });
    await renderTodos({ todos: [todo] });

    expect(screen.getByRole('button', { name: 'Send quote, Ada' })).toBeOnTheScreen();
  });

  it('marks a to-do as overdue once its time has passed', async () => {
    const { setNow, enterForeground } = await renderTodos();

    setNow('2026-06-10T16:01');
    await enterForeground();

    expect(screen.getByText('Overdue · Today 16:00')).toBeOnTheScreen();
  });

  it('reloads device reminders on returning to the foreground', async () => {
    const { services, enterForeground } = await renderTodos({
      todoSourceKind: 'reminders',
      reminderLists: TODO_CALENDARS,
    });
    await services.todoSource.reminders.createReminder(HOME_TODO);

    await enterForeground();

    expect(getListedTitles()).toEqual(['Book tyres']);
  });
});

describe('calendar filter', () => {
  it('lists only the selected calendar', async () => {
    await renderTodos();

    await pressButton('Home');

    expect(getListedTitles()).toEqual(['Book tyres']);
  });

  it('resets on leaving the tab', async () => {
    await renderTodos();
    await pressButton('General');

    await openTab('More');
    await openTab('To-dos');

    expect(getListedTitles()).toEqual(['Send quote', 'Book tyres']);
  });
});

describe('completion', () => {
  it('moves a completed to-do to the Done section', async () => {
    await renderTodos();

    await pressByRole('checkbox', 'Send quote');

    expect(await screen.findByText('Done · 1')).toBeOnTheScreen();
  });

  it('plays haptic feedback', async () => {
    const { services } = await renderTodos();

    await pressByRole('checkbox', 'Send quote');

    expect(services.haptics.playedFeedback).toEqual(['success']);
  });

  it('keeps a reopened to-do open after a restart', async () => {
    const { restartApp } = await renderTodos({ todos: [buildTodo({ completed: true })] });

    await pressByRole('checkbox', 'Send quote');
    await restartApp();

    expect(screen.getByRole('checkbox', { name: 'Send quote' })).not.toBeChecked();
  });

  it('reverts and reports a failed write', async () => {
    await renderTodos({ failingSqlPattern: 'update "todos"' });

    await pressByRole('checkbox', 'Send quote');
    await answerDialog('OK');

    expect(screen.getByRole('checkbox', { name: 'Send quote' })).not.toBeChecked();
  });

  it('renders no other row again', async () => {
    await renderTodos();
    // Each render of a row formats its status once.
    const formatStatus = jest.spyOn(labels, 'formatTodoStatus');

    await pressByRole('checkbox', 'Send quote');
    await screen.findByText('Done · 1');

    const renderedTitles = formatStatus.mock.calls.map(([todo]) => todo.title);
    expect(new Set(renderedTitles)).toEqual(new Set(['Send quote']));
  });
});

describe('deletion', () => {
  it('removes the row after confirmation', async () => {
    await renderTodos();

    await requestDeletion();
    await answerDialog('Delete');

    expect(getListedTitles()).toEqual(['Book tyres']);
  });

  it('reports a failure and keeps the row', async () => {
    await renderTodos({ failingSqlPattern: 'delete from "todos"' });

    await requestDeletion();
    await answerDialog('Delete');
    await answerDialog('OK');

    expect(getListedTitles()).toEqual(['Send quote', 'Book tyres']);
  });
});

describe('alerts', () => {
  it('schedules one notification for a timed to-do', async () => {
    const { services } = await renderTodos();

    expect(services.notifications.listPending()).toMatchObject([{ at: DUE_TIME }]);
  });

  it('schedules none for a device reminder', async () => {
    const { services } = await renderTodos({ todoSourceKind: 'reminders', reminders: [WORK_TODO] });

    expect(services.notifications.listPending()).toEqual([]);
  });

  it('cancels the notification of a completed to-do', async () => {
    const { services } = await renderTodos();

    await pressByRole('checkbox', 'Send quote');

    expect(services.notifications.listPending()).toEqual([]);
  });

  it('cancels the notification of a deleted to-do', async () => {
    const { services } = await renderTodos();

    await requestDeletion();
    await answerDialog('Delete');

    expect(services.notifications.listPending()).toEqual([]);
  });

  it('opens the list when the notification is tapped', async () => {
    const { notifications } = (await renderTodos({ link: 'more' })).services;

    await flushUpdates(() => notifications.tapNotification(notifications.listPending()[0]));

    expect(screen.getByText('Open · 2')).toBeOnTheScreen();
  });
});

it('draws the events of the Week while the to-do read is pending', async () => {
  await renderTodos({
    link: 'week',
    events: [buildTimedEvent('Site survey', '2026-06-10T14:00')],
    beforeRender: async (services) => {
      const executeSql = await services.openSqlExecutor();
      services.openSqlExecutor = async () => (statement, parameters) =>
        statement.includes('from "todos"')
          ? new Promise(() => {})
          : executeSql(statement, parameters);
    },
  });

  expect(screen.getByText('Site survey')).toBeOnTheScreen();
});
