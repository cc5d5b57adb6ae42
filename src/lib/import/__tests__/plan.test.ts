import { buildRefuelsCsv, DRIVVO_FILE } from '../../../../test/builders/importFiles';
import { buildCost, buildRefuel, buildVehicle } from '../../../../test/builders/vehicles';
import { readText } from '../../../../test/importText';
import type { Refuel, Vehicle } from '../../vehicles/types';
import { planImport } from '../plan';
import type { TargetOptions } from '../targets';
import type { VehicleLog } from '../vehicleLog';

const VAN_FILE = buildRefuelsCsv([{}, {}]);
const VAN = { id: 'van', name: 'van' };

function buildLog(vehicle: Partial<Vehicle>, refuels: Refuel[] = []): VehicleLog {
  return { vehicle: buildVehicle(vehicle), refuels, costs: [], trips: [] };
}

async function planText(text: string, storedLogs: VehicleLog[] = [], options: TargetOptions = {}) {
  return planImport((await readText(text)).sourceLogs, storedLogs, options);
}

describe('the target vehicle', () => {
  it('is a new one by default', async () => {
    const [plan] = await planText(VAN_FILE, [buildLog({})]);

    expect(plan.target).toBeNull();
  });

  it('is the one from whose screen the import was opened', async () => {
    const [plan] = await planText(VAN_FILE, [buildLog({})], { openedVehicleId: 'golf' });

    expect(plan.target.id).toBe('golf');
  });

  it('is the one with the same name, even if another was opened', async () => {
    const [plan] = await planText(VAN_FILE, [buildLog({}), buildLog(VAN)], {
      openedVehicleId: 'golf',
    });

    expect(plan.target.id).toBe('van');
  });

  it('is the one that already has the records, whatever its name', async () => {
    const [plan] = await planText(DRIVVO_FILE, [buildLog({}, [buildRefuel({ odometer: 20_000 })])]);

    expect(plan.target.id).toBe('golf');
  });

  it('is the latest one for a costs file without a name', async () => {
    const costsFile = DRIVVO_FILE.slice(DRIVVO_FILE.indexOf('##Service'));

    const [plan] = await planText(costsFile, [buildLog({}), buildLog(VAN)]);

    expect(plan.target.id).toBe('van');
  });

  it('is the one that the user chose', async () => {
    const [plan] = await planText(VAN_FILE, [buildLog(VAN)], {
      chosenTargetIds: { 'source-0': null },
    });

    expect(plan.target).toBeNull();
  });

  it('cannot be an electric one for litres', async () => {
    const [plan] = await planText(VAN_FILE, [buildLog({ ...VAN, fuelType: 'electric' })]);

    expect(plan).toMatchObject({ target: null, selectableTargets: [] });
  });

  it('cannot be shared by two vehicles of a file', async () => {
    const text = buildRefuelsCsv([{ vehicle: 'Bike' }, { vehicle: 'Van' }]);

    const [bikePlan] = await planText(text, [buildLog(VAN)], { openedVehicleId: 'van' });

    expect(bikePlan).toMatchObject({ target: null, selectableTargets: [] });
  });
});

describe('duplicates', () => {
  it('omits one row for each equal stored record', async () => {
    const text = buildRefuelsCsv([
      { odometer: 20_000 },
      { odometer: 20_000 },
      { odometer: 20_000 },
    ]);

    const [plan] = await planText(text, [buildLog(VAN, [buildRefuel({ odometer: 20_000 })])]);

    expect(plan.newRecords.refuels).toHaveLength(2);
  });

  it('keeps a cost that repeats a stored one a day later', async () => {
    const storedCost = buildCost({ date: '2025-03-04T12:00', category: 'parking', amount: 5 });

    const [plan] = await planText('Date,Vehicle,Category,Amount\n2025-03-05,Van,Parking,5', [
      { ...buildLog(VAN), costs: [storedCost] },
    ]);

    expect(plan.newRecords.costs).toHaveLength(1);
  });

  it('omits a refuel whose reading the user has corrected since', async () => {
    const text = buildRefuelsCsv([{ date: '2025-03-04 08:05', odometer: 200_000 }]);
    const correctedRefuel = buildRefuel({
      date: '2025-03-04T08:05',
      odometer: 20_000,
      totalPrice: 80,
    });

    const [plan] = await planText(text, [buildLog(VAN, [correctedRefuel])]);

    expect(plan.newRecords.refuels).toEqual([]);
  });
});

describe('review marks', () => {
  it.each([
    ['no reading of a rising sequence', [100, 200, 300], []],
    ['the second of two equal readings', [100, 200, 200, 300], [2]],
    ['a reading that is too low', [100, 200, 30, 400], [2]],
    ['a blank first reading', [0, 20_000, 20_500], [0]],
    ['a reading that is too high', [100, 2000, 300, 400], [1]],
  ])('marks %s', async (_, readings, expectedIndexes) => {
    const [plan] = await planText(buildRefuelsCsv(readings.map((odometer) => ({ odometer }))));

    const markedIndexes = plan.newRecords.refuels.flatMap((refuel, index) =>
      refuel.needsReview ? index : [],
    );
    expect(markedIndexes).toEqual(expectedIndexes);
  });

  it('marks a new refuel that conflicts with a later stored one', async () => {
    const storedRefuel = buildRefuel({ date: '2025-06-01T09:00', odometer: 20_200 });

    const [plan] = await planText(VAN_FILE, [buildLog(VAN, [storedRefuel])]);

    expect(plan.newRecords.refuels.map((refuel) => refuel.needsReview)).toEqual([false, true]);
  });
});
