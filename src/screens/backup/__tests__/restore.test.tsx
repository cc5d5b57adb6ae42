import { screen } from '@testing-library/react-native';
import { answerDialog, pressButton } from '../../../../test/actions';
import { buildCalendarPreferences } from '../../../../test/builders/backup';
import { buildCall } from '../../../../test/builders/calls';
import { buildTodo } from '../../../../test/builders/todos';
import { buildVehicle } from '../../../../test/builders/vehicles';
import { renderApp } from '../../../../test/renderApp';
import { listAllCalls } from '../../../db/calls';
import { buildFile, openPreview, STORED_CALLS } from './backupActions';

async function confirmRestore() {
  await pressButton('Restore this backup');
  await answerDialog('Restore');
}

async function readStoredValue({ services }, key: string) {
  return JSON.parse(await services.storage.getItem(key));
}

describe('restoring', () => {
  it('names what is lost and changes nothing if the user cancels', async () => {
    const { database } = await openPreview({ pickedFile: buildFile() });

    await pressButton('Restore this backup');
    expect(screen.getByText(/replaces 1 call and the settings/)).toBeOnTheScreen();
    await answerDialog('Cancel');

    expect(await listAllCalls(database.orm)).toEqual(STORED_CALLS);
  });

  it('updates a list that was already open', async () => {
    const pickedFile = buildFile({ calls: [buildCall({ name: 'Kenji Sato' })] });
    const { openLink } = await renderApp({ link: 'calls', calls: STORED_CALLS, pickedFile });
    await openLink('settings');
    await pressButton('Back up and restore');
    await pressButton('Restore from a file');

    await confirmRestore();
    await openLink('calls');

    expect(screen.getByText('Kenji Sato')).toBeOnTheScreen();
    expect(screen.queryByText('Astrid Holm')).toBeNull();
  });

  it('saves the settings and the mileage rate', async () => {
    const app = await openPreview({
      pickedFile: buildFile({}, { settings: { weekStart: 'sun' }, mileageRatePerKm: 0.3 }),
    });

    await confirmRestore();

    expect(await readStoredValue(app, 'settings')).toMatchObject({ weekStart: 'sun' });
    expect(await readStoredValue(app, 'localState')).toMatchObject({ mileageRatePerKm: 0.3 });
  });

  it('asks for calendar access on a new phone and hides the calendar of the same name', async () => {
    const holidays = { title: 'Holidays', accountName: 'Google', color: '#4F9DF5' };
    const app = await openPreview({
      undeterminedPermissions: ['calendar'],
      calendars: [
        { ...holidays, id: '1', title: 'Work' },
        { ...holidays, id: '2' },
      ],
      pickedFile: buildFile(
        {},
        {
          calendars: [{ ...holidays, id: '1' }],
          calendarPreferences: buildCalendarPreferences({ hiddenCalendarIds: ['1'] }),
        },
      ),
    });

    await confirmRestore();

    expect(await readStoredValue(app, 'calendarPreferences')).toMatchObject({
      hiddenCalendarIds: ['2'],
    });
  });

  it('dials the contact of the same name, not the one that has the stale id', async () => {
    const { services, openLink } = await openPreview({
      contacts: [
        { id: '7', displayName: 'Tunde Okafor', phoneNumber: '+442079460001' },
        { id: '8', displayName: 'Maya Lindqvist', phoneNumber: '+442079460002' },
      ],
      pickedFile: buildFile({
        todos: [buildTodo({ contactId: '7', contactName: 'Maya Lindqvist' })],
      }),
    });
    await confirmRestore();
    await openLink('todos');

    await pressButton('Call Maya Lindqvist');

    expect(services.links.openedUrls).toEqual(['tel:+442079460002']);
  });

  it('keeps the records and settings if a write fails', async () => {
    const app = await openPreview({
      failingSqlPattern: 'insert into "vehicles"',
      pickedFile: buildFile({ vehicles: [buildVehicle()] }, { settings: { weekStart: 'sun' } }),
    });

    await confirmRestore();

    expect(screen.getByText('Couldn’t restore the backup')).toBeOnTheScreen();
    expect(await listAllCalls(app.database.orm)).toEqual(STORED_CALLS);
    expect(await readStoredValue(app, 'settings')).not.toMatchObject({ weekStart: 'sun' });
  });

  it('reports settings that could not be saved', async () => {
    const { services } = await openPreview({ pickedFile: buildFile() });
    jest.spyOn(services.storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));

    await confirmRestore();

    expect(screen.getByText(/the settings couldn’t be saved/)).toBeOnTheScreen();
  });
});

describe('restoring Android to-dos on an iPhone', () => {
  const options = { todoSourceKind: 'reminders', pickedFile: buildFile({ todos: [buildTodo()] }) };

  it('lists each to-do once after two restores', async () => {
    const { openLink } = await openPreview({ ...options, undeterminedPermissions: ['reminders'] });
    await confirmRestore();
    await pressButton('Done');

    await pressButton('Restore from a file');
    await confirmRestore();
    await openLink('todos');

    expect(screen.getAllByText('Send quote')).toHaveLength(1);
  });

  it('adds the to-dos even if the settings cannot be saved', async () => {
    const { services } = await openPreview(options);
    jest.spyOn(services.storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));

    await confirmRestore();

    expect(await services.todoSource.reminders.listReminders()).toHaveLength(1);
  });

  it('warns in the preview if reminders access is denied', async () => {
    await openPreview({ ...options, deniedPermissions: ['reminders'] });

    expect(screen.getByText(/Reminders access is off/)).toBeOnTheScreen();
  });

  it('reports a partial restore if reminders access is denied', async () => {
    await openPreview({ ...options, deniedPermissions: ['reminders'] });

    await confirmRestore();

    expect(screen.getByText(/Your to-dos need Reminders access/)).toBeOnTheScreen();
  });

  it('completes a failed transfer on the next attempt', async () => {
    const { scenario, services } = await openPreview({
      ...options,
      failingReminderMethods: ['createReminder'],
    });
    await confirmRestore();
    scenario.failingReminderMethods = [];

    await pressButton('Try again');

    expect(screen.getByText('Backup restored')).toBeOnTheScreen();
    expect(await services.todoSource.reminders.listReminders()).toHaveLength(1);
  });
});
