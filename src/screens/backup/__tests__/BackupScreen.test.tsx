import { screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { answerDialog, pressButton } from '../../../../test/actions';
import { buildCall } from '../../../../test/builders/calls';
import { buildTrip, buildVehicle } from '../../../../test/builders/vehicles';
import { assertProperty } from '../../../../test/property';
import { MAX_BACKUP_BYTES } from '../../../lib/backup/format';
import { buildFile, openBackup, openPreview, STORED_CALLS } from './backupActions';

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
