import { fireEvent, screen } from '@testing-library/react-native';
import {
  answerDialog,
  flushUpdates,
  pickDateTime,
  pressButton,
  selectOption,
} from '../../../../test/actions';
import { DRIVVO_FILE } from '../../../../test/builders/importFiles';
import {
  buildCost,
  buildRefuel,
  buildTrip,
  buildVehicle,
} from '../../../../test/builders/vehicles';
import { openVehicleDetail, saveFields } from './carLogActions';

const records = {
  trips: [
    buildTrip({ odoStart: 10_600, odoEnd: 10_690, purpose: 'business' }),
    buildTrip({ odoStart: 10_690, odoEnd: 10_700, fromPlace: 'Studio', toPlace: 'Home' }),
  ],
  refuels: [
    buildRefuel({ date: '2025-12-20T09:00', odometer: 10_000, totalPrice: 50 }),
    buildRefuel({ date: '2026-05-10T09:00', odometer: 10_500, litres: 35, totalPrice: 60 }),
    buildRefuel({ date: '2026-06-05T09:00', odometer: 11_000, litres: 40, totalPrice: 70 }),
  ],
  costs: [buildCost({ category: 'insurance', amount: 120 })],
};

async function selectShareOption(label: string) {
  await pressButton('Share');
  await flushUpdates(() => fireEvent.press(screen.getByText(label)));
}

it('opens on the refuels of a vehicle without trips', async () => {
  await openVehicleDetail({ refuels: records.refuels });

  expect(screen.getByRole('tab', { name: 'Refuels' })).toBeSelected();
});

describe('the summary', () => {
  it('covers all records by default', async () => {
    await openVehicleDetail(records);

    expect(screen.getByLabelText('1,000 km driven')).toBeOnTheScreen();
    expect(screen.getByLabelText('7.5 L/100 km')).toBeOnTheScreen();
    expect(screen.getByLabelText('€300.00 total cost')).toBeOnTheScreen();
    expect(screen.getByText('€0.30 per km')).toBeOnTheScreen();
  });

  it('splits the logged distance by purpose', async () => {
    await openVehicleDetail(records);

    expect(screen.getByText('Business 90 km')).toBeOnTheScreen();
    expect(screen.getByText('Private 10 km')).toBeOnTheScreen();
  });

  it('gives the cost breakdown as text', async () => {
    await openVehicleDetail(records);

    expect(screen.getByText('Fuel €180.00')).toBeOnTheScreen();
    expect(screen.getByText('Insurance €120.00')).toBeOnTheScreen();
  });

  it('gives the consumption line as text', async () => {
    await openVehicleDetail(records);

    expect(screen.getByLabelText(/^Consumption/)).toHaveAccessibleName(
      'Consumption from 10 May 2026 to 5 Jun 2026 in L/100 km: lowest 7.0, highest 8.0, latest 8.0',
    );
  });

  it('follows the unit and currency settings', async () => {
    const settings = { unit: 'mi', volumeUnit: 'usGallons', currency: 'GBP' };
    await openVehicleDetail({ ...records, settings });

    expect(screen.getByLabelText('621.4 mi driven')).toBeOnTheScreen();
    expect(screen.getByLabelText('31.4 mpg (US)')).toBeOnTheScreen();
    expect(screen.getByLabelText('£300.00 total cost')).toBeOnTheScreen();
  });

  it.each([
    [0, 'Log two full tanks to see your consumption.'],
    [1, 'Log one more full tank to see your consumption.'],
  ])('says what is missing with %d full tanks', async (refuelCount, expectedMessage) => {
    await openVehicleDetail({ refuels: records.refuels.slice(0, refuelCount) });

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('says why full tanks after missed refuels have no figure', async () => {
    const refuels = records.refuels.map((refuel) => ({ ...refuel, isPreviousRefuelMissing: true }));
    await openVehicleDetail({ refuels });

    expect(screen.getByText(/no missed refuel or other fuel between them/)).toBeOnTheScreen();
  });
});

describe('the period', () => {
  it('can be an earlier month, whose intervals may open before it', async () => {
    await openVehicleDetail(records);
    await pressButton('Month');

    await pressButton('Previous month');

    expect(screen.getByText('May 2026')).toBeOnTheScreen();
    expect(screen.getByLabelText('7.0 L/100 km')).toBeOnTheScreen();
  });

  it('can be an earlier year', async () => {
    await openVehicleDetail(records);
    await pressButton('Year');

    await pressButton('Previous year');

    expect(screen.getByLabelText('€50.00 total cost')).toBeOnTheScreen();
  });

  it('includes the first and the last day of a custom range', async () => {
    await openVehicleDetail(records);
    await pressButton('Custom');

    await pickDateTime('First day', '2025-12-20T12:00');
    await pickDateTime('Last day', '2026-05-10T00:00');

    expect(screen.getByLabelText('€110.00 total cost')).toBeOnTheScreen();
  });

  it('filters the list', async () => {
    await openVehicleDetail({ ...records, now: '2026-07-10T10:00' });

    await pressButton('Month');

    expect(screen.getByText('No trips in this period')).toBeOnTheScreen();
  });

  it('applies to the mileage report', async () => {
    await openVehicleDetail(records);
    await pressButton('Month');

    await selectShareOption('Mileage report');

    expect(screen.getByText('June 2026')).toBeOnTheScreen();
    expect(screen.getByText('Share PDF')).toBeOnTheScreen();
  });
});

describe('the share sheet', () => {
  it('opens the export of this vehicle', async () => {
    await openVehicleDetail({
      vehicles: [buildVehicle({ id: 'van', name: 'Van' }), buildVehicle()],
    });

    await selectShareOption('Export');

    expect(screen.getByLabelText('Vehicle, Golf')).toBeOnTheScreen();
  });

  it('imports into this vehicle and returns to it', async () => {
    await openVehicleDetail({ pickedFile: { name: 'drivvo.csv', text: DRIVVO_FILE } });
    await selectShareOption('Import');
    await pressButton('Choose a file');

    await pressButton('Import 4 records');
    await pressButton('Show vehicle');

    expect(screen.getByLabelText('1,000 km driven')).toBeOnTheScreen();
  });
});

describe('a cost', () => {
  it('is listed after it is added', async () => {
    await openVehicleDetail({}, 'Costs');
    await pressButton('Add first cost');
    await selectOption('Category', 'Parking');

    await saveFields({ Amount: '6,50', Notes: 'Harbour' });

    expect(screen.getByRole('button', { name: /Parking/ })).toHaveTextContent(/Harbour€6\.50/);
  });

  it('updates the summary after it is edited', async () => {
    await openVehicleDetail(records, 'Costs');
    await pressButton(/Insurance/);

    await saveFields({ Amount: '1,020' });

    expect(screen.getByLabelText('€1,200 total cost')).toBeOnTheScreen();
  });

  it('is refused if its amount is not a number', async () => {
    await openVehicleDetail({}, 'Costs');
    await pressButton('Add cost');

    await saveFields({ Amount: 'ten' });

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a number of 0 or more.');
  });

  it('is deleted by the accessibility action of its row', async () => {
    await openVehicleDetail(records, 'Costs');
    const row = screen.getByRole('button', { name: /Insurance/ });
    await flushUpdates(() => fireEvent(row, 'accessibilityAction'));

    await answerDialog('Delete');

    expect(screen.getByText('No costs yet')).toBeOnTheScreen();
  });
});

it('shows an error instead of an empty list after a failed read', async () => {
  await openVehicleDetail({ ...records, failingSqlPattern: 'from "costs".* limit' }, 'Costs');

  expect(screen.getByText('Couldn’t load the costs')).toBeOnTheScreen();
});
