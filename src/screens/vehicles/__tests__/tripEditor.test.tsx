import { screen } from '@testing-library/react-native';
import { answerDialog, pressButton, pressByRole, selectOption } from '../../../../test/actions';
import { buildTimedEvent } from '../../../../test/builders/events';
import { buildTrip, buildVehicle } from '../../../../test/builders/vehicles';
import { renderEventDetail } from '../../../../test/eventActions';
import { listTrips } from '../../../db/vehicles/trips';
import {
  fillFields,
  getFieldTexts,
  openVehicleDetail,
  openVehicles,
  saveFields,
} from './carLogActions';

const GOLF = { vehicleId: 'golf' };
const outboundTrip = buildTrip({ odoStart: 10_000, odoEnd: 10_020, purpose: 'business' });
const returnTrip = buildTrip({
  fromPlace: 'Studio',
  toPlace: 'Home',
  odoStart: 10_020,
  odoEnd: 10_042,
});

async function openNewTrip(options = {}) {
  const app = await openVehicles({ trips: [outboundTrip, returnTrip], ...options });
  await pressButton('Add trip to Golf');
  return app;
}

describe('a new trip', () => {
  it('starts from the last destination and reading', async () => {
    await openNewTrip();

    expect(getFieldTexts('From', 'Start')).toEqual(['Home', '10,042']);
  });

  it('closes without a question if it holds only proposals', async () => {
    await openNewTrip();

    await pressButton('Close');

    expect(screen.queryByLabelText('From')).toBeNull();
  });

  it('starts from the reading of a newly chosen vehicle', async () => {
    const van = buildVehicle({ id: 'van', name: 'Van', initialOdometer: 500 });
    await openNewTrip({ vehicles: [buildVehicle(), van] });

    await selectOption('Vehicle', 'Van');

    expect(getFieldTexts('From', 'Start')).toEqual(['', '500']);
  });

  it('shows its distance while the end is typed', async () => {
    await openNewTrip();

    await fillFields({ End: '10079,5' });

    expect(screen.getByText('37.5 km')).toBeOnTheScreen();
  });

  it('is refused if the end is lower than the start', async () => {
    const { database } = await openNewTrip({ trips: [] });

    await saveFields({ Start: '5000', End: '4999.9' });

    expect(screen.getByText('End can’t be lower than the start, 5,000 km.')).toBeOnTheScreen();
    expect(await listTrips(database.orm, GOLF)).toEqual([]);
  });

  it('drops the error under the end once the start is corrected', async () => {
    await openNewTrip();
    await saveFields({ To: 'Mill Lane', Start: '5000', End: '4900' });

    await fillFields({ Start: '4800' });

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('keeps its text after a failed save', async () => {
    await openNewTrip({ failingSqlPattern: 'insert into "trips"' });

    await saveFields({ To: 'Mill Lane', End: '10050' });
    await answerDialog('OK');

    expect(getFieldTexts('To', 'End')).toEqual(['Mill Lane', '10050']);
  });
});

describe('a route that was driven before', () => {
  it('proposes the end and the purpose', async () => {
    await openNewTrip();

    await pressButton('Studio');

    expect(getFieldTexts('To', 'End')).toEqual(['Studio', '10,062']);
    expect(screen.getByRole('radio', { name: 'Business' })).toBeChecked();
  });

  it('moves the proposed end with the start', async () => {
    await openNewTrip();

    await fillFields({ To: 'Studio', Start: '10100' });

    expect(getFieldTexts('End')).toEqual(['10,120']);
  });

  it('withdraws the proposed end for another destination', async () => {
    await openNewTrip();
    await fillFields({ To: 'Studio' });

    await fillFields({ To: 'Studio Two' });

    expect(getFieldTexts('End')).toEqual(['']);
  });

  it('does not replace a typed end', async () => {
    await openNewTrip();

    await fillFields({ End: '10070', To: 'Studio' });

    expect(getFieldTexts('End')).toEqual(['10070']);
  });

  it('saves a purpose chosen over the proposed one', async () => {
    const { database } = await openNewTrip();
    await pressButton('Studio');
    await pressByRole('radio', 'Private');

    await pressButton('Save');

    expect((await listTrips(database.orm, GOLF))[2]).toMatchObject({ purpose: 'private' });
  });
});

describe('the return trip', () => {
  async function saveTripAndReturn() {
    const app = await openNewTrip();
    await saveFields({ To: 'Mill Lane', End: '10050' });
    await pressButton('Add return trip');
    await pressButton('Save');
    return app;
  }

  it('is saved without typing', async () => {
    const { database } = await saveTripAndReturn();

    expect((await listTrips(database.orm, GOLF)).at(-1)).toMatchObject({
      fromPlace: 'Mill Lane',
      toPlace: 'Home',
      odoStart: 10_050,
      odoEnd: 10_058,
    });
  });

  it('offers no further return trip', async () => {
    await saveTripAndReturn();

    expect(screen.queryByText('Add return trip')).toBeNull();
  });
});

describe('a stored trip', () => {
  async function openStoredTrip(options = {}) {
    const app = await openVehicleDetail({ trips: [outboundTrip, returnTrip], ...options });
    await pressButton(/Home → Studio/);
    return app;
  }

  it('keeps its exact readings when it is saved in another unit', async () => {
    const { database } = await openStoredTrip({ settings: { unit: 'mi' } });

    await saveFields({ Notes: 'Samples' });

    const expectedTrips = [{ ...outboundTrip, notes: 'Samples' }, returnTrip];
    expect(await listTrips(database.orm, GOLF)).toEqual(expectedTrips);
  });

  it('can be deleted', async () => {
    const { database } = await openStoredTrip();
    await pressButton('Delete trip');

    await answerDialog('Delete');

    expect(await listTrips(database.orm, GOLF)).toEqual([returnTrip]);
  });
});

it('fills a gap with a prefilled trip', async () => {
  const laterTrip = buildTrip({ fromPlace: 'Mill Lane', odoStart: 10_050, odoEnd: 10_060 });
  await openVehicleDetail({ trips: [outboundTrip, laterTrip] });
  await pressButton(/30 km not logged/);

  await pressButton('Save');

  expect(screen.getByText('Studio → Mill Lane')).toBeOnTheScreen();
  expect(screen.queryByText(/not logged/)).toBeNull();
});

describe('a trip logged from an event', () => {
  const event = buildTimedEvent('Design review', '2026-06-10T09:00', { location: 'Studio' });

  async function logTripFromEvent(options = {}) {
    const trips = [outboundTrip, returnTrip];
    const scenario = { vehicles: [buildVehicle()], trips, ...options };
    const app = await renderEventDetail(event, '2026-06-10', scenario);
    await pressButton('Log trip');
    return app;
  }

  it('is complete without typing on a repeat visit', async () => {
    const { database } = await logTripFromEvent();

    await pressButton('Save');

    expect((await listTrips(database.orm, GOLF)).at(-1)).toMatchObject({
      date: new Date(event.start).getTime(),
      fromPlace: 'Home',
      toPlace: 'Studio',
      odoStart: 10_042,
      odoEnd: 10_062,
      purpose: 'business',
      notes: 'Design review',
    });
  });

  it('continues after the first vehicle is added', async () => {
    await logTripFromEvent({ vehicles: [], trips: [] });
    await pressButton('Add vehicle');

    await saveFields({ Name: 'Transit', 'Initial odometer': '500' });

    expect(getFieldTexts('To', 'Start')).toEqual(['Studio', '500']);
  });

  it('outlives the event', async () => {
    const { database } = await logTripFromEvent();
    await pressButton('Save');
    await pressButton('Delete event');

    await answerDialog('Delete');

    expect(await listTrips(database.orm, GOLF)).toHaveLength(3);
  });
});
