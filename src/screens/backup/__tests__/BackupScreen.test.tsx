import { screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { answerDialog, pressButton } from '../../../../test/actions';
import { buildBackup, buildCalendarPreferences } from '../../../../test/builders/backup';
import { buildCall } from '../../../../test/builders/calls';
import { buildTodo } from '../../../../test/builders/todos';
import { buildTrip, buildVehicle } from '../../../../test/builders/vehicles';
import { assertProperty } from '../../../../test/property';
import { renderApp } from '../../../../test/renderApp';
import { listAllCalls } from '../../../db/calls';
import { MAX_BACKUP_BYTES, serializeBackup } from '../../../lib/backup/format';

const STORED_CALLS = [buildCall({ name: 'Astrid Holm' })];

function buildFile(records = {}, overrides = {}) {
  return { name: 'backup.json', text: serializeBackup(buildBackup(records, overrides)) };
}

async function openBackup(options = {}) {
  const app = await renderApp({ link: 'settings', calls: STORED_CALLS, ...options });
  await pressButton('Back up and restore');
  return app;
}

async function openPreview(options) {
  const app = await openBackup(options);
  await pressButton('Restore from a file');
  return app;
}

async function confirmRestore() {
  await pressButton('Restore this backup');
  await answerDialog('Restore');
}

async function readStoredValue({ services }, key: string) {
  return JSON.parse(await services.storage.getItem(key));
}

describe('backing up', () => {
  it('shares the records and settings although no add-on is owned', async () => {
    const { services } = await openBackup({ ownedProductIds: [], settings: { unit: 'mi' } });

    await pressButton('Back up now');

    const [file] = services.files.sharedFiles;
    expect(file.name).toBe('sennight-backup-2026-06-10.json');
    expect(JSON.parse(file.text).data).toMatchObject({
      settings: { unit: 'mi' },
      records: { calls: STORED_CALLS },
    });
  });

  it('includes no entitlements', async () => {
    const { services } = await openBackup();

    await pressButton('Back up now');

    expect(services.files.sharedFiles[0].text).not.toMatch(/standard|carManager|lastVerified/);
  });

  it('shows the date of the last backup in Settings after a restart', async () => {
    const { restartApp } = await openBackup();

    await pressButton('Back up now');
    await restartApp();

    expect(screen.getByLabelText('Back up and restore')).toHaveTextContent(/10 Jun/);
  });

  it('reports a failure and records no date', async () => {
    await openBackup({ failingFileOperations: ['share'] });

    await pressButton('Back up now');

    expect(screen.getByText('Couldn’t make a backup')).toBeOnTheScreen();
    await answerDialog('OK');
    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  });
});

describe('picking a file', () => {
  it('shows nothing if the picker is cancelled', async () => {
    await openPreview({ pickedFile: undefined });

    expect(screen.queryByTestId('dialog')).toBeNull();
  });

  it('refuses a file over the size limit without reading it', async () => {
    const { services } = await openPreview({
      pickedFile: { ...buildFile(), size: MAX_BACKUP_BYTES + 1 },
    });

    expect(screen.getByText(/larger than 100 MB/)).toBeOnTheScreen();
    expect(services.files.readCount).toBe(0);
  });

  it('reports a file that cannot be read', async () => {
    await openPreview({ pickedFile: buildFile(), failingFileOperations: ['read'] });

    expect(screen.getByText(/couldn’t be read/)).toBeOnTheScreen();
  });

  it('names the damaged record', async () => {
    await openPreview({ pickedFile: buildFile({ trips: [buildTrip()] }) });

    expect(screen.getByText(/trip 1 belongs to a vehicle that isn’t in it/)).toBeOnTheScreen();
  });

  it('runs no SQL statement for a randomly damaged file', async () => {
    const { text } = buildFile({ calls: [buildCall()] });
    const { scenario, executeSql } = await openBackup();
    executeSql.mockClear();

    await assertProperty(
      fc.asyncProperty(fc.noBias(fc.nat(text.length - 1)), async (offset) => {
        scenario.pickedFile = {
          name: 'backup.json',
          text: text.slice(0, offset) + text.slice(offset + 1),
        };
        await pressButton('Restore from a file');
        await answerDialog('OK');

        expect(executeSql).not.toHaveBeenCalled();
      }),
      8,
    );
  });

  it('previews what the file holds and what it replaces', async () => {
    await openPreview({
      pickedFile: buildFile({ calls: [buildCall(), buildCall()], vehicles: [buildVehicle()] }),
    });

    expect(screen.getByText('Mon 1 Jun at 18:30')).toBeOnTheScreen();
    expect(screen.getByLabelText('Calls, 2, Replaces 1 on this phone')).toBeOnTheScreen();
    expect(screen.getByLabelText('Vehicles, 1, None on this phone')).toBeOnTheScreen();
  });
});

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
