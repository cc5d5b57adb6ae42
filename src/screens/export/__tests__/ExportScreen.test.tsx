import { screen } from '@testing-library/react-native';
import type { DevScenario } from '../../../../dev/scenario';
import { pressButton, selectOption } from '../../../../test/actions';
import { buildCall } from '../../../../test/builders/calls';
import { buildTrip, buildVehicle } from '../../../../test/builders/vehicles';
import { renderApp } from '../../../../test/renderApp';

const RECORDS: DevScenario = {
  calls: [buildCall()],
  vehicles: [buildVehicle(), buildVehicle({ id: 'van', name: 'Van', archived: true })],
  trips: [buildTrip(), buildTrip({ vehicleId: 'van' })],
};

async function openExport(scenario: DevScenario) {
  const app = await renderApp({ link: 'settings', ...scenario });
  await pressButton('Export as CSV');
  return { ...app, sharedFiles: app.services.files.sharedFiles };
}

it.each([
  ['Export 1 call', 'sennight-calls-2026-06-10.csv', 'Jonas Weber'],
  ['Export 2 trips', 'sennight-trips-2026-06-10.csv', 'Van,Home,Studio'],
])('“%s” shares a file while the add-on is locked', async (label, name, text) => {
  const { sharedFiles } = await openExport({ ...RECORDS, ownedProductIds: [] });

  await pressButton(label);

  expect(sharedFiles).toEqual([{ name, type: 'csv', text: expect.stringContaining(text) }]);
});

it('exports only the chosen vehicle', async () => {
  const { sharedFiles } = await openExport(RECORDS);

  await selectOption('Vehicle', 'Van');
  await pressButton('Export 1 trip');

  expect(sharedFiles[0].text.match(/Golf|Van/g)).toEqual(['Van']);
});

it('uses the units of the settings', async () => {
  const { sharedFiles } = await openExport({ ...RECORDS, settings: { unit: 'mi' } });

  await pressButton('Export 2 trips');

  expect(sharedFiles[0].text).toContain('Distance (mi)');
});

it('reports a failure to share', async () => {
  await openExport({ ...RECORDS, failingFileOperations: ['share'] });

  await pressButton('Export 1 call');

  expect(screen.getByText('Couldn’t export your calls')).toBeOnTheScreen();
});

it('says that there is nothing to export', async () => {
  await openExport({});

  expect(screen.getByText('Nothing to export yet')).toBeOnTheScreen();
});

it('loads again after a failed read', async () => {
  const { scenario } = await openExport({ ...RECORDS, failingSqlPattern: 'count\\(' });
  scenario.failingSqlPattern = undefined;

  await pressButton('Try again');

  expect(screen.getByText('2 trips')).toBeOnTheScreen();
});
