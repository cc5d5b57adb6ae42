import { screen } from '@testing-library/react-native';
import { answerDialog, pressButton, pressByRole } from '../../../../test/actions';
import {
  buildCost,
  buildDailyRefuels,
  buildTrip,
  buildVehicle,
} from '../../../../test/builders/vehicles';
import { countRecords } from '../../../db/vehicles/records';
import { openVehicleDetail, openVehicles, saveFields, setSwitch } from './carLogActions';

const records = {
  trips: [buildTrip({ odoStart: 10_500, odoEnd: 10_540 })],
  refuels: buildDailyRefuels({ odometer: 10_000 }, { odometer: 10_500, litres: 35 }),
  costs: [buildCost({ amount: 25 }), buildCost({ date: '2025-12-31T23:00', amount: 500 })],
};

async function startDeletion() {
  const app = await openVehicleDetail(records);
  await pressButton('Edit');
  await pressButton('Delete vehicle');
  return app;
}

it('keeps a new vehicle after a restart', async () => {
  const { restartApp } = await openVehicles({ vehicles: [] });
  await pressButton('Add first vehicle');
  await pressByRole('radio', 'Diesel');
  await saveFields({ Name: 'Transit', Plate: 'BD13 RWE', 'Initial odometer': '187,300' });

  await restartApp();

  expect(screen.getByText('BD13 RWE · Diesel')).toBeOnTheScreen();
  expect(screen.getByLabelText('187,300 km odometer')).toBeOnTheScreen();
});

it('offers an import while there is no vehicle', async () => {
  await openVehicles({ vehicles: [] });

  expect(screen.getByRole('button', { name: 'Import from another app' })).toBeEnabled();
});

it.each([
  [' ', 'Give your vehicle a name.'],
  ['x'.repeat(61), 'Use at most 60 characters.'],
])('refuses the name "%s"', async (name, expectedError) => {
  await openVehicles();
  await pressButton('Add vehicle');

  await saveFields({ Name: name });

  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
});

it('shows the odometer, the consumption and this year’s cost on a card', async () => {
  await openVehicles(records);

  expect(screen.getByLabelText('10,540 km odometer')).toBeOnTheScreen();
  expect(screen.getByLabelText('7.0 L/100 km')).toBeOnTheScreen();
  expect(screen.getByLabelText('€165.00 this year')).toBeOnTheScreen();
});

it.each(['vehicles', 'refuels'])('recovers from a failed read of the %s', async (table) => {
  const { scenario } = await openVehicles({ ...records, failingSqlPattern: `from "${table}"` });
  scenario.failingSqlPattern = undefined;

  await pressButton('Try again');

  expect(screen.getByLabelText('7.0 L/100 km')).toBeOnTheScreen();
});

it('reads no vehicle without the add-on', async () => {
  const { executeSql } = await openVehicles({ ownedProductIds: [] });

  expect(executeSql.mock.calls.join()).not.toContain('from "vehicles"');
});

describe('archiving', () => {
  it('removes the vehicle from the picker', async () => {
    const vehicles = [buildVehicle(), buildVehicle({ id: 'van', name: 'Van', archived: true })];
    await openVehicles({ vehicles });
    await pressButton('Add trip to Golf');

    await pressButton('Vehicle, Golf');

    expect(screen.getByRole('radio', { name: 'Golf' })).toBeChecked();
    expect(screen.queryByRole('radio', { name: 'Van' })).toBeNull();
  });

  it('keeps the records visible', async () => {
    await openVehicleDetail(records);
    await pressButton('Edit');
    await setSwitch('Archived', true);

    await pressButton('Save');

    expect(screen.getByText('This vehicle is archived.')).toBeOnTheScreen();
    expect(screen.getByText('Home → Studio')).toBeOnTheScreen();
  });

  it('leaves an edited record with its archived vehicle', async () => {
    const vehicles = [buildVehicle({ id: 'van', name: 'Van' }), buildVehicle({ archived: true })];
    await openVehicleDetail({ ...records, vehicles });

    await pressButton(/Home → Studio/);

    expect(screen.getByRole('button', { name: 'Vehicle, Golf' })).toBeOnTheScreen();
  });

  it('can be undone', async () => {
    await openVehicleDetail({ vehicles: [buildVehicle({ archived: true })] });

    await pressButton('Unarchive');

    expect(screen.getByRole('button', { name: 'Add first trip' })).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  it('says how many records go with the vehicle', async () => {
    await startDeletion();

    expect(screen.getByText(/1 trip, 2 refuels and 2 costs will be deleted/)).toBeOnTheScreen();
  });

  it('returns to the list', async () => {
    await startDeletion();

    await answerDialog('Delete');

    expect(screen.getByText('No vehicles yet')).toBeOnTheScreen();
  });

  it('keeps every record and says so if it fails', async () => {
    const { database, scenario } = await startDeletion();
    scenario.failingSqlPattern = '^commit';

    await answerDialog('Delete');

    expect(screen.getByText('Couldn’t delete')).toBeOnTheScreen();
    expect(await countRecords(database.orm, 'golf')).toEqual({ trip: 1, refuel: 2, cost: 2 });
  });
});
