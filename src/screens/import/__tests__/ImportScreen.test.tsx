import { screen } from '@testing-library/react-native';
import type { DevScenario } from '../../../../dev/scenario';
import { answerDialog, flushUpdates, pressButton, selectOption } from '../../../../test/actions';
import {
  buildRefuelsCsv,
  FUELIO_FILE,
  SPRITMONITOR_FILE,
} from '../../../../test/builders/importFiles';
import { buildVehicle } from '../../../../test/builders/vehicles';
import { listStoredLogs } from '../../../../test/importText';
import { renderApp } from '../../../../test/renderApp';

async function chooseFile(text: string, scenario: DevScenario = {}) {
  const app = await renderApp({
    link: 'settings',
    pickedFile: { name: 'van.csv', text },
    ...scenario,
  });
  await pressButton('Import from a fuel app');
  await pressButton('Choose a file');
  return app;
}

describe('the preview', () => {
  it('shows the source, counts, totals and dates', async () => {
    await chooseFile(FUELIO_FILE);

    const expectedTexts = [
      'From Fuelio',
      '3 refuels',
      '90.0 L',
      '€180.00',
      '5.0 L/100 km',
      '1 cost',
      '€420.50',
      /4 Mar 2025 to 24 Mar 2025/,
    ];
    for (const text of expectedTexts) expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('names the line and column of a volume that is not a number', async () => {
    await chooseFile(
      buildRefuelsCsv([{ volume: '"41,25"' }, { volume: '"38,5"' }, { volume: 'abc' }]),
    );

    expect(screen.getByText('2 refuels')).toBeOnTheScreen();
    expect(screen.getByText('79.75 L')).toBeOnTheScreen();
    expect(screen.getByText('Line 4')).toBeOnTheScreen();
    expect(screen.getByText('“abc” in the column “Volume (L)” isn’t a number.')).toBeOnTheScreen();
  });

  it('lists further skipped rows on request', async () => {
    await chooseFile(buildRefuelsCsv([{}, ...Array(7).fill({ volume: '' })]));

    await pressButton('Show 2 more');

    expect(screen.getAllByText(/^Line \d$/)).toHaveLength(7);
  });

  it('recalculates the totals for another unit', async () => {
    await chooseFile(SPRITMONITOR_FILE);

    await selectOption('Fuel', 'UK gallons');

    expect(screen.getByText('409.15 L')).toBeOnTheScreen();
  });

  it('asks for the order of day and month first', async () => {
    await chooseFile(buildRefuelsCsv([{ date: '05/06/2025' }]));

    await pressButton('Month first');

    expect(screen.getByText(/6 May 2025/)).toBeOnTheScreen();
  });

  it('says that another currency is not converted', async () => {
    await chooseFile(SPRITMONITOR_FILE, { settings: { currency: 'GBP' } });

    expect(screen.getByText(/in EUR\. They’ll be shown as GBP/)).toBeOnTheScreen();
  });

  it('offers no import of a file whose records are all stored', async () => {
    await chooseFile(FUELIO_FILE);
    await pressButton('Import 4 records');

    await pressButton('Import another file');

    expect(screen.getByText('You already have every record in this file.')).toBeOnTheScreen();
    expect(screen.queryByText(/^Import \d/)).toBeNull();
  });
});

describe('saving', () => {
  it('creates the vehicle and opens it', async () => {
    await chooseFile(FUELIO_FILE);

    await pressButton('Import 4 records');
    await pressButton('Show vehicle');

    expect(screen.getByText(/LK21 VAN/)).toBeOnTheScreen();
  });

  it('adds the records to the chosen vehicle', async () => {
    const { database } = await chooseFile(buildRefuelsCsv([{}]), { vehicles: [buildVehicle()] });

    await selectOption('Add to', 'Golf');
    await pressButton('Import 1 record');

    expect(await listStoredLogs(database)).toMatchObject([{ refuels: [{ vehicleId: 'golf' }] }]);
  });

  it('marks a refuel that breaks the odometer order', async () => {
    const { database } = await chooseFile(buildRefuelsCsv([{}, { odometer: 20_000 }]));

    await pressButton('Import 2 records');

    expect(screen.getByText(/1 refuel is marked for review/)).toBeOnTheScreen();
    expect(await listStoredLogs(database)).toMatchObject([
      { refuels: [{ needsReview: false }, { needsReview: true }] },
    ]);
  });

  it('shows the share of records that are saved', async () => {
    const { executeSql } = await chooseFile(FUELIO_FILE);
    const executeStatement = executeSql.getMockImplementation();
    let resumeImport: (value?: unknown) => void;
    executeSql.mockImplementation(async (statement, parameters) => {
      if (statement.startsWith('insert into "costs"')) {
        await new Promise((resolve) => (resumeImport = resolve));
      }
      return executeStatement(statement, parameters);
    });

    await pressButton('Import 4 records');

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 75 });
    await flushUpdates(resumeImport);
  });

  it('stores nothing if a write fails', async () => {
    const { database } = await chooseFile(FUELIO_FILE, { failingSqlPattern: 'into "costs"' });

    await pressButton('Import 4 records');

    expect(screen.getByText('Couldn’t import the file')).toBeOnTheScreen();
    expect(await listStoredLogs(database)).toEqual([]);
  });

  it('keeps the answers after a failed write', async () => {
    await chooseFile(SPRITMONITOR_FILE, { failingSqlPattern: 'into "refuels"' });
    await selectOption('Distances', 'Miles');

    await pressButton('Import 3 records');
    await answerDialog('OK');

    expect(screen.getByLabelText('Distances, Miles')).toBeOnTheScreen();
  });
});

describe('picking', () => {
  it('stays on the introduction if the picker is cancelled', async () => {
    await chooseFile('', { pickedFile: undefined });

    expect(screen.getByText('Bring your history with you')).toBeOnTheScreen();
  });

  it('refuses a file over 20 MB before reading it', async () => {
    const pickedFile = { name: 'van.csv', text: FUELIO_FILE, size: 21_000_000 };

    const { services } = await chooseFile('', { pickedFile });

    expect(screen.getByText(/larger than 20 MB/)).toBeOnTheScreen();
    expect(services.files.readCount).toBe(0);
  });

  it.each(['pick', 'read'] as const)('reports a failure to %s the file', async (operation) => {
    await chooseFile(FUELIO_FILE, { failingFileOperations: [operation] });

    expect(screen.getByText(/This file couldn’t be opened/)).toBeOnTheScreen();
  });

  it('names the first problem of a file without a readable row', async () => {
    await chooseFile(buildRefuelsCsv([{ odometer: '' }]));

    expect(screen.getByText(/Line 2: The column “Odometer \(km\)” is empty/)).toBeOnTheScreen();
  });

  it('previews another file after a refusal', async () => {
    const { scenario } = await chooseFile('Milk,Bread');
    scenario.pickedFile.text = FUELIO_FILE;

    await pressButton('Choose another file');

    expect(screen.getByText('From Fuelio')).toBeOnTheScreen();
  });
});
