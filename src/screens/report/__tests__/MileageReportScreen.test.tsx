import { screen } from '@testing-library/react-native';
import { enterText, pressButton } from '../../../../test/actions';
import { buildTrip, buildVehicle } from '../../../../test/builders/vehicles';
import { renderApp } from '../../../../test/renderApp';
import { KM_PER_MILE } from '../../../lib/vehicles/units';

const VEHICLES = [buildVehicle(), buildVehicle({ id: 'van', name: 'Van' })];
const TRIPS = [
  buildTrip({ date: '2026-05-20T09:00', toPlace: 'Sandy Bay', odoStart: 0, odoEnd: 40 }),
  buildTrip({ toPlace: 'Mill Lane', odoStart: 49, odoEnd: 149, purpose: 'business' }),
  buildTrip({ vehicleId: 'van', toPlace: 'Timber yard', purpose: 'business' }),
];

async function navigateToReport() {
  await pressButton(/^Golf/);
  await pressButton('Share');
  await pressButton(/Mileage report/);
}

async function openReport(options = {}) {
  const app = await renderApp({ link: 'vehicles', vehicles: VEHICLES, trips: TRIPS, ...options });
  await navigateToReport();
  return app;
}

async function readSavedRate({ services }) {
  return JSON.parse(await services.storage.getItem('localState')).mileageRatePerKm;
}

it('shows the business, private and unlogged distances', async () => {
  await openReport();

  const distances = screen.getAllByText(/^\d+ km$/).map(({ props }) => props.children);

  expect(distances).toEqual(['100 km', '40 km', '9 km']);
});

it('shares a PDF of this vehicle’s trips in the chosen period', async () => {
  const { services } = await openReport();

  await pressButton('Month');
  await pressButton('Share PDF');

  const [file] = services.files.sharedFiles;
  expect(file.name).toBe('mileage-golf-june-2026.pdf');
  expect(file.text).toContain('Mill Lane');
  expect(file.text).not.toMatch(/Sandy Bay|Timber yard/);
});

it('shows the amount for a rate on the screen and in the PDF', async () => {
  const { services } = await openReport();

  await enterText('Rate per km', '0,305');
  await pressButton('Share PDF');

  expect(screen.getByText('€30.50')).toBeOnTheScreen();
  expect(services.files.sharedFiles[0].text).toContain('€30.50');
});

it('remembers the rate after a restart', async () => {
  const { restartApp } = await openReport({ settings: { unit: 'mi' } });
  await enterText('Rate per mile', '0.45');

  await restartApp();
  await navigateToReport();

  expect(screen.getByLabelText('Rate per mile')).toHaveDisplayValue('0.45');
});

it('stores a rate per mile as a rate per kilometre', async () => {
  const app = await openReport({ settings: { unit: 'mi' } });

  await enterText('Rate per mile', '0.45');

  expect(await readSavedRate(app)).toBeCloseTo(0.45 / KM_PER_MILE, 10);
});

it('forgets a rate that is cleared', async () => {
  const app = await openReport();
  await enterText('Rate per km', '0.30');

  await enterText('Rate per km', '');

  expect(await readSavedRate(app)).toBeNull();
});

it('shares nothing while the rate is invalid', async () => {
  const { services } = await openReport();

  await enterText('Rate per km', '0..3');
  await pressButton('Share PDF');

  expect(screen.getByText('Enter the rate as a number, or leave it empty.')).toBeOnTheScreen();
  expect(services.files.sharedFiles).toEqual([]);
});

it('reports a PDF that could not be made', async () => {
  await openReport({ failingFileOperations: ['share'] });

  await pressButton('Share PDF');

  expect(screen.getByText('Couldn’t make the PDF')).toBeOnTheScreen();
});

it('offers all trips if the period has none', async () => {
  await openReport({ trips: [TRIPS[0]] });
  await pressButton('Month');

  await pressButton('Show all trips');

  expect(screen.getByText('40 km')).toBeOnTheScreen();
});

it('offers the trip editor if the vehicle has no trips', async () => {
  await openReport({ trips: [] });

  await pressButton('Add first trip');

  expect(screen.getByLabelText('From')).toBeOnTheScreen();
});
