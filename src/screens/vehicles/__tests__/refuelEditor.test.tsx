import { screen } from '@testing-library/react-native';
import { pickDateTime, pressButton } from '../../../../test/actions';
import { buildDailyRefuels, buildRefuel, buildVehicle } from '../../../../test/builders/vehicles';
import { listRefuels } from '../../../db/vehicles/refuels';
import {
  fillFields,
  getFieldTexts,
  openVehicleDetail,
  openVehicles,
  saveFields,
  setSwitch,
} from './carLogActions';

const refuels = [
  buildRefuel({ date: '2026-05-01T09:00', odometer: 10_000, station: 'Ring Road' }),
  buildRefuel({ date: '2026-05-20T09:00', odometer: 11_000, litres: 40 }),
];

async function openNewRefuel(options = {}) {
  const app = await openVehicles({ refuels, ...options });
  await pressButton('Add refuel to Golf');
  return app;
}

async function getLastRefuel({ database }) {
  return (await listRefuels(database.orm, { vehicleId: 'golf' })).at(-1);
}

function getRow(name: RegExp) {
  return screen.getByRole('button', { name });
}

describe('a new refuel', () => {
  it('shows the last reading', async () => {
    await openNewRefuel();

    expect(screen.getByText('Last reading: 11,000 km')).toBeOnTheScreen();
  });

  it('shows the price per litre while it is typed', async () => {
    await openNewRefuel();

    await fillFields({ Litres: '35', 'Total price': '60.55' });

    expect(screen.getByText('€1.730 per L')).toBeOnTheScreen();
  });

  it('suggests a recent station', async () => {
    await openNewRefuel();

    await pressButton('Ring Road');

    expect(getFieldTexts('Station')).toEqual(['Ring Road']);
  });

  it('accepts decimal commas', async () => {
    const app = await openNewRefuel();

    await saveFields({ Odometer: '11500', Litres: '35,5', 'Total price': '62,09' });

    expect(await getLastRefuel(app)).toMatchObject({ litres: 35.5, totalPrice: 62.09 });
  });

  it('is stored in km and litres', async () => {
    const app = await openNewRefuel({ settings: { unit: 'mi', volumeUnit: 'usGallons' } });

    await saveFields({ Odometer: '10,000', Gallons: '10', 'Total price': '35' });

    expect(await getLastRefuel(app)).toMatchObject({
      odometer: expect.closeTo(16_093.44),
      litres: expect.closeTo(37.854, 3),
    });
  });

  it('keeps the kilowatt-hours of an electric vehicle unconverted', async () => {
    const vehicles = [buildVehicle({ fuelType: 'electric' })];
    const app = await openNewRefuel({ vehicles, settings: { volumeUnit: 'usGallons' } });

    await saveFields({ Odometer: '11200', Energy: '32', 'Total price': '0' });

    expect(await getLastRefuel(app)).toMatchObject({ litres: 32 });
  });

  it.each([
    ['Full tank', 'fullTank', false],
    ['Previous refuel missed', 'isPreviousRefuelMissing', true],
  ])('saves the "%s" switch', async (label, property, value) => {
    const app = await openNewRefuel();
    await setSwitch(label, value);

    await saveFields({ Odometer: '11500', Litres: '20', 'Total price': '35' });

    expect(await getLastRefuel(app)).toMatchObject({ [property]: value });
  });

  it('is refused with 0 litres', async () => {
    await openNewRefuel();

    await saveFields({ Odometer: '11500', Litres: '0', 'Total price': '35' });

    expect(screen.getByRole('alert')).toHaveTextContent('Enter more than 0.');
  });
});

describe('a backdated refuel', () => {
  async function saveOnTenthOfMay(odometerText: string) {
    await openVehicleDetail({ refuels }, 'Refuels');
    await pressButton('Add refuel');
    await pickDateTime('Date', '2026-05-10T00:00');
    await saveFields({ Odometer: odometerText, Litres: '35', 'Total price': '60' });
  }

  it('splits the interval that it falls in', async () => {
    await saveOnTenthOfMay('10,500');

    expect(getRow(/10 May/)).toHaveTextContent(/7\.0L\/100 km/);
    expect(getRow(/20 May/)).toHaveTextContent(/8\.0L\/100 km/);
  });

  it.each([
    ['10,000', 'This must be higher than 10,000 km, your refuel on 1 May 2026.'],
    ['11,200', 'This must be lower than 11,000 km, your refuel on 20 May 2026.'],
  ])('at %s names the neighbour that it conflicts with', async (odometerText, expectedError) => {
    await saveOnTenthOfMay(odometerText);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  });
});

describe('a mistyped reading that is corrected', () => {
  async function correctReading() {
    const mistypedRefuels = buildDailyRefuels(
      { odometer: 10_000 },
      { odometer: 105_000, litres: 35 },
    );
    const app = await openVehicleDetail({ refuels: mistypedRefuels }, 'Refuels');
    await pressButton(/2 May/);
    await saveFields({ Odometer: '10,500' });
    return app;
  }

  it('no longer affects the summary', async () => {
    await correctReading();

    expect(screen.getByLabelText('500 km driven')).toBeOnTheScreen();
    expect(screen.getByLabelText('7.0 L/100 km')).toBeOnTheScreen();
  });

  it('does not block the next refuel', async () => {
    const app = await correctReading();
    await pressButton('Add refuel');

    await saveFields({ Odometer: '11,000', Litres: '35', 'Total price': '60' });

    expect(await getLastRefuel(app)).toMatchObject({ odometer: 11_000 });
  });
});

it('returns a reading in miles as typed after ten saves', async () => {
  await openVehicleDetail({ settings: { unit: 'mi' } }, 'Refuels');
  await pressButton('Add first refuel');
  await fillFields({ Odometer: '12,345.6', Litres: '35', 'Total price': '60' });

  for (let saveCount = 0; saveCount < 10; saveCount += 1) {
    await saveFields({ Notes: `Save ${saveCount}` });
    await pressButton(/10 Jun/);
  }

  expect(getFieldTexts('Odometer', 'Notes')).toEqual(['12,345.6', 'Save 9']);
});

it('shows no figure on a partial refuel', async () => {
  const partialRefuel = buildRefuel({
    date: '2026-05-10T09:00',
    odometer: 10_300,
    fullTank: false,
  });
  await openVehicleDetail({ refuels: [...refuels, partialRefuel] }, 'Refuels');

  expect(getRow(/10 May/)).toHaveTextContent(/—Partial/);
});

it('clears the review mark when the refuel is saved unchanged', async () => {
  await openVehicleDetail({ refuels: [buildRefuel({ needsReview: true })] }, 'Refuels');
  await pressButton(/Needs review/);

  await pressButton('Save');

  expect(getRow(/1 Jun/)).not.toHaveTextContent(/Needs review/);
});
