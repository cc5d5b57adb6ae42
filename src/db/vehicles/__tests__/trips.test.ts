import { buildRefuel, buildTrip, buildVehicle } from '../../../../test/builders/vehicles';
import { getTripStart } from '../readings';
import { listDrivenRoutes } from '../trips';
import { createCarLog } from './carLogDatabase';

const earlierTrip = buildTrip({ toPlace: 'Studio', odoStart: 100, odoEnd: 120 });

async function getStartOnFifthOfJune(records) {
  const { orm } = await createCarLog(records);
  const date = new Date('2026-06-05T09:00').getTime();
  return getTripStart(orm, buildVehicle({ initialOdometer: 50 }), date);
}

function buildLaterTrip(odoStart: number) {
  return buildTrip({ date: '2026-06-08T09:00', toPlace: 'Home', odoStart, odoEnd: 200 });
}

describe('a new trip', () => {
  it('starts from the initial odometer of a vehicle without records', async () => {
    expect(await getStartOnFifthOfJune({})).toEqual({ fromPlace: '', odoStart: 50 });
  });

  it.each([
    [150, 150],
    [110, 120],
  ])('after a trip to 120 and a refuel at %d starts from %d', async (odometer, expected) => {
    const refuels = [buildRefuel({ date: '2026-06-02T09:00', odometer })];

    const start = await getStartOnFifthOfJune({ trips: [earlierTrip], refuels });

    expect(start).toEqual({ fromPlace: 'Studio', odoStart: expected });
  });

  it('starts in the gap at its date', async () => {
    const start = await getStartOnFifthOfJune({ trips: [earlierTrip, buildLaterTrip(160)] });

    expect(start).toEqual({ fromPlace: 'Studio', odoStart: 120 });
  });

  it('starts after the last trip if there is no gap at its date', async () => {
    const start = await getStartOnFifthOfJune({ trips: [earlierTrip, buildLaterTrip(120)] });

    expect(start).toEqual({ fromPlace: 'Home', odoStart: 200 });
  });
});

it('lists the latest trip of each route, newest first', async () => {
  const { orm } = await createCarLog({
    trips: [
      buildTrip({ date: '2026-06-01T09:00', toPlace: 'Studio', purpose: 'private' }),
      buildTrip({ date: '2026-06-03T09:00', toPlace: 'Studio', purpose: 'business' }),
      buildTrip({ date: '2026-06-02T09:00', toPlace: 'Mill Lane' }),
    ],
  });

  expect(await listDrivenRoutes(orm)).toMatchObject([
    { toPlace: 'Studio', purpose: 'business' },
    { toPlace: 'Mill Lane' },
  ]);
});
